import { useBulkProgress } from '@/components/overlays/useBulkProgress';
import { DeleteListSheet } from '@/features/lists/detail/DeleteListSheet';
import { useAction } from '@/hooks/useAction';
import { useDatabase, useOverlays } from '@/hooks/useRuntime';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { deletePlantList, type ListDeletionOptions } from '@/systems/lists/PlantLists';
import { getQuotaStatus } from '@/systems/purchases/Quota';

/** Returns a function that deletes the list after confirmation. */
export function useListDeletion(list: PlantListDetails): () => Promise<void> {
  const database = useDatabase();
  const { showBanner, showSheet } = useOverlays();
  const runBulkTask = useBulkProgress();

  return useAction(async () => {
    const { isUnlocked } = await getQuotaStatus(database);
    const options = await showSheet<ListDeletionOptions>((closeSheet) => (
      <DeleteListSheet list={list} isUnlocked={isUnlocked} onClose={closeSheet} />
    ));
    if (options) {
      await runBulkTask('Deleting the list', list.pictureCount, (monitor) =>
        deletePlantList(database, list.id, options, monitor)
      );
      showBanner({ tone: 'success', title: 'List deleted' });
    }
  });
}
