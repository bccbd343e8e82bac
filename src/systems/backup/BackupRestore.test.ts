import JSZip from 'jszip';
import { takeLoggedErrors } from 'test/helpers/loggedErrors';
import {
  createBackupFiles,
  createBackupSource,
  dumpDevice,
  executeSql,
  ONE_PICTURE_PER_PART,
  restoreBackupFile,
} from 'test/helpers/testBackups';
import { createTestContext, listFilePaths } from 'test/helpers/testDevice';
import { createTestPicture } from 'test/helpers/testRecords';
import { findOrCreateEntry, getEntry, updateEntry } from '@/systems/dictionary/DictionaryEntries';
import { addListPlant } from '@/systems/lists/ListPlants';
import { createPlantList, deletePlantList } from '@/systems/lists/PlantLists';
import { startFileDeletionWorker } from '@/systems/pictures/FileJournal';
import { getQuotaStatus } from '@/systems/purchases/Quota';

let source: Awaited<ReturnType<typeof createBackupSource>>;
let target: Awaited<ReturnType<typeof createTestContext>>;

beforeEach(async () => {
  source = await createBackupSource();
  target = await createTestContext();
});

async function restoreSourceInto(context, monitor = undefined) {
  const [file] = await createBackupFiles(source);
  return restoreBackupFile(context, file, monitor);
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

  test('a picture that cannot be decoded is restored byte for byte', async () => {
    const path = `/documents/${source.cover.filePath}`;
    await source.services.files.writeBase64(path, 'AQID');

    await restoreSourceInto(target);

    expect(await target.services.files.readBase64(path)).toBe('AQID');
    expect(takeLoggedErrors()).toEqual([expect.stringContaining('writeThumbnail')]);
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

  test('a rename between two parts leaves no picture without its list plant', async () => {
    const backupFiles = await createBackupFiles(source, ONE_PICTURE_PER_PART);
    const { id } = await findOrCreateEntry(target.database, { scientificName: 'Calypso bulbosa' });
    await restoreBackupFile(target, backupFiles[0]);
    await updateEntry(target.database, id, { scientificName: 'Cytherea bulbosa' });

    await restoreBackupFile(target, backupFiles[1]);

    expect(
      await target.database.selectRows('SELECT sortName FROM listPlants WHERE pictureCount = 1')
    ).toEqual([{ sortName: 'calypso bulbosa' }]);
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

  test('a restored marker follows its renamed entry, not a new one with the former name', async () => {
    const [file] = await createBackupFiles(source);
    await updateEntry(source.database, source.entryId, { scientificName: 'Cytherea bulbosa' });
    await findOrCreateEntry(source.database, { scientificName: 'Calypso bulbosa' });
    await executeSql(source, 'DELETE FROM markers');

    await restoreBackupFile(source, file);

    expect(
      await source.database.selectRows("SELECT entryId FROM markers WHERE kind = 'sighting'")
    ).toEqual([{ entryId: source.entryId }]);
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
