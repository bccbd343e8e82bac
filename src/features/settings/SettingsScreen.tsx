// TODO: implement.
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';

export function SettingsScreen() {
  return (
    <Screen>
      <NavigationBar title="Settings" />
    </Screen>
  );
}
