import { importTestFile } from 'test/helpers/importFiles';
import { createBackupFiles, dumpDevice, restoreBackupFile } from 'test/helpers/testBackups';
import { createTestContext } from 'test/helpers/testDevice';
import { exportTestList } from 'test/helpers/testExports';
import { createTestListPlant, createTestMarker, createTestPicture } from 'test/helpers/testRecords';
import { csvExporter } from '@/plugins/exporters/CsvExporter';
import { packageExporter } from '@/plugins/exporters/PackageExporter';
import { buildListExport } from '@/systems/export/ListExportBuilder';
import { updateListPlantNotes } from '@/systems/lists/ListPlants';
import { createPlantList } from '@/systems/lists/PlantLists';

/** Both start as a formula does, so their CSV cells exceed the limit by an apostrophe. */
const LONGEST_NAME = '=;"\\é'.repeat(40);
const LONGEST_TEXT = '-a,\n"<é>;b'.repeat(10_000);

/** A list in which each text, date and number is at the limit of what the app stores. */
async function createSourceContext() {
  const context = await createTestContext({ network: 'offline' });
  const { database } = context;
  const { id: listId } = await createPlantList(database, {
    name: '🌿'.repeat(40),
    place: LONGEST_NAME,
    description: LONGEST_TEXT,
  });
  const { id: entryId } = await createTestListPlant(database, listId, {
    scientificName: LONGEST_NAME,
    commonNames: [LONGEST_NAME, 'rose, wild'],
    family: LONGEST_NAME,
    description: LONGEST_TEXT,
  });
  await updateListPlantNotes(database, { listId, entryId }, { notes: LONGEST_TEXT });
  const location = { lat: -90, lon: 180, accuracyM: 0 };
  await createTestPicture(context, {
    ...location,
    listId,
    entryId,
    caption: LONGEST_TEXT,
    takenAt: Date.UTC(1900, 0, 1),
    utcOffsetMinutes: -1080,
  });
  await createTestMarker(database, listId, {
    ...location,
    title: LONGEST_NAME,
    notes: LONGEST_TEXT,
    elevationM: -430.5,
    observedAt: Date.UTC(1500, 0, 1),
  });
  return { ...context, listId };
}

test('values at their limits survive a backup', async () => {
  const source = await createSourceContext();
  const target = await createTestContext({ network: 'offline' });
  const [file] = await createBackupFiles(source);

  await restoreBackupFile(target, file);

  expect(await dumpDevice(target)).toEqual(await dumpDevice(source));
});

test('values at their limits survive a share package', async () => {
  const options = { pictureScope: 'withLocations' };
  const sent = await exportTestList(await createSourceContext(), packageExporter, options);
  const target = await createTestContext({ network: 'offline' });

  const listId = await importTestFile(target, 'shared', sent.files[0].bytes);

  expect(await exportTestList({ ...target, listId }, packageExporter, options)).toEqual(sent);
});

test('values at their limits survive the plants CSV', async () => {
  const source = await createSourceContext();
  const target = await createTestContext();
  const { plants: sourcePlants } = await buildListExport(source.database, source.listId, 'none');
  const { files } = await exportTestList(source, csvExporter);

  const listId = await importTestFile(target, 'csv', files[0].bytes);

  const { plants } = await buildListExport(target.database, listId, 'none');
  expect(plants).toEqual([{ ...sourcePlants[0], isSeen: false }]);
});
