import { getPrefixEditDistance } from '@/utils/getPrefixEditDistance';

test.each([
  ['vio', 'viola', 0],
  ['vola', 'viola', 1],
  ['viiola', 'viola', 1],
  ['fiola', 'viola', 1],
  ['ivola', 'viola', 1],
  ['fushia', 'fuchsia', 2],
  ['rosa', '', 4],
])('the distance from %j to a prefix of %j is %i', (word, text, expectedDistance) => {
  expect(getPrefixEditDistance(word, text)).toBe(expectedDistance);
});
