import { format } from 'date-fns/format';

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** Returns the month on the device's calendar, in [1, 12]. */
export function getCurrentMonth(): number {
  return new Date().getMonth() + 1;
}

/** Formats `month`, in [1, 12], as "September". */
export function formatMonth(month: number): string {
  return format(new Date(2000, month - 1), 'MMMM');
}
