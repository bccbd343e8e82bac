import { useNavigation } from '@react-navigation/native';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useRuntime';
import { detectFullDisk } from '@/systems/storage/StorageErrors';
import { createTemporaryDirectory } from '@/systems/storage/TemporaryFiles';
import type { ImportJob } from '@/types/Models';

/** Returns a function that opens the document picker and shows its file in Import Review. */
export function useFileChoice(): (kind: ImportJob['kind']) => Promise<void> {
  const navigation = useNavigation();
  const services = useServices();

  return useAction(async (kind: ImportJob['kind']) => {
    const file = await detectFullDisk(services.files, async () =>
      services.documentPicker.pickDocument(await createTemporaryDirectory(services))
    );
    if (file) {
      navigation.navigate('ImportReview', { file, kind });
    }
  });
}
