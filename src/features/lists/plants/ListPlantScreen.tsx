import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ListPlantDetail } from '@/features/lists/plants/ListPlantDetail';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLeaveWhenDeleted } from '@/hooks/useLeaveWhenDeleted';
import { getEntry } from '@/systems/dictionary/DictionaryEntries';
import { getListPlantDetails } from '@/systems/lists/ListPlantQueries';
import type { ScreenProps } from '@/types/Routes';

export function ListPlantScreen({ route }: ScreenProps<'ListPlant'>) {
  const { listId, entryId } = route.params;
  const plant = useDatabaseQuery(getListPlantDetails, listId, entryId);
  const entry = useDatabaseQuery(getEntry, entryId);
  useLeaveWhenDeleted(plant === null);

  return (
    <Screen>
      {plant && entry ? <ListPlantDetail plant={plant} entry={entry} /> : <NavigationBar />}
    </Screen>
  );
}
