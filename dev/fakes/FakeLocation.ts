import type { Observable } from '@legendapp/state';
import type { LocationProvider } from '@/types/services/LocationProvider';
import type { DeviceState } from './DeviceState';

const FIX_INTERVAL_MS = 1000;
const ACCURACIES_M = { accurate: 6, weak: 120 };

export function createFakeLocation(device$: Observable<DeviceState>): LocationProvider {
  return {
    requestPermission: async () => device$.location.peek(),

    watchPosition(onFix) {
      function reportFix() {
        const { gps, location, lat, lon } = device$.peek();
        if (gps !== 'none' && location === 'granted') {
          onFix({
            lat,
            lon,
            accuracyM: ACCURACIES_M[gps],
            elevationM: 860,
            headingDegrees: null,
            speedMetersPerSecond: null,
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
