import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { MarkerRow } from '@/features/markers/MarkerRow';
import type { Selection } from '@/hooks/createSelection';
import type { MarkerDetails } from '@/systems/markers/MarkerQueries';

interface SelectableMarkerRowProps {
  marker: MarkerDetails;
  selection: Selection;
}

export function SelectableMarkerRow({ marker, selection }: SelectableMarkerRowProps) {
  const navigation = useNavigation();
  const isSelected = useValue(() =>
    selection.isActive() ? selection.getSelectedIds().has(marker.id) : undefined
  );
  const toggleMarker = () => selection.setIdsSelected([marker.id], !isSelected);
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
