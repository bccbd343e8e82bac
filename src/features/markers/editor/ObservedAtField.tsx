import Calendar from 'lucide-react-native/icons/calendar';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { SectionLabel } from '@/components/SectionLabel';
import type { MarkerFormApi } from '@/features/markers/editor/useMarkerForm';
import { useServices } from '@/hooks/useRuntime';

export function ObservedAtField({ form }: { form: MarkerFormApi }) {
  const { DatePicker } = useServices();
  const { field } = useController({ control: form.control, name: 'observedAt' });
  return (
    <View className="items-start">
      <SectionLabel label="Observed" />
      {field.value === null ? (
        <Chip label="Add a date" icon={Calendar} onPress={() => field.onChange(Date.now())} />
      ) : (
        <DatePicker
          value={new Date(field.value)}
          onChange={(date) => field.onChange(date.getTime())}
        />
      )}
    </View>
  );
}
