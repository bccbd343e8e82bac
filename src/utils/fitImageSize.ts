import type { ImageSize } from '@/types/services/ImageEditor';

/** Scales `size` down, keeping its aspect ratio, until no edge exceeds `maxEdgeLength`. */
export function fitImageSize(size: ImageSize, maxEdgeLength: number): ImageSize {
  const scale = Math.min(1, maxEdgeLength / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
