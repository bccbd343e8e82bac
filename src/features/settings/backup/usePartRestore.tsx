import { useProgress } from '@/components/overlays/useProgress';
import { RestoreSheet } from '@/features/settings/backup/RestoreSheet';
import { useRuntime } from '@/hooks/useRuntime';
import { NotABackupError } from '@/systems/backup/BackupErrors';
import type { BackupManifest } from '@/systems/backup/BackupManifest';
import { type BackupArchive, openBackup } from '@/systems/backup/BackupReader';
import { restoreBackup } from '@/systems/backup/BackupRestore';
import type { RestoreCounts } from '@/systems/backup/RowRestore';
import { FileRefusedError } from '@/systems/import/ImportErrors';
import { detectFullDisk } from '@/systems/storage/StorageErrors';
import { runWithTemporaryDirectory } from '@/systems/storage/TemporaryFiles';
import type { PickedFile } from '@/types/services/DocumentPicker';

/** Provides a file, for which it may use `directory`. Resolves null when the user cancels. */
export type FileSource = (directory: string) => Promise<PickedFile | null>;

export interface RestoredPart
  extends Pick<BackupManifest, 'createdAt' | 'partNumber' | 'partCount'> {
  counts: RestoreCounts;
}

/** The picker refuses a large file that is not a zip with a message about CSV files. */
function rethrowAsBackupError(error: unknown): never {
  throw error instanceof FileRefusedError ? new NotABackupError() : error;
}

/** Returns a function that restores one file after confirmation, or resolves null on Cancel. */
export function usePartRestore(): (getFile: FileSource) => Promise<RestoredPart | null> {
  const runtime = useRuntime();
  const runWithProgress = useProgress();
  const { services, overlays } = runtime;

  async function confirmAndRestore(backup: BackupArchive) {
    const isConfirmed = await overlays.showSheet<boolean>((closeSheet) => (
      <RestoreSheet manifest={backup.manifest} onClose={closeSheet} />
    ));
    if (!isConfirmed) {
      return null;
    }
    const counts = await runWithProgress('Restoring', (monitor) =>
      restoreBackup(runtime, backup, monitor)
    );
    const { createdAt, partNumber, partCount } = backup.manifest;
    return { createdAt, partNumber, partCount, counts };
  }

  return (getFile) =>
    runWithTemporaryDirectory(services, async (directory) => {
      // The sheet opens before the picker does, because copying the chosen file can take a minute.
      const backup = await runWithProgress('Opening the backup', async (monitor) => {
        const file = await detectFullDisk(services.files, () =>
          getFile(directory).catch(rethrowAsBackupError)
        );
        return file && openBackup(services.files, file.path, monitor);
      });
      return backup && confirmAndRestore(backup);
    });
}
