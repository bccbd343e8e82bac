import type { Database, Transaction } from '@/systems/database/Database';
import { insertRows } from '@/systems/database/Statements';
import type { ListPlant } from '@/types/Models';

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
 * Adds the plant to the list unless it is there, and sets `firstObservedAt` unless it is set.
 * Does nothing for Unassigned, which holds pictures only.
 */
export async function upsertListPlant(
  transaction: Transaction,
  plant: Pick<ListPlant, 'listId' | 'entryId' | 'firstObservedAt'>
): Promise<void> {
  await transaction.executeStatement(
    `INSERT INTO listPlants (id, listId, entryId, addedAt, firstObservedAt)
     SELECT ?, id, ?, ?, ? FROM plantLists WHERE id = ? AND NOT isUnassigned
     ON CONFLICT (entryId, listId) DO UPDATE
     SET firstObservedAt = excluded.firstObservedAt WHERE firstObservedAt IS NULL`,
    [transaction.generateId(), plant.entryId, Date.now(), plant.firstObservedAt, plant.listId]
  );
}

/** Adds the plant to the list as not yet seen. A plant that is already there is unchanged. */
export function addListPlant(database: Database, listId: string, entryId: string): Promise<void> {
  return database.runTransaction((transaction) =>
    upsertListPlant(transaction, { listId, entryId, firstObservedAt: null })
  );
}
