import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { checkScreen } from '../checkScreen';
import { enterText, getVisibleText, openApp, pressButton, test } from '../fixtures';

const PHOTO = {
  name: 'IMG_0412.jpg',
  mimeType: 'image/jpeg',
  buffer: readFileSync('dev/public/pictures/trillium-ovatum-1.jpg'),
};
const LONG_NAME = 'Upper_Wind_River_meadows_and_old_growth_forest_late_summer_survey_plot_12.heic';

function createDamagedPhoto(name) {
  return { ...PHOTO, name, buffer: Buffer.from('not an image') };
}

async function importPhotos(page, photos) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import photos');
  await (await fileChooser).setFiles(photos);
}

/** Holds the progress sheet open: no thumbnail after the first `count` is ever encoded. */
function limitThumbnailCount(page, count) {
  return page.evaluate((remainingCount) => {
    const { convertToBlob } = OffscreenCanvas.prototype;
    OffscreenCanvas.prototype.convertToBlob = function (options) {
      remainingCount -= 1;
      return remainingCount < 0 ? new Promise(() => undefined) : convertToBlob.call(this, options);
    };
  }, count);
}

async function copyAllPictures(page) {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Copy all pictures to gallery');
}

test('Photo import', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Ridge Walk');
  await importPhotos(page, [
    PHOTO,
    createDamagedPhoto('IMG_0413.jpg'),
    createDamagedPhoto(LONG_NAME),
  ]);
  await expect(page.getByRole('dialog', { name: '1 of 3 photos imported' })).toBeVisible();
  await checkScreen(page, 'photo-import-failures');
  await pressButton(page, 'Done');

  await importPhotos(page, [PHOTO, PHOTO]);
  await expect(page.getByRole('alert')).toHaveText('2 photos imported');
  await checkScreen(page, 'photo-import-done');

  await limitThumbnailCount(page, 3);
  await importPhotos(page, Array(8).fill(PHOTO));
  await expect(getVisibleText(page, '3 of 8')).toBeVisible();
  await checkScreen(page, 'photo-import-progress');
});

test('Photo import on a full disk', async ({ page }) => {
  await openApp(page, 'disk=full');
  await pressButton(page, 'Ridge Walk');
  await importPhotos(page, [PHOTO]);
  await expect(page.getByRole('alert')).toContainText('Not enough space');
  await checkScreen(page, 'photo-import-disk-full');
});

test('Copy to gallery without access', async ({ page }) => {
  await openApp(page, 'gallery=denied');
  await pressButton(page, 'Ridge Walk');
  await copyAllPictures(page);
  await expect(page.getByRole('dialog', { name: 'Allow photo access in Settings' })).toBeVisible();
  await checkScreen(page, 'gallery-copy-denied');
});

test('Copy to gallery', async ({ page }) => {
  await openApp(page, 'seed=empty');
  await pressButton(page, 'Create a list');
  await enterText(page, 'Name', 'Back garden');
  await pressButton(page, 'Create list');
  await copyAllPictures(page);
  await expect(page.getByRole('alert')).toContainText('No pictures to copy');
  await checkScreen(page, 'gallery-copy-empty');

  await importPhotos(page, [PHOTO]);
  await expect(page.getByRole('alert')).toHaveText('1 photo imported');
  await copyAllPictures(page);
  await expect(page.getByRole('alert')).toHaveText('1 picture copied to your gallery');
  await checkScreen(page, 'gallery-copy-done');
});
