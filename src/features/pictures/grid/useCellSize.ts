import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { GRID_PADDING } from '@/features/pictures/grid/gridRows';

/** The edge length of one tile with its padding, in a grid that spans the screen. */
export function useCellSize(columnCount: number): number {
  const { width } = useSafeAreaFrame();
  const { left, right } = useSafeAreaInsets();
  return (width - left - right - 2 * GRID_PADDING) / columnCount;
}
