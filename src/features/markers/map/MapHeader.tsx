import Scan from 'lucide-react-native/icons/scan';
import { Text, View } from 'react-native';
import { BackButton } from '@/components/BackButton';
import { IconButton } from '@/components/IconButton';
import { NAVIGATION_BAR_HEIGHT } from '@/components/NavigationBar';
import { BAR_MAX_FONT_SCALE } from '@/theme/fontScales';

const SHADOW_STYLE = { boxShadow: '0 1px 6px rgba(0, 0, 0, 0.25)' };

interface MapHeaderProps {
  title: string;
  onFitMarkers(): void;
}

/** Floats over the map. Each part has its own background, so that it is legible over any tile. */
export function MapHeader({ title, onFitMarkers }: MapHeaderProps) {
  return (
    <View
      pointerEvents="box-none"
      className="z-10 flex-row items-center justify-between gap-2 px-4"
      style={{ height: NAVIGATION_BAR_HEIGHT }}
    >
      <View className="rounded-full" style={SHADOW_STYLE}>
        <BackButton />
      </View>
      <View className="shrink rounded-full bg-surface-raised px-4 py-1.5" style={SHADOW_STYLE}>
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          className="text-base font-semibold text-content"
        >
          {title}
        </Text>
      </View>
      <View className="rounded-full" style={SHADOW_STYLE}>
        <IconButton icon={Scan} label="Show all markers" onPress={onFitMarkers} />
      </View>
    </View>
  );
}
