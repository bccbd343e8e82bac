import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { insertPictures } from '@/systems/pictures/Pictures';

const LATEST_TAKEN_AT = Date.UTC(2020, 5, 30, 12);
const MILLISECONDS_PER_DAY = 86_400_000;

/**
 * Inserts rows without files, one for each day back from June 30, 2020, and returns their ids in
 * that order. They are unlabelled and in Unassigned by default.
 */
export function insertTestPictures(database, pictureCount, fields = {}) {
  return database.runTransaction(async (transaction) => {
    const listId = await getUnassignedListId(transaction);
    const ids = Array.from({ length: pictureCount }, () => transaction.generateId());
    const pictures = ids.map((id, index) => ({
      id,
      listId,
      filePath: `pictures/${id}.jpg`,
      takenAt: LATEST_TAKEN_AT - index * MILLISECONDS_PER_DAY,
      utcOffsetMinutes: 0,
      width: 16,
      height: 12,
      origin: 'imported',
      entryId: null,
      caption: null,
      lat: null,
      lon: null,
      accuracyM: null,
      ...fields,
    }));
    await insertPictures(transaction, pictures);
    return ids;
  });
}
