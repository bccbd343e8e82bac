import type { Services } from '@/types/Services';
import type { FileSystem } from '@/types/services/FileSystem';

function getTemporaryRoot(files: FileSystem): string {
  return `${files.cacheDirectory}/temporary`;
}

/** Deletes a file or directory. A missing path is not an error. */
export async function deletePathIfExists(files: FileSystem, path: string): Promise<void> {
  if (await files.hasPath(path)) {
    await files.deletePath(path);
  }
}

/** Creates an empty directory in the cache. The next launch deletes it if the caller does not. */
export async function createTemporaryDirectory(
  services: Pick<Services, 'files' | 'generateId'>
): Promise<string> {
  const directory = `${getTemporaryRoot(services.files)}/${services.generateId()}`;
  await services.files.createDirectory(directory);
  return directory;
}

/** Deletes the temporary files of earlier launches: ours and those of the native libraries. */
export async function deleteTemporaryFiles(files: FileSystem): Promise<void> {
  for (const path of [getTemporaryRoot(files), ...(await files.listLibraryTemporaryPaths())]) {
    await deletePathIfExists(files, path);
  }
}
