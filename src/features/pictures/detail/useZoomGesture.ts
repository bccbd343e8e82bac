import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, withSpring } from 'react-native-reanimated';
import { BACK_GESTURE_WIDTH, VIEWER_SPRING } from '@/features/pictures/detail/viewerConstants';
import {
  clampTranslation,
  isZoomedIn,
  NO_ZOOM,
  scaleAtPoint,
  type Zoom,
  type ZoomBounds,
} from '@/features/pictures/detail/zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

/** Pinch, double tap, and panning of a zoomed picture. The callbacks are worklets. */
export function useZoomGesture(zoom: SharedValue<Zoom>, bounds: ZoomBounds) {
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleAtPoint(zoom.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    hitSlop: { left: -BACK_GESTURE_WIDTH },
    onUpdate: ({ changeX, changeY }) => {
      const { x, y, scale } = zoom.get();
      zoom.set(clampTranslation({ x: x + changeX, y: y + changeY, scale }, bounds));
    },
  });

  const doubleTap = useTapGesture({
    testID: 'doubleTap',
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const target = isZoomedIn(zoom.get())
        ? NO_ZOOM
        : scaleAtPoint(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, bounds);
      zoom.set(withSpring({ ...target }, VIEWER_SPRING));
    },
  });

  return useSimultaneousGestures(pinch, pan, doubleTap);
}
