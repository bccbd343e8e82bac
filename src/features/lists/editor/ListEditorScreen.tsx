import { Screen } from '@/components/Screen';
import { ListForm } from '@/features/lists/editor/ListForm';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getPlantListDetails } from '@/systems/lists/PlantListQueries';
import type { ScreenProps } from '@/types/Routes';

export function ListEditorScreen({ route }: ScreenProps<'ListEditor'>) {
  const list = useDatabaseQuery(getPlantListDetails, route.params.listId ?? null);
  return list === undefined ? <Screen /> : <ListForm list={list} />;
}
