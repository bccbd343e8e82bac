import { useNavigation } from '@react-navigation/native';
import {
  type ChosenList,
  type ListChoice,
  type ListChoiceOptions,
  ListChoiceSheet,
} from '@/features/lists/choice/ListChoiceSheet';
import { NewListSheet } from '@/features/lists/choice/NewListSheet';
import { useDatabase, useOverlays } from '@/hooks/useRuntime';
import { getQuotaStatus } from '@/systems/purchases/Quota';

/**
 * Returns a function that asks for a list, which the user may create there. It resolves undefined
 * when none is chosen, also when a new list is over the quota and Upgrade opens.
 */
export function useListChoice(): (options: ListChoiceOptions) => Promise<ChosenList | undefined> {
  const navigation = useNavigation();
  const database = useDatabase();
  const { showSheet } = useOverlays();

  async function requestNewList(initialName: string) {
    const quota = await getQuotaStatus(database);
    if (!quota.canCreateList) {
      navigation.navigate('Upgrade', {});
      return undefined;
    }
    return showSheet<ChosenList>((closeSheet) => (
      <NewListSheet initialName={initialName} quota={quota} onClose={closeSheet} />
    ));
  }

  return async function chooseList(options) {
    const choice = await showSheet<ListChoice>((closeSheet) => (
      <ListChoiceSheet {...options} onClose={closeSheet} />
    ));
    return choice?.kind === 'new' ? requestNewList(choice.name) : choice?.list;
  };
}
