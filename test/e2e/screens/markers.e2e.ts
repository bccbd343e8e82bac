import { expect } from '@playwright/test';
import { checkScreen } from '../checkScreen';
import { enterText, getVisibleText, openApp, pressButton, test } from '../fixtures';

const LONG_TITLE =
  'Wet ledge above the second switchback, behind the fallen cedar and the old cairn';

async function openMarkerView(page, query, listName = 'Ridge Walk') {
  await openApp(page, query);
  await pressButton(page, listName);
  await page.getByRole('radio', { name: /^Markers/ }).click();
}

test('Marker view', async ({ page }) => {
  await openMarkerView(page, '');
  await page
    .getByRole('img', { name: /\d markers/ })
    .first()
    .waitFor();
  await checkScreen(page, 'markers-list');
  await pressButton(page, /^Select$/);
  await page.getByRole('checkbox', { name: 'Seep below the spring' }).click();
  await checkScreen(page, 'markers-selection');
  await pressButton(page, 'Make public');
  await checkScreen(page, 'markers-make-public');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Back Garden');
  await page.getByRole('radio', { name: /^Markers/ }).click();
  await checkScreen(page, 'markers-empty');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Show map');
  await checkScreen(page, 'map-empty');
});

test('Marker Editor', async ({ page }) => {
  await openMarkerView(page, '');
  await pressButton(page, 'Add marker');
  await getVisibleText(page, /Near Carson, Washington/).waitFor();
  await checkScreen(page, 'marker-editor-new');
  await page.getByRole('radio', { name: 'Feature' }).click();
  await pressButton(page, 'Choose on the map');
  await page.getByRole('img', { name: /^Map$/ }).click({ position: { x: 120, y: 200 } });
  await checkScreen(page, 'marker-editor-map');
  await pressButton(page, 'Use this spot');
  await enterText(page, 'Latitude', '45.7178, -121.6995');
  await enterText(page, 'Title', LONG_TITLE);
  await pressButton(page, 'Save marker');
  await pressButton(page, LONG_TITLE);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await checkScreen(page, 'map-long-title');
  await page.getByRole('img', { name: 'Map of markers' }).click({ position: { x: 20, y: 80 } });
  await pressButton(page, '2 markers');
  await checkScreen(page, 'map-shared-spot');
  await pressButton(page, 'Seep below the spring');
  await pressButton(page, /^Edit$/);
  await page.getByRole('button', { name: 'Delete marker' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'marker-editor-saved');
});

test('Map and Find again, offline', async ({ page }) => {
  await openMarkerView(page, 'network=offline&mapsApps=all');
  await pressButton(page, 'Show map');
  await getVisibleText(page, /^Offline$/).waitFor();
  await checkScreen(page, 'map-offline');
  await pressButton(page, 'Seep below the spring');
  await checkScreen(page, 'map-card');
  await pressButton(page, 'Find again');
  await getVisibleText(page, 'North is up').waitFor();
  await checkScreen(page, 'find-again');
  await pressButton(page, 'Open in maps');
  await checkScreen(page, 'find-again-maps-apps');
});

test('Without location access or a Maps key', async ({ page }) => {
  await openMarkerView(page, 'location=denied&mapsKey=missing');
  await pressButton(page, 'Add marker');
  await page.getByRole('radio', { name: 'Feature' }).click();
  await enterText(page, 'Latitude', '95');
  await pressButton(page, 'Save marker');
  await checkScreen(page, 'marker-editor-errors');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Main trailhead');
  await checkScreen(page, 'map-no-key');
  await pressButton(page, 'Find again');
  await checkScreen(page, 'find-again-denied');
});

test('At the marker, and without GPS', async ({ page }) => {
  await openMarkerView(page, 'lat=45.71777&lon=-121.6995');
  await pressButton(page, 'Seep below the spring');
  await pressButton(page, 'Find again');
  await getVisibleText(page, /within GPS accuracy/).waitFor();
  await checkScreen(page, 'find-again-arrived');
  await openMarkerView(page, 'gps=none');
  await pressButton(page, 'Add marker');
  await checkScreen(page, 'marker-editor-locating');
  await pressButton(page, 'Close');
  await pressButton(page, 'Seep below the spring');
  await pressButton(page, 'Find again');
  await checkScreen(page, 'find-again-searching');
});

test('Markers of a plant', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Ridge Walk');
  await pressButton(page, 'Aquilegia formosa');
  await pressButton(page, 'Add marker');
  await getVisibleText(page, /GPS ±6 m/).waitFor();
  await pressButton(page, 'Save marker');
  await page.getByRole('button', { name: 'Plant sighting' }).waitFor();
  await checkScreen(page, 'markers-of-plant');
});

test('A list of 5,000 markers', async ({ page }) => {
  await openMarkerView(page, 'seed=large', 'Regional flora');
  await pressButton(page, 'Show map');
  const clusters = page.getByRole('button', { name: /^\d+ markers$/ });
  await clusters.first().waitFor();
  expect(await clusters.count()).toBeLessThan(60);
  await checkScreen(page, 'map-large');
});
