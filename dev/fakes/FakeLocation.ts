import type { Observable } from '@legendapp/state';
import type { Coordinates } from '@/types/Models';
import type { LocationProvider } from '@/types/services/LocationProvider';
import { getBearingDegrees, getDistanceM } from '@/utils/geodesy';
import type { DeviceState } from './DeviceState';

const FIX_INTERVAL_MS = 1000;
const ACCURACIES_M = { accurate: 6, weak: 120 };
const WALKING_DURATION_MS = 5000;
const WALKING_SPEED_METERS_PER_SECOND = 1.3;

/** Treats each change of position as five seconds of walking in its direction. */
function createMotionTracker() {
  let previousPosition: Coordinates | undefined;
  let headingDegrees = 0;
  let walkEndTime = 0;

  return function getMotion(position: Coordinates) {
    if (previousPosition && getDistanceM(previousPosition, position) > 0) {
      headingDegrees = getBearingDegrees(previousPosition, position);
      walkEndTime = Date.now() + WALKING_DURATION_MS;
    }
    previousPosition = position;
    return Date.now() < walkEndTime
      ? { headingDegrees, speedMetersPerSecond: WALKING_SPEED_METERS_PER_SECOND }
      : { headingDegrees: null, speedMetersPerSecond: null };
  };
}

export function createFakeLocation(device$: Observable<DeviceState>): LocationProvider {
  return {
    requestPermission: async () => device$.location.peek(),

    watchPosition(onFix) {
      const getMotion = createMotionTracker();

      function reportFix() {
        const { gps, location, lat, lon } = device$.peek();
        if (gps !== 'none' && location === 'granted') {
          onFix({
            ...getMotion({ lat, lon }),
            lat,
            lon,
            accuracyM: ACCURACIES_M[gps],
            elevationM: 860,
            timestamp: Date.now(),
          });
        }
      }

      const timeout = setTimeout(reportFix, 0);
      const interval = setInterval(reportFix, FIX_INTERVAL_MS);
      return () => {
        clearTimeout(timeout);
        clearInterval(interval);
      };
    },
  };
}
