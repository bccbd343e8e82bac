import { useObservable, useValue } from '@legendapp/state/react';
import Plus from 'lucide-react-native/icons/plus';
import { NoMatchState } from '@/features/dictionary/search/NoMatchState';
import { type SectionRow, useSectionRows } from '@/features/dictionary/search/useSectionRows';
import type { ListDetailContent } from '@/features/lists/detail/ListDetailContent';
import { ListPlantRow } from '@/features/lists/plants/ListPlantRow';
import { PlantControls } from '@/features/lists/plants/PlantControls';
import { PlantEmptyState } from '@/features/lists/plants/PlantEmptyState';
import { PlantSearchBar } from '@/features/lists/plants/PlantSearchBar';
import { useAddPlant } from '@/features/lists/plants/useAddPlant';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScrollReset } from '@/hooks/useScrollReset';
import { useSortOrder } from '@/hooks/useSortOrder';
import {
  type ChecklistFilter,
  getListPlantPage,
  type ListPlantSummary,
} from '@/systems/lists/ListPlantQueries';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';

/** The plant side of List Detail. */
export function usePlantContent(
  list: PlantListDetails
): ListDetailContent<SectionRow<ListPlantSummary>> {
  // Null while the search bar is closed.
  const searchText$ = useObservable<string | null>(null);
  const searchText = useValue(searchText$);
  const isSearching = searchText !== null;
  const selectedFilter$ = useObservable<ChecklistFilter>('all');
  const selectedFilter = useValue(selectedFilter$);
  // A filter applies only while its chips are shown.
  const checklistFilter = isSearching || list.plantCount === 0 ? 'all' : selectedFilter;
  const { sortOrder, setSortOrder } = useSortOrder();
  const listRef = useScrollReset(searchText);
  const addPlant = useAddPlant(list.id);
  const plants = usePagedQuery(getListPlantPage, {
    listId: list.id,
    searchText: searchText ?? '',
    sortOrder,
    checklistFilter,
  });

  return {
    ...plants,
    listRef,
    rows: useSectionRows(plants.rows),
    renderRow: (plant) => <ListPlantRow plant={plant} />,
    controls: (
      <PlantControls
        list={list}
        checklistFilter={checklistFilter}
        sortOrder={sortOrder}
        onChecklistFilterChange={(filter) => selectedFilter$.set(filter)}
        onSortOrderChange={setSortOrder}
        onSearch={() => searchText$.set('')}
      />
    ),
    searchBar: isSearching && (
      <PlantSearchBar
        searchText={searchText}
        onChangeText={(text) => searchText$.set(text)}
        onCancel={() => searchText$.set(null)}
      />
    ),
    emptyState: isSearching ? (
      <NoMatchState />
    ) : (
      <PlantEmptyState checklistFilter={checklistFilter} />
    ),
    addAction: { icon: Plus, label: 'Add plant', onPress: addPlant },
  };
}
