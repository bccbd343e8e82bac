import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SectionLabel } from '@/components/SectionLabel';
import { MarkerRow } from '@/features/markers/MarkerRow';
import { useMarkerChoice } from '@/features/markers/useMarkerChoice';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getMarkerPage } from '@/systems/markers/MarkerQueries';

const VISIBLE_ROW_COUNT = 3;
/** The extra row tells whether there are more. */
const FIRST_PAGE = { limit: VISIBLE_ROW_COUNT + 1, offset: 0 };

/** A full-width section with one plant's markers in one list, and Add marker. */
export function PlantMarkers({ listId, entryId }: { listId: string; entryId: string }) {
  const navigation = useNavigation();
  const chooseMarker = useMarkerChoice();
  const markers = useDatabaseQuery(getMarkerPage, FIRST_PAGE, { listId, entryId }) ?? [];

  function showMarker(markerId: string) {
    navigation.navigate('Map', { listId, markerId });
  }

  const showAllMarkers = useAction(async () => {
    const markerId = await chooseMarker('Markers of this plant', { listId, entryId });
    if (markerId) {
      showMarker(markerId);
    }
  });

  return (
    <View>
      <View className="flex-row items-center justify-between px-4">
        <SectionLabel label="Markers" className="pb-0" />
        <Chip
          label="Add marker"
          icon={Plus}
          onPress={() => navigation.navigate('MarkerEditor', { listId, entryId })}
        />
      </View>
      {markers.slice(0, VISIBLE_ROW_COUNT).map((marker) => (
        <MarkerRow key={marker.id} marker={marker} onPress={() => showMarker(marker.id)} />
      ))}
      {markers.length > VISIBLE_ROW_COUNT && (
        <Button label="Show all markers" variant="text" onPress={showAllMarkers} />
      )}
    </View>
  );
}
