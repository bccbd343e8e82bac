import { createTestContext, createTestDatabase, launchSystems } from 'test/helpers/testDevice';
import { createTestPicture } from 'test/helpers/testRecords';
import { NewerDatabaseError } from '@/systems/database/Migrations';
import { getLibraryCounts } from '@/systems/lists/PlantListQueries';
import { createPlantList, insertPlantList } from '@/systems/lists/PlantLists';

test('a rejected transaction is rolled back', async () => {
  const database = await createTestDatabase();

  const result = database.runTransaction(async (transaction) => {
    await insertPlantList(transaction, { name: 'Ridge Walk' });
    throw new Error('injected failure');
  });

  await expect(result).rejects.toThrow('injected failure');
  expect(await getLibraryCounts(database)).toMatchObject({ listCount: 0 });
});

test('a read during a transaction does not see its uncommitted rows', async () => {
  const database = await createTestDatabase();
  let concurrentRead = null;

  const result = database.runTransaction(async (transaction) => {
    await insertPlantList(transaction, { name: 'Ridge Walk' });
    concurrentRead = getLibraryCounts(database);
    throw new Error('injected failure');
  });

  await expect(result).rejects.toThrow('injected failure');
  expect(await concurrentRead).toMatchObject({ listCount: 0 });
});

test('a commit reports the tables that its triggers changed', async () => {
  const context = await createTestContext();
  const listener = jest.fn();
  context.database.subscribeToCommits(listener);

  await createTestPicture(context);

  expect(listener.mock.calls).toEqual([[['pictures', 'plantLists']]]);
});

test('committed rows are present after a relaunch', async () => {
  const context = await createTestContext();
  await createPlantList(context.database, { name: 'Ridge Walk' });

  const { database } = await launchSystems(context);

  expect(await database.selectRows('SELECT name FROM plantLists ORDER BY name')).toEqual([
    { name: 'Ridge Walk' },
    { name: 'Unassigned' },
  ]);
});

test('a database from a newer version is refused unchanged', async () => {
  const context = await createTestContext();
  await context.database.selectRows('PRAGMA user_version = 99');
  const expectedSnapshot = context.host.databaseFile.exportSnapshot();

  await expect(launchSystems(context)).rejects.toThrow(NewerDatabaseError);

  expect(Buffer.compare(context.host.databaseFile.exportSnapshot(), expectedSnapshot)).toBe(0);
});

test('the schema rejects a latitude above 90', async () => {
  const context = await createTestContext();

  await expect(createTestPicture(context, { lat: 90.1, lon: 0 })).rejects.toThrow(
    /CHECK constraint/
  );
});
