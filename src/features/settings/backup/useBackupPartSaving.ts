import type { Confirmation } from '@/components/overlays/ConfirmationSheet';
import { useConfirmation } from '@/components/overlays/useConfirmation';
import { useProgress } from '@/components/overlays/useProgress';
import { showErrorBanner } from '@/hooks/showErrorBanner';
import { useRuntime } from '@/hooks/useRuntime';
import type { BackupPart, BackupPlan } from '@/systems/backup/BackupPlan';
import { getBackupFileName, writeBackupPart } from '@/systems/backup/BackupWriter';
import { runWithTemporaryDirectory } from '@/systems/storage/TemporaryFiles';
import type { TaskMonitor } from '@/systems/tasks/Tasks';

function getProgressTitle({ parts }: BackupPlan, { partNumber }: BackupPart): string {
  return parts.length > 1 ? `Backing up part ${partNumber} of ${parts.length}` : 'Backing up';
}

function getRetryConfirmation({ parts }: BackupPlan, { partNumber }: BackupPart): Confirmation {
  const subject = parts.length > 1 ? `Part ${partNumber} of ${parts.length}` : 'Your backup';
  return {
    title: `${subject} isn’t saved yet`,
    detail:
      partNumber > 1
        ? 'If you stop now, some of your pictures won’t be in this backup.'
        : 'If you stop now, nothing will be backed up.',
    confirmLabel: 'Try again',
    confirmVariant: 'primary',
    cancelLabel: 'Stop',
  };
}

/**
 * Returns a function that writes one part and offers it to the system's save dialog, until it is
 * saved (true) or the user stops (false). Only that one part is in the cache at a time.
 */
export function useBackupPartSaving(): (plan: BackupPlan, part: BackupPart) => Promise<boolean> {
  const runtime = useRuntime();
  const runWithProgress = useProgress();
  const requestConfirmation = useConfirmation();

  async function savePartFromDirectory(plan: BackupPlan, part: BackupPart, directory: string) {
    const path = `${directory}/${getBackupFileName(plan, part)}`;
    let isWritten = false;

    async function writeAndSavePart(monitor: TaskMonitor) {
      if (!isWritten) {
        await writeBackupPart(runtime, { plan, part, path }, monitor);
        isWritten = true;
      }
      return runtime.services.documentPicker.saveDocument(path, 'application/zip');
    }

    do {
      const result = await runWithProgress(getProgressTitle(plan, part), writeAndSavePart).catch(
        (error) => showErrorBanner(runtime.overlays, error)
      );
      if (result === 'saved') {
        return true;
      }
    } while (await requestConfirmation(getRetryConfirmation(plan, part)));
    return false;
  }

  return (plan, part) =>
    runWithTemporaryDirectory(runtime.services, (directory) =>
      savePartFromDirectory(plan, part, directory)
    );
}
