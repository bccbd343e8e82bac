import { createTestContext } from 'test/helpers/testDevice';
import { createTestListPlant, createTestMarker, createTestPicture } from 'test/helpers/testRecords';
import { findOrCreateEntry, updateEntry } from '@/systems/dictionary/DictionaryEntries';
import { getEntryUsages } from '@/systems/dictionary/EntryUsage';
import { getListPlantPage, getPlantChoicePage } from '@/systems/lists/ListPlantQueries';
import { removeListPlant } from '@/systems/lists/ListPlants';
import { createPlantList } from '@/systems/lists/PlantLists';

/** A list with Rosa nutkana and Viola glabella, whose id is `entryId`. */
async function createListFixture() {
  const context = await createTestContext();
  const { database } = context;
  const { id: listId } = await createPlantList(database, { name: 'Ridge Walk' });
  await createTestListPlant(database, listId, { scientificName: 'Rosa nutkana' });
  const entry = await createTestListPlant(database, listId, { scientificName: 'Viola glabella' });

  async function getPlantNames(overrides = {}) {
    const filter = { listId, searchText: '', sortOrder: 'name', ...overrides };
    const plants = await getListPlantPage(database, { limit: 60, offset: 0 }, filter);
    return plants.map((plant) => plant.scientificName);
  }
  return { context, database, listId, entryId: entry.id, getPlantNames };
}

test('a labelled picture makes its plant seen', async () => {
  const { context, listId, entryId, getPlantNames } = await createListFixture();

  await createTestPicture(context, { listId, entryId });

  expect(await getPlantNames({ checklistFilter: 'seen' })).toEqual(['Viola glabella']);
  expect(await getPlantNames({ checklistFilter: 'notYet' })).toEqual(['Rosa nutkana']);
});

test('a sighting makes its plant seen', async () => {
  const { database, listId, entryId, getPlantNames } = await createListFixture();

  await createTestMarker(database, listId, { kind: 'sighting', entryId });

  expect(await getPlantNames({ checklistFilter: 'seen' })).toEqual(['Viola glabella']);
});

test('date order puts plants without pictures last', async () => {
  const { context, listId, entryId, getPlantNames } = await createListFixture();

  await createTestPicture(context, { listId, entryId });

  expect(await getPlantNames({ sortOrder: 'date' })).toEqual(['Viola glabella', 'Rosa nutkana']);
});

test('name order follows a rename', async () => {
  const { database, entryId, getPlantNames } = await createListFixture();

  await updateEntry(database, entryId, { scientificName: 'Asarum caudatum' });

  expect(await getPlantNames()).toEqual(['Asarum caudatum', 'Rosa nutkana']);
});

test('a list suggests only its own plants, also when the text matches another entry', async () => {
  const { database, getPlantNames } = await createListFixture();
  await findOrCreateEntry(database, { scientificName: 'Vigla maritima' });

  expect(await getPlantNames({ searchText: 'vigla' })).toEqual(['Viola glabella']);
});

test('removal moves pictures to Unassigned with their label, and markers keep their plant', async () => {
  const { context, database, listId, entryId } = await createListFixture();
  await createTestPicture(context, { listId, entryId });
  await createTestMarker(database, listId, { kind: 'sighting', entryId });

  await removeListPlant(database, { listId, entryId });

  expect(await getEntryUsages(database, entryId)).toMatchObject([
    { listName: 'Ridge Walk', kind: 'markersOnly', pictureCount: 0, markerCount: 1 },
    { listName: 'Unassigned', pictureCount: 1 },
  ]);
});

test('the pages of the plant choice continue from the list into the dictionary', async () => {
  const { database, listId } = await createListFixture();
  await findOrCreateEntry(database, { scientificName: 'Acer glabrum' });
  await findOrCreateEntry(database, { scientificName: 'Salix lucida' });
  const filter = { listId, searchText: '' };

  const plants = [
    ...(await getPlantChoicePage(database, { limit: 1, offset: 0 }, filter)),
    ...(await getPlantChoicePage(database, { limit: 2, offset: 1 }, filter)),
    ...(await getPlantChoicePage(database, { limit: 2, offset: 3 }, filter)),
  ];

  expect(plants.map((plant) => plant.scientificName)).toEqual([
    'Rosa nutkana',
    'Viola glabella',
    'Acer glabrum',
    'Salix lucida',
  ]);
});
