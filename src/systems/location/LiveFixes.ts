import { MAX_FIX_AGE_MS } from '@/systems/location/LocationSession';
import type { LocationFix, LocationProvider } from '@/types/services/LocationProvider';

/**
 * Reports each recent fix, and null once the latest is 30 s old, until the returned function is
 * called. Location access must have been granted.
 */
export function watchLiveFixes(
  location: LocationProvider,
  onChange: (fix: LocationFix | null) => void
): () => void {
  let expiryTimeout: ReturnType<typeof setTimeout> | undefined;
  const stopWatching = location.watchPosition((fix) => {
    const remainingMs = MAX_FIX_AGE_MS - Math.max(0, Date.now() - fix.timestamp);
    if (remainingMs > 0) {
      clearTimeout(expiryTimeout);
      expiryTimeout = setTimeout(() => onChange(null), remainingMs);
      onChange(fix);
    }
  });
  return () => {
    clearTimeout(expiryTimeout);
    stopWatching();
  };
}
