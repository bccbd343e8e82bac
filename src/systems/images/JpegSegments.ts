import { Buffer } from 'buffer';
import { encodeUnsigned, hasSignature, readBytes, readUnsigned } from '@/systems/images/ImageBytes';
import { MalformedImageError, TruncatedImageError } from '@/systems/images/ImageErrors';
import type { ByteRange } from '@/types/services/FileSystem';

/** Marker codes, named as in ITU-T T.81, table B.1. */
export const JPEG_MARKERS = {
  SOF0: 0xc0,
  RST0: 0xd0,
  RST7: 0xd7,
  SOI: 0xd8,
  EOI: 0xd9,
  SOS: 0xda,
  APP0: 0xe0,
  APP1: 0xe1,
  APP2: 0xe2,
  APP14: 0xee,
};
export const EXIF_SIGNATURE = 'Exif\0\0';

const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
/** The marker and the 16-bit length that precede a payload. */
export const SEGMENT_HEADER_LENGTH = 4;

export const START_OF_IMAGE = Uint8Array.of(MARKER_PREFIX, JPEG_MARKERS.SOI);
export const END_OF_IMAGE = Uint8Array.of(MARKER_PREFIX, JPEG_MARKERS.EOI);

export interface JpegSegment {
  marker: number;
  position: number;
  /** The whole segment. An SOS segment includes the entropy-coded data of its scan. */
  bytes: Uint8Array;
  payload: Uint8Array;
}

/** True when `bytes` start as a JPEG does, whatever the file is named. */
export function isJpeg(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 0, '\xff\xd8\xff');
}

/** True for a segment with `marker` whose payload starts with `signature`. */
export function isSegmentOfType(segment: JpegSegment, marker: number, signature: string): boolean {
  return segment.marker === marker && hasSignature(segment.payload, 0, signature);
}

export function isExifSegment(segment: JpegSegment): boolean {
  return isSegmentOfType(segment, JPEG_MARKERS.APP1, EXIF_SIGNATURE);
}

/**
 * Yields the segments between SOI and the first `endMarker`. With SOS as `endMarker`, `jpeg` need
 * only hold the file's header. Bytes that belong to no segment are skipped, as decoders skip them.
 */
export function* iterateJpegSegments(jpeg: Uint8Array, endMarker: number): Generator<JpegSegment> {
  if (!isJpeg(jpeg)) {
    throw new MalformedImageError('JPEG must start with an SOI marker');
  }
  let position = findMarker(jpeg, START_OF_IMAGE.length);
  while (jpeg[position + 1] !== endMarker) {
    const segment = readSegment(jpeg, position);
    yield segment;
    position = findMarker(jpeg, position + segment.bytes.length);
  }
}

/** Returns the range of the first EXIF block, or null when the header has none. */
export function findJpegExifRange(jpeg: Uint8Array): ByteRange | null {
  for (const segment of iterateJpegSegments(jpeg, JPEG_MARKERS.SOS)) {
    if (isExifSegment(segment)) {
      return { position: segment.position + SEGMENT_HEADER_LENGTH, length: segment.payload.length };
    }
  }
  return null;
}

/** Prefixes `payload` with `marker` and its length. */
export function encodeJpegSegment(marker: number, payload: Uint8Array): Uint8Array {
  const length = encodeUnsigned(SEGMENT_HEADER_LENGTH - MARKER_LENGTH + payload.length, 2);
  return Buffer.concat([Uint8Array.of(MARKER_PREFIX, marker), length, payload]);
}

function readSegment(jpeg: Uint8Array, position: number): JpegSegment {
  const marker = readUnsigned(jpeg, position + 1, 1);
  if (marker < JPEG_MARKERS.SOF0 || marker === JPEG_MARKERS.SOI || marker === JPEG_MARKERS.EOI) {
    throw new MalformedImageError(`Unexpected JPEG marker ${marker} at position ${position}`);
  }
  const declaredLength = MARKER_LENGTH + readUnsigned(jpeg, position + MARKER_LENGTH, 2);
  if (declaredLength < SEGMENT_HEADER_LENGTH) {
    throw new MalformedImageError(`JPEG segment at position ${position} has no valid length`);
  }
  const length =
    marker === JPEG_MARKERS.SOS
      ? findMarker(jpeg, position + declaredLength) - position
      : declaredLength;
  const bytes = readBytes(jpeg, position, length);
  return { marker, position, bytes, payload: bytes.subarray(SEGMENT_HEADER_LENGTH) };
}

/** Searches with the native `indexOf`, so that the interpreter sees about one byte in 256. */
function findMarker(jpeg: Uint8Array, startPosition: number): number {
  let position = jpeg.indexOf(MARKER_PREFIX, startPosition);
  while (position !== -1) {
    if (isSegmentMarker(jpeg[position + 1] ?? 0)) {
      return position;
    }
    position = jpeg.indexOf(MARKER_PREFIX, position + 1);
  }
  throw new TruncatedImageError(jpeg.length);
}

/** False for what follows 0xFF within a scan: a stuffed zero, a fill byte or a restart marker. */
function isSegmentMarker(code: number): boolean {
  return (
    code !== 0 && code !== MARKER_PREFIX && (code < JPEG_MARKERS.RST0 || code > JPEG_MARKERS.RST7)
  );
}
