import { readTestDraft } from 'test/helpers/importFiles';
import { createTestDevice, listFilePaths } from 'test/helpers/testDevice';
import { openDatabase } from '@/systems/database/Database';
import { findOrCreateEntry, getEntry } from '@/systems/dictionary/DictionaryEntries';
import { commitImport } from '@/systems/import/CommitImport';
import { cancelImportJob, createImportJob } from '@/systems/import/ImportJobs';
import { createPlantList } from '@/systems/lists/PlantLists';
import { startFileDeletionWorker } from '@/systems/pictures/FileJournal';
import { createPictureDirectories } from '@/systems/pictures/PictureFiles';
import { QuotaExceededError } from '@/systems/purchases/Quota';
import { writeFileBytes } from '@/systems/storage/FileBytes';
import { NotEnoughSpaceError } from '@/systems/storage/StorageErrors';
import { NULL_TASK_MONITOR, TaskCancelledError } from '@/systems/tasks/Tasks';
import { createJpeg } from '../../../dev/fakes/NodeHost';

const CSV = `scientific_name,common_name,family,description,lat,lon
Acer rubrum,swamp maple,Sapindaceae,From the file,46.5,-121.5
,nameless,,,,`;
const UNCHANGED_STATE = { status: 'parsed', entryCount: 0, createdFreeLists: 0, filePaths: [] };

/** Starts no workers, so that a test can await the deletion of files. */
async function createIdleContext() {
  const device = createTestDevice();
  await createPictureDirectories(device.services.files);
  return { ...device, database: await openDatabase(device.services) };
}

function createDraftPicture({ services }, bytes = createJpeg({ width: 16, height: 12 })) {
  return {
    entryIndex: 0,
    isCover: true,
    width: 16,
    height: 12,
    takenAt: 1000,
    utcOffsetMinutes: 0,
    lat: null,
    lon: null,
    accuracyM: null,
    origin: 'camera',
    caption: 'In fruit',
    writeFile: (path) => writeFileBytes(services.files, path, bytes),
  };
}

/** Commits `CSV` with `pictures`, and links its marker to the first of them. */
async function commitTestDraft(context, pictures = [], monitor = NULL_TASK_MONITOR) {
  const draft = { ...(await readTestDraft('csv', CSV)), pictures };
  draft.markers[0].pictureIndex = pictures.length > 0 ? 0 : null;
  const job = await createImportJob(context.database, { kind: 'csv', fileName: 'a.csv' }, draft);
  await commitImport(context, job, draft, monitor);
  return job;
}

async function getStateAfterCleanup(context) {
  const { database, services } = context;
  await startFileDeletionWorker(context);
  const [row] = await database.selectRows(
    'SELECT status, entryCount, createdFreeLists FROM importJobs, dictionaryCounts, quota'
  );
  return { ...row, filePaths: listFilePaths(context, services.files.documentDirectory) };
}

test('creates a list that counts toward the quota, with no plant seen', async () => {
  const context = await createIdleContext();

  await commitTestDraft(context, [createDraftPicture(context)]);

  expect(
    await context.database.selectRows(
      'SELECT name, countsTowardQuota, plantCount, seenPlantCount FROM plantLists WHERE NOT isUnassigned'
    )
  ).toEqual([{ name: 'Plants', countsTowardQuota: 1, plantCount: 1, seenPlantCount: 0 }]);
});

test('adds common names to a known entry and overwrites none of its text', async () => {
  const context = await createIdleContext();
  const { id } = await findOrCreateEntry(context.database, {
    scientificName: 'acer rubrum',
    commonNames: ['red maple'],
    description: 'Mine',
  });

  await commitTestDraft(context);

  expect(await getEntry(context.database, id)).toMatchObject({
    scientificName: 'acer rubrum',
    commonNames: ['red maple', 'swamp maple'],
    family: 'Sapindaceae',
    description: 'Mine',
  });
});

test('links a picture to its plant, its marker and the cover', async () => {
  const context = await createIdleContext();

  await commitTestDraft(context, [createDraftPicture(context)]);

  expect(
    await context.database.selectRows(
      `SELECT caption, scientificName FROM pictures
       JOIN dictionaryEntries ON dictionaryEntries.id = pictures.entryId
       JOIN markers ON pictureId = pictures.id
       JOIN plantLists ON coverPictureId = pictures.id`
    )
  ).toEqual([{ caption: 'In fruit', scientificName: 'Acer rubrum' }]);
});

test('a committed job keeps its errors and cannot be cancelled', async () => {
  const context = await createIdleContext();
  const job = await commitTestDraft(context);

  await cancelImportJob(context.database, job.id);

  expect(await context.database.selectRows('SELECT * FROM importJobs')).toMatchObject([
    {
      status: 'committed',
      rowsOk: 1,
      rowsFailed: 1,
      errors: '[{"row":3,"message":"The scientific name is missing."}]',
    },
  ]);
});

test('a damaged second picture leaves nothing behind', async () => {
  const context = await createIdleContext();
  const pictures = [createDraftPicture(context), createDraftPicture(context, Uint8Array.of(1))];

  await expect(commitTestDraft(context, pictures)).rejects.toMatchObject({
    reason: 'damagedPicture',
  });

  expect(await getStateAfterCleanup(context)).toEqual(UNCHANGED_STATE);
});

test.each([1, 2, 5])('cancelling after step %d leaves nothing behind', async (stepCount) => {
  const context = await createIdleContext();
  const reportProgress = jest.fn();
  const monitor = {
    reportProgress,
    isCancelled: () => reportProgress.mock.calls.length >= stepCount,
  };

  await expect(commitTestDraft(context, [createDraftPicture(context)], monitor)).rejects.toThrow(
    TaskCancelledError
  );

  expect(await getStateAfterCleanup(context)).toEqual(UNCHANGED_STATE);
});

test('reports a full disk', async () => {
  const context = await createIdleContext();
  const picture = createDraftPicture(context);
  function writeFile(path) {
    context.device$.disk.set('full');
    return picture.writeFile(path);
  }

  await expect(commitTestDraft(context, [{ ...picture, writeFile }])).rejects.toThrow(
    NotEnoughSpaceError
  );
});

test('rejects at the quota', async () => {
  const context = await createIdleContext();
  await Promise.all(['A', 'B', 'C'].map((name) => createPlantList(context.database, { name })));

  await expect(commitTestDraft(context)).rejects.toThrow(QuotaExceededError);
});
