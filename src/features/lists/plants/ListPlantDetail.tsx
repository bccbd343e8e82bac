import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { SectionLabel } from '@/components/SectionLabel';
import { PlantHeading } from '@/features/dictionary/entry/PlantHeading';
import { ListPlantMenu } from '@/features/lists/plants/ListPlantMenu';
import { usePlantRemoval } from '@/features/lists/plants/usePlantRemoval';
import { PlantMarkers } from '@/features/markers/list/PlantMarkers';
import { useCamera } from '@/features/pictures/capture/useCamera';
import { PictureGrid } from '@/features/pictures/PictureGrid';
import type { ListPlantDetails } from '@/systems/lists/ListPlantQueries';
import type { DictionaryEntry } from '@/types/Models';
import { formatCount } from '@/utils/formatText';

interface ListPlantDetailProps {
  plant: ListPlantDetails;
  entry: DictionaryEntry;
}

export function ListPlantDetail({ plant, entry }: ListPlantDetailProps) {
  const { listId, entryId, pictureCount } = plant;
  const openCamera = useCamera({ listId, entryId });
  const removePlant = usePlantRemoval(plant);

  const header = (
    <>
      <PlantHeading entry={entry} />
      <ListPlantMenu plant={plant} />
      <PlantMarkers listId={listId} entryId={entryId} />
      {pictureCount > 0 && (
        <SectionLabel label={formatCount(pictureCount, 'picture')} className="px-4 pb-1 pt-2" />
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      icon={Camera}
      title="No pictures yet"
      detail="Pictures that you take here are labelled with this plant."
      className="py-4"
    />
  );

  return (
    <>
      <NavigationBar
        title={plant.listName}
        trailing={<IconButton icon={Trash} label="Remove from list" onPress={removePlant} />}
      />
      <PictureGrid
        filter={{ listId, entryId }}
        columnCount={3}
        header={header}
        emptyState={emptyState}
      />
      <BottomBar>
        <Button label="Camera" icon={Camera} onPress={openCamera} className="flex-1" />
      </BottomBar>
    </>
  );
}
