import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListMap } from '@/features/markers/map/ListMap';
import { MapPreview } from '@/features/markers/map/MapPreview';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { formatCount, formatNumber, joinDetails } from '@/utils/formatText';

interface MarkerControlsProps {
  list: PlantListDetails;
  /** Omitted in selection mode. */
  onStartSelection?(): void;
}

export function MarkerControls({ list, onStartSelection }: MarkerControlsProps) {
  const navigation = useNavigation();
  const { id: listId, markerCount, privateMarkerCount } = list;
  return (
    <View className="px-4 pt-2">
      <MapPreview label="Show map" onPress={() => navigation.navigate('Map', { listId })}>
        <ListMap listId={listId} />
      </MapPreview>
      <View className="min-h-11 flex-row items-center gap-2">
        <Text className="flex-1 text-sm text-content-muted">
          {joinDetails(
            formatCount(markerCount, 'marker'),
            privateMarkerCount > 0 && `${formatNumber(privateMarkerCount)} private`
          )}
        </Text>
        {onStartSelection && <Button label="Select" variant="text" onPress={onStartSelection} />}
      </View>
    </View>
  );
}
