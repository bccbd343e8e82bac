import { useConfirmation } from '@/components/overlays/useConfirmation';
import { useDatabase, useOverlays } from '@/hooks/useRuntime';
import { deleteMarkers } from '@/systems/markers/Markers';
import { formatCount } from '@/utils/formatText';

/** Returns a function that deletes markers after confirmation, and resolves true if it did. */
export function useMarkerDeletion(): (markerIds: string[]) => Promise<boolean> {
  const database = useDatabase();
  const { showBanner } = useOverlays();
  const requestConfirmation = useConfirmation();

  return async function requestDeletion(markerIds) {
    const countLabel = formatCount(markerIds.length, 'marker');
    const isConfirmed = await requestConfirmation({
      title: `Delete ${countLabel}?`,
      detail: 'Plants and pictures stay in the list. This cannot be undone.',
      confirmLabel: `Delete ${countLabel}`,
    });
    if (isConfirmed) {
      await deleteMarkers(database, markerIds);
      showBanner({ tone: 'success', title: `${countLabel} deleted` });
    }
    return isConfirmed;
  };
}
