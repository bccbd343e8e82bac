import JSZip from 'jszip';
import {
  createBackupFiles,
  createBackupSource,
  executeSql,
  ONE_PICTURE_PER_PART,
  restoreBackupFile,
} from 'test/helpers/testBackups';
import { createTestContext, launchSystems, listFilePaths } from 'test/helpers/testDevice';
import { createTestPicture } from 'test/helpers/testRecords';
import {
  DamagedBackupError,
  NewerBackupError,
  NotABackupError,
} from '@/systems/backup/BackupErrors';
import { findOrCreateEntry, getEntry } from '@/systems/dictionary/DictionaryEntries';
import { addListPlant } from '@/systems/lists/ListPlants';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { createPlantList, deletePlantList } from '@/systems/lists/PlantLists';
import { startFileDeletionWorker } from '@/systems/pictures/FileJournal';
import { getQuotaStatus } from '@/systems/purchases/Quota';
import { NotEnoughSpaceError } from '@/systems/storage/StorageErrors';
import { NULL_TASK_MONITOR, TaskCancelledError } from '@/systems/tasks/Tasks';
import { DamagedArchiveError } from '@/systems/zip/ZipErrors';

let source: Awaited<ReturnType<typeof createBackupSource>>;
let target: Awaited<ReturnType<typeof createTestContext>>;

beforeEach(async () => {
  source = await createBackupSource();
  target = await createTestContext();
});

/** Every column of every table, and every document's bytes. Only Unassigned's id is replaced. */
async function dumpDevice(context) {
  const { database, services } = context;
  const dump = {};
  const tables = await database.selectRows(
    `SELECT name FROM pragma_table_list
     WHERE schema = 'main' AND type = 'table' AND name NOT LIKE 'sqlite%'`
  );
  const unassignedListId = await getUnassignedListId(database);
  for (const { name } of tables) {
    const rows = await database.selectRows(`SELECT * FROM ${name}`);
    dump[name] = rows
      .map((row) => JSON.stringify(row).replace(unassignedListId, 'unassigned'))
      .sort();
  }
  for (const path of listFilePaths(context, '/documents')) {
    dump[path] = await services.files.readBase64(path);
  }
  return dump;
}

async function restoreSourceInto(context, monitor = undefined) {
  const [file] = await createBackupFiles(source);
  return restoreBackupFile(context, file, monitor);
}

/** A backup of `source` after `editBackup(manifest, zip)` has changed it. */
async function createEditedBackup(editBackup) {
  const [{ bytes }] = await createBackupFiles(source);
  const zip = await JSZip.loadAsync(bytes);
  const manifest = JSON.parse(await zip.file('backup.json').async('string'));
  await editBackup(manifest, zip);
  zip.file('backup.json', JSON.stringify(manifest));
  return { bytes: await zip.generateAsync({ type: 'nodebuffer' }) };
}

describe('on a fresh install', () => {
  test('a backup equals the original, row for row and byte for byte', async () => {
    const counts = await restoreSourceInto(target);

    expect(await dumpDevice(target)).toEqual(await dumpDevice(source));
    expect(counts).toEqual({
      listCount: 1,
      listPlantCount: 1,
      entryCount: 2,
      pictureCount: 3,
      markerCount: 2,
    });
  });

  test.each([[[0, 1, 2]], [[0, 2, 1]], [[1, 0, 2]], [[1, 2, 0]], [[2, 0, 1]], [[2, 1, 0]]])(
    'parts in the order %j equal the original, with its cover and marker picture',
    async (partIndexes) => {
      const backupFiles = await createBackupFiles(source, ONE_PICTURE_PER_PART);

      for (const partIndex of partIndexes) {
        await restoreBackupFile(target, backupFiles[partIndex]);
      }

      expect(await dumpDevice(target)).toEqual(await dumpDevice(source));
    }
  );

  test('restoring twice changes nothing', async () => {
    await restoreSourceInto(target);
    const expectedDump = await dumpDevice(target);

    const counts = await restoreSourceInto(target);

    expect(await dumpDevice(target)).toEqual(expectedDump);
    expect(Object.values(counts)).toEqual([0, 0, 0, 0, 0]);
  });

  test('a backup that was unpacked and zipped again equals the original', async () => {
    const [{ bytes }] = await createBackupFiles(source);
    const zip = new JSZip().file('__MACOSX/Backup/._backup.json', 'metadata');
    for (const file of Object.values((await JSZip.loadAsync(bytes)).files)) {
      zip.file(`Backup/${file.name}`, await file.async('nodebuffer'));
    }

    await restoreBackupFile(target, {
      bytes: await zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' }),
    });

    expect(await dumpDevice(target)).toEqual(await dumpDevice(source));
  });

  test('the purchase is not carried', async () => {
    await executeSql(source, "UPDATE entitlement SET unlocked = 1, productId = 'unlimited'");

    await restoreSourceInto(target);

    expect(await getQuotaStatus(target.database)).toMatchObject({ isUnlocked: false });
  });
});

