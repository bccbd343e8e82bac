import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/hooks/useRuntime';
import { startFixRequest } from '@/systems/location/FixRequest';
import type { LocationResult } from '@/systems/location/LocationSession';
import type { LocationFix } from '@/types/services/LocationProvider';

export type FixStatus = 'idle' | 'locating' | LocationResult['status'];

/** Runs one request for a fix at a time, and cancels it when the screen closes. */
export function useFixRequest() {
  const { location } = useServices();
  const [status, setStatus] = useState<FixStatus>('idle');
  const cancelCurrentRequest = useRef<() => void>(undefined);

  useEffect(() => () => cancelCurrentRequest.current?.(), []);

  function cancelRequest() {
    cancelCurrentRequest.current?.();
    setStatus((currentStatus) => (currentStatus === 'locating' ? 'idle' : currentStatus));
  }

  function requestFix(onFix: (fix: LocationFix) => void) {
    cancelCurrentRequest.current?.();
    setStatus('locating');
    cancelCurrentRequest.current = startFixRequest(location, (result) => {
      setStatus(result.status);
      if (result.status === 'located') {
        onFix(result.fix);
      }
    });
  }

  return { status, requestFix, cancelRequest };
}
