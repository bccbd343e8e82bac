import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { BACK_GESTURE_WIDTH, VIEWER_SPRING } from '@/features/pictures/detail/viewerConstants';
import { isZoomedIn, type Zoom } from '@/features/pictures/detail/zoomGeometry';

/** A released swipe counts as if it had continued at its velocity for this long. */
const PROJECTION_SECONDS = 0.25;
/** The fraction of a page by which the first and last pictures can be pulled. */
const MAX_OVERSCROLL = 0.12;

interface SwipeOptions {
  /** The index of the picture in view, fractional during a swipe. */
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  pageWidth: number;
  lastIndex: number;
  onIndexChange(index: number): void;
}

/** Swipes to the previous or next picture unless zoomed in. The callbacks are worklets. */
export function useSwipeGesture({
  position,
  zoom,
  pageWidth,
  lastIndex,
  onIndexChange,
}: SwipeOptions) {
  const startIndex = useSharedValue(0);

  return usePanGesture({
    testID: 'swipe',
    maxPointers: 1,
    hitSlop: { left: -BACK_GESTURE_WIDTH },
    onActivate: () => {
      startIndex.set(Math.round(position.get()));
    },
    onUpdate: ({ changeX }) => {
      if (!isZoomedIn(zoom.get())) {
        const nextPosition = position.get() - changeX / pageWidth;
        position.set(clamp(nextPosition, -MAX_OVERSCROLL, lastIndex + MAX_OVERSCROLL));
      }
    },
    onDeactivate: ({ velocityX, canceled }) => {
      const projectedPosition = position.get() - (velocityX * PROJECTION_SECONDS) / pageWidth;
      const isIgnored = canceled || isZoomedIn(zoom.get());
      const step = isIgnored ? 0 : clamp(Math.round(projectedPosition) - startIndex.get(), -1, 1);
      const index = clamp(startIndex.get() + step, 0, lastIndex);
      position.set(withSpring(index, VIEWER_SPRING));
      scheduleOnRN(onIndexChange, index);
    },
  });
}
