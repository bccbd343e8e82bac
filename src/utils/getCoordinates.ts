import type { Coordinates } from '@/types/Models';

/** Returns null when `source` has no location. */
export function getCoordinates(source: {
  lat: number | null;
  lon: number | null;
}): Coordinates | null {
  const { lat, lon } = source;
  return lat === null || lon === null ? null : { lat, lon };
}
