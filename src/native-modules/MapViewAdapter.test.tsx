import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import { MapViewAdapter } from '@/native-modules/MapViewAdapter';

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: class extends View {},
    Marker: View,
    PROVIDER_GOOGLE: 'google',
  };
});

const NATIVE_CAMERA = {
  center: { latitude: -16.8, longitude: 179.9 },
  zoom: 9,
  heading: 0,
  pitch: 0,
};
const CAMERA = { lat: -16.8, lon: 179.9, zoom: 9 };

function renderMap(props = {}) {
  render(<MapViewAdapter label="Map" targetCamera={CAMERA} pins={[]} isInteractive {...props} />);
  return screen.getByLabelText('Map');
}

test('mounts the Google provider at the target camera', () => {
  const map = renderMap();

  expect(map.props).toMatchObject({ provider: 'google', initialCamera: NATIVE_CAMERA });
});

test('pads the map by the heights that other views cover', () => {
  const map = renderMap({ topInset: 103, bottomInset: 220 });

  expect(map).toHaveProp('mapPadding', { top: 103, right: 0, bottom: 220, left: 0 });
});

test('moves the camera only once the map is ready', () => {
  MapView.prototype.animateCamera = jest.fn();
  const map = renderMap();
  expect(MapView.prototype.animateCamera).not.toHaveBeenCalled();

  fireEvent(map, 'mapReady');

  expect(MapView.prototype.animateCamera).toHaveBeenCalledWith(NATIVE_CAMERA);
});

test('reports the camera when the map comes to rest', async () => {
  MapView.prototype.getCamera = async () => ({ ...NATIVE_CAMERA, zoom: 12 });
  const onCameraChange = jest.fn();
  const map = renderMap({ onCameraChange });

  await act(async () => fireEvent(map, 'regionChangeComplete'));

  expect(onCameraChange).toHaveBeenCalledWith({ lat: -16.8, lon: 179.9, zoom: 12 });
});

test.each(['press', 'poiClick'])('reports the coordinates of a %s event', (eventName) => {
  const onPress = jest.fn();
  const map = renderMap({ onPress });

  fireEvent(map, eventName, { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
});

test('a pin stops tracking view changes after it has been drawn', () => {
  jest.useFakeTimers();
  renderMap({ pins: [{ key: 'seep', label: 'Seep', lat: 1, lon: 2, content: null }] });
  expect(screen.getByLabelText('Seep')).toHaveProp('tracksViewChanges', true);

  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByLabelText('Seep')).toHaveProp('tracksViewChanges', false);
});
