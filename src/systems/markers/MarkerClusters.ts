import {
  fitCamera,
  getWorldSize,
  getWrappedOffset,
  projectCoordinates,
  type WorldPoint,
} from '@/systems/markers/MapProjection';
import type { MarkerPosition } from '@/systems/markers/MarkerQueries';
import type { Size } from '@/types/Geometry';
import type { MapCamera } from '@/types/services/MapView';

// In points. CELL_SIZE divides the world's width, so no cell crosses the antimeridian.
const CELL_SIZE = 32;
const MIN_CLUSTER_DISTANCE = 52;
const OFFSCREEN_MARGIN = 96;

export interface MarkerPoint extends WorldPoint {
  id: string;
}

export interface MarkerCluster extends WorldPoint {
  /** The id of its first member. */
  id: string;
  members: MarkerPoint[];
}

/** Prepares markers for any number of `clusterMarkers` calls. */
export function projectMarkers(markers: readonly MarkerPosition[]): MarkerPoint[] {
  return markers.map((marker) => {
    const { x, y } = projectCoordinates(marker);
    return { id: marker.id, x, y };
  });
}

/** The grid is fixed to the world and cells are kept whole, so panning does not regroup them. */
function groupByCell(points: readonly MarkerPoint[], camera: MapCamera, size: Size) {
  const columnCount = getWorldSize(Math.round(camera.zoom)) / CELL_SIZE;
  const cellsPerPoint = columnCount / getWorldSize(camera.zoom);
  const center = projectCoordinates(camera);
  const rowRadius = (size.height / 2 + OFFSCREEN_MARGIN) * cellsPerPoint;
  const columnRadius = (size.width / 2 + OFFSCREEN_MARGIN) * cellsPerPoint;
  const minY = Math.floor(center.y * columnCount - rowRadius) / columnCount;
  const maxY = Math.ceil(center.y * columnCount + rowRadius) / columnCount;
  const firstColumn = Math.floor(center.x * columnCount - columnRadius);

  const cells = new Map<number, MarkerCluster>();
  for (const point of points) {
    if (point.y < minY || point.y >= maxY) {
      continue;
    }
    const column = (Math.floor(point.x * columnCount) - firstColumn + columnCount) % columnCount;
    if (column > 2 * columnRadius) {
      continue;
    }
    const cellIndex = Math.floor((point.y - minY) * columnCount) * columnCount + column;
    const cell = cells.get(cellIndex);
    if (cell) {
      cell.members.push(point);
    } else {
      cells.set(cellIndex, { id: point.id, x: point.x, y: point.y, members: [point] });
    }
  }
  return [...cells.values()];
}

/** Merges each cell into a fuller one within `minDistance`, so that no two pins overlap. */
function mergeCloseCells(cells: MarkerCluster[], minDistance: number): MarkerCluster[] {
  const clusters: MarkerCluster[] = [];
  for (const cell of cells.sort((left, right) => right.members.length - left.members.length)) {
    const neighbor = clusters.find(
      ({ x, y }) =>
        Math.abs(y - cell.y) < minDistance &&
        Math.hypot(getWrappedOffset(cell.x, x), y - cell.y) < minDistance
    );
    if (neighbor) {
      neighbor.members = neighbor.members.concat(cell.members);
    } else {
      clusters.push(cell);
    }
  }
  return clusters;
}

/**
 * Groups the points in and around the view, in one pass and without an index. A cluster lies on
 * its first member, and may have no other.
 */
export function clusterMarkers(
  points: readonly MarkerPoint[],
  camera: MapCamera,
  size: Size
): MarkerCluster[] {
  const minDistance = MIN_CLUSTER_DISTANCE / getWorldSize(camera.zoom);
  return mergeCloseCells(groupByCell(points, camera, size), minDistance);
}

/** Returns the camera that splits `cluster`, or null when its members share one spot. */
export function getExpansionCamera(cluster: MarkerCluster, size: Size): MapCamera | null {
  const camera = fitCamera(cluster.members, size);
  return clusterMarkers(cluster.members, camera, size).length > 1 ? camera : null;
}
