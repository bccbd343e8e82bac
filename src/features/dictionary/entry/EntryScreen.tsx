// TODO: implement.
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';

export function EntryScreen() {
  return (
    <Screen>
      <NavigationBar title="Entry" />
    </Screen>
  );
}
