// TODO: implement.
import type { DatePickerProps } from '@/types/services/DatePicker';

export function DatePickerAdapter(_props: DatePickerProps) {
  return null;
}
