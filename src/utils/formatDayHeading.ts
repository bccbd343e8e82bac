import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

/** Formats an ISO day (YYYY-MM-DD) as "Today", "Yesterday" or "Saturday, August 22". */
export function formatDayHeading(day: string): string {
  const date = parseISO(day);
  if (isToday(date)) {
    return 'Today';
  }
  if (isYesterday(date)) {
    return 'Yesterday';
  }
  return format(date, isThisYear(date) ? 'EEEE, MMMM d' : 'EEE, MMMM d, yyyy');
}
