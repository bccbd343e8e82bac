import { clampTranslation, NO_ZOOM, scaleAtPoint } from '@/features/pictures/detail/zoomGeometry';

const BOUNDS = { viewport: { width: 400, height: 400 }, aspectRatio: 2 };

test('scaling keeps the focal point in place', () => {
  expect(scaleAtPoint(NO_ZOOM, 2, { x: 100, y: 200 }, BOUNDS)).toEqual({ x: 100, y: 0, scale: 2 });
});

test('scaling below 1 centres the whole picture', () => {
  const zoom = { x: 100, y: 0, scale: 2 };

  expect(scaleAtPoint(zoom, 0.1, { x: 0, y: 0 }, BOUNDS)).toEqual({ x: 0, y: 0, scale: 1 });
});

test('the scale is limited to 6', () => {
  expect(scaleAtPoint(NO_ZOOM, 50, { x: 200, y: 200 }, BOUNDS).scale).toBe(6);
});

test('panning stops at the edges of the picture', () => {
  expect(clampTranslation({ x: 900, y: -900, scale: 3 }, BOUNDS)).toEqual({
    x: 400,
    y: -100,
    scale: 3,
  });
});
