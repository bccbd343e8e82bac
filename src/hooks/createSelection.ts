import { observablePrimitive } from '@legendapp/state';

/** Components read it through selectors, so a change rerenders only those that it affects. */
export function createSelection() {
  // Null outside selection mode. A primitive, so that Legend State never diffs a large set.
  const selectedIds$ = observablePrimitive<ReadonlySet<string> | null>(null);

  function getSelectedIds(): ReadonlySet<string> {
    return selectedIds$.get() ?? new Set();
  }

  /** Starts selection mode if necessary, and applies the change to `baseIds`. */
  function setIdsSelected(ids: string[], isSelected: boolean, baseIds = getSelectedIds()) {
    const nextIds = new Set(baseIds);
    for (const id of ids) {
      if (isSelected) {
        nextIds.add(id);
      } else {
        nextIds.delete(id);
      }
    }
    selectedIds$.set(nextIds);
  }

  return {
    getSelectedIds,
    setIdsSelected,
    isActive: () => selectedIds$.get() !== null,
    startSelection: () => selectedIds$.set(new Set<string>()),
    endSelection: () => selectedIds$.set(null),
  };
}

export type Selection = ReturnType<typeof createSelection>;
