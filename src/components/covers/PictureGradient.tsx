import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface PictureGradientProps {
  /** Two or more opacities of black, evenly spaced from top to bottom. */
  opacities: number[];
}

/** Fills its parent and darkens the picture behind it, so that white text stays legible. */
export function PictureGradient({ opacities }: PictureGradientProps) {
  const gradientId = useId();
  const stops = opacities.map((opacity, index) => {
    const offset = index / (opacities.length - 1);
    return <Stop key={offset} offset={offset} stopColor="black" stopOpacity={opacity} />;
  });
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
