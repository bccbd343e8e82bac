import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { TextInput } from 'react-native';
import type { DatePickerProps } from '@/types/services/DatePicker';

const DATE_FORMAT = 'yyyy-MM-dd HH:mm';

/** A text field in place of the system's pickers. Like them, it reports only complete dates. */
export function FakeDatePicker({ value, onChange }: DatePickerProps) {
  const [typedText, setTypedText] = useState<string>();

  function handleTextChange(text: string) {
    const date = parseISO(text);
    setTypedText(text);
    if (text.length === DATE_FORMAT.length && isValid(date)) {
      onChange(date);
    }
  }

  return (
    <TextInput
      aria-label="Date and time"
      value={typedText ?? format(value, DATE_FORMAT)}
      onChangeText={handleTextChange}
      onBlur={() => setTypedText(undefined)}
      className="min-h-12 self-stretch rounded-xl bg-surface-raised px-3 text-[16px] text-content"
    />
  );
}
