import parseExifTags from 'exif-reader';
import fc from 'fast-check';
import {
  createExifJpeg,
  createExifSegment,
  createJpegWithSegments,
  joinBytes,
  TEST_GPS_TAGS,
} from 'test/helpers/testImages';
import { MalformedImageError } from '@/systems/images/ImageErrors';
import { stripJpegMetadata } from '@/systems/images/JpegMetadata';
import { encodeJpegSegment } from '@/systems/images/JpegSegments';

const PLAIN_JPEG = createJpegWithSegments();
const LOCATED_JPEG = createExifJpeg({ GPSDirectory: TEST_GPS_TAGS });
const EOI = '\xff\xd9';

function createSegment(marker, ...payloadParts) {
  return encodeJpegSegment(marker, joinBytes(...payloadParts));
}

function insertAfterScan(...parts) {
  return joinBytes(PLAIN_JPEG.subarray(0, -2), ...parts, EOI);
}

function stripMetadata(bytes) {
  return new Uint8Array(stripJpegMetadata(bytes));
}

test('a JPEG without metadata is unchanged', () => {
  expect(stripMetadata(PLAIN_JPEG)).toEqual(PLAIN_JPEG);
});

test.each([
  ['EXIF', createExifSegment({ GPSDirectory: TEST_GPS_TAGS })],
  ['EXIF whose thumbnail has its own EOI', createSegment(0xe1, 'Exif\0\0', LOCATED_JPEG)],
  ['XMP', createSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0<GPSLatitude>45,30N</GPSLatitude>')],
  ['IPTC', createSegment(0xed, 'Photoshop 3.0\0', '8BIM Orchid bog')],
  ['a comment', createSegment(0xfe, 'Orchid bog')],
  ['MPF', createSegment(0xe2, 'MPF\0MM')],
  ['a JFXX thumbnail', createSegment(0xe0, 'JFXX\0\x10', LOCATED_JPEG)],
  ['an unknown segment', createSegment(0xf7, 'Orchid bog')],
  ['text outside any segment', joinBytes(createSegment(0xfe, ''), 'Orchid bog')],
])('%s is dropped', (_description, segment) => {
  expect(stripMetadata(createJpegWithSegments(segment))).toEqual(PLAIN_JPEG);
});

test.each([
  ['a gain map with its own EXIF', LOCATED_JPEG],
  ['the video of a motion photo', `\0\0\0\x18ftypmp42\xa9xyz+45.5-121.75/${EOI}`],
])('%s after the primary image is dropped', (_description, trailer) => {
  expect(stripMetadata(joinBytes(PLAIN_JPEG, trailer))).toEqual(PLAIN_JPEG);
});

test('metadata between scans is dropped, and the later scan is kept', () => {
  const huffmanTable = createSegment(0xc4, [1, 2, 3]);
  const scan = joinBytes(createSegment(0xda, [1, 1, 0, 1, 63, 0]), [7, 0xff, 0, 0xff, 0xd0, 9]);
  const exif = createExifSegment({ GPSDirectory: TEST_GPS_TAGS });

  const stripped = stripMetadata(insertAfterScan(exif, huffmanTable, scan));

  expect(stripped).toEqual(insertAfterScan(huffmanTable, scan));
});

test('the orientation is the only EXIF tag that is kept', () => {
  const jpeg = createExifJpeg({
    Orientation: 6,
    DateTime: '2026:06:13 10:42:00',
    GPSDirectory: TEST_GPS_TAGS,
  });

  const stripped = Buffer.from(stripJpegMetadata(jpeg));

  expect(parseExifTags(stripped.subarray(stripped.indexOf('Exif')))).toEqual({
    bigEndian: true,
    Image: { Orientation: 6 },
  });
});

test('every chunk of the ICC profile is kept', () => {
  const jpeg = createJpegWithSegments(
    createSegment(0xe2, 'ICC_PROFILE\0\x01\x02first'),
    createSegment(0xe2, 'ICC_PROFILE\0\x02\x02second')
  );

  expect(stripMetadata(jpeg)).toEqual(jpeg);
});

test('a JFIF segment loses its thumbnail', () => {
  const fields = joinBytes('JFIF\0', [1, 1, 0, 0, 1, 0, 1]);
  const jpeg = createJpegWithSegments(createSegment(0xe0, fields, [1, 1, 200, 30, 90]));

  expect(stripMetadata(jpeg)).toEqual(createJpegWithSegments(createSegment(0xe0, fields, [0, 0])));
});

test('an Adobe segment keeps only its colour transform fields', () => {
  const fields = joinBytes('Adobe', [0, 100, 0, 0, 0, 0, 1]);
  const jpeg = createJpegWithSegments(createSegment(0xee, fields, 'Orchid bog'));

  expect(stripMetadata(jpeg)).toEqual(createJpegWithSegments(createSegment(0xee, fields)));
});

test.each([
  ['an empty file', joinBytes()],
  ['another format', joinBytes('\x89PNG\r\n\x1a\n')],
  ['a file without a scan', joinBytes('\xff\xd8', EOI)],
  ['a segment length of 0', createJpegWithSegments('\xff\xe1\0\0')],
  ['a second image before EOI', joinBytes(PLAIN_JPEG.subarray(0, -2), LOCATED_JPEG)],
])('%s is refused', (_description, bytes) => {
  expect(() => stripJpegMetadata(bytes)).toThrow(MalformedImageError);
});

test('a JPEG that is truncated at any length is refused', () => {
  const lengths = fc.nat({ max: LOCATED_JPEG.length - 1 });

  fc.assert(
    fc.property(lengths, (length) => {
      expect(() => stripJpegMetadata(LOCATED_JPEG.subarray(0, length))).toThrow(
        MalformedImageError
      );
    }),
    { seed: 1 }
  );
});
