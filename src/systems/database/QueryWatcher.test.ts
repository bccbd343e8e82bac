import { createTestDatabase } from 'test/helpers/testDevice';
import { watchQuery } from '@/systems/database/QueryWatcher';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { getLibraryCounts } from '@/systems/lists/PlantListQueries';
import { createPlantList } from '@/systems/lists/PlantLists';

async function recordListCounts(database, commitChange) {
  const listCounts = [];
  async function reloadResult(reader) {
    listCounts.push((await getLibraryCounts(reader)).listCount);
  }
  const watcher = watchQuery(database, reloadResult, console.error);
  await new Promise(watcher.enqueueRead);
  await commitChange();
  await new Promise(watcher.enqueueRead);
  return listCounts;
}

test('a query runs again after a commit to a table that it reads', async () => {
  const database = await createTestDatabase();

  const listCounts = await recordListCounts(database, () =>
    createPlantList(database, { name: 'Ridge Walk' })
  );

  expect(listCounts).toEqual([0, 1]);
});

test('a query does not run again after a commit to another table', async () => {
  const database = await createTestDatabase();

  const listCounts = await recordListCounts(database, () =>
    findOrCreateEntry(database, { scientificName: 'Rosa nutkana' })
  );

  expect(listCounts).toEqual([0]);
});
