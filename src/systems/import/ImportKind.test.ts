import { createZipBytes, writeImportFile } from 'test/helpers/importFiles';
import { createTestDevice } from 'test/helpers/testDevice';
import { detectImportKind } from '@/systems/import/ImportKind';

function detectKind(contents, requestedKind) {
  const { services } = createTestDevice();
  return detectImportKind(services, writeImportFile(services, contents), requestedKind);
}

test.each([
  ['scientific_name,notes', undefined, 'csv'],
  ['scientific_name,notes', 'shared', 'csv'],
  ['scientific_name,notes', 'herbarium', 'herbarium'],
  ['nom,famille', 'herbarium', 'csv'],
  ['scientificName,decimalLatitude', undefined, 'herbarium'],
  ['scientificName,decimalLatitude', 'csv', 'csv'],
  ['occurrenceID,scientificName', 'csv', 'herbarium'],
])('the header %s, requested as %s, is %s', async (header, requestedKind, expectedKind) => {
  expect(await detectKind(`${header}\na,b`, requestedKind)).toBe(expectedKind);
});

test.each([
  ['Ridge Walk/list.json', 'shared'],
  ['occurrences.csv', 'herbarium'],
  ['garden.csv', 'csv'],
])('a zip with %s, requested as csv, is %s', async (entryName, expectedKind) => {
  const zip = await createZipBytes({ [entryName]: 'scientific_name' });

  expect(await detectKind(zip, 'csv')).toBe(expectedKind);
});

test('refuses a backup', async () => {
  const zip = await createZipBytes({ 'backup.json': '{}' });

  await expect(detectKind(zip, 'shared')).rejects.toMatchObject({ reason: 'backup' });
});
