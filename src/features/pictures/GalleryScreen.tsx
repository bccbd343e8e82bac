import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { LargeTitle } from '@/components/LargeTitle';
import { Screen } from '@/components/Screen';
import { useCamera } from '@/features/pictures/capture/useCamera';
import { PictureGrid } from '@/features/pictures/PictureGrid';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getLibraryCounts } from '@/systems/lists/PlantListQueries';
import { formatCount } from '@/utils/formatText';

export function GalleryScreen() {
  const counts = useDatabaseQuery(getLibraryCounts);
  const openCamera = useCamera({});
  const emptyState = (
    <EmptyState
      icon={Images}
      title="No pictures yet"
      detail="Pictures from all your lists appear here."
    />
  );
  return (
    <Screen>
      <LargeTitle
        title="Gallery"
        subtitle={counts && formatCount(counts.pictureCount, 'picture')}
      />
      <PictureGrid filter={{}} columnCount={2} emptyState={emptyState} />
      <FloatingButton icon={Camera} label="Camera" onPress={openCamera} />
    </Screen>
  );
}
