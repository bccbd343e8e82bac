import type { LegendListRef } from '@legendapp/list/react-native';
import type { RefObject } from 'react';
import { GRID_PADDING, type GridRow } from '@/features/pictures/grid/gridRows';
import type { DragTarget } from '@/features/pictures/selection/SelectionDrag';

function findRowAt(list: LegendListRef, y: number): GridRow | undefined {
  const state = list.getState();
  for (let rowIndex = state.startBuffered; rowIndex <= state.endBuffered; rowIndex += 1) {
    const top = state.positionAtIndex(rowIndex) - state.scroll;
    if (y >= top && y < top + state.sizeAtIndex(rowIndex)) {
      return state.data[rowIndex];
    }
  }
  return undefined;
}

/** Hit-tests a list of `GridRow`s that has no list header. */
export function createDragTarget(
  listRef: RefObject<LegendListRef | null>,
  cellSize: number
): DragTarget {
  return {
    getPictureIds() {
      const rows: readonly GridRow[] = listRef.current?.getState().data ?? [];
      return rows.flatMap((row) => (row.kind === 'tiles' ? row.pictures.map(({ id }) => id) : []));
    },

    getPictureIndexAt({ x, y }) {
      const row = listRef.current && findRowAt(listRef.current, y);
      if (row?.kind !== 'tiles') {
        return null;
      }
      const columnIndex = Math.max(0, Math.floor((x - GRID_PADDING) / cellSize));
      return row.firstIndex + Math.min(columnIndex, row.pictures.length - 1);
    },

    getViewportHeight: () => listRef.current?.getState().scrollLength ?? 0,

    scrollBy(distance) {
      const list = listRef.current;
      list?.scrollToOffset({
        offset: Math.max(0, list.getState().scroll + distance),
        animated: false,
      });
    },
  };
}
