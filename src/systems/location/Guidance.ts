import { isAccurateFix } from '@/systems/location/LocationSession';
import type { Coordinates } from '@/types/Models';
import type { LocationFix } from '@/types/services/LocationProvider';
import { getBearingDegrees, getDistanceM } from '@/utils/geodesy';

/** Below a slow walk, the heading that GPS reports is noise. */
const MIN_WALKING_SPEED_METERS_PER_SECOND = 0.5;

export interface Guidance {
  distanceM: number;
  bearingDegrees: number;
  /** The direction of travel. Null unless the user is walking. */
  headingDegrees: number | null;
  accuracyM: number;
  isWithinAccuracy: boolean;
  /** False within a weak fix's accuracy, where the destination can still be far away. */
  hasArrived: boolean;
}

/** Describes the way from `fix` to `destination`. */
export function getGuidance(fix: LocationFix, destination: Coordinates): Guidance {
  const distanceM = getDistanceM(fix, destination);
  const isWithinAccuracy = distanceM <= fix.accuracyM;
  const isWalking = (fix.speedMetersPerSecond ?? 0) >= MIN_WALKING_SPEED_METERS_PER_SECOND;
  return {
    distanceM,
    bearingDegrees: getBearingDegrees(fix, destination),
    headingDegrees: isWalking ? fix.headingDegrees : null,
    accuracyM: fix.accuracyM,
    isWithinAccuracy,
    hasArrived: isWithinAccuracy && isAccurateFix(fix),
  };
}
