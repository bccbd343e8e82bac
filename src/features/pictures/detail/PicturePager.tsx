import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, useSimultaneousGestures } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PicturePage } from '@/features/pictures/detail/PicturePage';
import { useSwipeGesture } from '@/features/pictures/detail/useSwipeGesture';
import { useZoomGesture } from '@/features/pictures/detail/useZoomGesture';
import { VIEWER_SPRING } from '@/features/pictures/detail/viewerConstants';
import { NO_ZOOM } from '@/features/pictures/detail/zoomGeometry';
import type { PictureWindow } from '@/systems/pictures/PictureWindow';
import type { Size } from '@/types/Geometry';

const PAGE_GAP = 16;

interface PicturePagerProps {
  pictureWindow: PictureWindow;
  onIndexChange(index: number): void;
}

/** Mounts only the current picture and its neighbours, however long the sequence is. */
export function PicturePager({ pictureWindow, onIndexChange }: PicturePagerProps) {
  const { picture, pictures, index, totalCount } = pictureWindow;
  const [viewport, setViewport] = useState<Size>(useSafeAreaFrame());
  const position = useSharedValue(index);
  const zoom = useSharedValue({ ...NO_ZOOM });
  const pageWidth = viewport.width + PAGE_GAP;

  const gesture = useSimultaneousGestures(
    useSwipeGesture({ position, zoom, pageWidth, lastIndex: totalCount - 1, onIndexChange }),
    useZoomGesture(zoom, { viewport, aspectRatio: picture.width / picture.height })
  );

  // biome-ignore lint/correctness/useExhaustiveDependencies: a deletion changes picture.id alone.
  useLayoutEffect(() => {
    const isSwiping = Math.abs(position.get() - index) < 1;
    position.set(isSwiping ? withSpring(index, VIEWER_SPRING) : index);
    zoom.set({ ...NO_ZOOM });
  }, [picture.id, index, position, zoom]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
        className="flex-1 overflow-hidden"
      >
        {pictures
          .filter((candidate) => Math.abs(candidate.index - index) <= 1)
          .map((pagePicture) => (
            <PicturePage
              key={pagePicture.id}
              picture={pagePicture}
              isCurrent={pagePicture.index === index}
              position={position}
              zoom={zoom}
              pageWidth={pageWidth}
            />
          ))}
      </View>
    </GestureDetector>
  );
}
