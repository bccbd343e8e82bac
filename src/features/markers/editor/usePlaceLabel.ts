import { useEffect, useState } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useRuntime';
import type { Coordinates } from '@/types/Models';
import { logError } from '@/utils/logError';

/** Returns the label that saving would give. `coordinates` must keep its identity. */
export function usePlaceLabel(coordinates: Coordinates | null): string | null {
  const { reverseGeocode } = useServices();
  const isOnline = useIsOnline();
  const [placeLabel, setPlaceLabel] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    async function updateLabel() {
      const label =
        coordinates && isOnline ? await reverseGeocode(coordinates.lat, coordinates.lon) : null;
      if (isCurrent) {
        setPlaceLabel(label);
      }
    }
    updateLabel().catch((error) => {
      logError('reverseGeocode', error);
      setPlaceLabel(null);
    });
    return () => {
      isCurrent = false;
    };
  }, [coordinates, isOnline, reverseGeocode]);

  return placeLabel;
}
