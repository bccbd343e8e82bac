// TODO: implement.
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';

export function MapScreen() {
  return (
    <Screen>
      <NavigationBar title="Map" />
    </Screen>
  );
}
