import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { BackButton } from '@/components/BackButton';
import { BAR_MAX_FONT_SCALE } from '@/theme/fontScales';

export const NAVIGATION_BAR_HEIGHT = 56;
const BUTTON_WIDTH = 44;
const BUTTON_GAP = 8;

interface NavigationBarProps {
  title?: string;
  /** Defaults to a Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The number of round buttons in `trailing`, for which a long title leaves room. */
  trailingButtonCount?: number;
}

export function NavigationBar({
  title,
  leading = <BackButton />,
  trailing,
  trailingButtonCount = 1,
}: NavigationBarProps) {
  return (
    <View
      pointerEvents="box-none"
      className="flex-row items-center gap-2 px-4"
      style={{ height: NAVIGATION_BAR_HEIGHT }}
    >
      <View pointerEvents="box-none" className="min-w-11 flex-1 flex-row">
        {leading}
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          className="shrink text-base font-semibold text-content"
        >
          {title}
        </Text>
      )}
      <View
        pointerEvents="box-none"
        className="flex-1 flex-row justify-end gap-2"
        style={{ minWidth: trailingButtonCount * (BUTTON_WIDTH + BUTTON_GAP) - BUTTON_GAP }}
      >
        {trailing}
      </View>
    </View>
  );
}
