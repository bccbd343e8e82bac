import { createTestContext, listFilePaths } from 'test/helpers/testDevice';
import { capturePicture } from '@/systems/pictures/PictureCapture';
import { getPictureDetails } from '@/systems/pictures/PictureQueries';
import { NotEnoughSpaceError } from '@/systems/storage/StorageErrors';

async function listStoredData(context) {
  const rows = await context.database.selectRows(
    'SELECT filePath FROM pictures UNION ALL SELECT filePath FROM pendingCaptures'
  );
  return [...rows, ...listFilePaths(context)];
}

beforeEach(() => jest.useFakeTimers());

test('the picture is saved before a fix arrives', async () => {
  const context = await createTestContext({ gps: 'none' });

  const { picture } = await capturePicture(context, {});

  expect(await getPictureDetails(context.database, picture.id)).toMatchObject({
    listName: 'Unassigned',
    lat: null,
  });
});

test('a late fix is attached to the saved picture', async () => {
  const context = await createTestContext({ gps: 'none', lat: 45.5, lon: -121.5 });
  const { picture } = await capturePicture(context, {});

  await jest.advanceTimersByTimeAsync(10_000);
  context.device$.gps.set('accurate');
  await jest.advanceTimersByTimeAsync(1000);

  expect(await getPictureDetails(context.database, picture.id)).toMatchObject({
    lat: 45.5,
    lon: -121.5,
    accuracyM: 6,
  });
});

test('cancelling the camera stores nothing', async () => {
  const context = await createTestContext({ camera: 'cancelled' });

  await capturePicture(context, {});

  expect(await listStoredData(context)).toEqual([]);
});

test('cancelling the camera stops GPS', async () => {
  const context = await createTestContext({ camera: 'cancelled' });

  await capturePicture(context, {});

  expect(jest.getTimerCount()).toBe(0);
});

test('a disk that fills before the thumbnail is written leaves no row or file', async () => {
  const context = await createTestContext();
  context.host.imageCodec.encodeJpeg = async () => {
    context.device$.disk.set('full');
    return new Uint8Array(1);
  };

  await expect(capturePicture(context, {})).rejects.toThrow(NotEnoughSpaceError);

  expect(await listStoredData(context)).toEqual([]);
});
