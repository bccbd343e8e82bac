import { createTestDatabase } from 'test/helpers/testDevice';
import type { Database } from '@/systems/database/Database';
import { findOrCreateEntry, getEntry } from '@/systems/dictionary/DictionaryEntries';
import { dictionaryEntrySchema } from '@/systems/dictionary/DictionaryEntrySchema';
import { getEntryPage } from '@/systems/dictionary/DictionarySearch';
import { mergeImportedEntries } from '@/systems/dictionary/EntryMerge';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function importEntries(inputs) {
  const entries = inputs.map((input) => dictionaryEntrySchema.parse(input));
  return database.runTransaction((transaction) =>
    mergeImportedEntries(transaction, entries, 'csv')
  );
}

test('a new name is inserted with the given source', async () => {
  const entryIds = await importEntries([{ scientificName: 'Rosa nutkana' }]);

  expect(await getEntry(database, entryIds.get('rosa nutkana'))).toMatchObject({
    scientificName: 'Rosa nutkana',
    source: 'csv',
  });
});

test('a known entry gains common names and empty fields, and keeps its text', async () => {
  const { id } = await findOrCreateEntry(database, {
    scientificName: 'Rosa nutkana',
    commonNames: ['Nootka rose'],
    description: 'Pink flowers.',
  });

  await importEntries([
    {
      scientificName: 'ROSA  NUTKANA',
      commonNames: ['nootka rose', 'bristly rose'],
      family: 'Rosaceae',
      description: 'A shrub.',
      bloomMonths: [6, 5],
    },
  ]);

  expect(await getEntry(database, id)).toMatchObject({
    scientificName: 'Rosa nutkana',
    commonNames: ['Nootka rose', 'bristly rose'],
    family: 'Rosaceae',
    description: 'Pink flowers.',
    bloomMonths: [5, 6],
    source: 'user',
  });
});

test('names that repeat in the input merge into one entry', async () => {
  const entryIds = await importEntries([
    { scientificName: 'Mentha × piperita', commonNames: ['peppermint'] },
    { scientificName: 'mentha ×piperita', commonNames: ['Peppermint', 'mint'], habitat: 'Ditches' },
  ]);

  expect([...entryIds.keys()]).toEqual(['mentha × piperita']);
  expect(await getEntry(database, entryIds.get('mentha × piperita'))).toMatchObject({
    commonNames: ['peppermint', 'mint'],
    habitat: 'Ditches',
  });
});

test('an import that adds nothing writes nothing', async () => {
  await findOrCreateEntry(database, { scientificName: 'Rosa nutkana', family: 'Rosaceae' });
  const onCommit = jest.fn();
  database.subscribeToCommits(onCommit);

  await importEntries([{ scientificName: 'Rosa nutkana', family: 'Other' }]);

  expect(onCommit).toHaveBeenCalledWith([]);
});

test('merged common names are searchable beyond the first batch', async () => {
  const inputs = Array.from({ length: 501 }, (_, index) => ({ scientificName: `Carex ${index}` }));
  await importEntries(inputs);

  await importEntries(inputs.map((input) => ({ ...input, commonNames: ['sedge'] })));

  const page = { limit: 1000, offset: 0 };
  expect(await getEntryPage(database, page, { searchText: 'sedge' })).toHaveLength(501);
});
