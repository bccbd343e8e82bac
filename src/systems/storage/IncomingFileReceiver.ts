import { FileRefusedError } from '@/systems/import/ImportErrors';
import { detectImportKind } from '@/systems/import/ImportKind';
import { detectFullDisk } from '@/systems/storage/StorageErrors';
import { createTemporaryDirectory, discardTemporaryPath } from '@/systems/storage/TemporaryFiles';
import { type TaskMonitor, throwIfCancelled } from '@/systems/tasks/Tasks';
import type { ImportJob } from '@/types/Models';
import type { Services } from '@/types/Services';
import type { PickedFile } from '@/types/services/DocumentPicker';
import type { IncomingFile } from '@/types/services/IncomingFiles';

type FileKind = ImportJob['kind'] | 'backup';

async function detectFileKind(services: Services, file: PickedFile): Promise<FileKind> {
  try {
    return await detectImportKind(services, file);
  } catch (error) {
    if (error instanceof FileRefusedError && error.reason === 'backup') {
      return 'backup';
    }
    throw error;
  }
}

/** Copies another app's file to the cache and identifies it. A rejection leaves no copy. */
export async function receiveIncomingFile(
  services: Services,
  incomingFile: IncomingFile,
  monitor: TaskMonitor
): Promise<{ file: PickedFile; kind: FileKind }> {
  const directory = await createTemporaryDirectory(services);
  try {
    const file = await detectFullDisk(services.files, () =>
      incomingFile.copyToDirectory(directory)
    );
    const kind = await detectFileKind(services, file);
    throwIfCancelled(monitor);
    return { file, kind };
  } catch (error) {
    await discardTemporaryPath(services.files, directory);
    throw error;
  }
}
