import type { Coordinates } from '@/types/Models';
import { getDistanceM } from '@/utils/geodesy';

/**
 * A spatial index built on great-circle distances alone, so the antimeridian and the poles need
 * no special case. Null is the empty tree.
 */
export type VantagePointTree = {
  point: Coordinates;
  /** The points of `inner` are at most, and those of `outer` at least, this far from `point`. */
  medianDistanceM: number;
  maxDistanceM: number;
  inner: VantagePointTree;
  outer: VantagePointTree;
} | null;

/** Builds a balanced tree of `points`. */
export function buildVantagePointTree(points: Coordinates[]): VantagePointTree {
  const point = points[0];
  if (!point) {
    return null;
  }
  const neighbors = points
    .slice(1)
    .map((other) => ({ lat: other.lat, lon: other.lon, distanceM: getDistanceM(point, other) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  const medianIndex = Math.floor(neighbors.length / 2);
  return {
    point,
    medianDistanceM: neighbors[medianIndex]?.distanceM ?? 0,
    maxDistanceM: neighbors.at(-1)?.distanceM ?? 0,
    inner: buildVantagePointTree(neighbors.slice(0, medianIndex)),
    outer: buildVantagePointTree(neighbors.slice(medianIndex)),
  };
}

/** True when a point of `tree` is at most `radiusM` from `location`. */
export function hasPointWithin(
  tree: VantagePointTree,
  location: Coordinates,
  radiusM: number
): boolean {
  if (!tree) {
    return false;
  }
  const distanceM = getDistanceM(tree.point, location);
  if (distanceM <= radiusM) {
    return true;
  }
  if (distanceM - radiusM > tree.maxDistanceM) {
    return false;
  }
  const reachesInner = distanceM - radiusM <= tree.medianDistanceM;
  const reachesOuter = distanceM + radiusM >= tree.medianDistanceM;
  return (
    (reachesInner && hasPointWithin(tree.inner, location, radiusM)) ||
    (reachesOuter && hasPointWithin(tree.outer, location, radiusM))
  );
}
