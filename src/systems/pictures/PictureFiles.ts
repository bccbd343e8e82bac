import { deletePathIfExists } from '@/systems/storage/TemporaryFiles';
import type { Services } from '@/types/Services';
import type { FileSystem } from '@/types/services/FileSystem';
import type { ImageFile, ResizeOptions } from '@/types/services/ImageEditor';

export const PICTURE_DIRECTORY = 'pictures';
const THUMBNAIL_DIRECTORY = 'thumbnails';

/** The short edge of a 4:3 thumbnail fills a two-column tile on a 3x display. */
const THUMBNAIL_OPTIONS: ResizeOptions = { maxEdgeLength: 720, quality: 0.8 };

/** Creates the picture and thumbnail directories unless they exist. */
export async function createPictureDirectories(files: FileSystem): Promise<void> {
  await files.createDirectory(`${files.documentDirectory}/${PICTURE_DIRECTORY}`);
  await files.createDirectory(`${files.documentDirectory}/${THUMBNAIL_DIRECTORY}`);
}

/** Returns an unused value for `Picture.filePath`. */
export function generatePictureFilePath(services: Pick<Services, 'generateId'>): string {
  return `${PICTURE_DIRECTORY}/${services.generateId()}.jpg`;
}

/** Resolves `Picture.filePath` to the absolute path of the original. */
export function getOriginalPath(files: FileSystem, filePath: string): string {
  return `${files.documentDirectory}/${filePath}`;
}

/** Resolves `Picture.filePath` to the absolute path of the thumbnail. */
export function getThumbnailPath(files: FileSystem, filePath: string): string {
  return `${files.documentDirectory}/${filePath.replace(PICTURE_DIRECTORY, THUMBNAIL_DIRECTORY)}`;
}

/** Returns the `filePath` of every original on disk. */
export async function listPictureFilePaths(files: FileSystem): Promise<string[]> {
  const children = await files.listDirectory(`${files.documentDirectory}/${PICTURE_DIRECTORY}`);
  return children.map((child) => `${PICTURE_DIRECTORY}/${child.name}`);
}

/** Moves the JPEG `source` to `filePath` unless it is already there, and writes its thumbnail. */
export async function storePictureFile(
  { files, imageEditor }: Pick<Services, 'files' | 'imageEditor'>,
  source: ImageFile,
  filePath: string
): Promise<void> {
  const original = { ...source, path: getOriginalPath(files, filePath) };
  if (source.path !== original.path) {
    await files.moveFile(source.path, original.path);
  }
  const thumbnailPath = getThumbnailPath(files, filePath);
  await deletePathIfExists(files, thumbnailPath);
  const thumbnail = await imageEditor.resizeImage(original, THUMBNAIL_OPTIONS);
  await files.moveFile(thumbnail.path, thumbnailPath);
}

/** Deletes an original and its thumbnail. No row may refer to `filePath`. */
export async function deletePictureFile(files: FileSystem, filePath: string): Promise<void> {
  await deletePathIfExists(files, getThumbnailPath(files, filePath));
  await deletePathIfExists(files, getOriginalPath(files, filePath));
}
