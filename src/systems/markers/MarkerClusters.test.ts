import fc from 'fast-check';
import { fitCamera } from '@/systems/markers/MapProjection';
import {
  clusterMarkers,
  getExpansionCamera,
  projectMarkers,
} from '@/systems/markers/MarkerClusters';

const SIZE = { width: 390, height: 800 };

function createPoints(...coordinates) {
  return projectMarkers(coordinates.map(([lat, lon], index) => ({ id: String(index), lat, lon })));
}

function getMemberCounts(points, camera) {
  return clusterMarkers(points, camera, SIZE).map((cluster) => cluster.members.length);
}

test.each([
  [10, [2]],
  [18, [1, 1]],
])('at zoom %d, markers 80 m apart form groups of %j', (zoom, expectedCounts) => {
  const points = createPoints([45, 7], [45, 7.001]);

  expect(getMemberCounts(points, { lat: 45, lon: 7, zoom })).toEqual(expectedCounts);
});

test('markers far outside the view are left out', () => {
  const points = createPoints([45, 7], [46, 7], [45, 8], [45, 6]);

  expect(getMemberCounts(points, { lat: 45, lon: 7, zoom: 12 })).toEqual([1]);
});

test('markers on both sides of the antimeridian join one cluster', () => {
  const points = createPoints([-16.8, 179.99], [-16.8, -179.99], [-16.8, 180]);

  expect(getMemberCounts(points, { lat: -16.8, lon: -179.9, zoom: 8 })).toEqual([3]);
});

test('the fitted camera takes the short way across the antimeridian', () => {
  const camera = fitCamera(createPoints([-16, 179], [-16, -177]), SIZE);

  expect(camera).toEqual({
    lat: expect.closeTo(-16),
    lon: expect.closeTo(-179),
    zoom: expect.closeTo(6.68),
  });
});

test('the expansion camera splits a cluster', () => {
  const points = createPoints([45, 7], [45, 7.001]);
  const [cluster] = clusterMarkers(points, { lat: 45, lon: 7, zoom: 10 }, SIZE);

  expect(getMemberCounts(points, getExpansionCamera(cluster, SIZE))).toEqual([1, 1]);
});

test.each([7, 7.00001])('markers at longitudes 7 and %d share one spot', (lon) => {
  const [cluster] = clusterMarkers(
    createPoints([45, 7], [45, lon]),
    { lat: 45, lon, zoom: 10 },
    SIZE
  );

  expect(getExpansionCamera(cluster, SIZE)).toBeNull();
});

test('the fitted view has each marker in exactly one cluster', () => {
  const createDegrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const coordinateLists = fc.array(fc.tuple(createDegrees(90), createDegrees(180)), {
    minLength: 1,
  });

  fc.assert(
    fc.property(coordinateLists, (coordinates) => {
      const points = createPoints(...coordinates);
      const clusters = clusterMarkers(points, fitCamera(points, SIZE), SIZE);
      const memberIds = clusters.flatMap(({ members }) => members.map(({ id }) => id));

      expect(memberIds.sort()).toEqual(points.map(({ id }) => id).sort());
    }),
    { numRuns: 2000 }
  );
});
