// TODO: implement.
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';

export function UpgradeScreen() {
  return (
    <Screen>
      <NavigationBar title="Upgrade" />
    </Screen>
  );
}
