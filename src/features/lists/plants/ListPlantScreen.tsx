import Camera from 'lucide-react-native/icons/camera';
import { Text, View } from 'react-native';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useCamera } from '@/features/pictures/capture/useCamera';
import { PictureGrid } from '@/features/pictures/PictureGrid';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getEntry } from '@/systems/dictionary/DictionaryEntries';
import { getPlantListDetails } from '@/systems/lists/PlantListQueries';
import type { ScreenProps } from '@/types/Routes';
import { joinDetails } from '@/utils/formatText';

export function ListPlantScreen({ route }: ScreenProps<'ListPlant'>) {
  const { listId, entryId } = route.params;
  const list = useDatabaseQuery(getPlantListDetails, listId);
  const entry = useDatabaseQuery(getEntry, entryId);
  const openCamera = useCamera({ listId, entryId });

  const header = entry && (
    <View className="px-4 pb-3">
      <Text role="heading" className="text-3xl font-semibold italic text-content">
        {entry.scientificName}
      </Text>
      <Text className="text-base text-content-muted">
        {joinDetails(entry.commonNames.join(', '), entry.family)}
      </Text>
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={Camera}
      title="No pictures yet"
      detail="Pictures that you take here are labelled with this plant."
    />
  );

  return (
    <Screen>
      <NavigationBar title={list?.name} />
      <PictureGrid
        filter={{ listId, entryId }}
        columnCount={3}
        header={header}
        emptyState={emptyState}
      />
      <BottomBar>
        <Button label="Camera" icon={Camera} onPress={openCamera} className="flex-1" />
      </BottomBar>
    </Screen>
  );
}
