import { useNavigation } from '@react-navigation/native';
import type { EntryUsage } from '@/systems/dictionary/EntryUsage';

/** Returns a function that opens the screen on which a usage of the entry can be changed. */
export function useOpenUsage(entryId: string): (usage: EntryUsage) => void {
  const navigation = useNavigation();

  return function openUsage({ kind, listId }) {
    if (kind === 'listPlant') {
      navigation.navigate('ListPlant', { listId, entryId });
    } else if (kind === 'markersOnly') {
      navigation.navigate('ListDetail', { listId });
    } else {
      navigation.navigate('Unassigned');
    }
  };
}
