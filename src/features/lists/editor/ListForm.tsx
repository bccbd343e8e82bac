import { Text } from 'react-native';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { useListForm } from '@/features/lists/editor/useListForm';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { MAX_LIST_NAME_LENGTH } from '@/systems/lists/PlantListSchema';
import { FREE_LIST_LIMIT, getQuotaStatus } from '@/systems/purchases/Quota';

/** Edits `list`, or creates a list when it is null. */
export function ListForm({ list }: { list: PlantListDetails | null }) {
  const { form, submitForm } = useListForm(list);
  const quota = useDatabaseQuery(getQuotaStatus);
  const isLastFreeList =
    !list && quota?.isUnlocked === false && quota.createdFreeLists === FREE_LIST_LIMIT - 1;

  return (
    <FormScreen
      title={list ? 'Edit list' : 'New list'}
      submitLabel={list ? 'Save changes' : 'Create list'}
      onSubmit={submitForm}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="A walk, a garden or a survey"
        lengthLimit={MAX_LIST_NAME_LENGTH}
        autoFocus={!list}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('place')}
      />
      <FormTextField
        control={form.control}
        name="place"
        label="Place (optional)"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label="Description (optional)"
        multiline
      />
      {isLastFreeList && (
        <Text className="text-sm text-content-muted">This will be your last free list.</Text>
      )}
    </FormScreen>
  );
}
