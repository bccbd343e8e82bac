import { useObservable, useValue } from '@legendapp/state/react';
import { useSettings } from '@/hooks/useRuntime';
import type { SortOrder } from '@/types/Models';

/** A screen's sort order. It follows the default in Settings until the user changes it there. */
export function useSortOrder() {
  const defaultSortOrder = useValue(useSettings().defaultSortOrder);
  const selectedSortOrder$ = useObservable<SortOrder | null>(null);
  return {
    sortOrder: useValue(selectedSortOrder$) ?? defaultSortOrder,
    setSortOrder: (sortOrder: SortOrder) => selectedSortOrder$.set(sortOrder),
  };
}
