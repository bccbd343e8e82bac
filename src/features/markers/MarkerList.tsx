import type { ReactNode } from 'react';
import { VirtualList } from '@/components/VirtualList';
import { MarkerRow } from '@/features/markers/MarkerRow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getMarkerPage, type MarkerFilter } from '@/systems/markers/MarkerQueries';

interface MarkerListProps {
  filter: MarkerFilter;
  onSelect(markerId: string): void;
  header?: ReactNode;
  bottomInset?: number;
}

export function MarkerList({ filter, onSelect, header, bottomInset }: MarkerListProps) {
  const { rows, loadNextPage } = usePagedQuery(getMarkerPage, filter);
  return (
    <VirtualList
      rows={rows}
      keyExtractor={(marker) => marker.id}
      renderRow={(marker) => <MarkerRow marker={marker} onPress={() => onSelect(marker.id)} />}
      estimatedItemSize={76}
      onEndReached={loadNextPage}
      header={header}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}
