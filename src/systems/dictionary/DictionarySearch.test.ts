import fc from 'fast-check';
import { createTestDatabase } from 'test/helpers/testDevice';
import type { Database } from '@/systems/database/Database';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { getEntryPage } from '@/systems/dictionary/DictionarySearch';

const FIRST_PAGE = { limit: 60, offset: 0 };
const ENTRIES = [
  { scientificName: 'Aquilegia formosa', commonNames: ['western columbine'], bloomMonths: [5, 11] },
  { scientificName: 'Aquilegia flavescens', family: 'Ranunculaceae', bloomMonths: [1] },
  { scientificName: 'Cistus albidus', commonNames: ['rock rose'] },
  { scientificName: 'Fragaria vesca', commonNames: ['markjordbær'], family: 'Rosaceae' },
  { scientificName: 'Hypericum perforatum', commonNames: ["St. John's wort"] },
  { scientificName: 'Isoëtes bolanderi' },
  { scientificName: 'Linaria vulgaris', commonNames: ['butter and eggs'] },
  { scientificName: 'Lunaria annua', commonNames: ['100% "honesty"'] },
  { scientificName: 'Mentha × piperita' },
  { scientificName: 'Metrosideros polymorpha', commonNames: ['ʻōhiʻa'] },
  { scientificName: 'Rosa nutkana' },
  { scientificName: 'Rudbeckia hirta', commonNames: ['black-eyed Susan'] },
  { scientificName: 'Solanum lycopersicum', commonNames: ["pomme d'amour", 'Помидор'] },
];

let database: Database;

beforeAll(async () => {
  database = await createTestDatabase();
  for (const entry of ENTRIES) {
    await findOrCreateEntry(database, entry);
  }
});

async function findNames(filter, { isSuggestion = false } = {}) {
  const rows = await getEntryPage(database, FIRST_PAGE, filter);
  return rows.filter((row) => row.isSuggestion === isSuggestion).map((row) => row.scientificName);
}

test.each([
  ['aqu for', ['Aquilegia formosa']],
  ['FORMOSA  aqu', ['Aquilegia formosa']],
  ['colum', ['Aquilegia formosa']],
  ['ranunc', ['Aquilegia flavescens']],
  ['isoetes', ['Isoëtes bolanderi']],
  ['Isoe\u0308tes', ['Isoëtes bolanderi']],
  ['markjordbaer', ['Fragaria vesca']],
  ['ohia', ['Metrosideros polymorpha']],
  ['помид', ['Solanum lycopersicum']],
  ['amour', ['Solanum lycopersicum']],
  ['st johns', ['Hypericum perforatum']],
  ['John’s', ['Hypericum perforatum']],
  ['black-ey', ['Rudbeckia hirta']],
  ['eyed', ['Rudbeckia hirta']],
  ['blackeyed', ['Rudbeckia hirta']],
  ['mentha x pip', ['Mentha × piperita']],
  ['×piperita', ['Mentha × piperita']],
  ['×', ['Mentha × piperita']],
  ['AND', ['Linaria vulgaris']],
  ['"honesty', ['Lunaria annua']],
  ['"', ['Lunaria annua']],
  ['%', ['Lunaria annua']],
  ['aqu\0for', ['Aquilegia formosa']],
  ['*', []],
  ['rosa OR mentha', []],
  ['legia', []],
])('%j matches %j', async (searchText, expectedNames) => {
  expect(await findNames({ searchText })).toEqual(expectedNames);
});

test.each(['', '  ', '\0'])('the blank text %j matches every entry', async (searchText) => {
  expect(await findNames({ searchText })).toHaveLength(13);
});

test('a genus ranks above another name, which ranks above a family', async () => {
  expect(await findNames({ searchText: 'ros' })).toEqual([
    'Rosa nutkana',
    'Cistus albidus',
    'Fragaria vesca',
  ]);
});

test.each([
  ['aquilega', ['Aquilegia flavescens', 'Aquilegia formosa']],
  ['aquilega for', ['Aquilegia formosa']],
  ['akwileg', ['Aquilegia flavescens', 'Aquilegia formosa']],
  ['rudbekia hrita', ['Rudbeckia hirta']],
  ['sistus', ['Cistus albidus']],
  ['lunarya', ['Lunaria annua', 'Linaria vulgaris']],
  ['quercus', []],
])('%j suggests %j', async (searchText, expectedNames) => {
  expect(await findNames({ searchText }, { isSuggestion: true })).toEqual(expectedNames);
});

test('pages of 1 row have the order of one long page', async () => {
  const pages = await Promise.all(
    [0, 1, 2].map((offset) => getEntryPage(database, { limit: 1, offset }, { searchText: 'ros' }))
  );

  expect(pages.flat().map((row) => row.scientificName)).toEqual([
    'Rosa nutkana',
    'Cistus albidus',
    'Fragaria vesca',
  ]);
});

test('the page after the last match has no suggestions', async () => {
  expect(await getEntryPage(database, { limit: 1, offset: 1 }, { searchText: 'lunaria' })).toEqual(
    []
  );
});

test('bloomMonth 1 does not match month 11', async () => {
  expect(await findNames({ searchText: '', bloomMonth: 1 })).toEqual(['Aquilegia flavescens']);
});

test('arbitrary text never causes a query error', async () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }));
  await fc.assert(
    fc.asyncProperty(texts, async (searchText) => {
      await expect(findNames({ searchText })).resolves.toBeDefined();
    })
  );
});
