import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LargeTitle } from '@/components/LargeTitle';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useCamera } from '@/features/pictures/capture/useCamera';
import { GroupingControl } from '@/features/pictures/GroupingControl';
import { SectionedGrid } from '@/features/pictures/grid/SectionedGrid';
import { PictureHeaderActions } from '@/features/pictures/PictureHeaderActions';
import { SelectionHeader } from '@/features/pictures/selection/SelectionHeader';
import { SelectionToolbar } from '@/features/pictures/selection/SelectionToolbar';
import { createSelection } from '@/hooks/createSelection';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLeaveWhenDeleted } from '@/hooks/useLeaveWhenDeleted';
import { useSortOrder } from '@/hooks/useSortOrder';
import { getPlantListDetails } from '@/systems/lists/PlantListQueries';
import type { ScreenProps } from '@/types/Routes';
import { formatCount } from '@/utils/formatText';

const NO_PICTURES_STATE = {
  icon: Images,
  title: 'No pictures yet',
  detail: 'Take a picture or import photos to add them to this list.',
};
const ALL_LABELLED_STATE = {
  icon: Tag,
  title: 'Nothing left to label',
  detail: 'Every picture in this list has a plant name.',
};

export function ListPicturesScreen({ route }: ScreenProps<'ListPictures'>) {
  const { listId, isUnlabelledOnly = false } = route.params;
  const list = useDatabaseQuery(getPlantListDetails, listId);
  const { sortOrder, setSortOrder } = useSortOrder();
  const [selection] = useState(createSelection);
  const openCamera = useCamera({ listId });
  useLeaveWhenDeleted(list === null);

  if (!list) {
    return <Screen />;
  }
  const filter = isUnlabelledOnly ? { listId, entryId: null } : { listId };
  const pictureCount = isUnlabelledOnly ? list.unlabelledPictureCount : list.pictureCount;
  const hasPictures = pictureCount > 0;
  return (
    <Screen>
      <SelectionHeader selection={selection} filter={filter}>
        <NavigationBar
          trailing={
            <PictureHeaderActions
              onSelect={hasPictures ? selection.startSelection : undefined}
              listId={listId}
            />
          }
        />
      </SelectionHeader>
      <LargeTitle
        title={list.name}
        subtitle={formatCount(pictureCount, isUnlabelledOnly ? 'unlabelled picture' : 'picture')}
      />
      {hasPictures && !isUnlabelledOnly && (
        <GroupingControl sortOrder={sortOrder} onChange={setSortOrder} />
      )}
      <SectionedGrid
        key={sortOrder}
        sequence={{ filter, sortOrder }}
        selection={selection}
        emptyState={
          <EmptyState {...(list.pictureCount === 0 ? NO_PICTURES_STATE : ALL_LABELLED_STATE)} />
        }
      />
      <SelectionToolbar selection={selection} listId={listId}>
        <BottomBar>
          <Button label="Camera" icon={Camera} onPress={openCamera} className="flex-1" />
        </BottomBar>
      </SelectionToolbar>
    </Screen>
  );
}
