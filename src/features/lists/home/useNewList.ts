import { useNavigation } from '@react-navigation/native';
import { useAction } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useRuntime';
import { getQuotaStatus } from '@/systems/purchases/Quota';

/** Returns a function that opens the List Editor, after Upgrade when the quota is used up. */
export function useNewList(): () => Promise<void> {
  const navigation = useNavigation();
  const database = useDatabase();

  return useAction(async () => {
    const quota = await getQuotaStatus(database);
    if (quota.canCreateList) {
      navigation.navigate('ListEditor', {});
    } else {
      navigation.navigate('Upgrade', { nextRoute: 'ListEditor' });
    }
  });
}
