import { expect } from '@playwright/test';
import { checkScreen } from '../checkScreen';
import { enterText, getVisibleText, openApp, pressButton, test } from '../fixtures';

const LONG_NAME = 'Lower Klickitat canyon oak woodland and basalt balds, early spring bloom census';

async function openMenuItem(page, name) {
  await pressButton(page, 'More actions');
  await pressButton(page, name);
  await page.getByRole('dialog', { name }).waitFor();
}

function confirmSheet(page, name) {
  return page.getByRole('dialog', { name }).getByRole('button', { name, exact: true }).click();
}

test('Share', async ({ page }) => {
  await openApp(page, 'seed=sample');
  await pressButton(page, 'Ridge Walk');
  await pressButton(page, 'Share');
  await checkScreen(page, 'share');
  await page.getByRole('switch', { name: 'Include where pictures were taken' }).click();
  await checkScreen(page, 'share-locations');
  await page.getByRole('radio', { name: 'CSV files only' }).click();
  await checkScreen(page, 'share-csv');

  await page.getByRole('radio', { name: 'Whole list' }).click();
  const download = page.waitForEvent('download');
  await confirmSheet(page, 'Share');
  expect((await download).suggestedFilename()).toBe('Ridge Walk.zip');
});

test('Export and Print', async ({ page }) => {
  await openApp(page, 'seed=sample&disk=full');
  await pressButton(page, 'Ridge Walk');
  await openMenuItem(page, 'Print');
  await page.getByRole('switch', { name: 'Include thumbnails' }).click();
  await checkScreen(page, 'export-print');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } });
  await openMenuItem(page, 'Export GPX');
  await checkScreen(page, 'export-gpx');
  await confirmSheet(page, 'Export GPX');
  await expect(page.getByRole('alert')).toContainText('Not enough space');
  await checkScreen(page, 'export-disk-full');
});

test('An empty list with a long name', async ({ page }) => {
  await openApp(page, 'seed=empty');
  await pressButton(page, 'Create a list');
  await enterText(page, 'Name', LONG_NAME);
  await pressButton(page, 'Create list');
  await openMenuItem(page, 'Export GPX');
  await checkScreen(page, 'export-gpx-empty');
  await pressButton(page, 'Close');
  await openMenuItem(page, 'Export CSV');
  await checkScreen(page, 'export-csv-empty');
  await confirmSheet(page, 'Export CSV');
  await pressButton(page, 'Share');
  await checkScreen(page, 'share-long-name');
});

test('A long share shows progress and can be cancelled', async ({ page }) => {
  await openApp(page, 'seed=medium');
  await pressButton(page, 'Regional flora');
  await pressButton(page, 'Share');
  await page.getByRole('radio', { name: 'With smaller pictures' }).click();
  await confirmSheet(page, 'Share');
  await page.getByText('of 1,250').waitFor();
  await checkScreen(page, 'share-progress');
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Share of a list above the size limit', async ({ page }) => {
  await openApp(page, 'seed=medium&originals=oversized');
  await pressButton(page, 'Regional flora');
  await pressButton(page, 'Share');
  await page.getByRole('alert').waitFor();
  await checkScreen(page, 'share-too-large');
  await pressButton(page, 'Use smaller pictures');
  await expect(page.getByRole('radio', { name: 'With smaller pictures' })).toBeChecked();
});

test('Share of a list with missing pictures', async ({ page }) => {
  await openApp(page, 'seed=sample&originals=missing');
  await pressButton(page, 'Ridge Walk');
  await pressButton(page, 'Share');
  await expect(getVisibleText(page, /pictures.*left out/)).toBeVisible();
  await checkScreen(page, 'share-missing-pictures');
});
