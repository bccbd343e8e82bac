// TODO: implement.
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';

export function MarkerEditorScreen() {
  return (
    <Screen>
      <NavigationBar title="MarkerEditor" />
    </Screen>
  );
}
