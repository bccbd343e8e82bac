import { Buffer } from 'buffer';
import parseExifTags, { type Exif } from 'exif-reader';
import { findHeifExifRange, isHeif } from '@/systems/images/HeifBoxes';
import { findJpegExifRange, isJpeg } from '@/systems/images/JpegSegments';
import { findPngExifRange, isPng } from '@/systems/images/PngChunks';
import type { Picture } from '@/types/Models';
import type { ByteRange } from '@/types/services/FileSystem';

/** What a file's EXIF block says. A field is null when the block lacks a usable value. */
export interface PhotoMetadata extends Pick<Picture, 'lat' | 'lon' | 'accuracyM'> {
  /** The camera's wall-clock time, without a zone: "2021-04-11T15:47:53". */
  localDateTime: string | null;
  utcOffsetMinutes: number | null;
  /** The EXIF orientation in [2, 8], or null for an upright image. */
  orientation: number | null;
}

const NO_DATE = { localDateTime: null, utcOffsetMinutes: null };
const NO_LOCATION = { lat: null, lon: null, accuracyM: null };
export const EMPTY_PHOTO_METADATA: PhotoMetadata = {
  ...NO_DATE,
  ...NO_LOCATION,
  orientation: null,
};

const TIFF_SIGNATURE_PATTERN = /MM\0\*|II\*\0/;
const TIFF_HEADER_LENGTH = 8;
/** The TIFF header follows "Exif\0\0" in JPEG, an offset and often that signature in HEIF. */
const MAX_TIFF_HEADER_END = 32;
/** exif-reader turns the "0000:00:00 00:00:00" of an unset clock into a day of 1899. */
const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

/**
 * Reads the EXIF of a JPEG, HEIC or PNG file. Any other format has empty metadata.
 * Throws `MalformedImageError` when the file is damaged before its EXIF block.
 */
export function readPhotoMetadata(bytes: Uint8Array): PhotoMetadata {
  const range = findExifRange(bytes);
  if (!range) {
    return EMPTY_PHOTO_METADATA;
  }
  return parseExifBlock(bytes.subarray(range.position, range.position + range.length));
}

/** Locates the EXIF block from the start of a file. The range may lie beyond `bytes`. */
export function findExifRange(bytes: Uint8Array): ByteRange | null {
  if (isJpeg(bytes)) {
    return findJpegExifRange(bytes);
  }
  if (isHeif(bytes)) {
    return findHeifExifRange(bytes);
  }
  return isPng(bytes) ? findPngExifRange(bytes) : null;
}

/** Parses the bytes at `findExifRange`. As in decoders, a block with no TIFF header is ignored. */
export function parseExifBlock(block: Uint8Array): PhotoMetadata {
  const tiff = findTiffData(block);
  if (!tiff) {
    return EMPTY_PHOTO_METADATA;
  }
  const tags = parseExifTags(tiff);
  return { ...readDate(tags), ...readLocation(tags), orientation: readOrientation(tags) };
}

/** Returns null for each header on which exif-reader would throw. */
function findTiffData(block: Uint8Array): Buffer | null {
  const prefix = String.fromCharCode(...block.subarray(0, MAX_TIFF_HEADER_END));
  const position = prefix.search(TIFF_SIGNATURE_PATTERN);
  if (position === -1 || block.length <= position + TIFF_HEADER_LENGTH) {
    return null;
  }
  const tiff = Buffer.from(block.subarray(position));
  const directoryOffset = prefix[position] === 'M' ? tiff.readUInt32BE(4) : tiff.readUInt32LE(4);
  return directoryOffset >= TIFF_HEADER_LENGTH ? tiff : null;
}

function readDate({ Image, Photo }: Exif) {
  return (
    parseDate(Photo?.DateTimeOriginal, Photo?.OffsetTimeOriginal) ??
    parseDate(Image?.DateTime, Photo?.OffsetTime) ??
    NO_DATE
  );
}

/** exif-reader returns the wall-clock time in the UTC fields of `date`. */
function parseDate(date: Date | undefined, offset: unknown) {
  if (!date || date.getUTCFullYear() < MIN_YEAR || date.getUTCFullYear() > MAX_YEAR) {
    return null;
  }
  return {
    localDateTime: date.toISOString().slice(0, 19),
    utcOffsetMinutes: parseUtcOffsetMinutes(offset),
  };
}

function parseUtcOffsetMinutes(offset: unknown): number | null {
  const match = /^([+-])(\d\d):([0-5]\d)/.exec(String(offset));
  if (!match) {
    return null;
  }
  const [, sign, hours, minutes] = match;
  const magnitude = Number(hours) * 60 + Number(minutes);
  if (magnitude > MAX_UTC_OFFSET_MINUTES) {
    return null;
  }
  return sign === '-' ? 0 - magnitude : magnitude;
}

function readLocation({ GPSInfo: gps }: Exif) {
  const lat = parseDegrees(gps?.GPSLatitude) * parseSign(gps?.GPSLatitudeRef, 'N', 'S');
  const lon = parseDegrees(gps?.GPSLongitude) * parseSign(gps?.GPSLongitudeRef, 'E', 'W');
  // A camera without a fix writes zeros, or 0/0, which reads as NaN and is not in range.
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (!isInRange || (lat === 0 && lon === 0)) {
    return NO_LOCATION;
  }
  const accuracyM = Number(gps?.GPSHPositioningError);
  return { lat, lon, accuracyM: Number.isFinite(accuracyM) && accuracyM > 0 ? accuracyM : null };
}

/** Returns NaN unless `value` holds degrees, minutes and seconds. A tag can have any type. */
function parseDegrees(value: unknown): number {
  const [degrees, minutes, seconds] = Array.isArray(value) ? value : [];
  return Math.abs(degrees + minutes / 60 + seconds / 3600);
}

/** Returns NaN when `reference` names neither hemisphere. */
function parseSign(reference: unknown, positiveLetter: string, negativeLetter: string): number {
  const letter = String(reference).charAt(0);
  if (letter === positiveLetter) {
    return 1;
  }
  return letter === negativeLetter ? -1 : Number.NaN;
}

function readOrientation({ Image }: Exif): number | null {
  const orientation = Number(Image?.Orientation);
  return Number.isInteger(orientation) && orientation >= 2 && orientation <= 8 ? orientation : null;
}
