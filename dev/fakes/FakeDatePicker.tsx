// TODO: implement.
import type { DatePickerProps } from '@/types/services/DatePicker';

export function FakeDatePicker(_props: DatePickerProps) {
  return null;
}
