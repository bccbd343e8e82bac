import { createTestContext } from 'test/helpers/testDevice';
import { createTestPicture, storeTestPictureFile } from 'test/helpers/testRecords';
import { recoverOrphanedFiles } from '@/systems/pictures/OrphanScan';
import { insertPictures } from '@/systems/pictures/Pictures';

/** A library that was scanned on 1 June, and has had one orphaned file since. */
async function createScannedLibrary(pictureCount) {
  jest.useFakeTimers({ now: Date.parse('2026-06-01') });
  const context = await createTestContext();
  const picture = await createTestPicture(context);
  const copies = Array.from({ length: pictureCount - 1 }, (_, index) => ({
    ...picture,
    id: String(index),
    filePath: `pictures/${index}.jpg`,
  }));
  await context.database.runTransaction((transaction) => insertPictures(transaction, copies));
  await recoverOrphanedFiles(context);
  await storeTestPictureFile(context, 'pictures/orphan.jpg');
  return context;
}

test('a library of 1,000 pictures is scanned at every launch', async () => {
  const context = await createScannedLibrary(1000);

  expect(await recoverOrphanedFiles(context)).toBe(1);
});

test('a larger library is not scanned again within 30 days', async () => {
  const context = await createScannedLibrary(1001);

  jest.setSystemTime(Date.parse('2026-06-30'));

  expect(await recoverOrphanedFiles(context)).toBe(0);
});

test('a larger library is scanned again after 30 days', async () => {
  const context = await createScannedLibrary(1001);

  jest.setSystemTime(Date.parse('2026-07-01'));

  expect(await recoverOrphanedFiles(context)).toBe(1);
});
