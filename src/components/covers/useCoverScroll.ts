import { useObservable, useValue } from '@legendapp/state/react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { NAVIGATION_BAR_HEIGHT } from '@/components/NavigationBar';

const COVER_HEIGHT_RATIO = 0.3;
/** The height of the title and subtitle at the cover's bottom edge. */
const COVER_TEXT_HEIGHT = 64;

export function useCoverHeight(): number {
  return Math.round(useSafeAreaFrame().height * COVER_HEIGHT_RATIO);
}

/** Tracks whether the text of a `CoverHeader` has scrolled behind the navigation bar. */
export function useCoverScroll() {
  const insets = useSafeAreaInsets();
  const threshold = useCoverHeight() - insets.top - NAVIGATION_BAR_HEIGHT - COVER_TEXT_HEIGHT;
  const isCoverVisible$ = useObservable(true);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    isCoverVisible$.set(event.nativeEvent.contentOffset.y <= Math.max(threshold, 0));
  }

  return { isCoverVisible: useValue(isCoverVisible$), handleScroll };
}
