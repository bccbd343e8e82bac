import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/theme/ThemeProvider';

const STATUS_BAR_SCRIM_HEIGHT = 96;

/** Fades the mosaic into the screen, and optionally darkens it behind the status bar. */
export function MosaicGradient({ hasScrim }: { hasScrim: boolean }) {
  const { surface } = usePalette();
  const fadeId = useId();
  const scrimId = useId();
  return (
    <View className="absolute -bottom-px left-0 right-0 top-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={scrimId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="black" stopOpacity={0.55} />
            <Stop offset="1" stopColor="black" stopOpacity={0} />
          </LinearGradient>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.6" stopColor={surface} stopOpacity={0} />
            <Stop offset="0.98" stopColor={surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        {hasScrim && (
          <Rect width="100%" height={STATUS_BAR_SCRIM_HEIGHT} fill={`url(#${scrimId})`} />
        )}
        <Rect width="100%" height="100%" fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
}
