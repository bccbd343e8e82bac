import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { VIEWER_SPRING } from '@/features/pictures/detail/viewerConstants';
import type { Zoom } from '@/features/pictures/detail/zoomGeometry';
import type { Rectangle } from '@/types/Geometry';

const CENTERED_START: Zoom = { x: 0, y: 0, scale: 0.8 };

/** The transform that puts `frame` over `sourceFrame`. */
function getStartTransform(frame: Rectangle, sourceFrame: Rectangle): Zoom {
  return {
    x: sourceFrame.x - frame.x + (sourceFrame.width - frame.width) / 2,
    y: sourceFrame.y - frame.y + (sourceFrame.height - frame.height) / 2,
    scale: sourceFrame.width / frame.width,
  };
}

interface OpeningTransitionProps {
  /** In window coordinates. */
  sourceFrame?: Rectangle;
  children: ReactNode;
}

/** Fills the free space, and springs `children` into it from `sourceFrame` when it mounts. */
export function OpeningTransition({ sourceFrame, children }: OpeningTransitionProps) {
  const viewRef = useRef<View>(null);
  const start = useSharedValue(CENTERED_START);
  const progress = useSharedValue(0);

  useEffect(() => {
    viewRef.current?.measureInWindow((x, y, width, height) => {
      if (sourceFrame && width > 0) {
        start.set(getStartTransform({ x, y, width, height }, sourceFrame));
      }
    });
    progress.set(withSpring(1, VIEWER_SPRING));
  }, [sourceFrame, start, progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = start.get();
    const remainder = 1 - progress.get();
    return {
      opacity: progress.get() > 0 ? 1 : 0,
      transform: [
        { translateX: x * remainder },
        { translateY: y * remainder },
        { scale: 1 + (scale - 1) * remainder },
      ],
    };
  });

  return (
    <View ref={viewRef} collapsable={false} className="z-10 flex-1">
      <Animated.View style={[{ flex: 1 }, animatedStyle]}>{children}</Animated.View>
    </View>
  );
}
