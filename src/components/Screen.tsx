import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActiveColorScheme } from '@/theme/ThemeProvider';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface ScreenProps {
  children?: ReactNode;
  className?: string;
}

/** The root of a screen whose content starts below the status bar. */
export function Screen({ children, className }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDark = useActiveColorScheme() === 'dark';
  return (
    <View
      className={mergeClassNames('flex-1 bg-surface', className)}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {children}
    </View>
  );
}
