import type { ByteRange } from '@/types/services/FileSystem';

/** Hermes decodes and checksums this much in about 40 ms, so the screen stays responsive. */
const CHUNK_SIZE_BYTES = 512 * 1024;

/** Splits `range` into the consecutive ranges that cross the bridge in one call each. */
export function splitByteRange({ position, length }: ByteRange): ByteRange[] {
  const ranges: ByteRange[] = [];
  for (let offset = 0; offset < length; offset += CHUNK_SIZE_BYTES) {
    ranges.push({
      position: position + offset,
      length: Math.min(CHUNK_SIZE_BYTES, length - offset),
    });
  }
  return ranges;
}
