import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Sprout from 'lucide-react-native/icons/sprout';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/FloatingButton';
import { IconButton } from '@/components/IconButton';
import { LargeTitle } from '@/components/LargeTitle';
import { Screen } from '@/components/Screen';
import { VirtualList } from '@/components/VirtualList';
import { useImportMenu } from '@/features/import/useImportMenu';
import { ListCard } from '@/features/lists/home/ListCard';
import { NewListRow } from '@/features/lists/home/NewListRow';
import { UnassignedRow } from '@/features/lists/home/UnassignedRow';
import { useNewList } from '@/features/lists/home/useNewList';
import { useCamera } from '@/features/pictures/capture/useCamera';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import {
  getLibraryCounts,
  getPlantListPage,
  type LibraryCounts,
} from '@/systems/lists/PlantListQueries';
import { formatQuotaUsage, getQuotaStatus, type QuotaStatus } from '@/systems/purchases/Quota';
import { formatCount, joinDetails } from '@/utils/formatText';

/** Below more cards than this, New list would be off screen, so it is fixed above them instead. */
const MAX_CARDS_ABOVE_NEW_LIST = 2;

function formatSubtitle(counts: LibraryCounts, quota: QuotaStatus): string {
  if (counts.listCount === 0 && !quota.isUnlocked) {
    return formatQuotaUsage(quota);
  }
  return joinDetails(
    formatCount(counts.listCount, 'list'),
    formatCount(counts.pictureCount, 'picture')
  );
}

export function HomeScreen() {
  const counts = useDatabaseQuery(getLibraryCounts);
  const quota = useDatabaseQuery(getQuotaStatus);
  const { rows: lists, loadNextPage } = usePagedQuery(getPlantListPage);
  const navigation = useNavigation();
  const showImportMenu = useImportMenu();
  const startNewList = useNewList();
  const openCamera = useCamera({});

  if (!counts || !quota || !lists) {
    return <Screen />;
  }

  const newListRow = <NewListRow quota={quota} onPress={startNewList} />;
  const isNewListFixed = lists.length > MAX_CARDS_ABOVE_NEW_LIST;
  const emptyState = (
    <EmptyState
      icon={Sprout}
      title="No lists yet"
      detail="Make a list for a walk, a garden or a survey. Its plants, pictures and markers stay together."
    >
      <Button label="Create a list" icon={Plus} onPress={startNewList} />
      <Button label="Import a list" variant="secondary" onPress={showImportMenu} />
    </EmptyState>
  );
  const actions = (
    <>
      <IconButton icon={FileDown} label="Import" onPress={showImportMenu} />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen>
      <LargeTitle title="Lists" subtitle={formatSubtitle(counts, quota)} actions={actions} />
      {isNewListFixed && newListRow}
      <VirtualList
        rows={lists}
        keyExtractor={(list) => list.id}
        renderRow={(list) => <ListCard list={list} />}
        estimatedItemSize={176}
        onEndReached={loadNextPage}
        header={<UnassignedRow />}
        emptyState={emptyState}
        footer={lists.length > 0 && !isNewListFixed ? newListRow : null}
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      />
      <FloatingButton icon={Camera} label="Camera" onPress={openCamera} />
    </Screen>
  );
}
