import {
  type BackupRows,
  countBackupRows,
  IMPORT_JOB_COLUMNS,
  type LibraryCounts,
} from '@/systems/backup/BackupRows';
import { restoreEntries } from '@/systems/backup/EntryRestore';
import { findMissingRows } from '@/systems/backup/MissingRows';
import { restorePictureLinks } from '@/systems/backup/PictureLinkRestore';
import type { Transaction } from '@/systems/database/Database';
import { insertRows } from '@/systems/database/Statements';
import { insertListPlants } from '@/systems/lists/ListPlants';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { PLANT_LIST_COLUMNS } from '@/systems/lists/PlantLists';
import { insertMarkers } from '@/systems/markers/Markers';
import { insertPictures } from '@/systems/pictures/Pictures';
import type { ImportJob, ListPlant, Marker, Picture, PlantList } from '@/types/Models';

/** What a restore added. */
export interface RestoreCounts extends LibraryCounts {
  listPlantCount: number;
}

/** Replaces the backup's ids of Unassigned and of entries with the local ones. */
function mapToLocalIds(
  rows: BackupRows,
  unassignedListId: string,
  entryIds: Map<string, string>
): BackupRows {
  const backupUnassignedIds = rows.lists.filter((list) => list.isUnassigned).map(({ id }) => id);
  const mapListId = (id: string) => (backupUnassignedIds.includes(id) ? unassignedListId : id);

  function mapReferences<Row extends { listId: string; entryId: string | null }>(row: Row): Row {
    const entryId = row.entryId === null ? null : entryIds.get(row.entryId);
    return { ...row, listId: mapListId(row.listId), entryId };
  }

  return {
    ...rows,
    lists: rows.lists.map((list) => ({ ...list, id: mapListId(list.id) })),
    listPlants: rows.listPlants.map(mapReferences),
    pictures: rows.pictures.map(mapReferences),
    markers: rows.markers.map(mapReferences),
  };
}

/** On a fresh install, the empty Unassigned list takes the dates of the one that it stands for. */
async function restoreUnassignedDates(transaction: Transaction, lists: PlantList[]) {
  const unassignedList = lists.find((list) => list.isUnassigned);
  if (unassignedList) {
    await transaction.executeStatement(
      `UPDATE plantLists SET createdAt = ?, updatedAt = ?
       WHERE pictureCount = 0 AND (SELECT count(*) FROM plantLists) = 1`,
      [unassignedList.createdAt, unassignedList.updatedAt]
    );
  }
}

async function restoreLists(transaction: Transaction, lists: PlantList[]) {
  await restoreUnassignedDates(transaction, lists);
  const missingLists = await findMissingRows(transaction, 'plantLists', lists);
  const rows = missingLists.map((list) => ({ ...list, coverPictureId: null }));
  await insertRows(transaction, 'plantLists', PLANT_LIST_COLUMNS, rows);
  return missingLists;
}

/** A plant that was removed from its list and added again has a new id, but is not missing. */
async function restoreListPlants(transaction: Transaction, listPlants: ListPlant[]) {
  type PlantKey = Pick<ListPlant, 'listId' | 'entryId'>;
  const formatKey = ({ listId, entryId }: PlantKey) => `${listId} ${entryId}`;
  const candidates = await findMissingRows(transaction, 'listPlants', listPlants);
  const plantsByKey = new Map(candidates.map((plant) => [formatKey(plant), plant]));
  for (const key of await transaction.selectRows<PlantKey>(
    'SELECT listId, entryId FROM listPlants'
  )) {
    plantsByKey.delete(formatKey(key));
  }
  const missingPlants = [...plantsByKey.values()];
  await insertListPlants(transaction, missingPlants);
  return missingPlants;
}

/**
 * Adds the plants that restored pictures lack in their list. That happens when a list plant's id
 * exists, but its entry was renamed or merged between the restores of two parts.
 */
async function addPicturedListPlants(transaction: Transaction) {
  const plants = await transaction.selectRows<Omit<ListPlant, 'id'>>(
    `SELECT listId, entryId, NULL AS notes, ? AS addedAt, min(takenAt) AS firstObservedAt
     FROM pictures
     WHERE entryId IS NOT NULL AND listId IN (SELECT id FROM plantLists WHERE NOT isUnassigned)
     GROUP BY listId, entryId
     HAVING NOT EXISTS (
       SELECT 1 FROM listPlants WHERE entryId = pictures.entryId AND listId = pictures.listId
     )`,
    [Date.now()]
  );
  const rows = plants.map((plant) => ({ ...plant, id: transaction.generateId() }));
  await insertListPlants(transaction, rows);
}

async function restorePictures(transaction: Transaction, pictures: Picture[]) {
  const missingPictures = await findMissingRows(transaction, 'pictures', pictures);
  await insertPictures(transaction, missingPictures);
  return missingPictures;
}

async function restoreMarkers(transaction: Transaction, markers: Marker[]) {
  const missingMarkers = await findMissingRows(transaction, 'markers', markers);
  const rows = missingMarkers.map((marker) => ({ ...marker, pictureId: null }));
  await insertMarkers(transaction, rows);
  return missingMarkers;
}

async function restoreImportJobs(transaction: Transaction, importJobs: ImportJob[]) {
  const missingJobs = await findMissingRows(transaction, 'importJobs', importJobs);
  const rows = missingJobs.map((job) => ({ ...job, errors: JSON.stringify(job.errors) }));
  await insertRows(transaction, 'importJobs', IMPORT_JOB_COLUMNS, rows);
}

/** Raises the counter to the backup's, and to the number of free lists that now exist. */
function restoreQuotaCounter(transaction: Transaction, createdFreeLists: number) {
  return transaction.executeStatement(
    `UPDATE quota SET createdFreeLists =
       max(createdFreeLists, ?, (SELECT count(*) FROM plantLists WHERE countsTowardQuota))`,
    [createdFreeLists]
  );
}

/** Inserts the rows that the database lacks. The files of `backupRows.pictures` must be stored. */
export async function restoreRows(
  transaction: Transaction,
  backupRows: BackupRows
): Promise<RestoreCounts> {
  const { entryIds, writtenEntries } = await restoreEntries(transaction, backupRows.entries);
  const rows = mapToLocalIds(backupRows, await getUnassignedListId(transaction), entryIds);
  const addedRows = {
    entries: writtenEntries,
    lists: await restoreLists(transaction, rows.lists),
    pictures: await restorePictures(transaction, rows.pictures),
    listPlants: await restoreListPlants(transaction, rows.listPlants),
    markers: await restoreMarkers(transaction, rows.markers),
  };
  await addPicturedListPlants(transaction);
  await restorePictureLinks(transaction, rows, addedRows);
  await restoreImportJobs(transaction, rows.importJobs);
  await restoreQuotaCounter(transaction, rows.createdFreeLists);
  return { ...countBackupRows(addedRows), listPlantCount: addedRows.listPlants.length };
}
