// Decoding 5 MB from base64 takes a quarter of a second in Hermes, so these functions decode only
// the parts of a file that they parse.
import { toBase64 } from '@exodus/bytes/base64.js';
import {
  EMPTY_PHOTO_METADATA,
  findExifRange,
  type PhotoMetadata,
  parseExifBlock,
} from '@/systems/images/ExifReader';
import { MalformedImageError, TruncatedImageError } from '@/systems/images/ImageErrors';
import { isJpeg, SEGMENT_HEADER_LENGTH, START_OF_IMAGE } from '@/systems/images/JpegSegments';
import { readFileBytes } from '@/systems/storage/FileBytes';
import type { ByteRange, FileSystem } from '@/types/services/FileSystem';

/** Tried in turn. The first suffices for camera files; a PNG may have EXIF after its pixels. */
const HEADER_LENGTHS = [128 * 1024, 2 * 1024 ** 2, 16 * 1024 ** 2];
const MAX_EXIF_LENGTH = 256 * 1024;
const SIGNATURE_RANGE = { position: 0, length: 3 };

/** Detects the format from the file's first bytes. */
export async function isJpegFile(files: FileSystem, path: string): Promise<boolean> {
  return isJpeg(await readAvailableBytes(files, path, SIGNATURE_RANGE));
}

/** As `readPhotoMetadata`, but a damaged file has empty metadata: it may still be decodable. */
export async function readPhotoFileMetadata(
  files: FileSystem,
  path: string
): Promise<PhotoMetadata> {
  const range = await findFileExifRange(files, path);
  if (!range) {
    return EMPTY_PHOTO_METADATA;
  }
  const length = Math.min(range.length, MAX_EXIF_LENGTH);
  return parseExifBlock(await readAvailableBytes(files, path, { ...range, length }));
}

/** Writes a copy of a JPEG in which `exifSegment` replaces its EXIF segment, if it has one. */
export async function copyJpegWithExif(
  files: FileSystem,
  sourcePath: string,
  targetPath: string,
  exifSegment: Uint8Array
): Promise<void> {
  if (!(await isJpegFile(files, sourcePath))) {
    throw new MalformedImageError(`sourcePath must be a JPEG, got ${sourcePath}`);
  }
  const { sizeBytes } = await files.getFileStats(sourcePath);
  const range = await findFileExifRange(files, sourcePath);
  const exifStart = range ? range.position - SEGMENT_HEADER_LENGTH : START_OF_IMAGE.length;
  const exifEnd = range ? range.position + range.length : exifStart;

  const prefixRange = { position: 0, length: exifStart };
  const suffixRange = { position: exifEnd, length: sizeBytes - exifEnd };
  await files.writeBase64(targetPath, await files.readBase64(sourcePath, prefixRange));
  await files.appendBase64(targetPath, toBase64(exifSegment));
  await files.appendBase64(targetPath, await files.readBase64(sourcePath, suffixRange));
}

async function findFileExifRange(files: FileSystem, path: string): Promise<ByteRange | null> {
  for (const length of HEADER_LENGTHS) {
    const header = await readAvailableBytes(files, path, { position: 0, length });
    try {
      return findExifRange(header);
    } catch (error) {
      if (!(error instanceof MalformedImageError)) {
        throw error;
      }
      const needsLongerHeader = error instanceof TruncatedImageError && header.length === length;
      if (!needsLongerHeader) {
        return null;
      }
    }
  }
  return null;
}

/** Clips `range` to the file, because Android rejects a read that starts at its end. */
async function readAvailableBytes(files: FileSystem, path: string, range: ByteRange) {
  const { sizeBytes } = await files.getFileStats(path);
  const length = Math.max(0, Math.min(range.length, sizeBytes - range.position));
  return readFileBytes(files, path, { position: range.position, length });
}
