import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useRuntime';
import { watchLiveFixes } from '@/systems/location/LiveFixes';
import type { LocationFix } from '@/types/services/LocationProvider';

/** Runs GPS while the screen is the visible one. `fix` is null while there is no recent fix. */
export function useLiveFix() {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<'granted' | 'denied'>();
  const [fix, setFix] = useState<LocationFix | null>(null);

  const requestPermission = useAction(async () =>
    setPermission(await location.requestPermission())
  );
  const handleMount = useEffectEvent(requestPermission);

  useEffect(() => {
    handleMount();
  }, []);

  useEffect(() => {
    if (permission === 'granted' && isFocused) {
      return watchLiveFixes(location, setFix);
    }
  }, [location, permission, isFocused]);

  return { fix, isDenied: permission === 'denied', requestPermission };
}
