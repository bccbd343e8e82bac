import { observablePrimitive } from '@legendapp/state';

export function createMarkerSelection() {
  // Null outside selection mode. A primitive observable does not diff the set's contents.
  const markerIds$ = observablePrimitive<ReadonlySet<string> | null>(null);

  function toggleMarker(markerId: string) {
    const markerIds = new Set(markerIds$.peek());
    if (!markerIds.delete(markerId)) {
      markerIds.add(markerId);
    }
    markerIds$.set(markerIds);
  }

  return {
    toggleMarker,
    isActive: () => markerIds$.get() !== null,
    /** Undefined outside selection mode. */
    isMarkerSelected: (markerId: string) => markerIds$.get()?.has(markerId),
    getMarkerIds: () => [...(markerIds$.get() ?? [])],
    selectMarkers: (markerIds: string[]) => markerIds$.set(new Set(markerIds)),
    endSelection: () => markerIds$.set(null),
  };
}

export type MarkerSelection = ReturnType<typeof createMarkerSelection>;
