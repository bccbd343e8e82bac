import Images from 'lucide-react-native/icons/images';
import { EmptyState } from '@/components/EmptyState';
import { LargeTitle } from '@/components/LargeTitle';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { PictureGrid } from '@/features/pictures/PictureGrid';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getPlantListDetails } from '@/systems/lists/PlantListQueries';
import type { ScreenProps } from '@/types/Routes';

export function ListPicturesScreen({ route }: ScreenProps<'ListPictures'>) {
  const { listId, isUnlabelledOnly } = route.params;
  const list = useDatabaseQuery(getPlantListDetails, listId);
  const filter = isUnlabelledOnly ? { listId, entryId: null } : { listId };
  const emptyState = (
    <EmptyState icon={Images} title="No pictures yet" detail="Pictures in this list appear here." />
  );
  return (
    <Screen>
      <NavigationBar />
      <LargeTitle title={isUnlabelledOnly ? 'Unlabelled' : 'Pictures'} subtitle={list?.name} />
      <PictureGrid filter={filter} columnCount={2} emptyState={emptyState} />
    </Screen>
  );
}
