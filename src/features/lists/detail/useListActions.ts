import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { IconAction } from '@/components/IconButton';
import type { MenuItem } from '@/components/menus/MenuRow';
import { useMenu } from '@/components/overlays/useMenu';
import { useListDeletion } from '@/features/lists/detail/useListDeletion';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { formatNumber } from '@/utils/formatText';

/** Returns the buttons of List Detail's navigation bar. */
export function useListActions(list: PlantListDetails): IconAction[] {
  const navigation = useNavigation();
  const showMenu = useMenu();
  const deleteList = useListDeletion(list);
  const listId = list.id;

  const navigationItems: MenuItem[] = [
    {
      icon: Pencil,
      label: 'Edit list',
      onPress: () => navigation.navigate('ListEditor', { listId }),
    },
    {
      icon: Images,
      label: 'Show pictures',
      value: formatNumber(list.pictureCount),
      onPress: () => navigation.navigate('ListPictures', { listId }),
    },
  ];
  const deleteItem = {
    icon: Trash,
    label: 'Delete list',
    isDestructive: true,
    onPress: deleteList,
  };

  return [
    {
      icon: Ellipsis,
      label: 'More actions',
      onPress: () => showMenu(list.name, [navigationItems, [deleteItem]]),
    },
  ];
}
