import { Text, View } from 'react-native';
import { getImportErrorMessage } from '@/systems/messages/ImportErrorMessages';

interface ChoicePromptProps {
  error: Error;
  instruction: string;
}

/** States why reading stopped, above the options that let it continue. */
export function ChoicePrompt({ error, instruction }: ChoicePromptProps) {
  const message = getImportErrorMessage(error);
  return (
    <View className="gap-1 pt-2">
      <Text role="heading" className="text-xl font-semibold text-content">
        {message?.title}
      </Text>
      <Text className="text-base text-content-muted">
        {message?.detail} {instruction}
      </Text>
    </View>
  );
}
