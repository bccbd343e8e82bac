import { planBackup } from '@/systems/backup/BackupPlan';
import { openBackup } from '@/systems/backup/BackupReader';
import { restoreBackup } from '@/systems/backup/BackupRestore';
import { getBackupFileName, writeBackupPart } from '@/systems/backup/BackupWriter';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { createPlantList, deletePlantList } from '@/systems/lists/PlantLists';
import { NULL_TASK_MONITOR } from '@/systems/tasks/Tasks';
import { createJpeg } from '../../dev/fakes/NodeHost';
import { createTestContext, listFilePaths } from './testDevice';
import { createTestListPlant, createTestMarker, createTestPicture } from './testRecords';

/** As `partSizeBytes`, puts each picture in a part of its own. */
export const ONE_PICTURE_PER_PART = 1;

export function executeSql({ database }, sql, parameters = []) {
  return database.runTransaction((transaction) => transaction.executeStatement(sql, parameters));
}

/** The trailing text makes each file distinct, and would not survive metadata removal. */
function createDistinctJpeg(text) {
  return Buffer.concat([createJpeg({ width: 16, height: 12 }), Buffer.from(text)]);
}

/**
 * A device with the list Ridge Walk, 2 entries, 3 pictures and 2 markers, on which 2 free lists
 * have been created. The cover, a marker's picture and the unassigned picture all differ.
 */
export async function createBackupSource() {
  const context = await createTestContext();
  const { database } = context;
  const deletedList = await createPlantList(database, { name: 'Deleted' });
  await deletePlantList(database, deletedList.id, { movePicturesToUnassigned: false });
  const { id: listId } = await createPlantList(database, {
    name: 'Ridge Walk',
    place: 'Dog Mountain',
    description: 'Two lines,\n"quoted" 🌿',
  });
  const { id: entryId } = await createTestListPlant(database, listId, {
    scientificName: 'Calypso bulbosa',
    commonNames: ['fairy slipper'],
    family: 'Orchidaceae',
    description: 'One pink flower.',
    habitat: 'Old forest',
    bloomMonths: [4, 5],
  });
  await findOrCreateEntry(database, { scientificName: 'Isoëtes nuttallii' });
  const cover = await createTestPicture(context, { listId, bytes: createDistinctJpeg('cover') });
  const markerPicture = await createTestPicture(context, {
    listId,
    entryId,
    bytes: createDistinctJpeg('marker'),
    lat: 45.123456789012344,
    lon: -121.7,
    accuracyM: 4.5,
    utcOffsetMinutes: -420,
    caption: 'By the log',
  });
  await createTestPicture(context, { entryId, bytes: createDistinctJpeg('unassigned') });
  await createTestMarker(database, listId, { observedAt: null });
  await createTestMarker(database, listId, {
    kind: 'sighting',
    title: 'Orchid patch',
    notes: 'Twelve plants',
    entryId,
    pictureId: markerPicture.id,
    visibility: 'private',
    accuracyM: 3,
    elevationM: 812.5,
  });
  await executeSql(context, "UPDATE listPlants SET notes = 'North slope'");
  await executeSql(context, "UPDATE markers SET placeLabel = 'Near Carson', isGeocodePending = 0");
  await executeSql(
    context,
    `INSERT INTO importJobs VALUES ('job', 'csv', 'a.csv', 2, 1, ?, 'committed')`,
    ['[{"row":3,"message":"The scientific name is missing."}]']
  );
  await executeSql(context, 'UPDATE plantLists SET coverPictureId = ? WHERE id = ?', [
    cover.id,
    listId,
  ]);
  return { ...context, listId, entryId, cover };
}

/** Returns the parts of a backup as `{ name, bytes }`. */
export async function createBackupFiles(context, partSizeBytes = undefined) {
  const plan = await planBackup(context, partSizeBytes);
  const backupFiles = [];
  for (const part of plan.parts) {
    const path = '/cache/backup.zip';
    await writeBackupPart(context, { plan, part, path }, NULL_TASK_MONITOR);
    const bytes = context.services.files.readBytes(path);
    backupFiles.push({ name: getBackupFileName(plan, part), bytes });
  }
  return backupFiles;
}

export async function restoreBackupFile(context, { bytes }, monitor = NULL_TASK_MONITOR) {
  const { files } = context.services;
  const path = files.writeLibraryFile('backup.zip', bytes);
  return restoreBackup(context, await openBackup(files, path, NULL_TASK_MONITOR), monitor);
}

/** Every column of every table, and every document's bytes. Only Unassigned's id is replaced. */
export async function dumpDevice(context) {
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
