import { millisecondsInMinute } from 'date-fns/constants';
import type { Picture } from '@/types/Models';

/**
 * Returns a date whose UTC fields are the time where the picture was taken. Local fields cannot
 * serve, because that time may not exist in the device's time zone.
 */
export function getWallClockDate(picture: Pick<Picture, 'takenAt' | 'utcOffsetMinutes'>): Date {
  return new Date(picture.takenAt + picture.utcOffsetMinutes * millisecondsInMinute);
}
