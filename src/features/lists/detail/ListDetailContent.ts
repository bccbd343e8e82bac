import type { LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { IconAction } from '@/components/IconButton';
import type { PagedRows } from '@/hooks/usePagedQuery';

/** What one side of List Detail's toggle shows. Both sides share one scrolling list. */
export interface ListDetailContent<Row extends { id: string }> extends PagedRows<Row> {
  renderRow(row: Row): ReactElement;
  /** Shown between the toggle and the rows. */
  controls: ReactNode;
  emptyState: ReactElement | null;
  /** The button beside Camera. */
  addAction: IconAction;
  /** Replaces the bottom bar, for example while rows are selected. */
  toolbar?: ReactNode;
  /** Fixed above the rows in place of the cover and toggle, to leave room for the keyboard. */
  searchBar?: ReactNode;
  listRef?: Ref<LegendListRef>;
}
