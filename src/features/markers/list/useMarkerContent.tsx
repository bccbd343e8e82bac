import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import type { ListDetailContent } from '@/features/lists/detail/ListDetailContent';
import { MarkerControls } from '@/features/markers/list/MarkerControls';
import { MarkerSelectionToolbar } from '@/features/markers/list/MarkerSelectionToolbar';
import { SelectableMarkerRow } from '@/features/markers/list/SelectableMarkerRow';
import { NoMarkersState } from '@/features/markers/NoMarkersState';
import { createSelection } from '@/hooks/createSelection';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { getMarkerPage, type MarkerDetails } from '@/systems/markers/MarkerQueries';

/** The marker side of List Detail. `isActive` is false while the plant side is shown. */
export function useMarkerContent(
  list: PlantListDetails,
  isActive: boolean
): ListDetailContent<MarkerDetails> {
  const navigation = useNavigation();
  const markers = usePagedQuery(getMarkerPage, { listId: list.id });
  const [selection] = useState(createSelection);
  const isSelecting = useValue(selection.isActive);

  useEffect(() => {
    if (!isActive) {
      selection.endSelection();
    }
  }, [isActive, selection]);

  return {
    ...markers,
    renderRow: (marker) => <SelectableMarkerRow marker={marker} selection={selection} />,
    controls: list.markerCount > 0 && (
      <MarkerControls
        list={list}
        onStartSelection={isSelecting ? undefined : selection.startSelection}
      />
    ),
    toolbar: isSelecting ? <MarkerSelectionToolbar list={list} selection={selection} /> : undefined,
    emptyState: <NoMarkersState />,
    addAction: {
      icon: Plus,
      label: 'Add marker',
      onPress: () => navigation.navigate('MarkerEditor', { listId: list.id }),
    },
  };
}
