import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useSubmitAndLeave } from '@/components/forms/useSubmitAndLeave';
import {
  type EntryFormValues,
  entryFormSchema,
} from '@/features/dictionary/editor/entryFormSchema';
import { useDuplicateResolution } from '@/features/dictionary/editor/useDuplicateResolution';
import { useRuntime } from '@/hooks/useRuntime';
import { createEntry, updateEntry } from '@/systems/dictionary/DictionaryEntries';

/** Edits the entry, or creates one when `entryId` is null. */
export function useEntryForm(entryId: string | null, defaultValues: EntryFormValues) {
  const { database, overlays } = useRuntime();
  const resolveDuplicate = useDuplicateResolution(entryId);
  const form = useForm({ resolver: zodResolver(entryFormSchema), defaultValues });

  const { submitForm } = useSubmitAndLeave(form, async (fields) => {
    const { status, entry } = entryId
      ? await updateEntry(database, entryId, fields)
      : await createEntry(database, fields);
    if (status === 'saved') {
      overlays.showBanner({ tone: 'success', title: 'Entry saved' });
    } else if (!(await resolveDuplicate(fields, entry))) {
      return null;
    }
    // After a merge, the entry screen below the editor switches to the entry that remains.
    const createAction = entryId ? StackActions.popTo : StackActions.replace;
    return createAction('Entry', { entryId: entry.id });
  });

  return { control: form.control, submitForm };
}
