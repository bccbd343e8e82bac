import { takeLoggedErrors } from 'test/helpers/loggedErrors';
import { createTestContext, launchSystems, listFilePaths } from 'test/helpers/testDevice';
import {
  createExifJpeg,
  createExifPng,
  createJpegWithSegments,
  joinBytes,
  TEST_GPS_TAGS,
} from 'test/helpers/testImages';
import { isJpeg } from '@/systems/images/JpegSegments';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { createPlantList } from '@/systems/lists/PlantLists';
import { startFileDeletionWorker } from '@/systems/pictures/FileJournal';
import { importPhotos } from '@/systems/pictures/PhotoImport';
import { NULL_TASK_MONITOR } from '@/systems/tasks/Tasks';
import { formatTakenAt } from '@/utils/formatDates';

const PLAIN_JPEG = createJpegWithSegments();
const TAGS = {
  ExifDirectory: { DateTimeOriginal: '2021:04:11 22:47:53', OffsetTimeOriginal: '-05:00' },
  GPSDirectory: TEST_GPS_TAGS,
};

function importFiles(context, fileContents, { listId, monitor = NULL_TASK_MONITOR } = {}) {
  context.host.filesToPick = fileContents.map((bytes, index) => ({ name: `${index}.jpg`, bytes }));
  return importPhotos(context, listId, monitor);
}

function listPictures(context) {
  return context.database.selectRows('SELECT * FROM pictures');
}

async function importFile(context, bytes, options) {
  await importFiles(context, [bytes], options);
  const [picture] = await listPictures(context);
  return { ...picture, bytes: context.services.files.readBytes(`/documents/${picture.filePath}`) };
}

async function relaunchSystems(context) {
  const relaunchedContext = await launchSystems(context);
  await startFileDeletionWorker(relaunchedContext);
  return relaunchedContext;
}

async function countStoredData(context) {
  return {
    rowCount: (await listPictures(context)).length,
    originalCount: listFilePaths(context, '/documents/pictures').length,
    thumbnailCount: listFilePaths(context, '/documents/thumbnails').length,
    temporaryCount: listFilePaths(context, '/cache').length,
  };
}

async function expectCompletePictures(context, count) {
  expect(await countStoredData(context)).toEqual({
    rowCount: count,
    originalCount: count,
    thumbnailCount: count,
    temporaryCount: 0,
  });
}

test('photos go to Unassigned without a listId', async () => {
  const context = await createTestContext();

  const picture = await importFile(context, PLAIN_JPEG);

  expect(picture.listId).toBe(await getUnassignedListId(context.database));
});

test('photos go to the given list', async () => {
  const context = await createTestContext();
  const { id: listId } = await createPlantList(context.database, { name: 'Ridge Walk' });

  expect(await importFile(context, PLAIN_JPEG, { listId })).toMatchObject({
    listId,
    origin: 'imported',
  });
});

test('a JPEG is kept byte for byte', async () => {
  const context = await createTestContext();
  const jpeg = joinBytes(createExifJpeg(TAGS), 'motion photo');

  expect((await importFile(context, jpeg)).bytes).toEqual(jpeg);
});

test('a PNG that is named .jpg becomes a JPEG and keeps its location', async () => {
  const context = await createTestContext();

  const picture = await importFile(context, createExifPng(TAGS));

  expect(isJpeg(picture.bytes)).toBe(true);
  expect(picture).toMatchObject({ width: 20, height: 10, lat: 45.5, lon: -121.75 });
});

test('the size is stored upright', async () => {
  const context = await createTestContext();

  const picture = await importFile(context, createExifJpeg({ Orientation: 6 }));

  expect(picture).toMatchObject({ width: 12, height: 16 });
});

test('the UTC offset gives the instant, and the day stays that of the place', async () => {
  const context = await createTestContext();

  expect(await importFile(context, createExifJpeg(TAGS))).toMatchObject({
    takenAt: Date.parse('2021-04-12T03:47:53Z'),
    utcOffsetMinutes: -300,
    takenDay: '2021-04-11',
  });
});

test('without a UTC offset the wall-clock time is kept', async () => {
  const context = await createTestContext();
  const jpeg = createExifJpeg({ ExifDirectory: { DateTimeOriginal: '2021:03:14 02:30:00' } });

  expect(formatTakenAt(await importFile(context, jpeg))).toBe('March 14, 2021 at 2:30 AM');
});

test("a photo without EXIF takes the import time, and not the phone's position", async () => {
  const context = await createTestContext();
  jest.useFakeTimers({ now: 1_800_000_000_000 });

  const picture = await importFile(context, PLAIN_JPEG);

  expect(picture).toMatchObject({ takenAt: 1_800_000_000_000, lat: null, lon: null });
});

