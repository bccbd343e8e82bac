/** A control that shows a date and a time in the device's time zone, and edits both. */
export interface DatePickerProps {
  value: Date;
  onChange(value: Date): void;
}
