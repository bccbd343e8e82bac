import { checkScreen } from '../checkScreen';
import { enterText, openApp, pressButton, test } from '../fixtures';

const LONG_NAME =
  'Symphyotrichum lanceolatum subsp. hesperium var. interior f. pseudoangustifolium';

async function openDictionary(page, query) {
  await openApp(page, query);
  await page.getByRole('tab', { name: 'Dictionary' }).click();
}

function selectChip(page, name) {
  return page.getByRole('radio', { name }).click();
}

test('Dictionary', async ({ page }) => {
  await openDictionary(page, 'seed=sample');
  await checkScreen(page, 'dictionary');
  await enterText(page, 'Search the dictionary', 'quercus');
  await checkScreen(page, 'dictionary-no-match');
  await enterText(page, 'Search the dictionary', 'aquilega');
  await checkScreen(page, 'dictionary-suggestions');
  await pressButton(page, /^Aquilegia formosa/);
  await checkScreen(page, 'entry');
  await page.getByText('Added by you').evaluate((element) => element.scrollIntoView());
  await checkScreen(page, 'entry-pictures');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete entry');
  await checkScreen(page, 'entry-in-use');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit entry');
  await checkScreen(page, 'entry-editor');
  await enterText(page, 'Scientific name', 'rosa nutkana');
  await pressButton(page, 'Save changes');
  await checkScreen(page, 'entry-merge');
});

test('Empty dictionary and a new entry, offline', async ({ page }) => {
  await openDictionary(page, 'seed=empty&network=offline');
  await checkScreen(page, 'dictionary-empty');
  await pressButton(page, 'New entry');
  await pressButton(page, 'Create entry');
  await checkScreen(page, 'entry-editor-error');
  await enterText(page, 'Scientific name', LONG_NAME);
  await enterText(page, 'Common name', 'narrow-leaved western lance-leaf panicled marsh aster');
  await enterText(page, 'Family', 'Asteraceae (Compositae)');
  await pressButton(page, 'Create entry');
  await checkScreen(page, 'entry-long-name-offline');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete entry');
  await checkScreen(page, 'entry-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Back$/);
  await checkScreen(page, 'dictionary-long-name');
  await selectChip(page, 'In bloom now');
  await checkScreen(page, 'dictionary-none-in-bloom');
});

test('Plants of a list', async ({ page }) => {
  await openApp(page, 'seed=sample');
  await pressButton(page, 'Ridge Walk');
  await checkScreen(page, 'list-plants');
  await selectChip(page, 'Not yet');
  await checkScreen(page, 'list-plants-not-yet');
  await pressButton(page, 'Search this list');
  await enterText(page, 'Search this list', 'quercus');
  await checkScreen(page, 'list-plants-no-match');
  await enterText(page, 'Search this list', 'aquilega');
  await checkScreen(page, 'list-plants-suggestions');
  await pressButton(page, /^Aquilegia formosa/);
  await pressButton(page, 'Add notes');
  await enterText(page, 'For this plant in this list', 'About 30 stems below the second bridge.');
  await checkScreen(page, 'list-plant-notes');
  await pressButton(page, 'Save notes');
  await checkScreen(page, 'list-plant');
  await pressButton(page, 'Remove from list');
  await checkScreen(page, 'list-plant-remove');
});

test('Plant choice', async ({ page }) => {
  await openApp(page, 'seed=sample');
  await pressButton(page, 'Ridge Walk');
  await pressButton(page, 'Add plant');
  await checkScreen(page, 'plant-choice-add');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Camera');
  await page.getByRole('button', { name: 'Skip' }).waitFor();
  await enterText(page, 'Search plants', 'lil');
  await checkScreen(page, 'plant-choice');
  await enterText(page, 'Search plants', 'trilium');
  await checkScreen(page, 'plant-choice-suggestions');
  await page.getByRole('link', { name: 'Look up Trillium ovatum' }).click();
  await checkScreen(page, 'plant-choice-links');
});

test('The first plant of a list, with a long name', async ({ page }) => {
  await openApp(page, 'seed=empty');
  await pressButton(page, 'Create a list');
  await enterText(page, 'Name', 'Marsh survey');
  await pressButton(page, 'Create list');
  await pressButton(page, 'Add plant');
  await checkScreen(page, 'plant-choice-empty');
  await enterText(page, 'Search plants', LONG_NAME);
  await checkScreen(page, 'plant-choice-no-match');
  await pressButton(page, 'as a new plant');
  await checkScreen(page, 'list-plants-long-name');
  await pressButton(page, /^Symphyotrichum/);
  await checkScreen(page, 'list-plant-empty-long-name');
  await pressButton(page, /^Back$/);
  await selectChip(page, 'Seen');
  await checkScreen(page, 'list-plants-none-seen');
  await selectChip(page, 'Not yet');
  await page.getByRole('checkbox').click();
  await checkScreen(page, 'list-plants-all-seen');
});
