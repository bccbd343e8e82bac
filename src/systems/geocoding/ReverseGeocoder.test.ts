import { reverseGeocode } from '@/systems/geocoding/ReverseGeocoder';

test.each([
  ['within 10 km', 45.7163, -121.7017, 'Near Carson, Washington'],
  ['within 100 km', 46.786, -121.735, '41 km E of Eatonville, Washington'],
  ['beyond 100 km', 0, -63, null],
  ['in a country without regions', 1.3138, 103.8159, 'Near Tanglin'],
  ['near a name with diacritics', 69.677, 18.977, 'Near Tromsø, Troms'],
  ['on the antimeridian', -16.8, -180, '71 km E of Savusavu, Northern'],
  ['across the antimeridian from its place', 66.3, 179.9, '44 km W of Egvekinot, Chukotka'],
  ['at the pole', 90, 0, null],
])('labels a point %s', async (_description, lat, lon, expectedLabel) => {
  expect(await reverseGeocode(lat, lon)).toBe(expectedLabel);
});

test.each([
  [91, 0],
  [0, Number.POSITIVE_INFINITY],
  [Number.NaN, 0],
])('rejects the coordinates %d, %d', async (lat, lon) => {
  await expect(reverseGeocode(lat, lon)).rejects.toThrow(RangeError);
});
