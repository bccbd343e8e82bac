import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { type GeoError, type GeoPosition } from 'react-native-geolocation-service';
import type { LocationFix, LocationProvider } from '@/types/services/LocationProvider';
import { logError } from '@/utils/logError';

const INTERNAL_ERROR_CODE = -1;

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  // The default of 100 m would report nothing while the user stands still.
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 500,
  showLocationDialog: false,
  forceRequestLocation: true,
};

async function requestPermission(): Promise<'granted' | 'denied'> {
  if (Platform.OS === 'ios') {
    const authorization = await Geolocation.requestAuthorization('whenInUse');
    return authorization === 'granted' ? 'granted' : 'denied';
  }
  const results = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(results).includes('granted') ? 'granted' : 'denied';
}

/** iOS reports an unknown heading or speed as -1. */
function discardNegativeValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function convertPosition({ coords, timestamp }: GeoPosition): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    // An unknown altitude is reported as 0, without a positive accuracy.
    elevationM: (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null,
    headingDegrees: discardNegativeValue(coords.heading),
    speedMetersPerSecond: discardNegativeValue(coords.speed),
    timestamp: Math.round(timestamp),
  };
}

/** The other codes mean that no fix is available yet, which callers handle with their timeout. */
function handleWatchError(error: GeoError): void {
  if (error.code === INTERNAL_ERROR_CODE) {
    logError('watchPosition', error);
  }
}

function watchPosition(onFix: (fix: LocationFix) => void): () => void {
  function handlePosition(position: GeoPosition) {
    // iOS marks invalid coordinates with a negative accuracy.
    if (position.coords.accuracy >= 0) {
      onFix(convertPosition(position));
    }
  }

  const watchId = Geolocation.watchPosition(handlePosition, handleWatchError, WATCH_OPTIONS);
  let isWatching = true;
  return () => {
    // The library reuses watch ids, so a second clearWatch could stop another caller's watch.
    if (isWatching) {
      isWatching = false;
      Geolocation.clearWatch(watchId);
    }
  };
}

export function createLocationAdapter(): LocationProvider {
  return { requestPermission, watchPosition };
}
