import { usePlantChoice } from '@/features/dictionary/choice/usePlantChoice';
import { useAction } from '@/hooks/useAction';
import { useDatabase, useOverlays } from '@/hooks/useRuntime';
import { addListPlant } from '@/systems/lists/ListPlants';

/** Returns a function that asks for a plant and adds it to the list. */
export function useAddPlant(listId: string): () => Promise<void> {
  const database = useDatabase();
  const { showBanner } = useOverlays();
  const choosePlant = usePlantChoice();

  return useAction(async () => {
    const plant = await choosePlant({ title: 'Add a plant', listId, areListPlantsHidden: true });
    if (plant) {
      await addListPlant(database, listId, plant.id);
      showBanner({ tone: 'success', title: 'Plant added' });
    }
  });
}
