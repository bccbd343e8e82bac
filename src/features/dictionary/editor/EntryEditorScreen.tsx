// TODO: implement.
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';

export function EntryEditorScreen() {
  return (
    <Screen>
      <NavigationBar title="EntryEditor" />
    </Screen>
  );
}
