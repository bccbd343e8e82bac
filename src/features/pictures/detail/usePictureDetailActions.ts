import { useNavigation } from '@react-navigation/native';
import BookImage from 'lucide-react-native/icons/book-image';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import FolderInput from 'lucide-react-native/icons/folder-input';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useMenu } from '@/components/overlays/useMenu';
import { useOpenInMaps } from '@/features/markers/useOpenInMaps';
import { usePictureMarkerItems } from '@/features/markers/usePictureMarkerItems';
import { useGalleryCopy } from '@/features/pictures/transfer/useGalleryCopy';
import { usePictureActions } from '@/features/pictures/usePictureActions';
import { useAction } from '@/hooks/useAction';
import { useDatabase, useOverlays } from '@/hooks/useRuntime';
import type { PictureDetails } from '@/systems/pictures/PictureQueries';
import { labelPictures, setListCover } from '@/systems/pictures/Pictures';
import { getCoordinates } from '@/utils/getCoordinates';

function useMoreMenu(picture: PictureDetails): () => Promise<void> {
  const navigation = useNavigation();
  const database = useDatabase();
  const { showBanner } = useOverlays();
  const showMenu = useMenu();
  const markerItems = usePictureMarkerItems(picture);
  const isCover = picture.coverStatus === 'chosen';

  const toggleCover = useAction(async () => {
    await setListCover(database, picture.listId, isCover ? null : picture.id);
    showBanner({
      tone: 'success',
      title: isCover ? 'The latest picture is now the cover' : 'List cover changed',
    });
  });
  const captionItem = {
    icon: Pencil,
    label: picture.caption === null ? 'Add caption' : 'Edit caption',
    onPress: () => navigation.navigate('CaptionEditor', { pictureId: picture.id }),
  };
  const coverItem = {
    icon: BookImage,
    label: isCover ? 'Stop using as list cover' : 'Use as list cover',
    onPress: toggleCover,
  };
  const editItems = picture.coverStatus === 'ineligible' ? [captionItem] : [captionItem, coverItem];
  return () => showMenu('Picture', [editItems, markerItems]);
}

function useReassignment(picture: PictureDetails) {
  const database = useDatabase();
  const { showBanner } = useOverlays();
  const showMenu = useMenu();
  const { requestLabel, requestMove } = usePictureActions(picture.listId);

  const changePlant = useAction(() => requestLabel([picture.id]));
  const changeList = useAction(() => requestMove([picture.id]));
  const removeLabel = useAction(async () => {
    await labelPictures(database, [picture.id], null);
    showBanner({ tone: 'success', title: 'Label removed' });
  });

  function showReassignMenu() {
    const changeItems = [
      {
        icon: Tag,
        label: 'Change plant',
        detail: picture.scientificName ?? 'Unlabelled',
        onPress: changePlant,
      },
      { icon: FolderInput, label: 'Change list', detail: picture.listName, onPress: changeList },
    ];
    const removeItem = { icon: Eraser, label: 'Remove label', onPress: removeLabel };
    return showMenu('Reassign', [changeItems, picture.entryId === null ? [] : [removeItem]]);
  }

  return { changePlant, showReassignMenu };
}

export function usePictureDetailActions(picture: PictureDetails) {
  const showMoreMenu = useMoreMenu(picture);
  const { changePlant, showReassignMenu } = useReassignment(picture);
  const { requestDeletion } = usePictureActions(picture.listId);
  const deletePicture = useAction(() => requestDeletion([picture.id]));
  const openInMaps = useOpenInMaps();
  const { copyPicture } = useGalleryCopy();
  const coordinates = getCoordinates(picture);

  const toolbarActions = [
    {
      icon: MapIcon,
      label: 'Open in maps',
      isDisabled: coordinates === null,
      onPress: () => coordinates && openInMaps(coordinates),
    },
    { icon: Download, label: 'Copy to gallery', onPress: () => copyPicture(picture.id) },
    { icon: Tag, label: 'Reassign', onPress: showReassignMenu },
    { icon: Trash, label: 'Delete', isDestructive: true, onPress: deletePicture },
  ];
  return { toolbarActions, showMoreMenu, changePlant };
}
