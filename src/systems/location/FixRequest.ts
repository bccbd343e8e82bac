import {
  type LocationResult,
  type LocationSession,
  startLocationSession,
} from '@/systems/location/LocationSession';
import type { LocationProvider } from '@/types/services/LocationProvider';
import { logError } from '@/utils/logError';

/**
 * Acquires the current position. The returned function cancels the request: GPS stops and
 * `onResult` is not called.
 */
export function startFixRequest(
  location: LocationProvider,
  onResult: (result: LocationResult) => void
): () => void {
  let isCancelled = false;
  let session: LocationSession | undefined;

  function reportResult(result: LocationResult) {
    if (!isCancelled) {
      onResult(result);
    }
  }

  async function runRequest() {
    session = await startLocationSession(location);
    if (isCancelled) {
      session.endSession();
    } else {
      reportResult(await session.acquireFix(Date.now()));
    }
  }

  runRequest().catch((error) => {
    logError('startFixRequest', error);
    reportResult({ status: 'unavailable' });
  });
  return () => {
    isCancelled = true;
    session?.endSession();
  };
}
