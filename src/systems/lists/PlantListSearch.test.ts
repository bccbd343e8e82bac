import { filterPlantLists } from '@/systems/lists/PlantListSearch';

const LISTS = [
  { name: 'Ridge Walk', place: 'Côte d’Or' },
  { name: 'Back Garden (100%)', place: null },
];

test.each([
  ['', ['Ridge Walk', 'Back Garden (100%)']],
  ['COTE walk', ['Ridge Walk']],
  ['%', ['Back Garden (100%)']],
  ['null', []],
])('searchText %j matches %j', (searchText, expectedNames) => {
  expect(filterPlantLists(LISTS, searchText).map((list) => list.name)).toEqual(expectedNames);
});
