import { VirtualList } from '@/components/VirtualList';
import {
  DictionaryEmptyState,
  type DictionaryFilterProps,
} from '@/features/dictionary/DictionaryEmptyState';
import { DictionaryRow } from '@/features/dictionary/DictionaryRow';
import { useSectionRows } from '@/features/dictionary/search/useSectionRows';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScrollReset } from '@/hooks/useScrollReset';
import { getEntryPage } from '@/systems/dictionary/DictionarySearch';
import { foldName } from '@/systems/dictionary/EntryRows';
import type { PlantSummary } from '@/systems/dictionary/PlantSummaries';

function getLetterLabel(plant: PlantSummary): string {
  return /^\p{L}/u.exec(foldName(plant.scientificName))?.[0].toUpperCase() ?? '#';
}

export function DictionaryList({ filter, onShowAll }: DictionaryFilterProps) {
  const entries = usePagedQuery(getEntryPage, filter);
  const listRef = useScrollReset(JSON.stringify(filter));
  // Search results are in order of relevance, so they have no letter headers.
  const isAlphabetical = filter.searchText.trim() === '';
  const rows = useSectionRows(entries.rows, isAlphabetical ? getLetterLabel : undefined);

  return (
    <VirtualList
      ref={listRef}
      rows={rows}
      keyExtractor={(plant) => plant.id}
      renderRow={(plant) => <DictionaryRow plant={plant} />}
      estimatedItemSize={60}
      onEndReached={entries.loadNextPage}
      emptyState={<DictionaryEmptyState filter={filter} onShowAll={onShowAll} />}
      contentContainerStyle={{ paddingBottom: 12 }}
    />
  );
}
