import { useObservable, useValue } from '@legendapp/state/react';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { Thumbnail } from '@/components/Thumbnail';
import { VirtualList } from '@/components/VirtualList';
import { NewListRow } from '@/features/lists/home/NewListRow';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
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

  const emptyHint = (
    <Text className="px-8 py-8 text-center text-base text-content-muted">
      {searchText === '' ? 'No list to choose yet. Make one above.' : 'No lists match.'}
    </Text>
  );

  return (
    <View role="dialog" aria-label={title} className="h-[520px] shrink">
      <View className="flex-row items-center gap-3 px-4 pb-3">
        <Text role="heading" className="flex-1 text-xl font-semibold text-content">
          {title}
        </Text>
        <Button label="Cancel" variant="text" onPress={onClose} />
      </View>
      {lists && lists.length > MAX_LISTS_WITHOUT_SEARCH && (
        <SearchField
          label="Search lists"
          placeholder="List name or place"
          value={searchText}
          onChangeText={(text) => searchText$.set(text)}
          className="mx-4 mb-3"
        />
      )}
      <VirtualList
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
        header={
          quota && (
            <NewListRow quota={quota} onPress={() => onClose({ kind: 'new', name: searchText })} />
          )
        }
        emptyState={emptyHint}
      />
    </View>
  );
}
