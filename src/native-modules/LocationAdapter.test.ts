import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { createLocationAdapter } from '@/native-modules/LocationAdapter';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const location = createLocationAdapter();

function collectFixes(coords) {
  const fixes = [];
  Geolocation.watchPosition.mockImplementationOnce((onPosition) =>
    onPosition({
      timestamp: 1000,
      coords: { latitude: 45, longitude: -121, accuracy: 5, ...coords },
    })
  );
  location.watchPosition((fix) => fixes.push(fix));
  return fixes;
}

test('each platform uses its own permission prompt, and coarse access suffices on Android', async () => {
  Geolocation.requestAuthorization.mockResolvedValue('disabled');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  });

  expect(await location.requestPermission()).toBe(
    Platform.select({ ios: 'denied', android: 'granted' })
  );
});

test('an altitude without a positive accuracy is unknown', () => {
  expect(collectFixes({ altitude: 0, altitudeAccuracy: -1 })).toMatchObject([{ elevationM: null }]);
});

test('a position with a negative accuracy is not reported', () => {
  expect(collectFixes({ accuracy: -1 })).toEqual([]);
});

test('stopping a watch twice clears it once', () => {
  Geolocation.watchPosition.mockReturnValueOnce(0);
  const stopWatching = location.watchPosition(jest.fn());

  stopWatching();
  stopWatching();

  expect(Geolocation.clearWatch.mock.calls).toEqual([[0]]);
});
