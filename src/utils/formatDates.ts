import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import type { Picture, Timestamp } from '@/types/Models';
import { getWallClockDate } from '@/utils/getWallClockDate';

/** The device's UTC offset at `timestamp`, positive east of Greenwich. */
export function getDeviceUtcOffsetMinutes(timestamp: Timestamp): number {
  return 0 - new Date(timestamp).getTimezoneOffset();
}

/** Formats the date and time where the picture was taken: "June 13, 2026 at 10:42 AM". */
export function formatTakenAt(picture: Pick<Picture, 'takenAt' | 'utcOffsetMinutes'>): string {
  const wallClock = getWallClockDate(picture);
  const day = format(parseISO(wallClock.toISOString().slice(0, 10)), 'MMMM d, yyyy');
  const hours = wallClock.getUTCHours();
  const minutes = String(wallClock.getUTCMinutes()).padStart(2, '0');
  return `${day} at ${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** Formats a date as "Aug 22", with the year unless it is the current one. */
export function formatShortDate(date: Date | Timestamp): string {
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats two ISO days (YYYY-MM-DD) as "May 9 – Sep 14". */
export function formatDayRange(firstDay: string, lastDay: string): string {
  const firstDate = parseISO(firstDay);
  const lastDate = parseISO(lastDay);
  if (firstDay === lastDay) {
    return formatShortDate(lastDate);
  }
  if (firstDate.getFullYear() === lastDate.getFullYear()) {
    return `${format(firstDate, 'MMM d')} – ${formatShortDate(lastDate)}`;
  }
  return `${format(firstDate, 'MMM yyyy')} – ${format(lastDate, 'MMM yyyy')}`;
}
