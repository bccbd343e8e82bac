import type { Database, Transaction } from '@/systems/database/Database';
import { foldName, insertEntries } from '@/systems/dictionary/EntryRows';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { insertPlantList } from '@/systems/lists/PlantLists';
import { insertMarkers } from '@/systems/markers/Markers';
import { insertPictures } from '@/systems/pictures/Pictures';
import type { DictionaryEntry, Marker, Picture } from '@/types/Models';
import { createRandom } from '../createRandom';
import { generatePlantNames } from './generatePlantNames';

export const LARGE_LIBRARY_SIZE = {
  listCount: 200,
  entryCount: 20_000,
  pictureCount: 50_000,
  markerCount: 20_000,
};
export const TENTH_LIBRARY_SIZE = {
  listCount: 20,
  entryCount: 2_000,
  pictureCount: 5_000,
  markerCount: 2_000,
};

export type LibrarySize = typeof LARGE_LIBRARY_SIZE;

const FIRST_TIMESTAMP = Date.UTC(2021, 0, 1);
const LAST_TIMESTAMP = Date.UTC(2026, 0, 1);

function generateEntries(transaction: Transaction, entryCount: number): DictionaryEntry[] {
  return generatePlantNames(entryCount).map((names, index) => ({
    ...names,
    id: transaction.generateId(),
    normalizedName: foldName(names.scientificName),
    description: null,
    habitat: null,
    bloomMonths: [3 + (index % 6), 4 + (index % 6)],
    source: 'herbarium',
    updatedAt: FIRST_TIMESTAMP,
  }));
}

/** Adds each pictured plant to its list as seen, and every entry to the largest list. */
async function insertListPlants(transaction: Transaction, largestListId: string) {
  await transaction.executeStatement(
    `INSERT INTO listPlants (id, listId, entryId, addedAt, firstObservedAt)
     SELECT hex(randomblob(16)), listId, entryId, min(takenAt), min(takenAt) FROM pictures
     WHERE entryId IS NOT NULL AND listId IN (SELECT id FROM plantLists WHERE NOT isUnassigned)
     GROUP BY listId, entryId`
  );
  await transaction.executeStatement(
    `INSERT OR IGNORE INTO listPlants (id, listId, entryId, addedAt)
     SELECT hex(randomblob(16)), ?, id, updatedAt FROM dictionaryEntries`,
    [largestListId]
  );
}

/**
 * Fills an empty, unlocked database with generated rows; it writes no picture files. The largest
 * list has every entry and a quarter of the pictures and markers. Unassigned has a tenth of the
 * pictures.
 */
export function createLargeLibrary(database: Database, size: LibrarySize) {
  return database.runTransaction(async (transaction) => {
    const getRandom = createRandom(1);
    await transaction.executeStatement('UPDATE entitlement SET unlocked = 1');
    const lists = [];
    for (let index = 1; index < size.listCount; index += 1) {
      lists.push(await insertPlantList(transaction, { name: `Survey plot ${index}` }));
    }
    const largestList = await insertPlantList(transaction, { name: 'Regional flora' });
    const unassignedListId = await getUnassignedListId(transaction);
    const entries = generateEntries(transaction, size.entryCount);
    const listIds = lists.map((list) => list.id);
    const entryIds = entries.map((entry) => entry.id);

    const pickId = (ids: string[]) => String(ids[Math.floor(getRandom(0, ids.length))]);
    const generateTimestamp = () => Math.round(getRandom(FIRST_TIMESTAMP, LAST_TIMESTAMP));
    const generateSharedFields = (index: number) => ({
      id: transaction.generateId(),
      listId: index % 4 === 0 ? largestList.id : pickId(listIds),
      entryId: index % 7 === 0 ? null : pickId(entryIds),
      lat: getRandom(44, 48),
      lon: getRandom(-123.5, -118),
      accuracyM: 8,
    });

    const pictures = Array.from({ length: size.pictureCount }, (_, index): Picture => {
      const fields = generateSharedFields(index);
      return {
        ...fields,
        listId: index % 10 === 1 ? unassignedListId : fields.listId,
        filePath: `pictures/${fields.id}.jpg`,
        width: 1000,
        height: 1000,
        takenAt: generateTimestamp(),
        utcOffsetMinutes: -420,
        origin: 'camera',
        caption: null,
      };
    });
    const markers = Array.from(
      { length: size.markerCount },
      (_, index): Marker => ({
        ...generateSharedFields(index),
        kind: 'sighting',
        pictureId: null,
        title: `Sighting ${index + 1}`,
        notes: null,
        elevationM: null,
        placeLabel: null,
        isGeocodePending: false,
        visibility: index % 5 === 0 ? 'private' : 'public',
        observedAt: generateTimestamp(),
      })
    );

    await insertEntries(transaction, entries);
    await insertPictures(transaction, pictures);
    await insertMarkers(transaction, markers);
    await insertListPlants(transaction, largestList.id);
    return { largestListId: largestList.id, unassignedListId, pictures };
  });
}
