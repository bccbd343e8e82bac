// Each file in test/fixtures/version-1 was written by that version. Never regenerate them.
import { readFileSync } from 'node:fs';
import { importTestFile } from 'test/helpers/importFiles';
import { restoreBackupFile } from 'test/helpers/testBackups';
import { createTestContext, createTestDevice, launchSystems } from 'test/helpers/testDevice';
import { createSettingsStore } from '@/settings/SettingsStore';
import { createWasmDatabaseFile } from '../../dev/fakes/WasmDatabaseFile';
import { findBrokenInvariants, findFileMismatches } from './invariants';

const LIST = ['Ridge Walk', 'Dog Mountain', 'Two lines,\n"quoted" 🌿', 1];
const LIST_PLANT = [
  'Calypso bulbosa',
  '["fairy slipper"]',
  'Orchidaceae',
  'One pink flower.',
  'Old forest',
  '[4,5]',
  'North slope',
];
const UNLISTED_ENTRY = ['Isoëtes nuttallii', '[]', null, null, null, '[]', null];
const PUBLIC_MARKER = [
  'Creek crossing',
  'waypoint',
  'public',
  null,
  45.7,
  -121.7,
  null,
  'Near Carson',
  0,
];
const PRIVATE_MARKER = [
  'Orchid patch',
  'sighting',
  'private',
  'Twelve plants',
  45.7,
  -121.7,
  812.5,
  'Near Carson',
  1,
];

const WHOLE_LIBRARY = {
  lists: [LIST],
  entries: [LIST_PLANT, UNLISTED_ENTRY],
  markers: [PUBLIC_MARKER, PRIVATE_MARKER],
  pictures: [
    ['Ridge Walk', null, '2026-06-13', null, 0],
    ['Ridge Walk', 'By the log', '2026-06-13', 45.123456789012344, 1],
    ['Unassigned', null, '2026-06-13', null, 1],
  ],
  brokenInvariants: [],
};

function readFixture(name) {
  return new Uint8Array(readFileSync(`${__dirname}/../fixtures/version-1/${name}`));
}

async function readLibrary({ database }) {
  async function selectValues(sql) {
    return (await database.selectRows(sql)).map(Object.values);
  }

  return {
    lists: await selectValues(
      'SELECT name, place, description, coverPictureId NOT NULL FROM plantLists WHERE NOT isUnassigned'
    ),
    entries: await selectValues(
      `SELECT scientificName, commonNames, family, description, habitat, bloomMonths, notes
       FROM dictionaryEntries AS entry LEFT JOIN listPlants ON entryId = entry.id ORDER BY 1`
    ),
    markers: await selectValues(
      `SELECT title, kind, visibility, notes, lat, lon, elevationM, placeLabel, pictureId NOT NULL
       FROM markers ORDER BY 1`
    ),
    pictures: await selectValues(
      `SELECT name, caption, takenDay, lat, entryId NOT NULL
       FROM pictures JOIN plantLists ON plantLists.id = listId ORDER BY 1, 2`
    ),
    brokenInvariants: await findBrokenInvariants(database),
  };
}

test('a version 1 database opens whole', async () => {
  const device = createTestDevice();
  const databaseFile = createWasmDatabaseFile(globalThis.sqlite, readFixture('database.sqlite'));
  device.services.openSqlDriver = databaseFile.openSqlDriver;

  const context = await launchSystems(device);

  expect(await readLibrary(context)).toEqual(WHOLE_LIBRARY);
});

test('a version 1 backup restores whole', async () => {
  const context = await createTestContext();

  await restoreBackupFile(context, { bytes: readFixture('backup.zip') });

  expect(await readLibrary(context)).toEqual(WHOLE_LIBRARY);
  expect(await findFileMismatches(context)).toMatchObject({ missingPaths: [] });
});

test('a version 1 share package imports whole', async () => {
  const context = await createTestContext();

  await importTestFile(context, 'shared', readFixture('share-package.zip'));

  expect(await readLibrary(context)).toEqual({
    lists: [LIST],
    entries: [LIST_PLANT],
    markers: [PUBLIC_MARKER],
    pictures: [
      ['Ridge Walk', null, '2026-06-13', null, 0],
      ['Ridge Walk', 'By the log', '2026-06-13', null, 1],
    ],
    brokenInvariants: [],
  });
  expect(await findFileMismatches(context)).toMatchObject({ missingPaths: [] });
});

test('version 1 settings load whole', async () => {
  const storage = { getItem: async () => Buffer.from(readFixture('settings.json')).toString() };

  const settings$ = await createSettingsStore(storage, console.error);

  expect(settings$.get()).toMatchObject({
    defaultSortOrder: 'date',
    appearance: 'dark',
    isGpsAccuracyShown: false,
    distanceUnit: 'feet',
    lastBackupAt: 1781347320000,
  });
});
