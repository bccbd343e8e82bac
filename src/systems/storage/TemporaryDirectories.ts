import { createTemporaryDirectory } from '@/systems/storage/TemporaryFiles';
import type { Services } from '@/types/Services';
import { logError } from '@/utils/logError';

/** Passes `operation` an empty directory, and deletes it with its contents afterwards. */
export async function runWithTemporaryDirectory<Result>(
  services: Pick<Services, 'files' | 'generateId'>,
  operation: (directory: string) => Promise<Result>
): Promise<Result> {
  const directory = await createTemporaryDirectory(services);
  try {
    return await operation(directory);
  } finally {
    // A failure here must not change the outcome of `operation`; the next launch repeats it.
    await services.files.deletePath(directory).catch((error) => logError('deletePath', error));
  }
}
