import { useConfirmation } from '@/components/overlays/useConfirmation';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import type { ListPlantDetails } from '@/systems/lists/ListPlantQueries';
import { removeListPlant } from '@/systems/lists/ListPlants';
import { formatCount } from '@/utils/formatText';

function describeRemoval({ pictureCount, markerCount, notes }: ListPlantDetails): string {
  const sentences = [
    pictureCount > 0 &&
      `Its ${formatCount(pictureCount, 'picture')} will move to Unassigned, still labelled.`,
    markerCount > 0 && `Its ${formatCount(markerCount, 'marker')} will stay in this list.`,
    notes !== null && 'Its notes for this list will be deleted.',
    'The plant stays in your dictionary.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns a function that removes the plant from its list after confirmation. */
export function usePlantRemoval(plant: ListPlantDetails): () => Promise<void> {
  const { database, overlays } = useRuntime();
  const requestConfirmation = useConfirmation();

  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Remove this plant from ${plant.listName}?`,
      detail: describeRemoval(plant),
      confirmLabel: 'Remove plant',
    });
    if (isConfirmed) {
      await removeListPlant(database, plant);
      overlays.showBanner({ tone: 'success', title: 'Plant removed' });
    }
  });
}
