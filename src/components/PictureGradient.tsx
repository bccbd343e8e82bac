import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface PictureGradientProps {
  /** Darkens the top edge too, for a status bar. */
  topOpacity?: number;
}

/** Darkens the lower part of a picture so that white text on it stays legible. */
export function PictureGradient({ topOpacity = 0 }: PictureGradientProps) {
  const gradientId = useId();
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="black" stopOpacity={topOpacity} />
            <Stop offset="0.3" stopColor="black" stopOpacity={0} />
            <Stop offset="0.68" stopColor="black" stopOpacity={0.45} />
            <Stop offset="1" stopColor="black" stopOpacity={0.85} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
