import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import type { MapViewProps } from '@/types/services/MapView';
import { ContourBackground } from './map/ContourBackground';
import { FakeMapPin } from './map/FakeMapPin';
import { useFakeMapCamera } from './map/useFakeMapCamera';

/** Draws the app's pins in the Google map's projection. It loads no tiles. */
export function FakeMapView(props: MapViewProps) {
  const { label, pins, isInteractive, topInset = 0, bottomInset = 0, onTilesLoad } = props;
  const { camera, changeZoom, gestureProps } = useFakeMapCamera(props);

  useEffect(() => onTilesLoad(), [onTilesLoad]);

  return (
    <View className="flex-1 overflow-hidden bg-accent-subtle">
      <View {...gestureProps} role="img" aria-label={label} className="absolute inset-0">
        <ContourBackground camera={camera} />
      </View>
      <View
        pointerEvents="box-none"
        className="flex-1"
        style={{ marginTop: topInset, marginBottom: bottomInset }}
      >
        {pins.map((pin) => (
          <FakeMapPin key={pin.key} pin={pin} camera={camera} isInteractive={isInteractive} />
        ))}
      </View>
      {isInteractive && (
        <View className="absolute right-4 gap-2 pt-2" style={{ top: topInset }}>
          <IconButton icon={Plus} label="Zoom in" onPress={() => changeZoom(1)} />
          <IconButton icon={Minus} label="Zoom out" onPress={() => changeZoom(-1)} />
        </View>
      )}
    </View>
  );
}
