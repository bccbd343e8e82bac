import { createZipBytes, importTestFile } from 'test/helpers/importFiles';
import { createTestContext, listFilePaths } from 'test/helpers/testDevice';
import { createListContext, exportTestList, unzipFiles } from 'test/helpers/testExports';
import { createTestListPlant, createTestMarker, createTestPicture } from 'test/helpers/testRecords';
import { packageExporter } from '@/plugins/exporters/PackageExporter';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { buildListExport } from '@/systems/export/ListExportBuilder';
import { getLibraryCounts } from '@/systems/lists/PlantListQueries';
import { getErrorMessage } from '@/systems/messages/ErrorMessages';
import { startFileDeletionWorker } from '@/systems/pictures/FileJournal';

const DAMAGED_TITLE = 'This shared list is damaged';

async function exportPackage(context) {
  const { files } = await exportTestList(context, packageExporter, {
    pictureScope: 'withLocations',
  });
  return files[0].bytes;
}

/** A package in which every optional field has a value. */
async function createPackage() {
  const context = await createListContext({ place: 'Dog Mountain', description: 'The loop' });
  const { database, listId } = context;
  const { id: entryId } = await createTestListPlant(database, listId, {
    scientificName: 'Rosa nutkana',
    commonNames: ['Nootka rose'],
    family: 'Rosaceae',
    description: 'A shrub',
    habitat: 'Thickets',
    bloomMonths: [5, 6],
  });
  const { id: pictureId } = await createTestPicture(context, {
    listId,
    entryId,
    utcOffsetMinutes: -420,
    lat: 45.5,
    lon: -121.5,
    accuracyM: 4,
    caption: 'Hips',
  });
  await createTestMarker(database, listId, {
    kind: 'sighting',
    entryId,
    pictureId,
    notes: 'In bud',
    accuracyM: 6,
    elevationM: 812,
  });
  await database.runTransaction(async ({ executeStatement }) => {
    await executeStatement("UPDATE listPlants SET notes = 'By the gate'");
    await executeStatement("UPDATE markers SET placeLabel = 'Near Carson'");
    await executeStatement('UPDATE plantLists SET coverPictureId = ? WHERE id = ?', [
      pictureId,
      listId,
    ]);
  });
  return exportPackage(context);
}

/** Zips a package again after `editPackage` has changed its manifest or its entries. */
async function createEditedPackage(editPackage) {
  const { 'list.json': manifestBytes, ...entries } = await unzipFiles(await createPackage());
  const manifest = JSON.parse(manifestBytes);
  editPackage(manifest, entries);
  return createZipBytes({ 'list.json': JSON.stringify(manifest), ...entries });
}

async function importPackage(context, bytes) {
  const listId = await importTestFile(context, 'shared', bytes);
  return buildListExport(context.database, listId, 'withLocations');
}

/** Asserts that the import fails with `expectedTitle` and leaves no record or picture file. */
async function expectRefusal(bytes, expectedTitle) {
  const context = await createTestContext();
  const message = await importPackage(context, bytes).catch(getErrorMessage);
  await startFileDeletionWorker(context);
  expect(message).toMatchObject({ title: expectedTitle });
  expect(await getLibraryCounts(context.database)).toEqual({ listCount: 0, pictureCount: 0 });
  expect(listFilePaths(context, '/documents')).toEqual([]);
}

test('an imported package is exported again byte for byte', async () => {
  const bytes = await createPackage();
  const recipient = await createTestContext();

  const listId = await importTestFile(recipient, 'shared', bytes);

  expect(await exportPackage({ ...recipient, listId })).toEqual(bytes);
});

test('a known entry gains common names and keeps its own text', async () => {
  const context = await createTestContext();
  await findOrCreateEntry(context.database, {
    scientificName: 'rosa NUTKANA',
    commonNames: ['wild rose'],
    description: 'My own words',
  });

  const { entries } = await importPackage(context, await createPackage());

  expect(entries).toMatchObject([
    { commonNames: ['wild rose', 'Nootka rose'], description: 'My own words' },
  ]);
});

