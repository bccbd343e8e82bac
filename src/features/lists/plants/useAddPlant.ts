import ListChecks from 'lucide-react-native/icons/list-checks';
import { usePlantChoice } from '@/features/dictionary/choice/usePlantChoice';
import { useAction } from '@/hooks/useAction';
import { useDatabase, useOverlays } from '@/hooks/useRuntime';
import { addListPlant } from '@/systems/lists/ListPlants';

/** By result of `addListPlant`. */
export const ADD_PLANT_BANNERS = {
  added: { tone: 'success', title: 'Plant added' },
  duplicate: { tone: 'warning', icon: ListChecks, title: 'This plant is already in the list' },
} as const;

/** Returns a function that asks for a plant and adds it to the list. */
export function useAddPlant(listId: string): () => Promise<void> {
  const database = useDatabase();
  const { showBanner } = useOverlays();
  const choosePlant = usePlantChoice();

  return useAction(async () => {
    const plant = await choosePlant({ title: 'Add a plant', listId, isAddingToList: true });
    if (plant) {
      showBanner(ADD_PLANT_BANNERS[await addListPlant(database, listId, plant.id)]);
    }
  });
}
