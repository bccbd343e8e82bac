import { useNavigation } from '@react-navigation/native';
import { useProgress } from '@/components/overlays/useProgress';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useRuntime';
import { detectFullDisk } from '@/systems/storage/StorageErrors';
import { createTemporaryDirectory, discardTemporaryPath } from '@/systems/storage/TemporaryFiles';
import { type TaskMonitor, throwIfCancelled } from '@/systems/tasks/Tasks';
import type { ImportJob } from '@/types/Models';
import type { Services } from '@/types/Services';

/** A rejection leaves no partial copy. */
async function pickFile(services: Services, monitor: TaskMonitor) {
  const directory = await createTemporaryDirectory(services);
  try {
    const file = await detectFullDisk(services.files, () =>
      services.documentPicker.pickDocument(directory)
    );
    throwIfCancelled(monitor);
    return file;
  } catch (error) {
    await discardTemporaryPath(services.files, directory);
    throw error;
  }
}

/** Returns a function that opens the document picker and shows its file in Import Review. */
export function useFileChoice(): (kind: ImportJob['kind']) => Promise<void> {
  const navigation = useNavigation();
  const services = useServices();
  const runWithProgress = useProgress();

  return useAction(async (kind: ImportJob['kind']) => {
    // The sheet opens before the picker does, because copying a shared list can take a minute.
    const file = await runWithProgress('Opening the file', (monitor) =>
      pickFile(services, monitor)
    );
    if (file) {
      navigation.navigate('ImportReview', { file, kind });
    }
  });
}
