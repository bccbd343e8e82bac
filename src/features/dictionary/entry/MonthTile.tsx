import { Text, View } from 'react-native';
import { BAR_MAX_FONT_SCALE } from '@/theme/fontScales';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface MonthTileProps {
  label: string;
  isSelected: boolean;
  className: string;
}

export function MonthTile({ label, isSelected, className }: MonthTileProps) {
  return (
    <View
      className={mergeClassNames(
        'items-center justify-center',
        isSelected ? 'bg-accent' : 'bg-surface-raised',
        className
      )}
    >
      <Text
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className={mergeClassNames(
          'text-xs font-semibold',
          isSelected ? 'text-on-accent' : 'text-content-muted'
        )}
      >
        {label}
      </Text>
    </View>
  );
}
