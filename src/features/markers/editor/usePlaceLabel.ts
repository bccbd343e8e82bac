import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useRuntime';
import type { Coordinates } from '@/types/Models';
import { logError } from '@/utils/logError';

/** Looks up the label each time that `coordinates` is another object. */
export function usePlaceLabel(coordinates: Coordinates | null): string | null {
  const { reverseGeocode } = useServices();
  const [placeLabel, setPlaceLabel] = useState<string | null>(null);

  useEffect(() => {
    setPlaceLabel(null);
    if (!coordinates) {
      return;
    }
    let isCurrent = true;
    reverseGeocode(coordinates.lat, coordinates.lon)
      .then((label) => {
        if (isCurrent) {
          setPlaceLabel(label);
        }
      })
      .catch((error) => logError('reverseGeocode', error));
    return () => {
      isCurrent = false;
    };
  }, [coordinates, reverseGeocode]);

  return placeLabel;
}
