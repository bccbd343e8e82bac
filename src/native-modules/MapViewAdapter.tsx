import { useEffect, useRef, useState } from 'react';
import MapView, { type Camera, type LatLng, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MapPinAdapter } from '@/native-modules/MapPinAdapter';
import { MAX_ZOOM } from '@/systems/markers/MapProjection';
import { useActiveColorScheme } from '@/theme/ThemeProvider';
import type { MapCamera, MapViewProps } from '@/types/services/MapView';
import { logError } from '@/utils/logError';

/** A camera, unlike a region, has no bounds that could straddle the antimeridian. */
function convertCamera({ lat, lon, zoom }: MapCamera): Camera {
  return { center: { latitude: lat, longitude: lon }, zoom, heading: 0, pitch: 0 };
}

export function MapViewAdapter(props: MapViewProps) {
  const { label, targetCamera, pins, isInteractive, topInset = 0, bottomInset = 0 } = props;
  const colorScheme = useActiveColorScheme();
  const isAnimated = !useReducedMotion() && isInteractive;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Android drops camera commands until the map is ready.
    if (isReady && isAnimated) {
      mapRef.current?.animateCamera(convertCamera(targetCamera));
    } else if (isReady) {
      mapRef.current?.setCamera(convertCamera(targetCamera));
    }
  }, [targetCamera, isReady, isAnimated]);

  function reportCamera() {
    mapRef.current
      ?.getCamera()
      .then(({ center, zoom = targetCamera.zoom }) =>
        props.onCameraChange?.({ lat: center.latitude, lon: center.longitude, zoom })
      )
      .catch((error) => logError('getCamera', error));
  }

  function reportPress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }) {
    props.onPress?.({
      lat: nativeEvent.coordinate.latitude,
      lon: nativeEvent.coordinate.longitude,
    });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={{ flex: 1 }}
      mapType="terrain"
      userInterfaceStyle={colorScheme}
      initialCamera={convertCamera(targetCamera)}
      maxZoomLevel={MAX_ZOOM}
      mapPadding={{ top: topInset, right: 0, bottom: bottomInset, left: 0 }}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => props.onTilesLoad()}
      onRegionChangeComplete={reportCamera}
      onPress={reportPress}
      onPoiClick={reportPress}
    >
      {pins.map((pin) => (
        <MapPinAdapter key={`${pin.key},${colorScheme}`} pin={pin} />
      ))}
    </MapView>
  );
}
