import { EntryLoader } from '@/features/dictionary/entry/EntryLoader';
import type { ScreenProps } from '@/types/Routes';

export function EntryScreen({ route }: ScreenProps<'Entry'>) {
  const { entryId } = route.params;
  // A merge changes entryId. The key discards the deleted entry's result, which would close the screen.
  return <EntryLoader key={entryId} entryId={entryId} />;
}
