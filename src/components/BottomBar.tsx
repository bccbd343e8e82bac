import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { mergeClassNames } from '@/utils/mergeClassNames';

export const BOTTOM_BAR_MIN_PADDING = 10;

interface BottomBarProps {
  children: ReactNode;
  className?: string;
}

/** A row of a screen's main actions, above the home indicator. */
export function BottomBar({ children, className }: BottomBarProps) {
  const { paddingBottom } = useBottomInset(BOTTOM_BAR_MIN_PADDING);
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-2 border-t border-outline bg-surface px-4 pt-2.5',
        className
      )}
      style={{ paddingBottom }}
    >
      {children}
    </View>
  );
}
