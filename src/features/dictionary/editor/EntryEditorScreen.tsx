import { Screen } from '@/components/Screen';
import { EntryForm } from '@/features/dictionary/editor/EntryForm';
import { createFormValues } from '@/features/dictionary/editor/entryFormSchema';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getEntry } from '@/systems/dictionary/DictionaryEntries';
import type { ScreenProps } from '@/types/Routes';

export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>) {
  const { entryId = null, scientificName } = route.params;
  const entry = useDatabaseQuery(getEntry, entryId);
  if (entry === undefined) {
    return <Screen />;
  }
  return (
    <EntryForm entryId={entryId} initialValues={createFormValues(entry ?? { scientificName })} />
  );
}
