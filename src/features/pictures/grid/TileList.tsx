import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, type Ref, useMemo } from 'react';
import { View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/FloatingButton';
import { VirtualList } from '@/components/VirtualList';
import { GridTile } from '@/features/pictures/grid/GridTile';
import {
  buildGridRows,
  GRID_PADDING,
  type GridPicture,
  type GridRow,
} from '@/features/pictures/grid/gridRows';
import { SectionHeader } from '@/features/pictures/grid/SectionHeader';
import { useCellSize } from '@/features/pictures/grid/useCellSize';
import type { Selection } from '@/hooks/createSelection';
import type { PagedRows } from '@/hooks/usePagedQuery';
import type { PictureSequence } from '@/systems/pictures/PictureSequences';

export interface TileListProps {
  /** The loaded pages of `sequence`. */
  pictures: PagedRows<GridPicture>;
  sequence: PictureSequence;
  columnCount: number;
  selection?: Selection;
  header?: ReactNode;
  emptyState: ReactNode;
  ref?: Ref<LegendListRef>;
}

export function TileList({
  pictures,
  sequence,
  columnCount,
  selection,
  ...listProps
}: TileListProps) {
  const cellSize = useCellSize(columnCount);
  const rows = useMemo(
    () => pictures.rows && buildGridRows(pictures.rows, columnCount),
    [pictures.rows, columnCount]
  );

  function renderRow(row: GridRow) {
    if (row.kind === 'header') {
      return <SectionHeader firstPicture={row.firstPicture} />;
    }
    return (
      <View className="flex-row" style={{ paddingHorizontal: GRID_PADDING }}>
        {row.pictures.map((picture, columnIndex) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a recycled row reuses its tiles by column.
          <View key={columnIndex} className="p-[3px]" style={{ width: `${100 / columnCount}%` }}>
            <GridTile picture={picture} sequence={sequence} selection={selection} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <VirtualList
      {...listProps}
      rows={rows}
      renderRow={renderRow}
      extraData={JSON.stringify(sequence)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      // Up to half of the rows are short headers.
      estimatedItemSize={cellSize / 2}
      onEndReached={pictures.loadNextPage}
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
    />
  );
}
