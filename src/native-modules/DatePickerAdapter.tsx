import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { Platform, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { useActiveColorScheme, usePalette } from '@/theme/ThemeProvider';
import type { DatePickerProps } from '@/types/services/DatePicker';
import { logError } from '@/utils/logError';

export function DatePickerAdapter({ value, onChange }: DatePickerProps) {
  const colorScheme = useActiveColorScheme();
  const palette = usePalette();
  const valueProps = { value, onValueChange: (_event: unknown, date: Date) => onChange(date) };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...valueProps}
        mode="datetime"
        display="compact"
        themeVariant={colorScheme}
        accentColor={palette.accent}
      />
    );
  }

  // Android has one dialog for each part, and each keeps the other part of `value`.
  function openDialog(mode: 'date' | 'time') {
    DateTimePickerAndroid.open({
      ...valueProps,
      mode,
      onError: (error) => logError('DateTimePickerAndroid.open', error),
    });
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Chip
        icon={Calendar}
        label={format(value, 'MMM d, yyyy')}
        onPress={() => openDialog('date')}
      />
      <Chip icon={Clock} label={format(value, 'h:mm a')} onPress={() => openDialog('time')} />
    </View>
  );
}
