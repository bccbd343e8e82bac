import { useValue } from '@legendapp/state/react';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useLayoutEffect, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { LargeTitle } from '@/components/LargeTitle';
import { Screen } from '@/components/Screen';
import { useCamera } from '@/features/pictures/capture/useCamera';
import { GroupingControl } from '@/features/pictures/GroupingControl';
import { SectionedGrid } from '@/features/pictures/grid/SectionedGrid';
import { PictureHeaderActions } from '@/features/pictures/PictureHeaderActions';
import { SelectionHeader } from '@/features/pictures/selection/SelectionHeader';
import { SelectionToolbar } from '@/features/pictures/selection/SelectionToolbar';
import { createSelection } from '@/hooks/createSelection';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSortOrder } from '@/hooks/useSortOrder';
import { getGalleryCounts } from '@/systems/pictures/PictureQueries';
import type { TabRoutes } from '@/types/Routes';
import { formatCount, joinDetails } from '@/utils/formatText';

const EMPTY_STATE = {
  icon: Images,
  title: 'No pictures yet',
  detail: 'Take a picture or import photos. Pictures from all your lists appear here.',
};

export function GalleryScreen({ navigation }: BottomTabScreenProps<TabRoutes, 'Gallery'>) {
  const counts = useDatabaseQuery(getGalleryCounts);
  const { sortOrder, setSortOrder } = useSortOrder();
  const [selection] = useState(createSelection);
  const openCamera = useCamera({});

  // The selection toolbar replaces the tab bar.
  const isSelecting = useValue(selection.isActive);
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isSelecting ? 'none' : 'flex' } });
  }, [isSelecting, navigation]);

  if (!counts) {
    return <Screen />;
  }
  const hasPictures = counts.pictureCount > 0;
  const subtitle = joinDetails(
    formatCount(counts.pictureCount, 'picture'),
    counts.plantCount > 0 && formatCount(counts.plantCount, 'plant')
  );
  return (
    <Screen>
      <SelectionHeader selection={selection} filter={{}}>
        <LargeTitle
          title="Gallery"
          subtitle={subtitle}
          actions={
            <PictureHeaderActions onSelect={hasPictures ? selection.startSelection : undefined} />
          }
        />
      </SelectionHeader>
      {hasPictures && <GroupingControl sortOrder={sortOrder} onChange={setSortOrder} />}
      <SectionedGrid
        key={sortOrder}
        sequence={{ filter: {}, sortOrder }}
        selection={selection}
        emptyState={<EmptyState {...EMPTY_STATE} />}
      />
      <SelectionToolbar selection={selection}>
        <FloatingButton icon={Camera} label="Camera" onPress={openCamera} />
      </SelectionToolbar>
    </Screen>
  );
}
