import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import type { MarkerSelection } from '@/features/markers/list/markerSelection';
import { MarkerRow } from '@/features/markers/MarkerRow';
import type { MarkerDetails } from '@/systems/markers/MarkerQueries';

interface SelectableMarkerRowProps {
  marker: MarkerDetails;
  selection: MarkerSelection;
}

export function SelectableMarkerRow({ marker, selection }: SelectableMarkerRowProps) {
  const navigation = useNavigation();
  const isSelected = useValue(() => selection.isMarkerSelected(marker.id));
  const toggleMarker = () => selection.toggleMarker(marker.id);
  const showMarker = () =>
    navigation.navigate('Map', { listId: marker.listId, markerId: marker.id });

  return (
    <MarkerRow
      marker={marker}
      isSelected={isSelected}
      onPress={isSelected === undefined ? showMarker : toggleMarker}
      onLongPress={toggleMarker}
    />
  );
}
