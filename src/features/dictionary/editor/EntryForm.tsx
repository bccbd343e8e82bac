import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { BloomMonthPicker } from '@/features/dictionary/editor/BloomMonthPicker';
import { CommonNameFields } from '@/features/dictionary/editor/CommonNameFields';
import type { EntryFormValues } from '@/features/dictionary/editor/entryFormSchema';
import { useEntryForm } from '@/features/dictionary/editor/useEntryForm';

interface EntryFormProps {
  /** Null creates an entry. */
  entryId: string | null;
  initialValues: EntryFormValues;
}

export function EntryForm({ entryId, initialValues }: EntryFormProps) {
  const { control, submitForm } = useEntryForm(entryId, initialValues);
  return (
    <FormScreen
      title={entryId ? 'Edit entry' : 'New entry'}
      submitLabel={entryId ? 'Save changes' : 'Create entry'}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="scientificName"
        label="Scientific name"
        placeholder="Genus and species"
        autoFocus={!entryId}
        autoCorrect={false}
        className="italic"
      />
      <CommonNameFields control={control} />
      <FormTextField control={control} name="family" label="Family" autoCorrect={false} />
      <BloomMonthPicker control={control} />
      <FormTextField control={control} name="description" label="Description" multiline />
      <FormTextField
        control={control}
        name="habitat"
        label="Habitat"
        multiline
        className="min-h-20"
      />
    </FormScreen>
  );
}
