import type { Selection } from '@/hooks/createSelection';
import type { Point } from '@/types/Geometry';

/** Within this distance of the grid's top or bottom edge, a drag scrolls the grid. */
const AUTO_SCROLL_MARGIN = 64;
const AUTO_SCROLL_INTERVAL_MS = 16;
/** Points scrolled per interval, for each point that the pointer is inside the margin. */
const AUTO_SCROLL_RATE = 0.2;
/** A long press near an edge scrolls only after it has moved this far vertically. */
const MIN_AUTO_SCROLL_DISTANCE = 16;

/** The grid under a drag. Points are relative to its visible area. */
export interface DragTarget {
  /** The loaded pictures. More load while a drag scrolls. */
  getPictureIds(): string[];
  /** Returns an index into `getPictureIds()`, or null where there is no row of tiles. */
  getPictureIndexAt(point: Point): number | null;
  getViewportHeight(): number;
  scrollBy(distance: number): void;
}

interface DragAnchor {
  index: number;
  isSelecting: boolean;
  initialIds: ReadonlySet<string>;
}

function getAutoScrollDistance(y: number, viewportHeight: number): number {
  const topOverlap = Math.max(0, AUTO_SCROLL_MARGIN - y);
  const bottomOverlap = Math.max(0, y - (viewportHeight - AUTO_SCROLL_MARGIN));
  return (bottomOverlap - topOverlap) * AUTO_SCROLL_RATE;
}

/** Selects every picture between the tile where a drag began and the tile under the pointer. */
export function createSelectionDrag(selection: Selection, target: DragTarget) {
  let origin: Point = { x: 0, y: 0 };
  let pointer = origin;
  let anchor: DragAnchor | null = null;
  let endIndex: number | null = null;
  let autoScrollInterval: ReturnType<typeof setInterval> | undefined;

  function updateDrag(point: Point) {
    pointer = point;
    const index = target.getPictureIndexAt(point);
    if (!anchor || index === null || index === endIndex) {
      return;
    }
    endIndex = index;
    const rangeIds = target
      .getPictureIds()
      .slice(Math.min(anchor.index, index), Math.max(anchor.index, index) + 1);
    selection.setIdsSelected(rangeIds, anchor.isSelecting, anchor.initialIds);
  }

  function scrollNearEdge() {
    const distance = getAutoScrollDistance(pointer.y, target.getViewportHeight());
    if (distance !== 0 && Math.abs(pointer.y - origin.y) > MIN_AUTO_SCROLL_DISTANCE) {
      target.scrollBy(distance);
      updateDrag(pointer);
    }
  }

  function endDrag() {
    clearInterval(autoScrollInterval);
    anchor = null;
    endIndex = null;
  }

  function startDrag({ canDeselect }: { canDeselect: boolean }) {
    endDrag();
    const index = target.getPictureIndexAt(origin) ?? -1;
    const pictureId = target.getPictureIds()[index];
    if (pictureId === undefined) {
      return;
    }
    const initialIds = selection.getSelectedIds();
    const isSelecting = !canDeselect || !initialIds.has(pictureId);
    anchor = { index, isSelecting, initialIds };
    autoScrollInterval = setInterval(scrollNearEdge, AUTO_SCROLL_INTERVAL_MS);
    updateDrag(origin);
  }

  return {
    setOrigin(point: Point) {
      origin = point;
    },
    startSelectingDrag: () => startDrag({ canDeselect: false }),
    /** Deselects the range when the first tile is selected. */
    startTogglingDrag: () => startDrag({ canDeselect: true }),
    updateDrag,
    endDrag,
  };
}
