import type { Timestamp } from '@/types/Models';
import type { LocationFix, LocationProvider } from '@/types/services/LocationProvider';

const LOCATION_TIMEOUT_MS = 15_000;
const TARGET_ACCURACY_M = 50;
export const MAX_FIX_AGE_MS = 30_000;

export type LocationResult =
  { status: 'located'; fix: LocationFix } | { status: 'denied' | 'unavailable' };

export interface LocationSession {
  /**
   * Resolves with the latest fix of 50 m or better as soon as there is one, else after 15 s with
   * the most accurate. Ignores fixes more than 30 s from `referenceTime`. Ends the session.
   */
  acquireFix(referenceTime: Timestamp): Promise<LocationResult>;
  /** Switches GPS off. A pending `acquireFix` resolves with the fixes received so far. */
  endSession(): void;
}

/** Requests permission and starts collecting fixes, so GPS can settle before one is needed. */
export async function startLocationSession(location: LocationProvider): Promise<LocationSession> {
  if ((await location.requestPermission()) === 'denied') {
    return { acquireFix: async () => ({ status: 'denied' }), endSession: () => undefined };
  }

  const fixes: LocationFix[] = [];
  let onFixReceived: (() => void) | undefined;
  let stopWaiting: (() => void) | undefined;
  const stopWatching = location.watchPosition((fix) => {
    fixes.push(fix);
    onFixReceived?.();
  });

  function waitForAccurateFix(referenceTime: Timestamp): Promise<void> {
    return new Promise((resolve) => {
      const timeout = setTimeout(resolve, LOCATION_TIMEOUT_MS);
      stopWaiting = () => {
        clearTimeout(timeout);
        resolve();
      };
      onFixReceived = () => {
        if (filterRecentFixes(fixes, referenceTime).some(isAccurateFix)) {
          stopWaiting?.();
        }
      };
      onFixReceived();
    });
  }

  return {
    async acquireFix(referenceTime) {
      await waitForAccurateFix(referenceTime);
      stopWatching();
      const fix = selectBestFix(filterRecentFixes(fixes, referenceTime));
      return fix ? { status: 'located', fix } : { status: 'unavailable' };
    },
    endSession() {
      stopWatching();
      stopWaiting?.();
    },
  };
}

/** True for a fix of 50 m or better. */
export function isAccurateFix(fix: LocationFix): boolean {
  return fix.accuracyM <= TARGET_ACCURACY_M;
}

function filterRecentFixes(fixes: LocationFix[], referenceTime: Timestamp): LocationFix[] {
  return fixes.filter((fix) => Math.abs(fix.timestamp - referenceTime) <= MAX_FIX_AGE_MS);
}

function selectBestFix(fixes: LocationFix[]): LocationFix | undefined {
  const latestAccurateFix = fixes.filter(isAccurateFix).at(-1);
  const [mostAccurateFix] = [...fixes].sort((left, right) => left.accuracyM - right.accuracyM);
  return latestAccurateFix ?? mostAccurateFix;
}
