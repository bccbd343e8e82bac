import { parseCoordinate, splitCoordinatePair } from '@/systems/markers/CoordinateParser';

test.each([
  ['45.7163', 'lat', 45.7163],
  [' 45,7163 ', 'lat', 45.7163],
  ['−121.7', 'lon', -121.7],
  ['-.5', 'lon', -0.5],
  ['33.5s', 'lat', -33.5],
  ['W 121.5°', 'lon', -121.5],
  ['45°30\'36"N', 'lat', 45.51],
  ['45° 30’ 36” S', 'lat', -45.51],
  ['45 30 36', 'lat', 45.51],
  ["N45° 30,6'", 'lat', 45.51],
  ['-0 30', 'lon', -0.5],
])('reads %s as a %s of %d', (text, axis, expectedDegrees) => {
  expect(parseCoordinate(text, axis)).toBeCloseTo(expectedDegrees, 9);
});

test.each([
  '',
  '-',
  'north',
  '1e1',
  '45.7.1',
  '45 60',
  '45.5 30',
  '45°30"',
  '-45 N',
  'N45S',
  '45 E',
])('rejects "%s" as a latitude', (text) => {
  expect(parseCoordinate(text, 'lat')).toBeNull();
});

test.each([
  ['45.7163, -121.7017', '45.7163', '-121.7017'],
  ['(45.7,12.5)', '45.7', '12.5'],
  ['45,7163; 12,5', '45,7163', '12,5'],
  ['45,7163,-121,7017', '45,7163', '-121,7017'],
  ['45.7\t12.5\n', '45.7', '12.5'],
  ['45°42\'58.7"N 121°42\'06.1"W', '45°42\'58.7"N', '121°42\'06.1"W'],
  ['N 45 42.978 W 121 42.102', 'N 45 42.978', 'W 121 42.102'],
  ['121.7 W, 45.7 N', '45.7 N', '121.7 W'],
])('splits the pair %j', (text, lat, lon) => {
  expect(splitCoordinatePair(text)).toEqual({ lat, lon });
});

test.each(['45,7163', '45 30', '45 30 75', '45,7,8', '45.7 N 12.5 S'])(
  'does not split "%s"',
  (text) => {
    expect(splitCoordinatePair(text)).toBeNull();
  }
);
