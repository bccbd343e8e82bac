import { useConfirmation } from '@/components/overlays/useConfirmation';
import { useMarkerDeletion } from '@/features/markers/useMarkerDeletion';
import type { Selection } from '@/hooks/createSelection';
import { useAction } from '@/hooks/useAction';
import { useDatabase, useOverlays } from '@/hooks/useRuntime';
import { getMarkerPositions } from '@/systems/markers/MarkerQueries';
import { setMarkersVisibility } from '@/systems/markers/Markers';
import type { MarkerVisibility } from '@/types/Models';
import { formatCount } from '@/utils/formatText';

export function useSelectionActions(listId: string, selection: Selection) {
  const database = useDatabase();
  const { showBanner } = useOverlays();
  const requestConfirmation = useConfirmation();
  const requestDeletion = useMarkerDeletion();

  async function applyVisibility(visibility: MarkerVisibility) {
    const markerIds = [...selection.getSelectedIds()];
    await setMarkersVisibility(database, markerIds, visibility);
    selection.endSelection();
    const title = `${formatCount(markerIds.length, 'marker')} made ${visibility}`;
    showBanner({ tone: 'success', title });
  }

  return {
    selectAllMarkers: useAction(async () => {
      const markers = await getMarkerPositions(database, listId);
      selection.setIdsSelected(
        markers.map((marker) => marker.id),
        true
      );
    }),
    makeSelectionPrivate: useAction(() => applyVisibility('private')),
    makeSelectionPublic: useAction(async () => {
      const isConfirmed = await requestConfirmation({
        title: `Make ${formatCount(selection.getSelectedIds().size, 'marker')} public?`,
        detail: 'Public markers and their coordinates go into what you share, export and print.',
        confirmLabel: 'Make public',
        confirmVariant: 'primary',
      });
      if (isConfirmed) {
        await applyVisibility('public');
      }
    }),
    deleteSelection: useAction(async () => {
      if (await requestDeletion([...selection.getSelectedIds()])) {
        selection.endSelection();
      }
    }),
  };
}
