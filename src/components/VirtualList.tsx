import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactNode, Ref } from 'react';
import { Platform, View } from 'react-native';

/** A tap on a row acts at once, instead of first closing the keyboard. */
const KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});

interface VirtualListProps<Row>
  extends Omit<LegendListProps<Row>, 'data' | 'renderItem' | 'children'> {
  /** Undefined while loading, which shows the header without `emptyState`. */
  rows: readonly Row[] | undefined;
  /** Runs again only when its row or `extraData` changes. Row components are recycled. */
  renderRow(row: Row, index: number): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactNode;
  ref?: Ref<LegendListRef>;
}

/** A vertical Legend List that fills its parent. */
export function VirtualList<Row>({
  rows,
  renderRow,
  header,
  footer,
  emptyState,
  ...listProps
}: VirtualListProps<Row>) {
  return (
    <LegendList
      data={rows ?? []}
      renderItem={({ item, index }) => renderRow(item, index)}
      recycleItems
      ListHeaderComponent={<View>{header}</View>}
      ListFooterComponent={<View>{footer}</View>}
      ListEmptyComponent={<View>{rows && emptyState}</View>}
      style={{ flex: 1 }}
      {...KEYBOARD_PROPS}
      {...listProps}
    />
  );
}