describe('on a phone with other data', () => {
  test('the quota does not block a restore, and counts the restored free list', async () => {
    for (const name of ['One', 'Two', 'Three']) {
      await createPlantList(target.database, { name });
    }

    expect(await restoreSourceInto(target)).toMatchObject({ listCount: 1 });
    expect(await getQuotaStatus(target.database)).toMatchObject({ createdFreeLists: 4 });
  });

  test('the counter is not lowered', async () => {
    await executeSql(target, 'UPDATE quota SET createdFreeLists = 3');

    await restoreSourceInto(target);

    expect(await getQuotaStatus(target.database)).toMatchObject({ createdFreeLists: 3 });
  });

  test('unassigned pictures join Unassigned', async () => {
    await createTestPicture(target);

    await restoreSourceInto(target);

    expect(
      await target.database.selectRows(
        "SELECT pictureCount FROM plantLists WHERE name = 'Unassigned'"
      )
    ).toEqual([{ pictureCount: 2 }]);
  });

  test('rows refer to the local entry with the same normalizedName', async () => {
    const { id } = await findOrCreateEntry(target.database, { scientificName: 'CALYPSO bulbosa' });

    await restoreSourceInto(target);

    expect(
      await target.database.selectRows(
        'SELECT entryId FROM listPlants UNION SELECT entryId FROM pictures UNION SELECT entryId FROM markers'
      )
    ).toEqual([{ entryId: null }, { entryId: id }]);
  });

  test('a local entry keeps its text and gains what it lacks', async () => {
    const { id } = await findOrCreateEntry(target.database, {
      scientificName: 'CALYPSO bulbosa',
      commonNames: ['calypso'],
      description: 'Mine.',
    });

    await restoreSourceInto(target);

    expect(await getEntry(target.database, id)).toMatchObject({
      scientificName: 'CALYPSO bulbosa',
      commonNames: ['calypso', 'fairy slipper'],
      description: 'Mine.',
      habitat: 'Old forest',
    });
  });

  test('restoring twice after a merge changes nothing', async () => {
    await findOrCreateEntry(target.database, { scientificName: 'Calypso bulbosa' });
    await createPlantList(target.database, { name: 'Garden' });
    await restoreSourceInto(target);
    const expectedDump = await dumpDevice(target);

    await restoreSourceInto(target);

    expect(await dumpDevice(target)).toEqual(expectedDump);
  });
});

describe('on the phone that made the backup', () => {
  test.each([
    "UPDATE plantLists SET name = 'Renamed', place = NULL WHERE NOT isUnassigned",
    'UPDATE plantLists SET coverPictureId = NULL',
    "UPDATE dictionaryEntries SET normalizedName = normalizedName || ' renamed'",
    "UPDATE dictionaryEntries SET description = NULL, commonNames = '[]'",
    "UPDATE listPlants SET notes = 'Edited'",
    'UPDATE pictures SET caption = NULL, entryId = NULL',
    "UPDATE markers SET visibility = 'private', pictureId = NULL",
  ])('a later edit is kept: %s', async (sql) => {
    const [file] = await createBackupFiles(source);
    await executeSql(source, sql);
    const expectedDump = await dumpDevice(source);

    await restoreBackupFile(source, file);

    expect(await dumpDevice(source)).toEqual(expectedDump);
  });

  test('a plant that was removed and added again is not duplicated', async () => {
    const [file] = await createBackupFiles(source);
    await executeSql(source, 'DELETE FROM listPlants');
    await addListPlant(source.database, source.listId, source.entryId);

    expect(await restoreBackupFile(source, file)).toMatchObject({ listPlantCount: 0 });
  });

  test('restored pictures survive the pending deletion of their former files', async () => {
    const [file] = await createBackupFiles(source);
    await deletePlantList(source.database, source.listId, { movePicturesToUnassigned: false });

    const counts = await restoreBackupFile(source, file);
    await startFileDeletionWorker(source);

    expect(counts).toMatchObject({ listCount: 1, pictureCount: 2, markerCount: 2 });
    expect(listFilePaths(source, '/documents/pictures')).toHaveLength(3);
  });

  test('a picture that moved to Unassigned does not become the cover of its former list', async () => {
    const [file] = await createBackupFiles(source);
    await deletePlantList(source.database, source.listId, { movePicturesToUnassigned: true });

    await restoreBackupFile(source, file);

    expect(
      await source.database.selectRows(
        'SELECT coverPictureId, pictureCount FROM plantLists WHERE NOT isUnassigned'
      )
    ).toEqual([{ coverPictureId: null, pictureCount: 0 }]);
  });
});

