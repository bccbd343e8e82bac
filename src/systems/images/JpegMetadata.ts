import { Buffer } from 'buffer';
import { readPhotoMetadata } from '@/systems/images/ExifReader';
import { encodeOrientationExif } from '@/systems/images/ExifWriter';
import { MalformedImageError } from '@/systems/images/ImageErrors';
import {
  END_OF_IMAGE,
  encodeJpegSegment,
  isExifSegment,
  isSegmentOfType,
  iterateJpegSegments,
  JPEG_MARKERS,
  type JpegSegment,
  START_OF_IMAGE,
} from '@/systems/images/JpegSegments';

/** SOF0 to SOF15. The gaps in that range are other markers. */
const FRAME_MARKERS = [
  0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf,
];
/** DHT, DAC, DQT, DNL and DRI. */
const TABLE_MARKERS = [0xc4, 0xcc, 0xdb, 0xdc, 0xdd];
const IMAGE_DATA_MARKERS = new Set([...FRAME_MARKERS, ...TABLE_MARKERS, JPEG_MARKERS.SOS]);

/** The signature, version and pixel density, which precede the size of the thumbnail. */
const JFIF_FIELDS_LENGTH = 12;
const EMPTY_THUMBNAIL_SIZE = Uint8Array.of(0, 0);
/** The signature, version, flags and colour transform. */
const ADOBE_FIELDS_LENGTH = 12;

/**
 * Returns a copy with only the primary image's data, orientation and colour profile. Nothing is
 * re-encoded. Throws `MalformedImageError` unless `bytes` are a complete JPEG.
 */
export function stripJpegMetadata(bytes: Uint8Array): Uint8Array {
  const segments = [...iterateJpegSegments(bytes, JPEG_MARKERS.EOI)];
  const firstScanIndex = segments.findIndex(({ marker }) => marker === JPEG_MARKERS.SOS);
  if (firstScanIndex === -1) {
    throw new MalformedImageError('JPEG must have a scan before its EOI marker');
  }
  const { orientation } = readPhotoMetadata(bytes);
  const exifSegment = segments.find(isExifSegment);

  const keptSegments = segments.flatMap((segment, index) => {
    if (IMAGE_DATA_MARKERS.has(segment.marker)) {
      return [segment.bytes];
    }
    if (segment === exifSegment && orientation !== null) {
      return [encodeOrientationExif(orientation)];
    }
    return index < firstScanIndex ? extractColorSegment(segment) : [];
  });
  return Buffer.concat([START_OF_IMAGE, ...keptSegments, END_OF_IMAGE]);
}

/** Besides the ICC profile, decoders need the JFIF and Adobe fields to tell YCbCr from RGB. */
function extractColorSegment(segment: JpegSegment): Uint8Array[] {
  const { marker, payload } = segment;
  if (isSegmentOfType(segment, JPEG_MARKERS.APP2, 'ICC_PROFILE\0')) {
    return [segment.bytes];
  }
  if (isSegmentOfType(segment, JPEG_MARKERS.APP0, 'JFIF\0')) {
    const fields = payload.subarray(0, JFIF_FIELDS_LENGTH);
    return [encodeJpegSegment(marker, Buffer.concat([fields, EMPTY_THUMBNAIL_SIZE]))];
  }
  if (isSegmentOfType(segment, JPEG_MARKERS.APP14, 'Adobe')) {
    return [encodeJpegSegment(marker, payload.subarray(0, ADOBE_FIELDS_LENGTH))];
  }
  return [];
}
