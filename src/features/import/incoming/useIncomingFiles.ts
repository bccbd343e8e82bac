import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useProgress } from '@/components/overlays/useProgress';
import { useRestore } from '@/features/settings/backup/useRestore';
import { showErrorBanner } from '@/hooks/showErrorBanner';
import { useRuntime } from '@/hooks/useRuntime';
import { receiveIncomingFile } from '@/systems/storage/IncomingFileReceiver';
import type { IncomingFile } from '@/types/services/IncomingFiles';

/** Sends a backup that another app opens with Florula to Restore, and other files to review. */
export function useIncomingFiles(): void {
  const navigation = useNavigation();
  const { services, overlays } = useRuntime();
  const runWithProgress = useProgress();
  const restoreParts = useRestore();

  const openFile = useEffectEvent(async (incomingFile: IncomingFile) => {
    const { file, kind } = await runWithProgress('Opening the file', (monitor) =>
      receiveIncomingFile(services, incomingFile, monitor)
    );
    if (kind !== 'backup') {
      navigation.navigate('ImportReview', { file, kind });
      return;
    }
    // Restore deletes its directory, and with it this copy, before it asks for another part.
    await restoreParts(async (directory) => {
      const path = `${directory}/backup.zip`;
      await services.files.moveFile(file.path, path);
      return { ...file, path };
    });
  });

  useEffect(
    () =>
      services.incomingFiles.subscribeToFiles((file) => {
        openFile(file).catch((error) => showErrorBanner(overlays, error));
      }),
    [services, overlays]
  );
}
