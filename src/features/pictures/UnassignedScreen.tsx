import { Screen } from '@/components/Screen';
import { UnassignedPictures } from '@/features/pictures/UnassignedPictures';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getUnassignedList } from '@/systems/lists/PlantListQueries';

export function UnassignedScreen() {
  const list = useDatabaseQuery(getUnassignedList);
  return <Screen>{list && <UnassignedPictures list={list} />}</Screen>;
}
