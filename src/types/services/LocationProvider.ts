import type { Coordinates, Timestamp } from '@/types/Models';

export interface LocationFix extends Coordinates {
  accuracyM: number;
  elevationM: number | null;
  /** Direction of travel, clockwise from true north. */
  headingDegrees: number | null;
  speedMetersPerSecond: number | null;
  timestamp: Timestamp;
}

export interface LocationProvider {
  /** Prompts on first use. `denied` also covers location services being switched off on iOS. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Reports fixes, the first of which may be stale, until the returned function is called. */
  watchPosition(onFix: (fix: LocationFix) => void): () => void;
}
