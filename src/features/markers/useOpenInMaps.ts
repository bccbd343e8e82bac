// TODO: implement.
import type { Coordinates } from '@/types/Models';

/** Returns a function that offers the installed maps apps for a location. */
export function useOpenInMaps(): (coordinates: Coordinates) => Promise<void> {
  return async () => undefined;
}
