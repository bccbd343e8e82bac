import { useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import type { MenuItem } from '@/components/menus/MenuRow';
import { useListChoice } from '@/features/lists/choice/useListChoice';
import { useAction } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useRuntime';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import type { Picture } from '@/types/Models';
import { getCoordinates } from '@/utils/getCoordinates';

/** "Add marker here" and "Find again". A picture without a location has neither. */
export function usePictureMarkerItems(picture: Picture): MenuItem[] {
  const navigation = useNavigation();
  const database = useDatabase();
  const chooseList = useListChoice();
  const pictureId = picture.id;

  const addMarker = useAction(async () => {
    const isUnassigned = picture.listId === (await getUnassignedListId(database));
    const list = isUnassigned
      ? await chooseList({ title: 'Add the marker to' })
      : { id: picture.listId };
    if (list) {
      navigation.navigate('MarkerEditor', { listId: list.id, pictureId });
    }
  });

  if (!getCoordinates(picture)) {
    return [];
  }
  return [
    { icon: MapPinPlus, label: 'Add marker here', onPress: addMarker },
    {
      icon: Navigation,
      label: 'Find again',
      onPress: () => navigation.navigate('FindAgain', { pictureId }),
    },
  ];
}