test.each([
  ['a damaged file', 'undecodable', joinBytes('not an image')],
  ['an empty file', 'undecodable', joinBytes()],
  ['a file over 100 MB', 'tooLarge', new Uint8Array(100_000_001)],
])('%s is named and does not stop the others', async (_description, reason, bytes) => {
  const context = await createTestContext();

  const { failures } = await importFiles(context, [PLAIN_JPEG, bytes, PLAIN_JPEG]);

  expect(failures).toMatchObject([{ item: { name: '1.jpg' }, reason }]);
  await expectCompletePictures(context, 2);
});

test('a photo whose thumbnail fails leaves no file', async () => {
  const context = await createTestContext();
  jest.spyOn(context.host.imageCodec, 'encodeJpeg').mockRejectedValueOnce(new Error('no memory'));

  const { failures } = await importFiles(context, [PLAIN_JPEG, PLAIN_JPEG]);
  await startFileDeletionWorker(context);

  expect(failures).toMatchObject([{ index: 0, reason: 'unexpected' }]);
  expect(takeLoggedErrors()).toEqual(['transferItem failed Error: no memory']);
  await expectCompletePictures(context, 1);
});

test('200 photos leave no temporary file', async () => {
  const context = await createTestContext();
  context.host.imageCodec.encodeJpeg = async () => PLAIN_JPEG;

  await importFiles(context, [
    ...Array(100).fill(PLAIN_JPEG),
    ...Array(100).fill(createExifPng(null)),
  ]);

  await expectCompletePictures(context, 200);
});

test('cancelling keeps the photos that were imported and leaves no temporary file', async () => {
  const context = await createTestContext();
  let completedCount = 0;
  const monitor = {
    reportProgress(progress) {
      completedCount = progress.completedCount;
    },
    isCancelled: () => completedCount === 3,
  };

  const result = await importFiles(context, Array(200).fill(PLAIN_JPEG), { monitor });

  expect(result).toMatchObject({ totalCount: 200, transferredCount: 3, stopReason: 'cancelled' });
  await expectCompletePictures(context, 3);
});

test('a disk that fills stops the import without a partial picture', async () => {
  const context = await createTestContext();
  jest
    .spyOn(context.host.imageCodec, 'encodeJpeg')
    .mockResolvedValueOnce(PLAIN_JPEG)
    .mockImplementationOnce(async () => {
      context.device$.disk.set('full');
      return PLAIN_JPEG;
    });

  const result = await importFiles(context, [PLAIN_JPEG, PLAIN_JPEG, PLAIN_JPEG]);
  await startFileDeletionWorker(context);

  expect(result).toMatchObject({ transferredCount: 1, failures: [], stopReason: 'diskFull' });
  await expectCompletePictures(context, 1);
});

test.each([
  ['its conversion', createExifPng(null)],
  ['its thumbnail', PLAIN_JPEG],
])('the next launch removes a photo that was killed during %s', async (_step, bytes) => {
  const context = await createTestContext();
  await new Promise((reportKill) => {
    jest
      .spyOn(context.host.imageCodec, 'encodeJpeg')
      .mockResolvedValueOnce(PLAIN_JPEG)
      .mockImplementationOnce(() => {
        reportKill();
        return context.host.terminateProcess();
      });
    importFiles(context, [PLAIN_JPEG, bytes, PLAIN_JPEG]);
  });

  await expectCompletePictures(await relaunchSystems(context), 1);
});

/** Imports one PNG, rejecting the file operation or transaction at `failingIndex`. */
async function importWithFailingStep(context, failingIndex) {
  let stepCount = 0;
  function wrapSteps(target, names) {
    const steps = names.map((name) => [
      name,
      (...parameters) =>
        stepCount++ === failingIndex
          ? Promise.reject(new Error('EIO'))
          : target[name](...parameters),
    ]);
    return { ...target, ...Object.fromEntries(steps) };
  }
  const { database, services } = context;
  const fileStepNames = ['hasPath', 'getFileStats', 'readBase64', 'moveFile', 'deletePath'];
  const failingContext = {
    ...context,
    database: wrapSteps(database, ['runTransaction']),
    services: { ...services, files: wrapSteps(services.files, fileStepNames) },
  };
  const { transferredCount } = await importFiles(failingContext, [createExifPng(TAGS)]);
  takeLoggedErrors();
  return { stepCount, transferredCount };
}

test('whichever step fails, the next launch finds exactly the reported pictures', async () => {
  const { stepCount } = await importWithFailingStep(await createTestContext(), -1);
  expect(stepCount).toBeGreaterThan(10);

  for (let failingIndex = 0; failingIndex < stepCount; failingIndex += 1) {
    const context = await createTestContext();
    const { transferredCount } = await importWithFailingStep(context, failingIndex);

    await expectCompletePictures(await relaunchSystems(context), transferredCount);
  }
});
