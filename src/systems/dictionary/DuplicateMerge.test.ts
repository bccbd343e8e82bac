import { createTestContext } from 'test/helpers/testDevice';
import { createTestListPlant, createTestMarker, createTestPicture } from 'test/helpers/testRecords';
import { getEntry } from '@/systems/dictionary/DictionaryEntries';
import { MergedTextTooLongError, mergeDuplicateEntry } from '@/systems/dictionary/DuplicateMerge';
import { getListPlantDetails } from '@/systems/lists/ListPlantQueries';
import { addListPlant, setFirstObservedAt, updateListPlantNotes } from '@/systems/lists/ListPlants';
import { getPlantListDetails } from '@/systems/lists/PlantListQueries';
import { createPlantList } from '@/systems/lists/PlantLists';

/** Two entries in one list. `runMerge` renames the duplicate onto the target with `fields`. */
async function createMergeFixture() {
  const context = await createTestContext();
  const { database } = context;
  const { id: listId } = await createPlantList(database, { name: 'Ridge Walk' });
  const { id: targetId } = await createTestListPlant(database, listId, {
    scientificName: 'Erythranthe guttata',
    commonNames: ['seep monkeyflower'],
    family: 'Phrymaceae',
    description: 'Yellow flowers.',
    habitat: 'Seeps',
    bloomMonths: [6, 7],
  });
  const { id: entryId } = await createTestListPlant(database, listId, {
    scientificName: 'Mimulus guttatus',
  });

  function runMerge(fields = {}) {
    const input = { scientificName: 'erythranthe guttata', ...fields };
    return mergeDuplicateEntry(database, { entryId, input }, targetId);
  }
  return { context, database, listId, targetId, entryId, runMerge };
}

test('the text, names and months of both entries are kept', async () => {
  const { database, targetId, runMerge } = await createMergeFixture();

  await runMerge({
    commonNames: ['Seep monkeyflower', 'yellow monkeyflower'],
    family: 'Scrophulariaceae',
    description: 'Red spots in the throat.',
    habitat: 'Stream banks',
    bloomMonths: [5, 6],
  });

  expect(await getEntry(database, targetId)).toMatchObject({
    scientificName: 'Erythranthe guttata',
    commonNames: ['seep monkeyflower', 'yellow monkeyflower'],
    family: 'Phrymaceae',
    description: 'Yellow flowers.\n\nRed spots in the throat.\n\nAlso placed in Scrophulariaceae.',
    habitat: 'Seeps\n\nStream banks',
    bloomMonths: [5, 6, 7],
  });
});

test('identical text is not repeated', async () => {
  const { database, targetId, runMerge } = await createMergeFixture();

  await runMerge({ family: 'phrymaceae', description: 'Yellow flowers.' });

  expect(await getEntry(database, targetId)).toMatchObject({ description: 'Yellow flowers.' });
});

test('pictures and markers move to the target and the duplicate is deleted', async () => {
  const { context, database, listId, targetId, entryId, runMerge } = await createMergeFixture();
  await createTestPicture(context, { listId, entryId });
  await createTestPicture(context, { listId, entryId: targetId });
  await createTestPicture(context, { entryId });
  await createTestMarker(database, listId, { kind: 'sighting', entryId });

  await runMerge();

  expect(await getListPlantDetails(database, listId, targetId)).toMatchObject({
    pictureCount: 2,
    markerCount: 1,
  });
  expect(await getPlantListDetails(database, listId)).toMatchObject({
    plantCount: 1,
    seenPlantCount: 1,
  });
  expect(await getEntry(database, entryId)).toBeNull();
});

test('a list with both plants keeps both notes and the earlier observation', async () => {
  const { database, listId, targetId, entryId, runMerge } = await createMergeFixture();
  await updateListPlantNotes(database, { listId, entryId: targetId }, { notes: 'By the bridge.' });
  await updateListPlantNotes(database, { listId, entryId }, { notes: 'At the spring.' });
  await setFirstObservedAt(database, { listId, entryId: targetId }, 2000);
  await setFirstObservedAt(database, { listId, entryId }, 1000);

  await runMerge();

  expect(await getListPlantDetails(database, listId, targetId)).toMatchObject({
    notes: 'By the bridge.\n\nAt the spring.',
    firstObservedAt: 1000,
  });
});

test('a list with only the duplicate gets the target with its notes', async () => {
  const { database, targetId, entryId, runMerge } = await createMergeFixture();
  const { id: listId } = await createPlantList(database, { name: 'Garden' });
  await addListPlant(database, listId, entryId);
  await updateListPlantNotes(database, { listId, entryId }, { notes: 'In the pond.' });

  await runMerge();

  expect(await getListPlantDetails(database, listId, targetId)).toMatchObject({
    notes: 'In the pond.',
    firstObservedAt: null,
  });
});

test('notes that would exceed the length limit refuse the whole merge', async () => {
  const { database, listId, targetId, entryId, runMerge } = await createMergeFixture();
  await updateListPlantNotes(database, { listId, entryId: targetId }, { notes: 'a' });
  await updateListPlantNotes(database, { listId, entryId }, { notes: 'b'.repeat(100_000) });

  await expect(runMerge({ habitat: 'Ditches' })).rejects.toThrow(MergedTextTooLongError);

  expect(await getEntry(database, targetId)).toMatchObject({ habitat: 'Seeps' });
  expect(await getPlantListDetails(database, listId)).toMatchObject({ plantCount: 2 });
});
