// TODO: implement.
export interface DatePickerProps {
  value: Date;
}
