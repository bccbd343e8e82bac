import type { Database, Transaction } from '@/systems/database/Database';
import { insertRows } from '@/systems/database/Statements';
import { upsertListPlant } from '@/systems/lists/ListPlants';
import type { ListPlant, Picture } from '@/types/Models';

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

/** Labels the pictures and adds the plant to their lists. A null `entryId` removes the label. */
export function labelPictures(
  database: Database,
  pictureIds: string[],
  entryId: string | null
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.executeStatement(
      'UPDATE pictures SET entryId = ? WHERE id IN (SELECT value FROM json_each(?))',
      [entryId, JSON.stringify(pictureIds)]
    );
    await addPicturedPlantsToLists(transaction, pictureIds);
  });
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

async function addPicturedPlantsToLists(transaction: Transaction, pictureIds: string[]) {
  const plants = await transaction.selectRows<
    Pick<ListPlant, 'listId' | 'entryId' | 'firstObservedAt'>
  >(
    `SELECT listId, entryId, min(takenAt) AS firstObservedAt FROM pictures
     WHERE id IN (SELECT value FROM json_each(?)) AND entryId IS NOT NULL
     GROUP BY listId, entryId`,
    [JSON.stringify(pictureIds)]
  );
  for (const plant of plants) {
    await upsertListPlant(transaction, plant);
  }
}
