import Inbox from 'lucide-react-native/icons/inbox';
import { EmptyState } from '@/components/EmptyState';
import { LargeTitle } from '@/components/LargeTitle';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { PictureGrid } from '@/features/pictures/PictureGrid';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getUnassignedList } from '@/systems/lists/PlantListQueries';
import { formatCount } from '@/utils/formatText';

export function UnassignedScreen() {
  const list = useDatabaseQuery(getUnassignedList);
  const emptyState = (
    <EmptyState
      icon={Inbox}
      title="Nothing to file"
      detail="Pictures taken outside a list collect here."
    />
  );
  return (
    <Screen>
      <NavigationBar />
      <LargeTitle title="Unassigned" subtitle={list && formatCount(list.pictureCount, 'picture')} />
      {list && <PictureGrid filter={{ listId: list.id }} columnCount={3} emptyState={emptyState} />}
    </Screen>
  );
}
