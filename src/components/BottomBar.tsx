import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mergeClassNames } from '@/utils/mergeClassNames';

const MIN_BOTTOM_PADDING = 10;

interface BottomBarProps {
  children: ReactNode;
  className?: string;
}

/** A row of a screen's main actions, above the home indicator. */
export function BottomBar({ children, className }: BottomBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-2 border-t border-outline bg-surface px-4 pt-2.5',
        className
      )}
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      {children}
    </View>
  );
}
