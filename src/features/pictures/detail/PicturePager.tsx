import { useLayoutEffect, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { GestureDetector, useSimultaneousGestures } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PicturePage } from '@/features/pictures/detail/PicturePage';
import { useSwipeGesture } from '@/features/pictures/detail/useSwipeGesture';
import { useZoomGesture } from '@/features/pictures/detail/useZoomGesture';
import { VIEWER_SPRING } from '@/features/pictures/detail/viewerConstants';
import { clampTranslation, NO_ZOOM } from '@/features/pictures/detail/zoomGeometry';
import type { PictureWindow } from '@/systems/pictures/PictureWindow';
import type { Size } from '@/types/Geometry';

const PAGE_GAP = 16;

interface PicturePagerProps {
  pictureWindow: PictureWindow;
  onIndexChange(index: number): void;
  onTap(): void;
}

/** Mounts only the current picture and its neighbours, however long the sequence is. */
export function PicturePager({ pictureWindow, onIndexChange, onTap }: PicturePagerProps) {
  const { picture, pictures, index, totalCount } = pictureWindow;
  const [viewport, setViewport] = useState<Size>(useSafeAreaFrame());
  const position = useSharedValue(index);
  const zoom = useSharedValue({ ...NO_ZOOM });
  const aspectRatio = picture.width / picture.height;
  const pageWidth = viewport.width + PAGE_GAP;

  const gesture = useSimultaneousGestures(
    useSwipeGesture({ position, zoom, pageWidth, lastIndex: totalCount - 1, onIndexChange }),
    useZoomGesture(zoom, { viewport, aspectRatio }, onTap)
  );

  // biome-ignore lint/correctness/useExhaustiveDependencies: a deletion changes picture.id alone.
  useLayoutEffect(() => {
    const isSwiping = Math.abs(position.get() - index) < 1;
    position.set(isSwiping ? withSpring(index, VIEWER_SPRING) : index);
    zoom.set({ ...NO_ZOOM });
  }, [picture.id, index, position, zoom]);

  function handleLayout(event: LayoutChangeEvent) {
    const { layout } = event.nativeEvent;
    setViewport(layout);
    zoom.set(clampTranslation(zoom.get(), { viewport: layout, aspectRatio }));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} className="flex-1 overflow-hidden">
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
