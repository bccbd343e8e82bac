import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { PictureImage } from '@/features/pictures/detail/PictureImage';
import { NO_ZOOM, type Zoom } from '@/features/pictures/detail/zoomGeometry';
import type { IndexedPicture } from '@/systems/pictures/PictureWindow';

interface PicturePageProps {
  picture: IndexedPicture;
  isCurrent: boolean;
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  pageWidth: number;
}

export function PicturePage({ picture, isCurrent, position, zoom, pageWidth }: PicturePageProps) {
  const { index } = picture;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = isCurrent ? zoom.get() : NO_ZOOM;
    const pageOffset = (index - position.get()) * pageWidth;
    return { transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, animatedStyle]}>
      <PictureImage picture={picture} isOriginalShown={isCurrent} />
    </Animated.View>
  );
}
