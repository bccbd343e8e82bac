import type { Coordinates } from '@/types/Models';
import { formatNumber } from '@/utils/formatText';

export type DistanceUnit = 'metres' | 'feet';

const FEET_PER_METER = 3.28084;
const LONG_DISTANCE_UNITS = {
  metres: { symbol: 'km', lengthM: 1000 },
  feet: { symbol: 'mi', lengthM: 1609.344 },
};

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

type CompassPoint = (typeof COMPASS_POINTS)[number];

const COMPASS_POINT_NAMES: Record<CompassPoint, string> = {
  N: 'North',
  NE: 'North-east',
  E: 'East',
  SE: 'South-east',
  S: 'South',
  SW: 'South-west',
  W: 'West',
  NW: 'North-west',
};

/** Five decimal places resolve about one metre. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(5);
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}

/** Formats a length in whole metres or feet. */
export function formatLength(lengthM: number, unit: DistanceUnit): string {
  if (unit === 'feet') {
    return `${formatNumber(Math.round(lengthM * FEET_PER_METER))} ft`;
  }
  return `${formatNumber(Math.round(lengthM))} m`;
}

/** Formats a distance as "240 m", "1.3 km" or "128 km", or the same in feet and miles. */
export function formatDistance(distanceM: number, unit: DistanceUnit): string {
  const { symbol, lengthM } = LONG_DISTANCE_UNITS[unit];
  if (Math.round(distanceM) < lengthM) {
    return formatLength(distanceM, unit);
  }
  const distance = distanceM / lengthM;
  return `${distance < 99.95 ? distance.toFixed(1) : formatNumber(Math.round(distance))} ${symbol}`;
}

/** Returns the nearest of the eight compass points to a bearing in [0, 360). */
export function getCompassPoint(bearingDegrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45)] ?? 'N';
}

/** Formats a bearing in [0, 360) as "North-east, 42°". */
export function formatBearing(bearingDegrees: number): string {
  const name = COMPASS_POINT_NAMES[getCompassPoint(bearingDegrees)];
  return `${name}, ${Math.round(bearingDegrees) % 360}°`;
}
