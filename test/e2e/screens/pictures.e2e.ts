import { checkScreen } from '../checkScreen';
import { enterText, getVisibleText, openApp, pressButton, test } from '../fixtures';

const LONG_LIST_NAME =
  'North Fork meadows and the ridge above the old fire lookout, spring survey 2027';
const LONG_PLANT_NAME =
  'Symphyotrichum novae-angliae × Symphyotrichum lanceolatum subsp. hesperium';
const LONG_CAPTION = 'Seed heads on the south bank, beside the second footbridge. '.repeat(4);
const TILE_NAME = /^(Picture of|Unlabelled picture)/;

test('Empty picture screens', async ({ page }) => {
  await openApp(page, 'seed=empty');
  await pressButton(page, 'Unassigned');
  await checkScreen(page, 'unassigned-empty');
  await pressButton(page, /^Back$/);
  await page.getByRole('tab', { name: 'Gallery' }).click();
  await checkScreen(page, 'gallery-empty');
});

test('Filing with long names', async ({ page }) => {
  await openApp(page, 'seed=sample');
  await pressButton(page, 'Unassigned');
  await checkScreen(page, 'unassigned');
  await pressButton(page, 'Select pictures');
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(3).click();
  await checkScreen(page, 'unassigned-selecting');
  await pressButton(page, 'Delete');
  await checkScreen(page, 'unassigned-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Move to list');
  await checkScreen(page, 'list-choice');
  await pressButton(page, 'New list');
  await enterText(page, 'Name', LONG_LIST_NAME);
  await checkScreen(page, 'list-choice-new');
  await pressButton(page, 'Create list');
  await pressButton(page, /^Back$/);

  await pressButton(page, LONG_LIST_NAME);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Show pictures');
  await checkScreen(page, 'list-pictures-long-name');
  await page.getByRole('button', { name: TILE_NAME }).first().click();
  await pressButton(page, 'Label this picture');
  await enterText(page, 'Search plants', LONG_PLANT_NAME);
  await pressButton(page, 'as a new plant');
  await pressButton(page, 'More actions');
  await pressButton(page, /caption$/);
  await enterText(page, 'Caption', LONG_CAPTION);
  await checkScreen(page, 'picture-caption');
  await pressButton(page, 'Save caption');
  await checkScreen(page, 'picture-long-names');
});

test('Gallery and Picture Detail', async ({ page }) => {
  await openApp(page, 'seed=sample');
  await page.getByRole('tab', { name: 'Gallery' }).click();
  await checkScreen(page, 'gallery-by-plant');
  await page.getByRole('radio', { name: 'By date' }).click();
  await pressButton(page, 'Select pictures');
  await page.getByRole('checkbox').first().click();
  await checkScreen(page, 'gallery-selecting');
  await pressButton(page, 'Stop selecting');
  await page.getByRole('button', { name: TILE_NAME }).nth(2).click();
  await checkScreen(page, 'picture-detail');
  await pressButton(page, 'More actions');
  await checkScreen(page, 'picture-menu');
  await pressButton(page, 'as list cover');
  await pressButton(page, 'Reassign');
  await checkScreen(page, 'picture-reassign');
});

test('List choice with many lists', async ({ page }) => {
  await openApp(page, 'seed=medium');
  await pressButton(page, 'Unassigned');
  await pressButton(page, 'Select pictures');
  await pressButton(page, /^All$/);
  await pressButton(page, 'Move to list');
  await checkScreen(page, 'list-choice-many');
  await enterText(page, 'Search lists', 'Marsh');
  await getVisibleText(page, 'No lists match.').waitFor();
  await checkScreen(page, 'list-choice-no-match');
});

test("A list's unlabelled pictures, with missing files", async ({ page }) => {
  // The preview loads each picture file through an object URL.
  await page.addInitScript(() => {
    URL.createObjectURL = () => 'data:image/jpeg,';
  });
  await openApp(page, 'seed=sample');
  await pressButton(page, 'Ridge Walk');
  await pressButton(page, 'Unlabelled pictures');
  await checkScreen(page, 'list-pictures-missing');
  await page.getByRole('button', { name: TILE_NAME }).first().click();
  await getVisibleText(page, 'Picture file missing').waitFor();
  await checkScreen(page, 'picture-missing');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Select pictures');
  await pressButton(page, /^All$/);
  await pressButton(page, /^Label$/);
  await pressButton(page, 'Aquilegia formosa');
  await getVisibleText(page, 'Nothing left to label').waitFor();
  await checkScreen(page, 'list-pictures-all-labelled');
});
