import type { Coordinates } from '@/types/Models';
import { formatNumber } from '@/utils/formatText';

export type DistanceUnit = 'metres' | 'feet';

const FEET_PER_METER = 3.28084;

/** Five decimal places resolve about one metre. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Formats a length in whole metres or feet. */
export function formatLength(lengthM: number, unit: DistanceUnit): string {
  if (unit === 'feet') {
    return `${formatNumber(Math.round(lengthM * FEET_PER_METER))} ft`;
  }
  return `${formatNumber(Math.round(lengthM))} m`;
}
