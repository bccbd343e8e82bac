import { createTestContext, listFilePaths } from 'test/helpers/testDevice';
import { createExifJpeg, joinBytes } from 'test/helpers/testImages';
import { createTestPicture } from 'test/helpers/testRecords';
import { readPhotoMetadata } from '@/systems/images/ExifReader';
import { stripJpegMetadata } from '@/systems/images/JpegMetadata';
import { createPlantList } from '@/systems/lists/PlantLists';
import { copyListToGallery, copyPictureToGallery } from '@/systems/pictures/GalleryCopy';
import { NULL_TASK_MONITOR } from '@/systems/tasks/Tasks';

const ROTATED_JPEG = createExifJpeg({ Orientation: 6, DateTime: '2020:01:01 00:00:00' });

async function copyTestPicture(fields, deviceState) {
  const context = await createTestContext();
  const picture = await createTestPicture(context, fields);
  context.device$.assign({ ...deviceState });
  const result = await copyPictureToGallery(context, picture.id);
  return { context, picture, result, copy: context.host.galleryFiles[0]?.bytes };
}

test('the copy of a camera picture carries its date and GPS', async () => {
  const { copy } = await copyTestPicture({
    takenAt: Date.parse('2026-06-14T01:12:09Z'),
    utcOffsetMinutes: -210,
    lat: -0.716312,
    lon: 121.9999999,
    accuracyM: 6.5,
  });

  expect(readPhotoMetadata(copy)).toEqual({
    localDateTime: '2026-06-13T21:42:09',
    utcOffsetMinutes: -210,
    lat: expect.closeTo(-0.716312, 6),
    lon: 122,
    accuracyM: 6.5,
    orientation: null,
  });
});

test('the copy of a picture without a location has no GPS', async () => {
  const { copy } = await copyTestPicture({ lat: null, lon: null });

  expect(readPhotoMetadata(copy)).toMatchObject({
    localDateTime: '2026-06-13T10:42:00',
    lat: null,
  });
});

test('the copy keeps the orientation and the image data', async () => {
  const { copy } = await copyTestPicture({ bytes: ROTATED_JPEG });

  expect(readPhotoMetadata(copy).orientation).toBe(6);
  expect(stripJpegMetadata(copy)).toEqual(stripJpegMetadata(ROTATED_JPEG));
});

test('the stored original is not rewritten', async () => {
  const { context, picture } = await copyTestPicture({ bytes: ROTATED_JPEG.slice() });

  expect(context.services.files.readBytes(`/documents/${picture.filePath}`)).toEqual(ROTATED_JPEG);
});

test('an imported file with a date of its own is copied byte for byte', async () => {
  const { copy } = await copyTestPicture({ bytes: ROTATED_JPEG, origin: 'imported' });

  expect(copy).toEqual(ROTATED_JPEG);
});

test('an imported file that lost its EXIF in conversion gets its GPS back', async () => {
  const { copy } = await copyTestPicture({ origin: 'imported', lat: 45.5, lon: -121.75 });

  expect(readPhotoMetadata(copy)).toMatchObject({ lat: 45.5, lon: -121.75 });
});

test('a stored file that is no longer a JPEG is reported', async () => {
  const { result } = await copyTestPicture({ bytes: joinBytes('overwritten') });

  expect(result).toMatchObject({ transferredCount: 0, failures: [{ reason: 'undecodable' }] });
});

test.each([
  [{}, null],
  [{ gallery: 'denied' }, 'denied'],
  [{ disk: 'full' }, 'diskFull'],
])('with %j, stopReason is %s and no temporary file remains', async (state, expectedReason) => {
  const { context, result } = await copyTestPicture({}, state);

  expect(result.stopReason).toBe(expectedReason);
  expect(listFilePaths(context, '/cache')).toEqual([]);
});

test("copying a list copies no other list's pictures", async () => {
  const context = await createTestContext();
  const { id: listId } = await createPlantList(context.database, { name: 'Ridge Walk' });
  await createTestPicture(context, { listId });
  await createTestPicture(context, { listId });
  await createTestPicture(context);

  await copyListToGallery(context, listId, NULL_TASK_MONITOR);

  expect(context.host.galleryFiles).toHaveLength(2);
});

test('a missing file is reported and does not stop the others', async () => {
  const context = await createTestContext();
  const { id, listId, filePath } = await createTestPicture(context, { takenAt: 1000 });
  await createTestPicture(context, { takenAt: 2000 });
  await context.services.files.deletePath(`/documents/${filePath}`);

  expect(await copyListToGallery(context, listId, NULL_TASK_MONITOR)).toMatchObject({
    transferredCount: 1,
    failures: [{ item: { id }, reason: 'missing' }],
  });
});
