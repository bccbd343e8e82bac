import { useListChoice } from '@/features/lists/choice/useListChoice';
import { ADD_PLANT_BANNERS } from '@/features/lists/plants/useAddPlant';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { addListPlant } from '@/systems/lists/ListPlants';

/** Returns a function that asks for a list and adds the plant to it. */
export function useAddToList(entryId: string): () => Promise<void> {
  const { database, overlays } = useRuntime();
  const chooseList = useListChoice();

  return useAction(async () => {
    const list = await chooseList({ title: 'Add to a list' });
    if (list) {
      overlays.showBanner(ADD_PLANT_BANNERS[await addListPlant(database, list.id, entryId)]);
    }
  });
}
