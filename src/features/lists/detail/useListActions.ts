import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { IconAction } from '@/components/IconButton';
import type { MenuItem } from '@/components/menus/MenuRow';
import { useMenu } from '@/components/overlays/useMenu';
import { useListExport } from '@/features/export/useListExport';
import { useListDeletion } from '@/features/lists/detail/useListDeletion';
import { useGalleryCopy } from '@/features/pictures/transfer/useGalleryCopy';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { formatNumber } from '@/utils/formatText';

/** Returns the buttons of List Detail's navigation bar. */
export function useListActions(list: PlantListDetails): IconAction[] {
  const navigation = useNavigation();
  const showMenu = useMenu();
  const deleteList = useListDeletion(list);
  const { shareList, exportItems } = useListExport(list);
  const { copyListPictures } = useGalleryCopy();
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
    { icon: MapIcon, label: 'Show map', onPress: () => navigation.navigate('Map', { listId }) },
  ];
  const copyItem = {
    icon: Download,
    label: 'Copy all pictures to gallery',
    value: formatNumber(list.pictureCount),
    onPress: () => copyListPictures(listId),
  };
  const deleteItem = {
    icon: Trash,
    label: 'Delete list',
    isDestructive: true,
    onPress: deleteList,
  };

  return [
    { icon: Share, label: 'Share', onPress: shareList },
    {
      icon: Ellipsis,
      label: 'More actions',
      onPress: () =>
        showMenu(list.name, [navigationItems, [...exportItems, copyItem], [deleteItem]]),
    },
  ];
}
