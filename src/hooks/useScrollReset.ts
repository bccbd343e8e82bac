import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef } from 'react';

/** Returns the ref for a list that scrolls to its first row whenever `filterKey` changes. */
export function useScrollReset(filterKey: string | null) {
  const listRef = useRef<LegendListRef>(null);

  // biome-ignore lint/correctness/useExhaustiveDependencies: filterKey is the trigger.
  useEffect(() => {
    if (listRef.current?.getState().scroll) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [filterKey]);

  return listRef;
}
