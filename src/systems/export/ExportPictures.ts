import type { ExportJob } from '@/systems/export/Exporter';
import { MalformedImageError } from '@/systems/images/ImageErrors';
import { stripJpegMetadata } from '@/systems/images/JpegMetadata';
import { readFileBytes } from '@/systems/storage/FileBytes';
import type { FileSystem } from '@/types/services/FileSystem';

const RESIZE_QUALITY = 0.75;

async function readStrippedJpeg(files: FileSystem, path: string): Promise<Uint8Array | null> {
  try {
    return stripJpegMetadata(await readFileBytes(files, path));
  } catch (error) {
    if (error instanceof MalformedImageError) {
      return null;
    }
    throw error;
  }
}

/**
 * Returns the JPEG at `path` without its metadata, scaled down to `maxEdgeLength` if it is larger.
 * Returns null when the file is missing or damaged.
 */
export async function readShareablePicture(
  { files, imageEditor }: ExportJob['services'],
  path: string,
  maxEdgeLength?: number
): Promise<Uint8Array | null> {
  if (!(await files.hasPath(path))) {
    return null;
  }
  if (maxEdgeLength === undefined) {
    return readStrippedJpeg(files, path);
  }
  // A rejection means that the file cannot be decoded.
  const size = await imageEditor.getImageSize(path).catch(() => null);
  if (!size) {
    return null;
  }
  if (Math.max(size.width, size.height) <= maxEdgeLength) {
    return readStrippedJpeg(files, path);
  }
  const copy = await imageEditor.resizeImage(
    { ...size, path },
    { maxEdgeLength, quality: RESIZE_QUALITY }
  );
  try {
    // On Android, the copy has the original's date and GPS.
    return await readStrippedJpeg(files, copy.path);
  } finally {
    await files.deletePath(copy.path);
  }
}
