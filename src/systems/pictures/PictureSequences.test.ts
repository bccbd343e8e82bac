import { createTestDatabase } from 'test/helpers/testDevice';
import { insertTestPictures } from 'test/helpers/testPictures';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { createPlantList } from '@/systems/lists/PlantLists';
import { getSectionedPicturePage } from '@/systems/pictures/PictureSections';
import { getSequenceIndex, getSequencePage } from '@/systems/pictures/PictureSequences';
import { labelPictures } from '@/systems/pictures/Pictures';

const FIRST_PAGE = { limit: 60, offset: 0 };
const BY_PLANT = { filter: {}, sortOrder: 'name' };
const BY_DATE = { filter: {}, sortOrder: 'date' };

async function insertLabelledPictures(database, scientificName, pictureCount, fields) {
  const entry = await findOrCreateEntry(database, { scientificName });
  await labelPictures(database, await insertTestPictures(database, pictureCount, fields), entry.id);
}

/** The list has 2 unlabelled pictures, 2 of Viola and 1 of Acer. Unassigned has 1 of Viola. */
async function createLibrary() {
  const database = await createTestDatabase();
  const { id: listId } = await createPlantList(database, { name: 'Ridge Walk' });
  await insertTestPictures(database, 2, { listId });
  await insertLabelledPictures(database, 'Viola', 2, { listId });
  await insertLabelledPictures(database, 'Acer', 1, { listId });
  await insertLabelledPictures(database, 'Viola', 1, {});
  return { database, listId };
}

test('name order is by plant, then newest first, with unlabelled pictures last', async () => {
  const { database, listId } = await createLibrary();

  const pictures = await getSequencePage(database, FIRST_PAGE, { ...BY_PLANT, filter: { listId } });

  expect(pictures.map((picture) => [picture.scientificName, picture.takenDay])).toEqual([
    ['Acer', '2020-06-30'],
    ['Viola', '2020-06-30'],
    ['Viola', '2020-06-29'],
    [null, '2020-06-30'],
    [null, '2020-06-29'],
  ]);
});

test.each([
  [3, ['Viola', null]],
  [4, [null, null]],
  [5, [null]],
  [6, []],
])('a page of 2 at offset %i in name order holds %j', async (offset, expectedNames) => {
  const { database } = await createLibrary();

  const pictures = await getSequencePage(database, { limit: 2, offset }, BY_PLANT);

  expect(pictures.map((picture) => picture.scientificName)).toEqual(expectedNames);
});

describe.each(['date', 'name'])('in %s order', (sortOrder) => {
  async function getPageIndexes(database, filter) {
    const sequence = { filter, sortOrder };
    const pictures = await getSequencePage(database, FIRST_PAGE, sequence);
    return Promise.all(pictures.map(({ id }) => getSequenceIndex(database, sequence, id)));
  }

  test('getSequenceIndex agrees with the page of all pictures', async () => {
    const { database } = await createLibrary();

    expect(await getPageIndexes(database, {})).toEqual([0, 1, 2, 3, 4, 5]);
  });

  test('getSequenceIndex agrees with the page of a list', async () => {
    const { database, listId } = await createLibrary();

    expect(await getPageIndexes(database, { listId })).toEqual([0, 1, 2, 3, 4]);
  });
});

test('plant sections count only the pictures that match the filter', async () => {
  const { database, listId } = await createLibrary();

  const pictures = await getSectionedPicturePage(database, FIRST_PAGE, {
    ...BY_PLANT,
    filter: { listId },
  });

  expect(pictures.map((picture) => picture.section.pictureCount)).toEqual([1, 2, 2, 2, 2]);
});

test('a day section counts its pictures on other pages', async () => {
  const { database } = await createLibrary();

  const [picture] = await getSectionedPicturePage(database, { limit: 1, offset: 0 }, BY_DATE);

  expect(picture.section).toEqual({ field: 'takenDay', pictureCount: 4 });
});

test('pictures taken at one instant group by the day at each UTC offset', async () => {
  const database = await createTestDatabase();
  const takenAt = Date.UTC(2020, 5, 30, 2);
  await insertTestPictures(database, 1, { takenAt, utcOffsetMinutes: 540 });
  await insertTestPictures(database, 1, { takenAt, utcOffsetMinutes: -420 });

  const pictures = await getSequencePage(database, FIRST_PAGE, BY_DATE);

  expect(pictures.map((picture) => picture.takenDay)).toEqual(['2020-06-30', '2020-06-29']);
});
