import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;

/** True on a narrow phone, or when large text leaves as little room as on one. */
export function useIsCompact(): boolean {
  const { fontScale } = useWindowDimensions();
  return useSafeAreaFrame().width / fontScale < MIN_REGULAR_WIDTH;
}
