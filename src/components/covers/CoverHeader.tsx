import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoverImage } from '@/components/covers/CoverImage';
import { useCoverHeight } from '@/components/covers/useCoverScroll';
import { NAVIGATION_BAR_HEIGHT } from '@/components/NavigationBar';

interface CoverHeaderProps {
  filePath: string | null;
  /** A `CoverCaption`. */
  children?: ReactNode;
}

/** The picture at the top of a screen's scrolling content, behind a `CoverNavigationBar`. */
export function CoverHeader({ filePath, children }: CoverHeaderProps) {
  const insets = useSafeAreaInsets();
  const minHeight = useCoverHeight();
  return (
    <View
      className="justify-end"
      style={{ minHeight, paddingTop: insets.top + NAVIGATION_BAR_HEIGHT }}
    >
      <CoverImage filePath={filePath} variant="header" />
      {children}
    </View>
  );
}