describe('a restore that fails leaves nothing behind', () => {
  async function expectCleanFailure(runRestore, expectedError) {
    const expectedDump = await dumpDevice(target);
    await expect(runRestore()).rejects.toThrow(expectedError);
    await startFileDeletionWorker(target);
    expect(await dumpDevice(target)).toEqual(expectedDump);
  }

  test.each([
    ['a latitude is out of range', ({ markers }) => Object.assign(markers[0], { lat: 91 })],
    ['a list is unknown', ({ pictures }) => Object.assign(pictures[0], { listId: 'other' })],
    ['an id repeats', ({ markers }) => markers.push(markers[0])],
    ['a table is missing', (manifest) => Object.assign(manifest, { entries: undefined })],
    ['a picture is missing', ({ pictures }, zip) => zip.remove(pictures[2].filePath)],
    ['a picture is not an image', ({ pictures }, zip) => zip.file(pictures[2].filePath, 'text')],
  ])('when %s', async (_title, editBackup) => {
    const file = await createEditedBackup(editBackup);

    await expectCleanFailure(() => restoreBackupFile(target, file), DamagedBackupError);
  });

  test('when the backup has a newer version', async () => {
    const file = await createEditedBackup((manifest) =>
      Object.assign(manifest, { version: 2, lists: {} })
    );

    await expectCleanFailure(() => restoreBackupFile(target, file), NewerBackupError);
  });

  test('when the file is not a backup', async () => {
    const file = { bytes: Buffer.from('scientific_name\nAcer rubrum\n') };

    await expectCleanFailure(() => restoreBackupFile(target, file), NotABackupError);
  });

  test('when a byte of the last picture has changed', async () => {
    const bytes = Buffer.from((await createBackupFiles(source))[0].bytes);
    bytes[bytes.lastIndexOf('unassigned')] = 0;

    await expectCleanFailure(() => restoreBackupFile(target, { bytes }), DamagedArchiveError);
  });

  test('when it is cancelled', async () => {
    const monitor = { ...NULL_TASK_MONITOR, isCancelled: () => true };

    await expectCleanFailure(() => restoreSourceInto(target, monitor), TaskCancelledError);
  });

  test('when the disk fills after the first picture', async () => {
    const monitor = { ...NULL_TASK_MONITOR, reportProgress: () => target.device$.disk.set('full') };

    await expectCleanFailure(() => restoreSourceInto(target, monitor), NotEnoughSpaceError);
  });

  test('when the last statement fails', async () => {
    await executeSql(
      target,
      "CREATE TEMP TRIGGER failUpdate BEFORE UPDATE ON quota BEGIN SELECT RAISE(ABORT, 'I/O'); END"
    );

    await expectCleanFailure(() => restoreSourceInto(target), 'I/O');
  });

  test('when the process ends after the first picture', async () => {
    const expectedDump = await dumpDevice(target);
    await new Promise((resolve) => {
      target.services.imageEditor.resizeImage = () => new Promise(() => resolve(undefined));
      restoreSourceInto(target);
    });

    const relaunchedTarget = await launchSystems(target);
    await startFileDeletionWorker(relaunchedTarget);

    expect(await dumpDevice(relaunchedTarget)).toEqual(expectedDump);
  });
});

test('a filePath outside the picture directory is replaced by a generated one', async () => {
  const file = await createEditedBackup(async ({ pictures: [picture] }, zip) => {
    zip.file('../florula.db', await zip.file(picture.filePath).async('nodebuffer'));
    picture.filePath = '../florula.db';
  });

  await restoreBackupFile(target, file);

  expect(listFilePaths(target, '/documents/pictures')).toHaveLength(3);
  expect(listFilePaths(target, '/documents')).toHaveLength(6);
});