test('a package that was unpacked and zipped again on a Mac imports', async () => {
  const entries = await unzipFiles(await createPackage());
  const bytes = await createZipBytes({
    '__MACOSX/Ridge Walk/._list.json': 'resource fork',
    'Ridge Walk/.DS_Store': 'view settings',
    'Ridge Walk/list.json': entries['list.json'],
    'Ridge Walk/pictures/1.jpg': entries['pictures/1.jpg'],
  });

  const { pictures } = await importPackage(await createTestContext(), bytes);

  expect(pictures).toMatchObject([{ caption: 'Hips' }]);
});

test('the plant of a picture joins the list when the package does not list it', async () => {
  const bytes = await createEditedPackage(({ plants }) => plants.pop());

  const { plants } = await importPackage(await createTestContext(), bytes);

  expect(plants).toMatchObject([{ entry: { scientificName: 'Rosa nutkana' }, notes: null }]);
});

test('a picture with only its day is dated noon of that day', async () => {
  const bytes = await createEditedPackage(({ pictures }) =>
    Object.assign(pictures[0], { time: null })
  );

  const { pictures } = await importPackage(await createTestContext(), bytes);

  expect(pictures[0].time).toEqual({ takenAt: Date.UTC(2026, 5, 13, 12), utcOffsetMinutes: 0 });
});

test('a picture is stored under a generated name, whatever its entry is named', async () => {
  const context = await createTestContext();
  const bytes = await createEditedPackage((manifest, entries) => {
    manifest.markers = [];
    manifest.pictures[0].file = '../florula.db';
    entries['../florula.db'] = entries['pictures/1.jpg'];
  });

  await importPackage(context, bytes);

  expect(listFilePaths(context, '/documents')).toEqual([
    expect.stringMatching(/^\/documents\/pictures\/[\da-f-]{36}\.jpg$/),
    expect.stringMatching(/^\/documents\/thumbnails\/[\da-f-]{36}\.jpg$/),
  ]);
});

test.each([
  ['a latitude out of range', ({ markers }) => Object.assign(markers[0], { lat: 91 })],
  [
    'a day that does not exist',
    ({ pictures }) => Object.assign(pictures[0], { takenDay: '2026-02-30' }),
  ],
  ['overlong notes', ({ plants }) => Object.assign(plants[0], { notes: 'a'.repeat(100_001) })],
  ['an empty list name', ({ list }) => Object.assign(list, { name: ' ' })],
  ['a plant without its entry', ({ entries }) => entries.pop()],
  ['a repeated plant', ({ plants }) => plants.push(plants[0])],
  ['a repeated picture file', ({ pictures }) => pictures.push(pictures[0])],
  ['a missing picture file', (_manifest, entries) => delete entries['pictures/1.jpg']],
  [
    'a picture that is not a JPEG',
    (_manifest, entries) => Object.assign(entries, { 'pictures/1.jpg': 'text' }),
  ],
  ['truncated JSON', (_manifest, entries) => Object.assign(entries, { 'list.json': '{"format":' })],
])('a package with %s is refused as damaged', async (_title, editPackage) => {
  await expectRefusal(await createEditedPackage(editPackage), DAMAGED_TITLE);
});

test('a picture that fails its checksum is refused as damaged', async () => {
  const bytes = await createPackage();
  bytes[200] ^= 1;

  await expectRefusal(bytes, 'This zip file is damaged');
});

test.each([
  ['a newer version', { 'list.json': '{"format":"florula-list","version":2}' }, 'Update Florula'],
  ['no list.json', { 'notes.txt': 'text' }, 'This file isn’t a shared list'],
  ["another app's list.json", { 'list.json': '[]' }, 'This file isn’t a shared list'],
])('a zip with %s is refused', async (_title, entries, expectedTitle) => {
  await expectRefusal(await createZipBytes(entries), expectedTitle);
});

test.each(['list.json', 'pictures/1.jpg'])('an oversized %s is refused', async (entryName) => {
  const bytes = Buffer.from(await createZipBytes(await unzipFiles(await createPackage())));
  // In a central directory header, the uncompressed size starts 22 bytes before the name.
  bytes.writeUInt32LE(200e6, bytes.lastIndexOf(entryName) - 22);

  await expectRefusal(bytes, 'This file is too large');
});
