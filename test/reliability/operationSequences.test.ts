import fc from 'fast-check';
import { importTestFile } from 'test/helpers/importFiles';
import { createBackupFiles, executeSql, restoreBackupFile } from 'test/helpers/testBackups';
import { createTestContext } from 'test/helpers/testDevice';
import { exportTestList } from 'test/helpers/testExports';
import { createTestMarker, createTestPicture } from 'test/helpers/testRecords';
import { packageExporter } from '@/plugins/exporters/PackageExporter';
import { findOrCreateEntry, updateEntry } from '@/systems/dictionary/DictionaryEntries';
import { mergeDuplicateEntry } from '@/systems/dictionary/DuplicateMerge';
import { addListPlant, removeListPlant, setFirstObservedAt } from '@/systems/lists/ListPlants';
import { createPlantList, deletePlantList } from '@/systems/lists/PlantLists';
import { deleteMarkers, setMarkersVisibility } from '@/systems/markers/Markers';
import {
  deletePictures,
  labelPictures,
  movePictures,
  setListCover,
} from '@/systems/pictures/Pictures';
import { getQuotaStatus, QuotaExceededError } from '@/systems/purchases/Quota';
import { findBrokenInvariants } from './invariants';

const PLANT_NAMES = ['Rosa nutkana', 'ROSA  nutkana', 'Viola glabella', 'Isoëtes bolanderi', 'Poa'];

async function renameEntry({ database }, { entryId, scientificName }) {
  const input = { scientificName };
  const { status, entry } = await updateEntry(database, entryId, input);
  if (status === 'duplicate') {
    await mergeDuplicateEntry(database, { entryId, input }, entry.id);
  }
}

async function reimportList(context, { listId }) {
  const { files } = await exportTestList({ ...context, listId }, packageExporter);
  await importTestFile(context, 'shared', files[0].bytes);
}

/** The first call makes a backup, and later calls restore it over whatever has changed since. */
async function restoreEarlierBackup(context) {
  context.backupFile ??= (await createBackupFiles(context))[0];
  await restoreBackupFile(context, context.backupFile);
}

/** Each operation receives the existing records that `selectOperands` chose for it. */
const LIBRARY_OPERATIONS = {
  createList: ({ database }) => createPlantList(database, { name: 'Ridge Walk' }),
  createUnassignedPicture: (context, { takenAt }) => createTestPicture(context, { takenAt }),
  labelPictures: ({ database }, { pictureIds, entryId }) =>
    labelPictures(database, pictureIds, entryId),
  removeLabels: ({ database }, { pictureIds }) => labelPictures(database, pictureIds, null),
  deletePicture: ({ database }, { pictureIds }) => deletePictures(database, pictureIds.slice(0, 1)),
  publishMarkers: ({ database }, { markerIds }) =>
    setMarkersVisibility(database, markerIds, 'public'),
  deleteMarkers: ({ database }, { markerIds }) => deleteMarkers(database, markerIds),
  importCsv: (context, { scientificName }) =>
    importTestFile(context, 'csv', `scientific_name,lat,lon\n${scientificName},45,-121`),
  renameEntry,
  restoreEarlierBackup,
};

/** These are skipped while there is no list. */
const LIST_OPERATIONS = {
  deleteList: ({ database }, { listId, isOptionSet }) =>
    deletePlantList(database, listId, { movePicturesToUnassigned: isOptionSet }),
  addPlant: ({ database }, { listId, entryId }) => addListPlant(database, listId, entryId),
  removePlant: ({ database }, operands) => removeListPlant(database, operands),
  setSeen: ({ database }, operands) =>
    setFirstObservedAt(database, operands, operands.isOptionSet ? operands.takenAt : null),
  createPicture: (context, { listId, entryId, takenAt }) =>
    createTestPicture(context, { listId, entryId, takenAt }),
  movePictures: ({ database }, { pictureIds, listId }) =>
    movePictures(database, pictureIds, listId),
  setCover: ({ database }, { listId, pictureIds }) =>
    setListCover(database, listId, pictureIds[0] ?? null),
  createSighting: ({ database }, { listId, entryId, pictureIds: [pictureId] }) =>
    createTestMarker(database, listId, {
      kind: 'sighting',
      visibility: 'private',
      entryId,
      pictureId,
    }),
  reimportList,
};

const OPERATIONS = { ...LIBRARY_OPERATIONS, ...LIST_OPERATIONS };

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  scientificName: fc.constantFrom(...PLANT_NAMES),
  rowOffset: fc.nat(100),
  takenAt: fc.integer({ min: Date.UTC(2025, 0, 1), max: Date.UTC(2026, 0, 1) }),
  isOptionSet: fc.boolean(),
});

async function selectOperands(database, step) {
  async function selectIds(source) {
    const rows = await database.selectRows(`SELECT id FROM ${source} ORDER BY rowid`);
    return rows.slice(step.rowOffset % Math.max(rows.length, 1)).map((row) => row.id);
  }

  const [listId] = await selectIds('plantLists WHERE NOT isUnassigned');
  const entry = await findOrCreateEntry(database, {
    scientificName: PLANT_NAMES[step.rowOffset % PLANT_NAMES.length],
  });
  return {
    ...step,
    listId,
    entryId: entry.id,
    pictureIds: await selectIds('pictures'),
    markerIds: await selectIds('markers'),
  };
}

async function runStep(context, step) {
  const operands = await selectOperands(context.database, step);
  if (step.operationName in LIST_OPERATIONS && !operands.listId) {
    return;
  }
  try {
    await OPERATIONS[step.operationName](context, operands);
  } catch (error) {
    if (!(error instanceof QuotaExceededError)) {
      throw error;
    }
  }
}

/** Runs seeded random sequences, and passes `assertValues` what `readValue` gave after each step. */
function checkSequences(readValue, assertValues) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(fc.boolean(), stepsArbitrary, async (isUnlocked, steps) => {
    const context = await createTestContext();
    await executeSql(context, 'UPDATE entitlement SET unlocked = ?', [isUnlocked]);
    const values = [];
    for (const step of steps) {
      await runStep(context, step);
      values.push(await readValue(context.database));
    }
    assertValues(values);
  });
  return fc.assert(property, { seed: 1, numRuns: 30 });
}

test('no sequence of operations breaks a database invariant', () =>
  checkSequences(findBrokenInvariants, (brokenNames) => {
    expect(brokenNames.flat()).toEqual([]);
  }));

test('no sequence of operations lowers createdFreeLists', () =>
  checkSequences(getQuotaStatus, (statuses) => {
    const counts = statuses.map((status) => status.createdFreeLists);
    expect(counts).toEqual([...counts].sort((left, right) => left - right));
  }));
