import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { getErrorMessage, UNEXPECTED_ERROR_MESSAGE } from '@/systems/messages/ErrorMessages';

interface ErrorScreenProps {
  error: unknown;
  onRetry(): void;
  onBack?(): void;
}

export function ErrorScreen({ error, onRetry, onBack }: ErrorScreenProps) {
  const message = getErrorMessage(error) ?? UNEXPECTED_ERROR_MESSAGE;
  return (
    <ScrollView className="bg-surface" contentContainerClassName="grow justify-center py-12">
      <EmptyState icon={TriangleAlert} tone="danger" {...message}>
        <Button label="Retry" onPress={onRetry} />
        {onBack && <Button label="Go back" variant="secondary" onPress={onBack} />}
      </EmptyState>
    </ScrollView>
  );
}
