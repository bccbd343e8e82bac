import { checkScreen } from '../checkScreen';
import { enterText, openApp, pressButton, test } from '../fixtures';

const LONG_NAME = 'Upper Wind River meadows and old-growth forest, late summer pollinator survey 2';

test('Home', async ({ page }) => {
  await openApp(page, 'seed=empty');
  await checkScreen(page, 'home-empty');
  await openApp(page, 'seed=sample');
  await checkScreen(page, 'home');
  await openApp(page, 'seed=medium');
  await checkScreen(page, 'home-many-lists');
});

test('List Editor', async ({ page }) => {
  await openApp(page, 'seed=empty');
  await pressButton(page, 'Create a list');
  await pressButton(page, 'Create list');
  await checkScreen(page, 'list-editor-error');
  await enterText(page, 'Name', LONG_NAME);
  await pressButton(page, 'Close');
  await checkScreen(page, 'list-editor-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Create list');
  await checkScreen(page, 'list-empty-long-name');
  await pressButton(page, /^Back$/);
  await checkScreen(page, 'home-long-name');
});

test('List menu', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Ridge Walk');
  await pressButton(page, 'More actions');
  await checkScreen(page, 'list-menu');
  await pressButton(page, 'Delete list');
  await checkScreen(page, 'list-delete');
});

test('Camera', async ({ page }) => {
  await openApp(page, 'location=denied');
  await pressButton(page, 'Ridge Walk');
  await pressButton(page, 'Camera');
  await page.getByRole('dialog').waitFor();
  await checkScreen(page, 'camera-location-denied');
  await openApp(page, 'camera=denied');
  await pressButton(page, 'Camera');
  await page.getByRole('dialog').waitFor();
  await checkScreen(page, 'camera-denied');
  await openApp(page, 'disk=full');
  await pressButton(page, 'Camera');
  await page.getByRole('alert').waitFor();
  await checkScreen(page, 'camera-disk-full');
});
