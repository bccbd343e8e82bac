import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { GestureResponderEvent, LayoutChangeEvent } from 'react-native';
import { getCoordinatesAtOffset, MAX_ZOOM } from '@/systems/markers/MapProjection';
import type { MapCamera, MapViewProps } from '@/types/services/MapView';

const MAX_TAP_DISTANCE = 4;
const WHEEL_DISTANCE_PER_ZOOM_LEVEL = 200;

/** The fake map's camera, and the view props that pan it, zoom it and report taps. */
export function useFakeMapCamera({ targetCamera, onCameraChange, onPress }: MapViewProps) {
  const [camera, setCamera] = useState(targetCamera);
  const size = useRef({ width: 0, height: 0 });
  const dragStart = useRef({ pageX: 0, pageY: 0, camera });

  function commitCamera(nextCamera: MapCamera) {
    setCamera(nextCamera);
    onCameraChange?.(nextCamera);
  }

  const handleTargetChange = useEffectEvent(commitCamera);
  useEffect(() => handleTargetChange(targetCamera), [targetCamera]);

  function changeZoom(zoomDelta: number) {
    commitCamera({ ...camera, zoom: Math.max(0, Math.min(MAX_ZOOM, camera.zoom + zoomDelta)) });
  }

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    dragStart.current = { pageX, pageY, camera };
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const start = dragStart.current;
    const center = getCoordinatesAtOffset(start.camera, start.pageX - pageX, start.pageY - pageY);
    setCamera({ ...center, zoom: start.camera.zoom });
  }

  function endDrag({ nativeEvent: { pageX, pageY, locationX, locationY } }: GestureResponderEvent) {
    const start = dragStart.current;
    if (Math.hypot(pageX - start.pageX, pageY - start.pageY) > MAX_TAP_DISTANCE) {
      commitCamera(camera);
      return;
    }
    const { width, height } = size.current;
    onPress?.(getCoordinatesAtOffset(camera, locationX - width / 2, locationY - height / 2));
  }

  const gestureProps = {
    onLayout(event: LayoutChangeEvent) {
      size.current = event.nativeEvent.layout;
    },
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: startDrag,
    onResponderMove: continueDrag,
    onResponderRelease: endDrag,
    onWheel: (event: WheelEvent) => changeZoom(-event.deltaY / WHEEL_DISTANCE_PER_ZOOM_LEVEL),
  };
  return { camera, changeZoom, gestureProps };
}
