import { useNavigation } from '@react-navigation/native';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ClockArrowDown from 'lucide-react-native/icons/clock-arrow-down';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PictureCount } from '@/components/PictureCount';
import { ChecklistChips } from '@/features/lists/plants/ChecklistChips';
import type { ChecklistFilter } from '@/systems/lists/ListPlantQueries';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import type { SortOrder } from '@/types/Models';

interface PlantControlsProps {
  list: PlantListDetails;
  checklistFilter: ChecklistFilter;
  sortOrder: SortOrder;
  onChecklistFilterChange(filter: ChecklistFilter): void;
  onSortOrderChange(sortOrder: SortOrder): void;
  onSearch(): void;
}

export function PlantControls({
  list,
  checklistFilter,
  sortOrder,
  onChecklistFilterChange,
  onSortOrderChange,
  onSearch,
}: PlantControlsProps) {
  const navigation = useNavigation();
  const isSortedByName = sortOrder === 'name';
  return (
    <>
      {list.plantCount > 0 && (
        <View className="flex-row items-start pl-4 pr-1.5">
          <ChecklistChips list={list} value={checklistFilter} onChange={onChecklistFilterChange} />
          <IconButton icon={Search} label="Search this list" variant="plain" onPress={onSearch} />
          <IconButton
            icon={isSortedByName ? ArrowDownAZ : ClockArrowDown}
            label={isSortedByName ? 'Sort by latest picture' : 'Sort by name'}
            variant="plain"
            onPress={() => onSortOrderChange(isSortedByName ? 'date' : 'name')}
          />
        </View>
      )}
      {checklistFilter === 'all' && list.unlabelledPictureCount > 0 && (
        <ListRow
          title="Unlabelled pictures"
          subtitle="Choose a plant for each"
          leading={<IconTile icon={Tag} className="h-14 w-14 rounded-lg" />}
          trailing={<PictureCount count={list.unlabelledPictureCount} />}
          onPress={() =>
            navigation.navigate('ListPictures', { listId: list.id, isUnlabelledOnly: true })
          }
        />
      )}
    </>
  );
}
