import type { LegendListRef } from '@legendapp/list/react-native';
import { useMemo, useRef } from 'react';
import { createDragTarget } from '@/features/pictures/grid/createDragTarget';
import { TileList, type TileListProps } from '@/features/pictures/grid/TileList';
import { useCellSize } from '@/features/pictures/grid/useCellSize';
import { SelectionDragArea } from '@/features/pictures/selection/SelectionDragArea';
import type { Selection } from '@/hooks/createSelection';

interface SelectableTileListProps extends Omit<TileListProps, 'header' | 'ref'> {
  selection: Selection;
}

export function SelectableTileList(props: SelectableTileListProps) {
  const listRef = useRef<LegendListRef>(null);
  const cellSize = useCellSize(props.columnCount);
  const dragTarget = useMemo(() => createDragTarget(listRef, cellSize), [cellSize]);

  return (
    <SelectionDragArea selection={props.selection} target={dragTarget}>
      <TileList {...props} ref={listRef} />
    </SelectionDragArea>
  );
}
