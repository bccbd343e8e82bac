import { importTestFile } from 'test/helpers/importFiles';
import { takeLoggedErrors } from 'test/helpers/loggedErrors';
import { createBackupFiles, createBackupSource, restoreBackupFile } from 'test/helpers/testBackups';
import { exportTestList } from 'test/helpers/testExports';
import { packageExporter } from '@/plugins/exporters/PackageExporter';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { deletePlantList } from '@/systems/lists/PlantLists';
import { importPhotos } from '@/systems/pictures/PhotoImport';
import { capturePicture } from '@/systems/pictures/PictureCapture';
import { movePictures } from '@/systems/pictures/Pictures';
import { NULL_TASK_MONITOR } from '@/systems/tasks/Tasks';
import { createJpeg } from '../../dev/fakes/NodeHost';
import { runWithFault } from './faultInjection';
import { findBrokenInvariants, findFileMismatches } from './invariants';

const PLANT_CSV =
  'scientific_name,common_name,lat,lon\nRosa nutkana,,45,-121\nCalypso bulbosa,calypso,,';
const HERBARIUM_CSV =
  'scientificName,decimalLatitude,decimalLongitude\nRosa nutkana C.Presl,45,-121';

/** Each operation starts from a copy of this device. */
let source = null;
/** Exported from another device, so that none of their records is on `source`. */
let packageFile = null;
let backupFile = null;

async function importOnePhoto(context) {
  context.host.filesToPick.push({ name: 'a.jpg', bytes: createJpeg({ width: 16, height: 12 }) });
  const { failures } = await importPhotos(context, source.listId, NULL_TASK_MONITOR);
  if (failures.length > 0) {
    throw new Error(`importPhotos reported ${failures.length} failures`);
  }
}

async function moveAllPictures({ database }) {
  const pictures = await database.selectRows('SELECT id FROM pictures');
  const pictureIds = pictures.map((picture) => picture.id);
  await movePictures(database, pictureIds, await getUnassignedListId(database));
}

async function captureLabelledPicture(context) {
  const capture = await capturePicture(context, { listId: source.listId, entryId: source.entryId });
  await capture.locationResult;
}

const OPERATIONS = {
  capture: captureLabelledPicture,
  'photo import': importOnePhoto,
  move: moveAllPictures,
  'list deletion with its pictures': ({ database }) =>
    deletePlantList(database, source.listId, { movePicturesToUnassigned: false }),
  'list deletion that keeps its pictures': ({ database }) =>
    deletePlantList(database, source.listId, { movePicturesToUnassigned: true }),
  'CSV import': (context) => importTestFile(context, 'csv', PLANT_CSV),
  'herbarium import': (context) => importTestFile(context, 'herbarium', HERBARIUM_CSV),
  'share package import': (context) => importTestFile(context, 'shared', packageFile.bytes),
  restore: (context) => restoreBackupFile(context, backupFile),
};

/** The user's data as sorted text, without the ids and times that differ between two runs. */
async function serializeLibrary({ database, services }) {
  const rows = await database.selectRows(
    `SELECT json_array(name, plantCount, pictureCount, markerCount, coverPictureId IS NULL) AS text
     FROM plantLists
     UNION ALL SELECT json_array(scientificName, commonNames, pictureCount) FROM dictionaryEntries
     UNION ALL SELECT createdFreeLists FROM quota
     UNION ALL SELECT fileName FROM importJobs WHERE status = 'committed'`
  );
  const lines = rows.map((row) => row.text);
  for (const { filePath } of await database.selectRows('SELECT filePath FROM pictures')) {
    lines.push(await services.files.readBase64(`/documents/${filePath}`));
  }
  return lines.sort().join('\n');
}

/** Returns the result of one run for each step of `operation`, and of the run without a fault. */
async function injectAtEachStep(operation, fault) {
  const faultyRuns = [];
  let run = await runWithFault(source, operation, { fault, faultIndex: 0 });
  while (run.wasInjected) {
    faultyRuns.push(run);
    run = await runWithFault(source, operation, { fault, faultIndex: faultyRuns.length });
  }
  takeLoggedErrors();
  return { faultyRuns, cleanRun: run };
}

beforeAll(async () => {
  source = await createBackupSource();
  const otherDevice = await createBackupSource();
  [packageFile] = (await exportTestList(otherDevice, packageExporter)).files;
  [backupFile] = await createBackupFiles(otherDevice);
});

describe.each(['error', 'processDeath'])('with the fault "%s" at each step in turn', (fault) => {
  test.each(Object.keys(OPERATIONS))('%s happens wholly or not at all', async (name) => {
    const { faultyRuns, cleanRun } = await injectAtEachStep(OPERATIONS[name], fault);

    const initialLibrary = await serializeLibrary(source);
    const finalLibrary = await serializeLibrary(cleanRun.context);
    expect(finalLibrary).not.toBe(initialLibrary);
    expect(faultyRuns.length).toBeGreaterThan(3);
    for (const [faultIndex, { context, isReportedDone }] of faultyRuns.entries()) {
      const expectedLibraries = isReportedDone ? [finalLibrary] : [initialLibrary, finalLibrary];
      expect({
        faultIndex,
        ...(await findFileMismatches(context)),
        brokenInvariants: await findBrokenInvariants(context.database),
        isAtomic: expectedLibraries.includes(await serializeLibrary(context)),
      }).toEqual({
        faultIndex,
        missingPaths: [],
        unreferencedPaths: [],
        brokenInvariants: [],
        isAtomic: true,
      });
    }
  });
});

test('a photo that the camera has taken survives process death at each later step', async () => {
  function captureWithSpy(context) {
    jest.spyOn(context.host, 'takePhoto');
    return captureLabelledPicture(context);
  }

  const { faultyRuns, cleanRun } = await injectAtEachStep(captureWithSpy, 'processDeath');

  const runsWithPhoto = faultyRuns.filter(({ context }) => context.host.takePhoto.mock.lastCall);
  const libraries = await Promise.all(runsWithPhoto.map((run) => serializeLibrary(run.context)));
  expect(new Set(libraries)).toEqual(new Set([await serializeLibrary(cleanRun.context)]));
});
