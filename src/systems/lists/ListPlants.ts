import type { Database, Transaction } from '@/systems/database/Database';
import { insertRows } from '@/systems/database/Statements';
import { getListPlantDetails } from '@/systems/lists/ListPlantQueries';
import { type ListPlantInput, listPlantSchema } from '@/systems/lists/ListPlantSchema';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import type { ListPlant, Timestamp } from '@/types/Models';

type ListPlantKey = Pick<ListPlant, 'listId' | 'entryId'>;
export type PlantObservation = Pick<ListPlant, 'listId' | 'entryId' | 'firstObservedAt'>;

export const LIST_PLANT_COLUMNS = [
  'id',
  'listId',
  'entryId',
  'notes',
  'addedAt',
  'firstObservedAt',
] as const;

/** Inserts complete rows. Rejects when a list already has one of the entries. */
export function insertListPlants(transaction: Transaction, plants: ListPlant[]): Promise<void> {
  return insertRows(transaction, 'listPlants', LIST_PLANT_COLUMNS, plants);
}

/**
 * Adds each plant to its list unless it is there, and sets `firstObservedAt` unless it is set.
 * Skips Unassigned, which holds pictures only.
 */
export async function upsertListPlants(
  transaction: Transaction,
  plants: PlantObservation[]
): Promise<void> {
  const rows = plants.map((plant) => ({ ...plant, id: transaction.generateId() }));
  await transaction.executeStatement(
    `INSERT INTO listPlants (id, listId, entryId, firstObservedAt, addedAt)
     SELECT value ->> 'id', value ->> 'listId', value ->> 'entryId', value ->> 'firstObservedAt', ?
     FROM json_each(?)
     WHERE value ->> 'listId' <> (SELECT id FROM plantLists WHERE isUnassigned = 1)
     ON CONFLICT (entryId, listId) DO UPDATE
     SET firstObservedAt = excluded.firstObservedAt WHERE firstObservedAt IS NULL`,
    [Date.now(), JSON.stringify(rows)]
  );
}

/** `upsertListPlants` for one plant. */
export function upsertListPlant(transaction: Transaction, plant: PlantObservation): Promise<void> {
  return upsertListPlants(transaction, [plant]);
}

/** Adds the plant to the list as not yet seen. A plant that is already there is unchanged. */
export function addListPlant(
  database: Database,
  listId: string,
  entryId: string
): Promise<'added' | 'duplicate'> {
  return database.runTransaction(async (transaction) => {
    if (await getListPlantDetails(transaction, listId, entryId)) {
      return 'duplicate';
    }
    await upsertListPlant(transaction, { listId, entryId, firstObservedAt: null });
    return 'added';
  });
}

/** Marks the plant as seen at `firstObservedAt`, or as not yet seen when that is null. */
export async function setFirstObservedAt(
  database: Database,
  { listId, entryId }: ListPlantKey,
  firstObservedAt: Timestamp | null
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.executeStatement(
      'UPDATE listPlants SET firstObservedAt = ? WHERE listId = ? AND entryId = ?',
      [firstObservedAt, listId, entryId]
    )
  );
}

/** Replaces the notes that the plant has in this list. */
export async function updateListPlantNotes(
  database: Database,
  { listId, entryId }: ListPlantKey,
  input: ListPlantInput
): Promise<void> {
  const { notes } = listPlantSchema.parse(input);
  await database.runTransaction((transaction) =>
    transaction.executeStatement(
      'UPDATE listPlants SET notes = ? WHERE listId = ? AND entryId = ?',
      [notes, listId, entryId]
    )
  );
}

/** Removes the plant. Its pictures move to Unassigned with their label; its markers stay. */
export function removeListPlant(
  database: Database,
  { listId, entryId }: ListPlantKey
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.executeStatement('DELETE FROM listPlants WHERE listId = ? AND entryId = ?', [
      listId,
      entryId,
    ]);
    await transaction.executeStatement(
      'UPDATE pictures SET listId = ? WHERE listId = ? AND entryId = ?',
      [await getUnassignedListId(transaction), listId, entryId]
    );
  });
}
