import type { Database, Transaction } from '@/systems/database/Database';
import { insertRows } from '@/systems/database/Statements';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { type PlantListInput, plantListSchema } from '@/systems/lists/PlantListSchema';
import { getPictureIds } from '@/systems/pictures/PictureQueries';
import { deletePictureRows, updatePictureRows } from '@/systems/pictures/Pictures';
import { consumeListQuota } from '@/systems/purchases/Quota';
import { NULL_TASK_MONITOR } from '@/systems/tasks/Tasks';
import type { PlantList } from '@/types/Models';

export const PLANT_LIST_COLUMNS = [
  'id',
  'name',
  'description',
  'place',
  'createdAt',
  'updatedAt',
  'coverPictureId',
  'countsTowardQuota',
  'isUnassigned',
] as const;

export interface ListDeletionOptions {
  movePicturesToUnassigned: boolean;
}

/** Inserts a list and counts it against the quota. Throws `QuotaExceededError` at the limit. */
export async function insertPlantList(
  transaction: Transaction,
  input: PlantListInput
): Promise<PlantList> {
  const now = Date.now();
  const list: PlantList = {
    ...plantListSchema.parse(input),
    id: transaction.generateId(),
    createdAt: now,
    updatedAt: now,
    coverPictureId: null,
    countsTowardQuota: await consumeListQuota(transaction),
    isUnassigned: false,
  };
  await insertRows(transaction, 'plantLists', PLANT_LIST_COLUMNS, [list]);
  return list;
}

/** Runs `insertPlantList` in its own transaction. */
export function createPlantList(database: Database, input: PlantListInput): Promise<PlantList> {
  return database.runTransaction((transaction) => insertPlantList(transaction, input));
}

/** Replaces a list's name, place and description. Rejects for Unassigned. */
export async function updatePlantList(
  database: Database,
  listId: string,
  input: PlantListInput
): Promise<void> {
  const { name, place, description } = plantListSchema.parse(input);
  await database.runTransaction((transaction) =>
    transaction.executeStatement(
      'UPDATE plantLists SET name = ?, place = ?, description = ?, updatedAt = ? WHERE id = ?',
      [name, place, description, Date.now(), listId]
    )
  );
}

/** Deletes a list with its plants and markers. Entries stay. Rejects for Unassigned. */
export function deletePlantList(
  database: Database,
  listId: string,
  options: ListDeletionOptions,
  monitor = NULL_TASK_MONITOR
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const pictureIds = await getPictureIds(transaction, { listId });
    if (options.movePicturesToUnassigned) {
      const value = await getUnassignedListId(transaction);
      await updatePictureRows(transaction, pictureIds, { column: 'listId', value }, monitor);
    } else {
      await deletePictureRows(transaction, pictureIds, monitor);
    }
    await transaction.executeStatement('DELETE FROM plantLists WHERE id = ?', [listId]);
  });
}
