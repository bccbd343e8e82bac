import { createTestContext, listFilePaths } from 'test/helpers/testDevice';
import { createTestPicture } from 'test/helpers/testRecords';
import { getStorageUsage } from '@/systems/storage/StorageUsage';

/** Each original and each thumbnail has 500 bytes. */
async function createContextWithPictures(pictureCount) {
  const context = await createTestContext();
  for (let index = 0; index < pictureCount; index += 1) {
    await createTestPicture(context);
  }
  for (const path of listFilePaths(context, '/documents')) {
    context.host.fileStore.set(path, { bytes: new Uint8Array(500), modifiedAt: 0 });
  }
  return context;
}

test('a fresh install uses space only for its database', async () => {
  const { database, services } = await createTestContext();

  const usage = await getStorageUsage(database, services.files);

  expect(usage).toMatchObject({ pictureCount: 0, pictureBytes: 0, isEstimate: false });
  expect(usage.databaseBytes).toBeGreaterThan(0);
});

test('a small library is measured exactly, without its missing files', async () => {
  const context = await createContextWithPictures(3);
  await context.services.files.deletePath(listFilePaths(context, '/documents/thumbnails')[0]);

  const usage = await getStorageUsage(context.database, context.services.files);

  expect(usage).toMatchObject({ pictureCount: 3, pictureBytes: 2500, isEstimate: false });
});

test('a large library is estimated from the files of 200 pictures', async () => {
  const { database, services } = await createContextWithPictures(210);
  const getFileStats = jest.spyOn(services.files, 'getFileStats');

  const usage = await getStorageUsage(database, services.files);

  expect(usage).toMatchObject({ pictureBytes: 210_000, isEstimate: true });
  expect(getFileStats).toHaveBeenCalledTimes(400);
});
