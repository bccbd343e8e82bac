import type { Services } from '@/types/Services';
import type { FileSystem } from '@/types/services/FileSystem';
import { logError } from '@/utils/logError';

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

/** Passes `operation` an empty directory in the cache, and deletes it when `operation` settles. */
export async function runWithTemporaryDirectory<Result>(
  services: Pick<Services, 'files' | 'generateId'>,
  operation: (directory: string) => Promise<Result>
): Promise<Result> {
  const directory = await createTemporaryDirectory(services);
  try {
    return await operation(directory);
  } finally {
    await discardTemporaryPath(services.files, directory);
  }
}

/** Deletes a temporary file or directory. A failure is only logged, as the next launch retries. */
export function discardTemporaryPath(files: FileSystem, path: string): Promise<void> {
  return deletePathIfExists(files, path).catch((error) => logError('discardTemporaryPath', error));
}

/** Deletes the temporary files of earlier launches: ours and those of the native libraries. */
export async function deleteTemporaryFiles(files: FileSystem): Promise<void> {
  for (const path of [getTemporaryRoot(files), ...(await files.listLibraryTemporaryPaths())]) {
    await deletePathIfExists(files, path);
  }
}
