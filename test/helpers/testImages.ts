import { EXIF_TAGS, encodeExifSegment } from '@/systems/images/ExifWriter';
import {
  createRationalField,
  createShortField,
  createTextField,
  encodeTiff,
} from '@/systems/images/TiffWriter';
import { createJpeg } from '../../dev/fakes/NodeHost';

/** 45.5° N, 121.75° W. */
export const TEST_GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: [45, 30, 0],
  GPSLongitudeRef: 'W',
  GPSLongitude: [121, 45, 0],
};

/** A number is a SHORT and an array is RATIONALs, with NaN as 0/0. An object is a directory. */
function createTiffFields(tags) {
  return Object.entries(tags).map(([name, value]) => {
    const tag = EXIF_TAGS[name];
    if (typeof value === 'string') {
      return createTextField(tag, value);
    }
    if (typeof value === 'number') {
      return createShortField(tag, value);
    }
    if (Array.isArray(value)) {
      const rationals = value.map((term) => (Number.isNaN(term) ? [0, 0] : [term * 100, 100]));
      return createRationalField(tag, rationals);
    }
    return { tag, fields: createTiffFields(value) };
  });
}

/** Joins byte arrays and Latin-1 strings. */
export function joinBytes(...parts) {
  return new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1'))));
}

function encodeUint32(value) {
  return Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
}

/** A 16 x 12 JPEG with `segments` directly after SOI. */
export function createJpegWithSegments(...segments) {
  const jpeg = createJpeg({ width: 16, height: 12 });
  return joinBytes(jpeg.subarray(0, 2), ...segments, jpeg.subarray(2));
}

export function createExifSegment(tags) {
  return encodeExifSegment(createTiffFields(tags));
}

/** A 16 x 12 JPEG with the EXIF `tags`, which are keyed as `EXIF_TAGS` is. */
export function createExifJpeg(tags) {
  return createJpegWithSegments(createExifSegment(tags));
}

/** The chunks of a 20 x 10 PNG, with eXIf after `pixelByteCount` bytes. CRCs and pixels are zero. */
export function createExifPng(tags, pixelByteCount = 16) {
  const createChunk = (type, data) =>
    joinBytes(encodeUint32(data.length), type, data, encodeUint32(0));
  return joinBytes(
    '\x89PNG\r\n\x1a\n',
    createChunk('IHDR', joinBytes(encodeUint32(20), encodeUint32(10), [8, 2, 0, 0, 0])),
    createChunk('IDAT', new Uint8Array(pixelByteCount)),
    tags ? createChunk('eXIf', encodeTiff(createTiffFields(tags))) : '',
    createChunk('IEND', '')
  );
}

/** The boxes of a HEIC file whose second item, at the end of the file, is `prefix` and EXIF. */
export function createExifHeic(tags, { prefix = 'Exif\0\0', pixelByteCount = 16 } = {}) {
  const createBox = (type, ...parts) =>
    joinBytes(encodeUint32(8 + joinBytes(...parts).length), type, ...parts);
  const createItemInfo = (id, type) => createBox('infe', [2, 0, 0, 0, 0, id, 0, 0], type, '\0');
  const createItemLocation = (id, position, length) =>
    joinBytes([0, id, 0, 0, 0, 0, 0, 1], encodeUint32(position), encodeUint32(length));

  const exif = joinBytes(encodeUint32(prefix.length), prefix, encodeTiff(createTiffFields(tags)));
  const createHeader = (dataPosition) =>
    joinBytes(
      createBox('ftyp', 'heic\0\0\0\0mif1'),
      createBox(
        'meta',
        [0, 0, 0, 0],
        createBox('iinf', [0, 0, 0, 0, 0, 2], createItemInfo(1, 'hvc1'), createItemInfo(2, 'Exif')),
        createBox(
          'iloc',
          [1, 0, 0, 0, 0x44, 0, 0, 2],
          createItemLocation(1, dataPosition, pixelByteCount),
          createItemLocation(2, dataPosition + pixelByteCount, exif.length)
        )
      )
    );
  const header = createHeader(createHeader(0).length + 8);
  return joinBytes(header, createBox('mdat', new Uint8Array(pixelByteCount), exif));
}
