import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { IconAction } from '@/components/IconButton';
import { useMenu } from '@/components/overlays/useMenu';
import { useAddToList } from '@/features/dictionary/entry/useAddToList';
import { useEntryDeletion } from '@/features/dictionary/entry/useEntryDeletion';
import type { EntryUsage } from '@/systems/dictionary/EntryUsage';
import type { DictionaryEntry } from '@/types/Models';

/** Returns the buttons of the entry screen's navigation bar. */
export function useEntryActions(entry: DictionaryEntry, usages: EntryUsage[]): IconAction[] {
  const navigation = useNavigation();
  const showMenu = useMenu();
  const addToList = useAddToList(entry.id);
  const requestDeletion = useEntryDeletion(entry, usages);

  const menuGroups = [
    [{ icon: ListPlus, label: 'Add to a list', onPress: addToList }],
    [{ icon: Trash, label: 'Delete entry', isDestructive: true, onPress: requestDeletion }],
  ];
  return [
    {
      icon: Pencil,
      label: 'Edit entry',
      onPress: () => navigation.navigate('EntryEditor', { entryId: entry.id }),
    },
    {
      icon: Ellipsis,
      label: 'More actions',
      onPress: () => showMenu('Dictionary entry', menuGroups),
    },
  ];
}
