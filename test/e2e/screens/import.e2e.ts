import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { checkScreen } from '../checkScreen';
import { getVisibleText, openApp, pressButton, test } from '../fixtures';

const LONG_FILE_NAME =
  'Upper Wind River meadows and old-growth forest, late summer pollinator survey 2.csv';
const HERBARIUM_CSV = `occurrenceID,family,scientificName,decimalLatitude,decimalLongitude
1,Ranunculaceae,Aquilegia formosa Fisch. ex DC.,45.7,-121.7
2,Sapindaceae,Acer negundo L. var. negundo,45.8,-121.6
3,Rosaceae,,45.8,-121.6
4,Cyperaceae,Carex stricta Lam.,409.8,-121.6
5,Campanulaceae,Lobelia cardinalis L.,,`;
const PLANT_CSV = `scientific_name,common_name,notes,lat,lon
Symphyotrichum novae-angliae subsp. novae-angliae 'Andenken an Alma Pötschke',New England aster; Michaelmas daisy,Divide in spring,,
Lupinus latifolius,broadleaf lupine,Meadow edge,46.79,-121.74`;
const FRENCH_CSV = 'id;plante;famille\n1;Ail cultivé;Amaryllidacées\n2;Artichaut;Astéracées';

async function chooseFile(page, buttonName, name, buffer) {
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await pendingChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

test('Import Review', async ({ page }) => {
  await openApp(page, 'seed=sample');
  await pressButton(page, /^Import$/);
  await checkScreen(page, 'import-menu');
  await chooseFile(page, 'Import herbarium CSV', 'occurrences.csv', Buffer.from(HERBARIUM_CSV));
  await expect(getVisibleText(page, 'Row 5')).toBeVisible();
  await checkScreen(page, 'import-errors');
  await page.getByRole('radio', { name: 'Plants 3' }).click();
  await checkScreen(page, 'import-plants');
  await pressButton(page, /^Close$/);
  await pressButton(page, /^Import$/);
  await chooseFile(page, 'Import CSV', LONG_FILE_NAME, Buffer.from(PLANT_CSV));
  await expect(getVisibleText(page, 'Make markers Public')).toBeVisible();
  await checkScreen(page, 'import-long-names');
  await pressButton(page, 'Confirm');
  await expect(getVisibleText(page, 'List imported')).toBeVisible();
});

test('Import questions and refusal', async ({ page }) => {
  await openApp(page, 'seed=empty');
  await pressButton(page, 'Import a list');
  await chooseFile(page, 'Import CSV', 'plants.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await expect(getVisibleText(page, 'This is a spreadsheet workbook')).toBeVisible();
  await checkScreen(page, 'import-refused');
  await chooseFile(page, 'Choose another file', 'plantes.csv', Buffer.from(FRENCH_CSV, 'latin1'));
  await expect(getVisibleText(page, 'Which column')).toBeVisible();
  await checkScreen(page, 'import-name-column');
  await pressButton(page, /^plante/);
  await checkScreen(page, 'import-encoding');
  await pressButton(page, 'Western European Ail cultivé');
  await checkScreen(page, 'import-choices');
});

test('A long import', async ({ page }) => {
  const rows = Array.from({ length: 20_000 }, (_, index) => `Carex species${index},Cyperaceae`);
  const buffer = Buffer.from(`scientific_name,family\n${rows.join('\n')}`);
  await openApp(page, 'seed=empty');
  await pressButton(page, 'Import a list');
  await chooseFile(page, 'Import CSV', 'sedges.csv', buffer);
  await expect(getVisibleText(page, 'Plants 20,000')).toBeVisible();
  await checkScreen(page, 'import-large');
  await pressButton(page, 'Confirm');
  await expect(page.getByRole('progressbar', { name: 'Importing the list' })).toBeVisible();
  await expect(getVisibleText(page, 'List imported')).toBeVisible({ timeout: 60_000 });
});

test('Reading a file shows progress and can be cancelled', async ({ page }) => {
  await openApp(page, 'seed=empty&disk=stalled');
  await pressButton(page, 'Import a list');
  await chooseFile(page, 'Import CSV', 'plants.csv', Buffer.from(PLANT_CSV));
  await page.getByRole('progressbar', { name: 'Reading the file' }).waitFor();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await checkScreen(page, 'import-reading');
  await pressButton(page, 'Cancel');
  await expect(getVisibleText(page, 'No lists yet')).toBeVisible();
});

test('Import Review of a shared list', async ({ page }) => {
  await openApp(page, 'seed=sample');
  await pressButton(page, 'Ridge Walk');
  await pressButton(page, 'Share');
  const download = page.waitForEvent('download');
  await page.getByRole('dialog').getByRole('button', { name: 'Share', exact: true }).click();
  const buffer = await readFile(await (await download).path());
  await openApp(page, 'seed=empty');
  await pressButton(page, 'Import a list');
  await chooseFile(page, 'Import a shared list', 'Ridge Walk.zip', buffer);
  await expect(page.getByRole('textbox', { name: 'List name' })).toHaveValue('Ridge Walk');
  await checkScreen(page, 'import-shared-list');
});
