import { findNearestPlace, type NearestPlace } from '@/systems/geocoding/PlaceSearch';
import { getCompassPoint } from '@/utils/formatLocation';
import { getBearingDegrees } from '@/utils/geodesy';

const NEAR_RADIUS_M = 10_000;
const MAX_RADIUS_M = 100_000;

function formatPlaceName({ name, regionName }: NearestPlace): string {
  return regionName === '' ? name : `${name}, ${regionName}`;
}

/**
 * Returns "Near Carson, Washington" within 10 km of a place, "41 km E of Eatonville, Washington"
 * within 100 km, and otherwise null. It uses no network.
 */
export async function reverseGeocode(lat: number, lon: number): Promise<string | null> {
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new RangeError(`lat must be in [-90, 90] and lon in [-180, 180], got ${lat}, ${lon}`);
  }
  const point = { lat, lon };
  const nearbyPlace = await findNearestPlace(point, NEAR_RADIUS_M);
  if (nearbyPlace) {
    return `Near ${formatPlaceName(nearbyPlace)}`;
  }
  const distantPlace = await findNearestPlace(point, MAX_RADIUS_M);
  if (!distantPlace) {
    return null;
  }
  const distanceKm = Math.round(distantPlace.distanceM / 1000);
  const compassPoint = getCompassPoint(getBearingDegrees(distantPlace, point));
  return `${distanceKm} km ${compassPoint} of ${formatPlaceName(distantPlace)}`;
}
