// TODO: implement.
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';

export function AboutScreen() {
  return (
    <Screen>
      <NavigationBar title="About" />
    </Screen>
  );
}
