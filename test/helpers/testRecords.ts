import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { addListPlant } from '@/systems/lists/ListPlants';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { createMarker } from '@/systems/markers/Markers';
import { generatePictureFilePath, storePictureFile } from '@/systems/pictures/PictureFiles';
import { createPicture } from '@/systems/pictures/Pictures';
import { createJpeg } from '../../dev/fakes/NodeHost';

const PICTURE_SIZE = { width: 16, height: 12 };

/** Writes an original and its thumbnail at `filePath`, without a row. */
export async function storeTestPictureFile(
  { services },
  filePath,
  bytes = createJpeg(PICTURE_SIZE)
) {
  const path = services.files.writeLibraryFile('test.jpg', bytes);
  await storePictureFile(services, { ...PICTURE_SIZE, path }, filePath);
}

/** Saves a picture with its files. It is unlabelled, unlocated and in Unassigned by default. */
export async function createTestPicture(context, { bytes, ...fields } = {}) {
  const filePath = generatePictureFilePath(context.services);
  await storeTestPictureFile(context, filePath, bytes);
  return createPicture(context.database, {
    ...PICTURE_SIZE,
    filePath,
    listId: await getUnassignedListId(context.database),
    entryId: null,
    takenAt: Date.UTC(2026, 5, 13, 10, 42),
    utcOffsetMinutes: 0,
    lat: null,
    lon: null,
    accuracyM: null,
    origin: 'camera',
    caption: null,
    ...fields,
  });
}

/** Creates an entry, adds it to the list and returns the entry. */
export async function createTestListPlant(database, listId, entryInput) {
  const entry = await findOrCreateEntry(database, entryInput);
  await addListPlant(database, listId, entry.id);
  return entry;
}

export function createTestMarker(database, listId, fields = {}) {
  return createMarker(database, listId, {
    kind: 'waypoint',
    title: 'Creek crossing',
    lat: 45.7,
    lon: -121.7,
    visibility: 'public',
    observedAt: Date.UTC(2026, 5, 13, 10, 42),
    ...fields,
  });
}
