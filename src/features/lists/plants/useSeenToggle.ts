import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { setFirstObservedAt } from '@/systems/lists/ListPlants';
import type { ListPlant } from '@/types/Models';

/** Returns a function that ticks or unticks the plant. Undo restores the previous date. */
export function useSeenToggle(
  plant: Pick<ListPlant, 'listId' | 'entryId' | 'firstObservedAt'>
): () => Promise<void> {
  const { database, overlays } = useRuntime();
  const isSeen = plant.firstObservedAt !== null;
  const undoToggle = useAction(() => setFirstObservedAt(database, plant, plant.firstObservedAt));

  return useAction(async () => {
    await setFirstObservedAt(database, plant, isSeen ? null : Date.now());
    overlays.showBanner({
      tone: 'success',
      title: isSeen ? 'Marked as not yet seen' : 'Marked as seen',
      action: { label: 'Undo', onPress: undoToggle },
    });
  });
}
