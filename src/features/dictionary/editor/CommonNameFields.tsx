import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { IconButton } from '@/components/IconButton';
import type { EntryFormControl } from '@/features/dictionary/editor/entryFormSchema';

export function CommonNameFields({ control }: { control: EntryFormControl }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'commonNames' });
  return (
    <View className="-mb-2">
      <View className="gap-3">
        {fields.map((field, index) => (
          <View key={field.id} className="flex-row items-end gap-1">
            <View className="flex-1">
              <FormTextField
                control={control}
                name={`commonNames.${index}.name`}
                label={index === 0 ? 'Common name' : `Common name ${index + 1}`}
                autoCapitalize="none"
              />
            </View>
            {fields.length > 1 && (
              <IconButton
                icon={CircleMinus}
                label={`Remove common name ${index + 1}`}
                variant="plain"
                onPress={() => remove(index)}
                className="h-12"
              />
            )}
          </View>
        ))}
      </View>
      <Button
        label="Add another name"
        icon={Plus}
        variant="text"
        onPress={() => append({ name: '' })}
        className="self-start"
      />
    </View>
  );
}
