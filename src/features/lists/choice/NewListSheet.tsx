import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { SheetContent } from '@/components/overlays/SheetContent';
import { useAction } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useRuntime';
import { MAX_LIST_NAME_LENGTH, plantListSchema } from '@/systems/lists/PlantListSchema';
import { createPlantList } from '@/systems/lists/PlantLists';
import { formatQuotaUsage, type QuotaStatus } from '@/systems/purchases/Quota';
import type { PlantList } from '@/types/Models';

interface NewListSheetProps {
  initialName: string;
  quota: QuotaStatus;
  /** Receives no list when the user cancels. */
  onClose(list?: PlantList): void;
}

export function NewListSheet({ initialName, quota, onClose }: NewListSheetProps) {
  const database = useDatabase();
  const form = useForm({
    resolver: zodResolver(plantListSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = useAction(
    form.handleSubmit(async (fields) => onClose(await createPlantList(database, fields)))
  );

  // Stacked buttons would leave no room for the field above the keyboard of a 568 pt phone.
  const buttons = (
    <View className="flex-row gap-3">
      <Button label="Cancel" variant="secondary" onPress={onClose} className="min-w-28" />
      <Button label="Create list" onPress={submitForm} className="flex-1" />
    </View>
  );
  return (
    <SheetContent title="New list" footer={buttons}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        lengthLimit={MAX_LIST_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {!quota.isUnlocked && (
        <Text className="text-sm text-content-muted">{formatQuotaUsage(quota)}</Text>
      )}
    </SheetContent>
  );
}
