import { createFileStem, formatDecimal } from '@/systems/export/ExportText';

test.each([
  ['Ridge Walk', 'Ridge Walk'],
  ['Forêt d’Orléans (été)', 'Forêt d’Orléans (été)'],
  ['../../a/b\\c: 100%?', 'a b c 100'],
  ['🌿', 'Plant list'],
  ['NUL', 'Plant list'],
  ['森'.repeat(80), '森'.repeat(56)],
])('the file stem of %s is %s', (listName, expectedStem) => {
  expect(createFileStem(listName)).toBe(expectedStem);
});

test.each([
  [0, '0'],
  [100, '100'],
  [-121.7017, '-121.7017'],
  [1e-7, '0.0000001'],
  [1e21, '1000000000000000000000'],
])('%d is formatted as %s', (value, expectedText) => {
  expect(formatDecimal(value)).toBe(expectedText);
});
