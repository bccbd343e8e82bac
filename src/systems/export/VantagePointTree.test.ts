import fc from 'fast-check';
import { buildVantagePointTree, hasPointWithin } from '@/systems/export/VantagePointTree';
import { getDistanceM } from '@/utils/geodesy';

/** Points in a square of about 3 km that straddles the antimeridian. */
const pointArbitrary = fc
  .tuple(fc.integer({ min: -150, max: 150 }), fc.integer({ min: -150, max: 150 }))
  .map(([north, east]) => ({ lat: north / 1e4, lon: (east > 0 ? -180 : 180) + east / 1e4 }));

test('a lookup agrees with a comparison against every point', () => {
  const pointsArbitrary = fc.array(pointArbitrary, { maxLength: 80, size: 'max' });
  const property = fc.property(pointsArbitrary, pointArbitrary, (points, location) => {
    const expectedResult = points.some((point) => getDistanceM(point, location) <= 250);

    expect(hasPointWithin(buildVantagePointTree(points), location, 250)).toBe(expectedResult);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
