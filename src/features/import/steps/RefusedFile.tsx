import FileX from 'lucide-react-native/icons/file-x';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useFileChoice } from '@/features/import/useFileChoice';
import { getErrorMessage, UNEXPECTED_ERROR_MESSAGE } from '@/systems/messages/ErrorMessages';
import type { ImportJob } from '@/types/Models';

interface RefusedFileProps {
  error: unknown;
  kind: ImportJob['kind'];
}

export function RefusedFile({ error, kind }: RefusedFileProps) {
  const chooseFile = useFileChoice();
  const message = getErrorMessage(error) ?? UNEXPECTED_ERROR_MESSAGE;
  return (
    <EmptyState icon={FileX} tone="danger" className="grow justify-center px-4" {...message}>
      <Button label="Choose another file" onPress={() => chooseFile(kind)} />
    </EmptyState>
  );
}
