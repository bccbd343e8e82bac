import {
  createExifHeic,
  createExifJpeg,
  createExifPng,
  createJpegWithSegments,
  joinBytes,
  TEST_GPS_TAGS,
} from 'test/helpers/testImages';
import { EMPTY_PHOTO_METADATA, readPhotoMetadata } from '@/systems/images/ExifReader';
import { encodeJpegSegment } from '@/systems/images/JpegSegments';

const TAGS = {
  Orientation: 6,
  DateTime: '2024:01:02 03:04:05',
  ExifDirectory: { DateTimeOriginal: '2021:04:11 15:47:53', OffsetTimeOriginal: '-05:00' },
  GPSDirectory: { ...TEST_GPS_TAGS, GPSHPositioningError: [4.5] },
};

function readTags(tags) {
  return readPhotoMetadata(createExifJpeg(tags));
}

function createJpegWithTiff(...tiffParts) {
  return createJpegWithSegments(encodeJpegSegment(0xe1, joinBytes('Exif\0\0', ...tiffParts)));
}

test.each([
  ['JPEG', createExifJpeg(TAGS)],
  ['PNG', createExifPng(TAGS)],
  ['HEIC', createExifHeic(TAGS)],
  ['HEIC without the EXIF signature', createExifHeic(TAGS, { prefix: '' })],
])('EXIF is read from %s', (_format, bytes) => {
  expect(readPhotoMetadata(bytes)).toEqual({
    localDateTime: '2021-04-11T15:47:53',
    utcOffsetMinutes: -300,
    lat: 45.5,
    lon: -121.75,
    accuracyM: 4.5,
    orientation: 6,
  });
});

test('little-endian EXIF is read', () => {
  const orientationEntry = [0x12, 1, 3, 0, 1, 0, 0, 0, 8, 0, 0, 0];
  const jpeg = createJpegWithTiff('II*\0', [8, 0, 0, 0], [1, 0], orientationEntry, [0, 0, 0, 0]);

  expect(readPhotoMetadata(jpeg).orientation).toBe(8);
});

test.each([
  ['a JPEG without EXIF', createJpegWithSegments()],
  ['a PNG without EXIF', createExifPng(null)],
  ['another format', joinBytes('GIF89a')],
  ['EXIF without a TIFF header', createJpegWithTiff('overwritten by an editor')],
  ['EXIF with a directory offset of 0', createJpegWithTiff('MM\0*', new Uint8Array(10))],
])('%s has empty metadata', (_description, bytes) => {
  expect(readPhotoMetadata(bytes)).toEqual(EMPTY_PHOTO_METADATA);
});

test.each([
  ['absent', {}],
  ['zeros', { DateTimeOriginal: '0000:00:00 00:00:00' }],
  ['blank', { DateTimeOriginal: '    :  :     :  :  ' }],
])('the modification date and its offset apply when DateTimeOriginal is %s', (_state, tags) => {
  const metadata = readTags({
    DateTime: '2022:01:12 07:30:14',
    ExifDirectory: { ...tags, OffsetTime: '+01:00', OffsetTimeOriginal: '-05:00' },
  });

  expect(metadata).toMatchObject({ localDateTime: '2022-01-12T07:30:14', utcOffsetMinutes: 60 });
});

test.each([
  ['+05:45', 345],
  ['-03:30', -210],
  ['-00:00', 0],
  ['+25:00', null],
  ['   :  ', null],
])('the offset "%s" is %s minutes', (OffsetTimeOriginal, expectedMinutes) => {
  const metadata = readTags({ ExifDirectory: { ...TAGS.ExifDirectory, OffsetTimeOriginal } });

  expect(metadata.utcOffsetMinutes).toBe(expectedMinutes);
});

test('the hemisphere applies to a coordinate below one degree', () => {
  const GPSDirectory = { ...TEST_GPS_TAGS, GPSLatitudeRef: 'S', GPSLatitude: [0, 7.5, 0] };

  expect(readTags({ GPSDirectory }).lat).toBe(-0.125);
});

test.each([
  ['0,0', { GPSLatitude: [0, 0, 0], GPSLongitude: [0, 0, 0] }],
  ['0/0 fractions', { GPSLatitude: [Number.NaN, Number.NaN, Number.NaN] }],
  ['an erased hemisphere', { GPSLongitudeRef: '\0' }],
  ['a latitude above 90', { GPSLatitude: [91, 0, 0] }],
  ['a latitude of the wrong type', { GPSLatitude: '45.5' }],
])('GPS with %s is no location', (_description, tags) => {
  const metadata = readTags({ GPSDirectory: { ...TAGS.GPSDirectory, ...tags } });

  expect(metadata).toMatchObject({ lat: null, lon: null, accuracyM: null });
});
