import { useObservable, useValue } from '@legendapp/state/react';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Sprout from 'lucide-react-native/icons/sprout';
import { EmptyState } from '@/components/EmptyState';
import type { ListDetailContent } from '@/features/lists/detail/ListDetailContent';
import { ListPlantRow } from '@/features/lists/plants/ListPlantRow';
import { PlantControls } from '@/features/lists/plants/PlantControls';
import { PlantSearchBar } from '@/features/lists/plants/PlantSearchBar';
import { useAddPlant } from '@/features/lists/plants/useAddPlant';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSortOrder } from '@/hooks/useSortOrder';
import { getListPlantPage, type ListPlantSummary } from '@/systems/lists/ListPlantQueries';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';

const NO_PLANTS_STATE = {
  icon: Sprout,
  title: 'No plants yet',
  detail: 'Take a picture and name the plant, or add the plants you hope to find.',
};
const NO_MATCH_STATE = {
  icon: SearchX,
  title: 'No plants match',
  detail: 'Try the first letters of a scientific name, a common name or a family.',
};

/** The plant side of List Detail. */
export function usePlantContent(list: PlantListDetails): ListDetailContent<ListPlantSummary> {
  // Null while the search bar is closed.
  const searchText$ = useObservable<string | null>(null);
  const searchText = useValue(searchText$);
  const { sortOrder, setSortOrder } = useSortOrder();
  const addPlant = useAddPlant(list.id);
  const plants = usePagedQuery(getListPlantPage, {
    listId: list.id,
    searchText: searchText ?? '',
    sortOrder,
  });

  return {
    ...plants,
    renderRow: (plant) => <ListPlantRow listId={list.id} plant={plant} />,
    controls: (
      <PlantControls
        list={list}
        sortOrder={sortOrder}
        onSortOrderChange={setSortOrder}
        onSearch={() => searchText$.set('')}
      />
    ),
    searchBar: searchText !== null && (
      <PlantSearchBar
        searchText={searchText}
        onChangeText={(text) => searchText$.set(text)}
        onCancel={() => searchText$.set(null)}
      />
    ),
    emptyState: <EmptyState {...(list.plantCount === 0 ? NO_PLANTS_STATE : NO_MATCH_STATE)} />,
    addAction: { icon: Plus, label: 'Add plant', onPress: addPlant },
  };
}
