import type { Size } from '@/types/Geometry';
import type { Coordinates } from '@/types/Models';
import type { MapCamera } from '@/types/services/MapView';
import { RADIANS_PER_DEGREE, wrapDegrees } from '@/utils/geodesy';

export const MAX_ZOOM = 20;
/** Shows a few hundred metres around one marker. */
export const SINGLE_MARKER_ZOOM = 16;

const WORLD_SIZE_AT_ZOOM_0 = 256;
const MAX_MERCATOR_LATITUDE = 85.05;
/** The share of the map that fitted points cover. The rest is left for pins and bars. */
const FIT_RATIO = { width: 0.75, height: 0.6 };

/** A Web Mercator position as a fraction of the world: `x` eastwards and `y` southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** The width and height of the world, in points. */
export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** Latitudes beyond the projection's limit map to its edge. */
export function projectCoordinates({ lat, lon }: Coordinates): WorldPoint {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return {
    x: (lon / 360 + 0.5) % 1,
    y: 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

/** The inverse of `projectCoordinates`. `x` may lie outside [0, 1). */
export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapDegrees((x - 0.5) * 360),
  };
}

/** Returns the coordinates at an offset, in points, from the centre of the map. */
export function getCoordinatesAtOffset(camera: MapCamera, offsetX: number, offsetY: number) {
  const { x, y } = projectCoordinates(camera);
  const worldSize = getWorldSize(camera.zoom);
  return unprojectPoint({ x: x + offsetX / worldSize, y: y + offsetY / worldSize });
}

/** Returns `toX - fromX` by the shorter way around the world. */
export function getWrappedOffset(fromX: number, toX: number): number {
  return toX - fromX - Math.round(toX - fromX);
}

function measureRange(values: number[]) {
  let min = Number.POSITIVE_INFINITY;
  let max = Number.NEGATIVE_INFINITY;
  for (const value of values) {
    min = Math.min(min, value);
    max = Math.max(max, value);
  }
  return { center: (min + max) / 2, span: max - min };
}

/** Returns the camera that shows all of `points`, which must not be empty. */
export function fitCamera(points: readonly WorldPoint[], size: Size): MapCamera {
  const directRange = measureRange(points.map(({ x }) => x));
  const antimeridianRange = measureRange(points.map(({ x }) => (x < 0.5 ? x + 1 : x)));
  const xRange = antimeridianRange.span < directRange.span ? antimeridianRange : directRange;
  const yRange = measureRange(points.map(({ y }) => y));
  const center = unprojectPoint({ x: xRange.center, y: yRange.center });
  if (xRange.span === 0 && yRange.span === 0) {
    return { ...center, zoom: SINGLE_MARKER_ZOOM };
  }
  const worldSize = Math.min(
    (size.width * FIT_RATIO.width) / xRange.span,
    (size.height * FIT_RATIO.height) / yRange.span
  );
  const zoom = Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0);
  return { ...center, zoom: Math.max(0, Math.min(MAX_ZOOM, zoom)) };
}
