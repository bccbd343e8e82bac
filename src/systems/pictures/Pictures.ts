import type { Database, Transaction } from '@/systems/database/Database';
import { insertRows, selectRow } from '@/systems/database/Statements';
import { type PlantObservation, upsertListPlants } from '@/systems/lists/ListPlants';
import {
  type PictureCaptionInput,
  pictureCaptionSchema,
} from '@/systems/pictures/PictureCaptionSchema';
import { createBatchRunner } from '@/systems/tasks/Batches';
import { NULL_TASK_MONITOR, type TaskMonitor } from '@/systems/tasks/Tasks';
import type { Picture } from '@/types/Models';

export const PICTURE_COLUMNS = [
  'id',
  'listId',
  'entryId',
  'filePath',
  'width',
  'height',
  'takenAt',
  'utcOffsetMinutes',
  'lat',
  'lon',
  'accuracyM',
  'origin',
  'caption',
] as const;

/** Inserts complete rows without adding their plants to the list. Their files must be stored. */
export function insertPictures(transaction: Transaction, pictures: Picture[]): Promise<void> {
  return insertRows(transaction, 'pictures', PICTURE_COLUMNS, pictures);
}

/** Saves the row for a stored file. A label adds its plant to the list. */
export function createPicture(database: Database, fields: Omit<Picture, 'id'>): Promise<Picture> {
  return database.runTransaction(async (transaction) => {
    const picture = { ...fields, id: transaction.generateId() };
    await insertPictures(transaction, [picture]);
    await addPicturedPlantsToLists(transaction, [picture.id]);
    return picture;
  });
}

/** In index order a batch changes adjacent pages. In id order it would change almost every page. */
async function sortByListAndEntry(
  transaction: Transaction,
  pictureIds: string[]
): Promise<string[]> {
  const { idsJson } = await selectRow<{ idsJson: string }>(
    transaction,
    `SELECT json_group_array(id ORDER BY listId, entryId) AS idsJson FROM pictures
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(pictureIds)]
  );
  return JSON.parse(idsJson);
}

/** Passes each batch of `pictureIds` to `executeBatch` as a JSON array. Throws when cancelled. */
async function executeInBatches(
  transaction: Transaction,
  pictureIds: string[],
  monitor: TaskMonitor,
  executeBatch: (idsJson: string) => Promise<unknown>
): Promise<void> {
  const sortedIds = await sortByListAndEntry(transaction, pictureIds);
  const runInBatches = createBatchRunner(monitor, sortedIds.length);
  await runInBatches(sortedIds, (batch) => executeBatch(JSON.stringify(batch)));
}

interface PictureChange {
  column: 'listId' | 'entryId';
  value: string | null;
}

/** Sets the list or the label of the pictures, without adding their plants to the list. */
export function updatePictureRows(
  transaction: Transaction,
  pictureIds: string[],
  { column, value }: PictureChange,
  monitor: TaskMonitor
): Promise<void> {
  return executeInBatches(transaction, pictureIds, monitor, (idsJson) =>
    transaction.executeStatement(
      `UPDATE pictures SET ${column} = ?
       WHERE ${column} IS NOT ? AND id IN (SELECT value FROM json_each(?))`,
      [value, value, idsJson]
    )
  );
}

/** Deletes the rows. Their files are deleted after the commit; see docs/picture-files.md. */
export function deletePictureRows(
  transaction: Transaction,
  pictureIds: string[],
  monitor: TaskMonitor
): Promise<void> {
  return executeInBatches(transaction, pictureIds, monitor, (idsJson) =>
    transaction.executeStatement(
      'DELETE FROM pictures WHERE id IN (SELECT value FROM json_each(?))',
      [idsJson]
    )
  );
}

function reassignPictures(
  database: Database,
  pictureIds: string[],
  change: PictureChange,
  monitor: TaskMonitor
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await updatePictureRows(transaction, pictureIds, change, monitor);
    await addPicturedPlantsToLists(transaction, pictureIds);
  });
}

/** Labels the pictures and adds the plant to their lists. A null `entryId` removes the label. */
export function labelPictures(
  database: Database,
  pictureIds: string[],
  entryId: string | null,
  monitor = NULL_TASK_MONITOR
): Promise<void> {
  return reassignPictures(database, pictureIds, { column: 'entryId', value: entryId }, monitor);
}

/** Moves the pictures and adds their plants to the list. A list that loses its cover resets it. */
export function movePictures(
  database: Database,
  pictureIds: string[],
  listId: string,
  monitor = NULL_TASK_MONITOR
): Promise<void> {
  return reassignPictures(database, pictureIds, { column: 'listId', value: listId }, monitor);
}

/** Runs `deletePictureRows` in its own transaction. */
export function deletePictures(
  database: Database,
  pictureIds: string[],
  monitor = NULL_TASK_MONITOR
): Promise<void> {
  return database.runTransaction((transaction) =>
    deletePictureRows(transaction, pictureIds, monitor)
  );
}

/** Replaces the caption. A blank one is removed. */
export async function setPictureCaption(
  database: Database,
  pictureId: string,
  input: PictureCaptionInput
): Promise<void> {
  const { caption } = pictureCaptionSchema.parse(input);
  await database.runTransaction((transaction) =>
    transaction.executeStatement('UPDATE pictures SET caption = ? WHERE id = ?', [
      caption,
      pictureId,
    ])
  );
}

/** Makes one of the list's pictures its cover. With null, the latest picture is the cover. */
export async function setListCover(
  database: Database,
  listId: string,
  pictureId: string | null
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.executeStatement(
      `UPDATE plantLists
       SET coverPictureId = (SELECT id FROM pictures WHERE id = ? AND listId = plantLists.id),
           updatedAt = ?
       WHERE id = ?`,
      [pictureId, Date.now(), listId]
    )
  );
}

/** Stores where a picture was taken. Does nothing when the picture has been deleted. */
export async function setPictureLocation(
  database: Database,
  pictureId: string,
  { lat, lon, accuracyM }: Pick<Picture, 'lat' | 'lon' | 'accuracyM'>
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.executeStatement(
      'UPDATE pictures SET lat = ?, lon = ?, accuracyM = ? WHERE id = ?',
      [lat, lon, accuracyM, pictureId]
    )
  );
}

/** Adds the pictures' plants to their lists, as seen at the earliest of those pictures. */
async function addPicturedPlantsToLists(transaction: Transaction, pictureIds: string[]) {
  const plants = await transaction.selectRows<PlantObservation>(
    `SELECT listId, entryId, min(takenAt) AS firstObservedAt FROM pictures
     WHERE id IN (SELECT value FROM json_each(?)) AND entryId IS NOT NULL
     GROUP BY listId, entryId`,
    [JSON.stringify(pictureIds)]
  );
  await upsertListPlants(transaction, plants);
}
