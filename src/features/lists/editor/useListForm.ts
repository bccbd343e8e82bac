import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useSubmitAndLeave } from '@/components/forms/useSubmitAndLeave';
import { useDatabase, useOverlays } from '@/hooks/useRuntime';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { plantListSchema } from '@/systems/lists/PlantListSchema';
import { createPlantList, updatePlantList } from '@/systems/lists/PlantLists';

export function useListForm(list: PlantListDetails | null) {
  const database = useDatabase();
  const { showBanner } = useOverlays();
  const form = useForm({
    resolver: zodResolver(plantListSchema),
    defaultValues: {
      name: list?.name ?? '',
      place: list?.place ?? '',
      description: list?.description ?? '',
    },
  });

  const { submitForm } = useSubmitAndLeave(form, async (fields) => {
    if (!list) {
      const { id } = await createPlantList(database, fields);
      return StackActions.replace('ListDetail', { listId: id });
    }
    await updatePlantList(database, list.id, fields);
    showBanner({ tone: 'success', title: 'List saved' });
    return StackActions.pop();
  });

  return { form, submitForm };
}
