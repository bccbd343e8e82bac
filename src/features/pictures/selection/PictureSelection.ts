import { observablePrimitive } from '@legendapp/state';

/** Components read it through selectors, so a change rerenders only those that it affects. */
export function createPictureSelection() {
  // Null outside selection mode. A primitive, so that Legend State never diffs a large set.
  const selectedIds$ = observablePrimitive<ReadonlySet<string> | null>(null);

  function getSelectedIds(): ReadonlySet<string> {
    return selectedIds$.get() ?? new Set();
  }

  /** Starts selection mode if necessary, and applies the change to `baseIds`. */
  function setPicturesSelected(
    pictureIds: string[],
    isSelected: boolean,
    baseIds = getSelectedIds()
  ) {
    const nextIds = new Set(baseIds);
    for (const pictureId of pictureIds) {
      if (isSelected) {
        nextIds.add(pictureId);
      } else {
        nextIds.delete(pictureId);
      }
    }
    selectedIds$.set(nextIds);
  }

  return {
    getSelectedIds,
    setPicturesSelected,
    isActive: () => selectedIds$.get() !== null,
    startSelection: () => selectedIds$.set(new Set<string>()),
    endSelection: () => selectedIds$.set(null),
  };
}

export type PictureSelection = ReturnType<typeof createPictureSelection>;
