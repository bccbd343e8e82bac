import { formatBearing, formatDistance } from '@/utils/formatLocation';

test.each([
  [240.4, 'metres', '240 m'],
  [999.6, 'metres', '1.0 km'],
  [1_280_400, 'metres', '1,280 km'],
  [100, 'feet', '328 ft'],
  [4000, 'feet', '2.5 mi'],
])('%d m in %s reads "%s"', (distanceM, unit, expectedText) => {
  expect(formatDistance(distanceM, unit)).toBe(expectedText);
});

test.each([
  [42, 'North-east, 42°'],
  [270, 'West, 270°'],
  [359.7, 'North, 0°'],
])('a bearing of %d reads "%s"', (bearingDegrees, expectedText) => {
  expect(formatBearing(bearingDegrees)).toBe(expectedText);
});
