import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapPin } from '@/types/services/MapView';

/** Long enough for a thumbnail to load. While tracking, the map redraws the pin on every frame. */
const TRACKING_DURATION_MS = 1000;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Widens a 40 pt pin to a 44 pt target. */
const TARGET_PADDING = 2;

export function MapPinAdapter({ pin }: { pin: MapPin }) {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Marker
      accessibilityLabel={pin.label}
      coordinate={{ latitude: pin.lat, longitude: pin.lon }}
      anchor={CENTER_ANCHOR}
      zIndex={pin.isOnTop ? 1 : 0}
      tracksViewChanges={isTracking}
      // The press would otherwise bubble to the map's own onPress.
      stopPropagation
      onPress={() => pin.onPress?.()}
    >
      <View collapsable={false} style={{ padding: TARGET_PADDING }}>
        {pin.content}
      </View>
    </Marker>
  );
}
