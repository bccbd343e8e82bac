import { Buffer } from 'buffer';
import { EXIF_SIGNATURE, encodeJpegSegment, JPEG_MARKERS } from '@/systems/images/JpegSegments';
import {
  createBytesField,
  createRationalField,
  createShortField,
  createTextField,
  encodeTiff,
  type Rational,
  type TiffField,
} from '@/systems/images/TiffWriter';
import type { Coordinates, Picture } from '@/types/Models';
import { getCoordinates } from '@/utils/getCoordinates';
import { getWallClockDate } from '@/utils/getWallClockDate';

export const EXIF_TAGS = {
  Orientation: 0x0112,
  DateTime: 0x0132,
  ExifDirectory: 0x8769,
  GPSDirectory: 0x8825,
  ExifVersion: 0x9000,
  DateTimeOriginal: 0x9003,
  OffsetTime: 0x9010,
  OffsetTimeOriginal: 0x9011,
  GPSVersionID: 0x0000,
  GPSLatitudeRef: 0x0001,
  GPSLatitude: 0x0002,
  GPSLongitudeRef: 0x0003,
  GPSLongitude: 0x0004,
  GPSHPositioningError: 0x001f,
};

const UPRIGHT_ORIENTATION = 1;
/** A thousandth of an arcsecond is 3 cm. */
const ARCSECOND_DENOMINATOR = 1000;
const ACCURACY_DENOMINATOR = 10;

export type CaptureDetails = Pick<
  Picture,
  'takenAt' | 'utcOffsetMinutes' | 'lat' | 'lon' | 'accuracyM'
>;

/** Encodes the fields of the first directory as a JPEG APP1 segment. */
export function encodeExifSegment(fields: TiffField[]): Uint8Array {
  const payload = Buffer.concat([Buffer.from(EXIF_SIGNATURE), encodeTiff(fields)]);
  return encodeJpegSegment(JPEG_MARKERS.APP1, payload);
}

/** Encodes an APP1 segment that holds nothing but `orientation`. */
export function encodeOrientationExif(orientation: number): Uint8Array {
  return encodeExifSegment([createShortField(EXIF_TAGS.Orientation, orientation)]);
}

/** Encodes an APP1 segment that says when, and if known where, a picture was taken. */
export function encodeCaptureExif(capture: CaptureDetails, orientation: number | null): Uint8Array {
  const dateTime = formatDateTime(capture);
  const utcOffset = formatUtcOffset(capture.utcOffsetMinutes);
  const fields: TiffField[] = [
    createShortField(EXIF_TAGS.Orientation, orientation ?? UPRIGHT_ORIENTATION),
    createTextField(EXIF_TAGS.DateTime, dateTime),
    {
      tag: EXIF_TAGS.ExifDirectory,
      fields: [
        createBytesField(EXIF_TAGS.ExifVersion, 'UNDEFINED', Buffer.from('0232')),
        createTextField(EXIF_TAGS.DateTimeOriginal, dateTime),
        createTextField(EXIF_TAGS.OffsetTime, utcOffset),
        createTextField(EXIF_TAGS.OffsetTimeOriginal, utcOffset),
      ],
    },
  ];
  const coordinates = getCoordinates(capture);
  if (coordinates) {
    fields.push(createGpsDirectory(coordinates, capture.accuracyM));
  }
  return encodeExifSegment(fields);
}

/** Returns the field that holds a position, for `encodeExifSegment`. */
export function createGpsDirectory({ lat, lon }: Coordinates, accuracyM: number | null): TiffField {
  const fields = [
    createBytesField(EXIF_TAGS.GPSVersionID, 'BYTE', Uint8Array.of(2, 3, 0, 0)),
    createTextField(EXIF_TAGS.GPSLatitudeRef, lat < 0 ? 'S' : 'N'),
    createRationalField(EXIF_TAGS.GPSLatitude, convertToSexagesimal(lat)),
    createTextField(EXIF_TAGS.GPSLongitudeRef, lon < 0 ? 'W' : 'E'),
    createRationalField(EXIF_TAGS.GPSLongitude, convertToSexagesimal(lon)),
  ];
  if (accuracyM !== null) {
    const accuracy: Rational = [Math.round(accuracyM * ACCURACY_DENOMINATOR), ACCURACY_DENOMINATOR];
    fields.push(createRationalField(EXIF_TAGS.GPSHPositioningError, [accuracy]));
  }
  return { tag: EXIF_TAGS.GPSDirectory, fields };
}

/** Returns unsigned degrees, minutes and seconds. Rounding first keeps the seconds below 60. */
function convertToSexagesimal(degrees: number): Rational[] {
  const unitsPerMinute = 60 * ARCSECOND_DENOMINATOR;
  const unitCount = Math.round(Math.abs(degrees) * 60 * unitsPerMinute);
  const minuteCount = Math.floor(unitCount / unitsPerMinute);
  return [
    [Math.floor(minuteCount / 60), 1],
    [minuteCount % 60, 1],
    [unitCount % unitsPerMinute, ARCSECOND_DENOMINATOR],
  ];
}

/** Formats the wall-clock time as "2026:06:13 10:42:00". */
function formatDateTime(details: CaptureDetails): string {
  return getWallClockDate(details).toISOString().slice(0, 19).replace(/-/g, ':').replace('T', ' ');
}

/** Formats -420 as "-07:00". */
function formatUtcOffset(utcOffsetMinutes: number): string {
  const magnitude = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(magnitude / 60)).padStart(2, '0');
  const minutes = String(magnitude % 60).padStart(2, '0');
  return `${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}
