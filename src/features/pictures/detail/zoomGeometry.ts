import type { Point, Size } from '@/types/Geometry';

const MAX_SCALE = 6;
/** A pinch or an interrupted spring can end imperceptibly above scale 1. */
const MIN_ZOOMED_SCALE = 1.05;

/** A scale about the centre of the viewport, followed by a translation. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

export interface ZoomBounds {
  viewport: Size;
  /** The picture's width divided by its height. At scale 1 the whole picture fits `viewport`. */
  aspectRatio: number;
}

export function isZoomedIn(zoom: Zoom): boolean {
  'worklet';
  return zoom.scale >= MIN_ZOOMED_SCALE;
}

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (contentLength - viewportLength) / 2;
  return maxOffset > 0 ? Math.min(maxOffset, Math.max(-maxOffset, offset)) : 0;
}

/** Limits the translation so that the picture stays centred or covers the viewport, per axis. */
export function clampTranslation(zoom: Zoom, { viewport, aspectRatio }: ZoomBounds): Zoom {
  'worklet';
  const pictureWidth = zoom.scale * Math.min(viewport.width, viewport.height * aspectRatio);
  return {
    x: clampOffset(zoom.x, pictureWidth, viewport.width),
    y: clampOffset(zoom.y, pictureWidth / aspectRatio, viewport.height),
    scale: zoom.scale,
  };
}

/** Multiplies the scale by `factor`, keeping the part of the picture at `focalPoint` in place. */
export function scaleAtPoint(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  bounds: ZoomBounds
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const focalX = focalPoint.x - bounds.viewport.width / 2;
  const focalY = focalPoint.y - bounds.viewport.height / 2;
  const x = focalX + ((zoom.x - focalX) * scale) / zoom.scale;
  const y = focalY + ((zoom.y - focalY) * scale) / zoom.scale;
  return clampTranslation({ x, y, scale }, bounds);
}
