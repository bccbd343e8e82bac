import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { BackButton } from '@/components/BackButton';
import { BAR_MAX_FONT_SCALE } from '@/components/ToolbarButton';

export const NAVIGATION_BAR_HEIGHT = 56;

interface NavigationBarProps {
  title?: string;
  /** Defaults to a Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function NavigationBar({ title, leading = <BackButton />, trailing }: NavigationBarProps) {
  return (
    <View
      pointerEvents="box-none"
      className="flex-row items-center gap-2 px-4"
      style={{ height: NAVIGATION_BAR_HEIGHT }}
    >
      <View pointerEvents="box-none" className="min-w-24 flex-1 flex-row">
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
      <View pointerEvents="box-none" className="min-w-24 flex-1 flex-row justify-end gap-2">
        {trailing}
      </View>
    </View>
  );
}
