import { PLACE_BAND_LOADERS } from '@/systems/geocoding/generated';
import {
  countPlaces,
  decodeName,
  decodeOffset,
  type PlaceGroup,
} from '@/systems/geocoding/PlaceTableFormat';
import type { Coordinates } from '@/types/Models';
import { EARTH_RADIUS_M, getDistanceM, RADIANS_PER_DEGREE, wrapDegrees } from '@/utils/geodesy';

const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export interface NearestPlace extends Coordinates {
  name: string;
  /** Empty where GeoNames has none. */
  regionName: string;
  distanceM: number;
}

interface LocatedGroup {
  group: PlaceGroup;
  /** The south-west corner of the group's cell. */
  corner: Coordinates;
}

/** Loads the groups of each cell that the circle's bounding box touches. */
async function loadGroups(center: Coordinates, radiusM: number): Promise<LocatedGroup[]> {
  const latRadius = radiusM / METERS_PER_LATITUDE_DEGREE;
  const lonSine = Math.sin(radiusM / EARTH_RADIUS_M) / Math.cos(center.lat * RADIANS_PER_DEGREE);
  // A circle that contains a pole spans every longitude.
  const lonRadius = lonSine < 1 ? Math.asin(lonSine) / RADIANS_PER_DEGREE : 180;

  const groups: LocatedGroup[] = [];
  for (let lat = Math.floor(center.lat - latRadius); lat <= center.lat + latRadius; lat += 1) {
    const band = await PLACE_BAND_LOADERS[lat]?.();
    for (let lon = Math.floor(center.lon - lonRadius); lon <= center.lon + lonRadius; lon += 1) {
      const corner = { lat, lon: wrapDegrees(lon) };
      for (const group of band?.[corner.lon] ?? []) {
        groups.push({ group, corner });
      }
    }
  }
  return groups;
}

function searchGroup(
  { group, corner }: LocatedGroup,
  center: Coordinates,
  radiusM: number
): NearestPlace | null {
  const [regionName, offsets, names] = group;
  const placeCount = countPlaces(offsets);
  let nearest: (Coordinates & { index: number }) | null = null;
  let distanceM = radiusM;

  for (let index = 0; index < placeCount; index += 1) {
    const lat = corner.lat + decodeOffset(offsets, 2 * index);
    // The difference in latitude alone rules out most places, without trigonometry.
    if (Math.abs(lat - center.lat) * METERS_PER_LATITUDE_DEGREE > distanceM) {
      continue;
    }
    const candidate = { index, lat, lon: corner.lon + decodeOffset(offsets, 2 * index + 1) };
    const candidateDistanceM = getDistanceM(center, candidate);
    if (candidateDistanceM < distanceM) {
      nearest = candidate;
      distanceM = candidateDistanceM;
    }
  }
  if (!nearest) {
    return null;
  }
  const name = decodeName(names, nearest.index);
  return { lat: nearest.lat, lon: nearest.lon, name, regionName, distanceM };
}

/** Returns the bundled table's nearest place, or null when none is within `radiusM`. */
export async function findNearestPlace(
  center: Coordinates,
  radiusM: number
): Promise<NearestPlace | null> {
  let nearest: NearestPlace | null = null;
  for (const group of await loadGroups(center, radiusM)) {
    nearest = searchGroup(group, center, nearest ? nearest.distanceM : radiusM) ?? nearest;
  }
  return nearest;
}
