import { useObservable, useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { EmptyHint } from '@/components/EmptyHint';
import { ListRow } from '@/components/ListRow';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import { SearchField } from '@/components/SearchField';
import { Thumbnail } from '@/components/Thumbnail';
import { VirtualList } from '@/components/VirtualList';
import { NewListRow } from '@/features/lists/home/NewListRow';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useScrollReset } from '@/hooks/useScrollReset';
import {
  filterPlantLists,
  getPlantListsInScope,
  type PlantListScope,
} from '@/systems/lists/PlantListSearch';
import { getQuotaStatus } from '@/systems/purchases/Quota';
import type { PlantList } from '@/types/Models';
import { formatCount, joinDetails } from '@/utils/formatText';

/** This many lists fit in the sheet without scrolling. */
const MAX_LISTS_WITHOUT_SEARCH = 6;

export type ChosenList = Pick<PlantList, 'id' | 'name'>;

export type ListChoice = { kind: 'existing'; list: ChosenList } | { kind: 'new'; name: string };

export interface ListChoiceOptions extends PlantListScope {
  title: string;
}

interface ListChoiceSheetProps extends ListChoiceOptions {
  onClose(choice?: ListChoice): void;
}

export function ListChoiceSheet({ title, onClose, ...scope }: ListChoiceSheetProps) {
  const quota = useDatabaseQuery(getQuotaStatus);
  const lists = useDatabaseQuery(getPlantListsInScope, scope);
  const searchText$ = useObservable('');
  const searchText = useValue(searchText$);
  const listRef = useScrollReset(searchText);

  const emptyHint =
    searchText === '' ? 'No list to choose yet. Make one above.' : 'No lists match.';
  const searchField = lists && lists.length > MAX_LISTS_WITHOUT_SEARCH && (
    <SearchField
      label="Search lists"
      placeholder="List name or place"
      value={searchText}
      onChangeText={(text) => searchText$.set(text)}
    />
  );
  const newListRow = quota && (
    <View className="pt-2">
      <NewListRow quota={quota} onPress={() => onClose({ kind: 'new', name: searchText })} />
    </View>
  );

  return (
    <ChoiceSheet title={title} searchField={searchField} onDismiss={onClose}>
      <VirtualList
        ref={listRef}
        rows={lists && filterPlantLists(lists, searchText)}
        keyExtractor={(list) => list.id}
        renderRow={(list) => (
          <ListRow
            title={list.name}
            subtitle={joinDetails(formatCount(list.pictureCount, 'picture'), list.place)}
            leading={<Thumbnail filePath={list.coverFilePath} className="h-12 w-12" />}
            onPress={() => onClose({ kind: 'existing', list })}
          />
        )}
        estimatedItemSize={60}
        header={newListRow}
        emptyState={<EmptyHint text={emptyHint} />}
      />
    </ChoiceSheet>
  );
}
