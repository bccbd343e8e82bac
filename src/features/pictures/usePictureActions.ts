import { useBulkProgress } from '@/components/overlays/useBulkProgress';
import { useConfirmation } from '@/components/overlays/useConfirmation';
import { usePlantChoice } from '@/features/dictionary/choice/usePlantChoice';
import { useListChoice } from '@/features/lists/choice/useListChoice';
import { useAction } from '@/hooks/useAction';
import { useDatabase, useOverlays } from '@/hooks/useRuntime';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { getPictureDetails } from '@/systems/pictures/PictureQueries';
import { deletePictures, labelPictures, movePictures } from '@/systems/pictures/Pictures';
import { formatCount } from '@/utils/formatText';

/** Asks the user, then changes the pictures. Resolves false when the user cancels. */
export type PictureAction = (pictureIds: string[]) => Promise<boolean>;

/** Label, Move to list and Delete. Pass `listId` when all of the pictures are in that list. */
export function usePictureActions(listId?: string) {
  const database = useDatabase();
  const { showBanner } = useOverlays();
  const choosePlant = usePlantChoice();
  const chooseList = useListChoice();
  const requestConfirmation = useConfirmation();
  const runBulkTask = useBulkProgress();

  const requestLabel: PictureAction = async (pictureIds) => {
    const subject = formatCount(pictureIds.length, 'picture');
    const firstPicture = pictureIds[0] ? await getPictureDetails(database, pictureIds[0]) : null;
    const plant = await choosePlant({
      title: `Label ${subject}`,
      pictureFilePath: firstPicture?.filePath,
      listId,
    });
    if (!plant) {
      return false;
    }
    await runBulkTask('Labelling pictures', pictureIds.length, (monitor) =>
      labelPictures(database, pictureIds, plant.id, monitor)
    );
    const isUnassigned = listId === (await getUnassignedListId(database));
    const moveAction = { label: 'Move', onPress: () => moveLabelledPictures(pictureIds) };
    showBanner({
      tone: 'success',
      title: `${subject} labelled`,
      action: isUnassigned ? moveAction : undefined,
    });
    return true;
  };

  const requestMove: PictureAction = async (pictureIds) => {
    const subject = formatCount(pictureIds.length, 'picture');
    const list = await chooseList({
      title: `Move ${subject}`,
      excludedListId: listId,
      isUnassignedIncluded: true,
    });
    if (!list) {
      return false;
    }
    await runBulkTask('Moving pictures', pictureIds.length, (monitor) =>
      movePictures(database, pictureIds, list.id, monitor)
    );
    showBanner({ tone: 'success', title: `${subject} moved to ${list.name}` });
    return true;
  };

  const moveLabelledPictures = useAction(requestMove);

  const requestDeletion: PictureAction = async (pictureIds) => {
    const subject = formatCount(pictureIds.length, 'picture');
    const isConfirmed = await requestConfirmation({
      title: `Delete ${subject}?`,
      detail: 'This cannot be undone. Copies in your phone’s photo gallery stay.',
      confirmLabel: `Delete ${subject}`,
    });
    if (!isConfirmed) {
      return false;
    }
    await runBulkTask('Deleting pictures', pictureIds.length, (monitor) =>
      deletePictures(database, pictureIds, monitor)
    );
    showBanner({ tone: 'success', title: `${subject} deleted` });
    return true;
  };

  return { requestLabel, requestMove, requestDeletion };
}
