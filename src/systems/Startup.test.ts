import { takeLoggedErrors } from 'test/helpers/loggedErrors';
import { createTestContext, launchSystems, listFilePaths } from 'test/helpers/testDevice';
import { createTestPicture, storeTestPictureFile } from 'test/helpers/testRecords';
import { getUnassignedList } from '@/systems/lists/PlantListQueries';
import { runWithStagedFiles } from '@/systems/pictures/FileJournal';
import { runStartupMaintenance } from '@/systems/Startup';
import { createTemporaryDirectory } from '@/systems/storage/TemporaryFiles';

async function relaunchSystems(device) {
  const context = await launchSystems(device);
  await runStartupMaintenance(context);
  return context;
}

test('a picture file without a row goes to Unassigned', async () => {
  const context = await createTestContext();
  await storeTestPictureFile(context, 'pictures/orphan.jpg');

  const { database } = await relaunchSystems(context);

  expect(await getUnassignedList(database)).toMatchObject({
    pictureCount: 1,
    coverFilePath: 'pictures/orphan.jpg',
  });
});

test('a picture file that cannot be decoded is kept', async () => {
  const context = await createTestContext();
  await context.services.files.writeBase64('/documents/pictures/damaged.jpg', 'AAAA');

  await relaunchSystems(context);

  expect(takeLoggedErrors()).toEqual([expect.stringContaining('pictures/damaged.jpg')]);
  expect(listFilePaths(context)).toEqual(['/documents/pictures/damaged.jpg']);
});

test('a staged file whose row was never committed is deleted', async () => {
  const context = await createTestContext();
  await new Promise((reportFileWritten) => {
    runWithStagedFiles(context.database, ['pictures/staged.jpg'], async () => {
      reportFileWritten(await storeTestPictureFile(context, 'pictures/staged.jpg'));
      return context.host.terminateProcess();
    });
  });

  await relaunchSystems(context);

  expect(listFilePaths(context)).toEqual([]);
});

test('the files of a deleted row are deleted', async () => {
  const context = await createTestContext();
  await createTestPicture(context);
  await context.database.runTransaction((transaction) =>
    transaction.executeStatement('DELETE FROM pictures')
  );

  await relaunchSystems(context);

  expect(listFilePaths(context)).toEqual([]);
});

test('temporary files are deleted', async () => {
  const context = await createTestContext();
  const directory = await createTemporaryDirectory(context.services);
  await context.services.files.writeBase64(`${directory}/plants.csv`, 'AAAA');
  context.services.files.writeLibraryFile('resized.jpg', new Uint8Array(1));

  await relaunchSystems(context);

  expect(listFilePaths(context)).toEqual([]);
});
