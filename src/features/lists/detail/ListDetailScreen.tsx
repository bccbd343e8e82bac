import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ListDetail } from '@/features/lists/detail/ListDetail';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLeaveWhenDeleted } from '@/hooks/useLeaveWhenDeleted';
import { getPlantListDetails } from '@/systems/lists/PlantListQueries';
import type { ScreenProps } from '@/types/Routes';

export function ListDetailScreen({ route }: ScreenProps<'ListDetail'>) {
  const list = useDatabaseQuery(getPlantListDetails, route.params.listId);
  useLeaveWhenDeleted(list === null);

  if (!list) {
    return (
      <Screen>
        <NavigationBar />
      </Screen>
    );
  }
  return <ListDetail list={list} />;
}
