import { normalizeScientificName } from '@/systems/import/ScientificNames';

const CASES = [
  ['an author', 'Quercus alba L.', 'Quercus alba'],
  ['a basionym author and a year', 'Picea glauca (Moench) Voss, 1907', 'Picea glauca'],
  ['an author before a rank', 'Acer negundo L. var. negundo', 'Acer negundo var. negundo'],
  ['ssp.', 'Alnus incana (L.) Moench ssp. rugosa (Du Roi) Clausen', 'Alnus incana subsp. rugosa'],
  ['a rank without its dot', 'Alnus incana subsp rugosa', 'Alnus incana subsp. rugosa'],
  [
    'two ranks',
    'Poa alpina subsp. alpina var. vivipara L.',
    'Poa alpina subsp. alpina var. vivipara',
  ],
  ['f. as filius', 'Nepenthes rajah Hook. f.', 'Nepenthes rajah'],
  ['f. as filius before ex', 'Primula rosea Hook. f. ex Royle', 'Primula rosea'],
  ['f. as forma', 'Cornus florida L. f. rubra Rehder', 'Cornus florida f. rubra'],
  ['an author particle after a genus', 'Eragrostis von Wolf', 'Eragrostis'],
  ['an author particle after an epithet', 'Oenothera gigas de Vries', 'Oenothera gigas'],
  [
    'an author with an apostrophe',
    "Pelargonium zonale (L.) L'Hér. ex d'Urv.",
    'Pelargonium zonale',
  ],
  ['a misapplication note', 'Carex rosea auct. non Willd.', 'Carex rosea'],
  ['a spelling note', 'Carex rosea Willd., orth. var.', 'Carex rosea'],
  [
    'bracketed parents',
    'Viola ×bernardii Greene (pro sp.) [pedatifida × sororia]',
    'Viola × bernardii',
  ],
  ['a letter as hybrid sign', 'Mentha X piperita L.', 'Mentha × piperita'],
  ['a hybrid genus', '×Fatshedera lizei Guillaumin', '× Fatshedera lizei'],
  ['a hybrid formula', 'Salix alba L. x S. euxina Belyaeva', 'Salix alba × S. euxina'],
  ['a cultivar', 'Acer palmatum Thunb. ‘Crimson Queen’', "Acer palmatum 'Crimson Queen'"],
  ['an apostrophe in a cultivar', "Nepeta 'Walker's Low'", "Nepeta 'Walker's Low'"],
  ['aff.', 'Carex aff. rosea Willd.', 'Carex aff. rosea'],
  ['cf without its dot', 'Carex cf rosea', 'Carex cf. rosea'],
  ['a numbered unnamed species', 'Carex sp. 2', 'Carex sp. 2'],
  ['sp. nov.', 'Carex rosea sp. nov.', 'Carex rosea'],
  ['a section', 'Carex sect. Ovales Kunth', 'Carex sect. Ovales'],
  ['two alternative epithets', 'Carex rosea / radiata', 'Carex rosea / radiata'],
  ['a trinomial without a rank', 'Oxalis pes-caprae  pleniflora', 'Oxalis pes-caprae pleniflora'],
  ['a rank without its space', 'Abies alba var.pendula Carrière', 'Abies alba var. pendula'],
  ['a capitalised rank', 'Abies alba Var. pendula', 'Abies alba var. pendula'],
  ['a capitalised variety', 'Acer glabrum var. Douglasii Dippel', 'Acer glabrum var. douglasii'],
  ['filius before another author', 'Poa foliosa Hook. f. Cheeseman', 'Poa foliosa'],
  ['a hybrid cultivar', "Kalanchoe x 'Fernleaf'", "Kalanchoe × 'Fernleaf'"],
  ['an apostrophe in an epithet', "Crataegus o'kennonii Phipps", "Crataegus o'kennonii"],
  ['a cultivar group', 'Brassica oleracea L. Capitata Group', 'Brassica oleracea Capitata Group'],
  ['an unabbreviated note', 'Iris germanica nomen nudum', 'Iris germanica'],
  ['a question mark before the epithet', 'Canna ? indica', 'Canna indica'],
  ['a number without its space', 'Carex sp2', 'Carex sp. 2'],
  ['a numbered field name', 'Unknown grass 2', 'Unknown grass 2'],
  ['lower case', 'acer rubrum l.', 'Acer rubrum'],
  ['upper case', 'ACER RUBRUM', 'Acer rubrum'],
  ['a name in another script', 'Клён красный', 'Клён красный'],
];

test.each(CASES)('normalizes %s', (_description, name, expectedName) => {
  expect(normalizeScientificName(name)).toBe(expectedName);
});

test('a normalized name is unchanged', () => {
  const normalizedNames = CASES.map(([, , expectedName]) => expectedName);

  expect(normalizedNames.map(normalizeScientificName)).toEqual(normalizedNames);
});
