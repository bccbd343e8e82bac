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
 * when none is chosen. At the quota, Upgrade comes before a new list.
 */
export function useListChoice(): (options: ListChoiceOptions) => Promise<ChosenList | undefined> {
  const navigation = useNavigation();
  const database = useDatabase();
  const { showSheet } = useOverlays();

  /** Resolves when the user has returned to this screen. */
  function showUpgrade() {
    return new Promise<void>((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('Upgrade', {});
    });
  }

  async function requestNewList(initialName: string) {
    let quota = await getQuotaStatus(database);
    if (!quota.canCreateList) {
      await showUpgrade();
      quota = await getQuotaStatus(database);
    }
    if (!quota.canCreateList) {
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
