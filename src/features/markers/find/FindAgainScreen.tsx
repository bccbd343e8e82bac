// TODO: implement.
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';

export function FindAgainScreen() {
  return (
    <Screen>
      <NavigationBar title="FindAgain" />
    </Screen>
  );
}
