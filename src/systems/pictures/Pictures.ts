import type { Database, Transaction } from '@/systems/database/Database';
import { insertRows } from '@/systems/database/Statements';
import {
  type PictureCaptionInput,
  pictureCaptionSchema,
} from '@/systems/pictures/PictureCaptionSchema';
import {
  NULL_TASK_MONITOR,
  type TaskMonitor,
  throwIfCancelled,
  yieldToEventLoop,
} from '@/systems/tasks/Tasks';
import type { ListPlant, Picture } from '@/types/Models';

/** A change to more pictures than this reports progress and can be cancelled. */
export const PICTURES_PER_BATCH = 1000;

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

/** Passes each batch of `pictureIds` to `executeBatch` as a JSON array. Throws when cancelled. */
async function executeInBatches(
  pictureIds: string[],
  monitor: TaskMonitor,
  executeBatch: (idsJson: string) => Promise<unknown>
): Promise<void> {
  for (let offset = 0; offset < pictureIds.length; offset += PICTURES_PER_BATCH) {
    monitor.reportProgress({ completedCount: offset, totalCount: pictureIds.length });
    if (offset > 0) {
      await yieldToEventLoop();
    }
    await executeBatch(JSON.stringify(pictureIds.slice(offset, offset + PICTURES_PER_BATCH)));
    throwIfCancelled(monitor);
  }
}

function reassignPictures(
  database: Database,
  pictureIds: string[],
  { column, value }: { column: 'listId' | 'entryId'; value: string | null },
  monitor: TaskMonitor
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await executeInBatches(pictureIds, monitor, (idsJson) =>
      transaction.executeStatement(
        `UPDATE pictures SET ${column} = ?
         WHERE ${column} IS NOT ? AND id IN (SELECT value FROM json_each(?))`,
        [value, value, idsJson]
      )
    );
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

/** Deletes the rows. Their files are deleted after the commit; see docs/picture-files.md. */
export function deletePictures(
  database: Database,
  pictureIds: string[],
  monitor = NULL_TASK_MONITOR
): Promise<void> {
  return database.runTransaction((transaction) =>
    executeInBatches(pictureIds, monitor, (idsJson) =>
      transaction.executeStatement(
        'DELETE FROM pictures WHERE id IN (SELECT value FROM json_each(?))',
        [idsJson]
      )
    )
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

/** Adds the pictures' plants to their lists as seen, in one statement for any number of plants. */
async function addPicturedPlantsToLists(transaction: Transaction, pictureIds: string[]) {
  const plants = await transaction.selectRows<
    Pick<ListPlant, 'listId' | 'entryId' | 'firstObservedAt'>
  >(
    `SELECT listId, entryId, min(takenAt) AS firstObservedAt FROM pictures
     WHERE id IN (SELECT value FROM json_each(?)) AND entryId IS NOT NULL
       AND listId <> (SELECT id FROM plantLists WHERE isUnassigned = 1)
     GROUP BY listId, entryId`,
    [JSON.stringify(pictureIds)]
  );
  const rows = plants.map((plant) => ({ ...plant, id: transaction.generateId() }));
  await transaction.executeStatement(
    `INSERT INTO listPlants (id, listId, entryId, firstObservedAt, addedAt)
     SELECT value ->> 'id', value ->> 'listId', value ->> 'entryId', value ->> 'firstObservedAt', ?
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (entryId, listId) DO UPDATE
     SET firstObservedAt = excluded.firstObservedAt WHERE firstObservedAt IS NULL`,
    [Date.now(), JSON.stringify(rows)]
  );
}
