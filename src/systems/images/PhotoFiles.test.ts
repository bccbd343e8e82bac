import fc from 'fast-check';
import { createTestDevice } from 'test/helpers/testDevice';
import {
  createExifHeic,
  createExifJpeg,
  createExifPng,
  joinBytes,
  TEST_GPS_TAGS,
} from 'test/helpers/testImages';
import { readPhotoFileMetadata } from '@/systems/images/PhotoFiles';

const TAGS = { DateTime: '2022:01:12 07:30:14', GPSDirectory: TEST_GPS_TAGS };
const PIXEL_BYTE_COUNT = 5_000_000;

const { files } = createTestDevice().services;

async function readMetadata(bytes) {
  let readByteCount = 0;
  async function readBase64(path, range) {
    const base64 = await files.readBase64(path, range);
    readByteCount += Buffer.byteLength(base64, 'base64');
    return base64;
  }
  const path = files.writeLibraryFile('photo', bytes);
  const metadata = await readPhotoFileMetadata({ ...files, readBase64 }, path);
  return { ...metadata, readByteCount };
}

test.each([
  ['JPEG', joinBytes(createExifJpeg(TAGS), new Uint8Array(PIXEL_BYTE_COUNT))],
  ['HEIC with EXIF at its end', createExifHeic(TAGS, { pixelByteCount: PIXEL_BYTE_COUNT })],
])('less than 140 KB of a 5 MB %s is read', async (_format, bytes) => {
  const { lat, readByteCount } = await readMetadata(bytes);

  expect(lat).toBe(45.5);
  expect(readByteCount).toBeLessThan(140_000);
});

test('EXIF after the pixels of a 5 MB PNG is found', async () => {
  expect(await readMetadata(createExifPng(TAGS, PIXEL_BYTE_COUNT))).toMatchObject({ lat: 45.5 });
});

test('a file that ends before its EXIF has no location', async () => {
  const heic = createExifHeic(TAGS, { pixelByteCount: 1000 });

  expect(await readMetadata(heic.subarray(0, 500))).toMatchObject({ lat: null });
});

test.each([
  ['JPEG', createExifJpeg(TAGS)],
  ['PNG', createExifPng(TAGS)],
  ['HEIC', createExifHeic(TAGS)],
])('a corrupted %s gives no error and no latitude out of range', async (_format, original) => {
  const changes = fc.array(fc.tuple(fc.nat({ max: 230 }), fc.nat({ max: 255 })), { minLength: 1 });

  await fc.assert(
    fc.asyncProperty(changes, async (byteChanges) => {
      const bytes = original.slice();
      for (const [position, value] of byteChanges) {
        bytes[position] = value;
      }
      const { lat } = await readMetadata(bytes);
      expect(Math.abs(lat ?? 0)).toBeLessThanOrEqual(90);
    }),
    { seed: 1, numRuns: 500 }
  );
});
