import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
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
const DOUBLE_TAP_TIMEOUT_MS = 280;
const MAX_TAP_DISTANCE = 24;

/** Pinch, single and double tap, and panning of a zoomed picture. The callbacks are worklets. */
export function useZoomGesture(
  zoom: SharedValue<Zoom>,
  bounds: ZoomBounds,
  onSingleTap: () => void
) {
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
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_TIMEOUT_MS,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const target = isZoomedIn(zoom.get())
        ? NO_ZOOM
        : scaleAtPoint(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, bounds);
      zoom.set(withSpring({ ...target }, VIEWER_SPRING));
    },
  });

  const singleTap = useTapGesture({
    testID: 'singleTap',
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => scheduleOnRN(onSingleTap),
  });

  // A touch that pinches or pans is not also a tap.
  return useCompetingGestures(
    useSimultaneousGestures(pinch, pan),
    useExclusiveGestures(doubleTap, singleTap)
  );
}
