import { Pressable, View } from 'react-native';
import {
  getWorldSize,
  getWrappedOffset,
  projectCoordinates,
} from '@/systems/markers/MapProjection';
import type { MapCamera, MapPin } from '@/types/services/MapView';

const BOX_SIZE = 64;

interface FakeMapPinProps {
  pin: MapPin;
  camera: MapCamera;
  isInteractive: boolean;
}

export function FakeMapPin({ pin, camera, isInteractive }: FakeMapPinProps) {
  const center = projectCoordinates(camera);
  const point = projectCoordinates(pin);
  const worldSize = getWorldSize(camera.zoom);
  return (
    <View
      pointerEvents="box-none"
      className="absolute items-center justify-center"
      style={{
        left: '50%',
        top: '50%',
        width: BOX_SIZE,
        height: BOX_SIZE,
        marginLeft: getWrappedOffset(center.x, point.x) * worldSize - BOX_SIZE / 2,
        marginTop: (point.y - center.y) * worldSize - BOX_SIZE / 2,
        zIndex: pin.isOnTop ? 1 : 0,
      }}
    >
      {isInteractive && pin.onPress ? (
        <Pressable role="button" aria-label={pin.label} onPress={pin.onPress}>
          {pin.content}
        </Pressable>
      ) : (
        <View accessible role="img" aria-label={pin.label}>
          {pin.content}
        </View>
      )}
    </View>
  );
}
