import type { Observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import type { Progress } from '@/systems/tasks/Tasks';

export function ReadingProgress({ progress$ }: { progress$: Observable<Progress> }) {
  const navigation = useNavigation();
  const progress = useValue(progress$);

  function cancelReading() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <View className="grow justify-center gap-4 px-8">
      <Text className="text-center text-xl font-semibold text-content">Reading the file…</Text>
      <ProgressBar label="Reading the file" progress={progress} />
      <Button label="Cancel" variant="secondary" onPress={cancelReading} className="mt-2" />
    </View>
  );
}
