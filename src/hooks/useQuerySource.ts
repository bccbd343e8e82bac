import { NavigationContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { useDatabase } from '@/hooks/useRuntime';
import { debounceCommitsWhileHidden } from '@/systems/database/CommitDebounce';
import type { QuerySource } from '@/systems/database/QueryWatcher';

/** The database for the queries of this screen. A sheet has no screen, and sees every commit. */
export function useQuerySource(): QuerySource {
  const database = useDatabase();
  const navigation = useContext(NavigationContext);
  return useMemo(
    () => (navigation ? debounceCommitsWhileHidden(database, navigation) : database),
    [database, navigation]
  );
}
