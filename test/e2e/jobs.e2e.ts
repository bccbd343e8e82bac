import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import JSZip from 'jszip';
import { chooseFiles, enterText, getVisibleText, openApp, pressButton, test } from './fixtures';

const LILY_PHOTOS = [1, 2].map((number) => `dev/public/pictures/lilium-columbianum-${number}.jpg`);
const OCCURRENCES_CSV = `id,family,scientificName,recordedBy,eventDate,decimalLatitude,decimalLongitude
1,Ranunculaceae,Aquilegia formosa Fisch. ex DC.,Müller,1979-06-02,45.7,-121.7
2,Ranunculaceae,Aquilegia formosa,Müller,1981-00-00,45.8,-121.6
3,Orchidaceae,Calypso bulbosa (L.) Oakes,Müller,,,`;

async function createList(page, name) {
  await pressButton(page, /^(Create a list|New list)/);
  await enterText(page, 'Name', name);
  await pressButton(page, 'Create list');
}

async function chooseNewPlant(page, scientificName) {
  await enterText(page, 'Search plants', scientificName);
  await pressButton(page, 'as a new plant');
}

async function createSighting(page, title, visibility) {
  await page.getByRole('radio', { name: /^Markers/ }).click();
  await pressButton(page, 'Add marker');
  await getVisibleText(page, /±6 m/).waitFor();
  await enterText(page, 'Title', title);
  await page.getByRole('radio', { name: visibility }).click();
  await pressButton(page, 'Save marker');
}

/** Presses the button that confirms the open sheet, and returns the file that it shares. */
async function downloadFromSheet(page, name) {
  const download = page.waitForEvent('download');
  await page.getByRole('dialog', { name }).getByRole('button', { name, exact: true }).click();
  return readFile(await (await download).path());
}

test("a hiker files a day's pictures and finds a sighting again, offline", async ({ page }) => {
  await openApp(page, 'seed=empty&network=offline&lat=45.7178&lon=-121.6995');
  await createList(page, 'Ridge Walk');
  await createSighting(page, 'Lilies by the spring', 'Private');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Unassigned');
  await chooseFiles(page, 'Import photos', LILY_PHOTOS);
  await getVisibleText(page, '2 photos imported').waitFor();
  await pressButton(page, 'Select pictures');
  await pressButton(page, /^All$/);
  await pressButton(page, /^Label$/);
  await chooseNewPlant(page, 'Lilium columbianum');
  await pressButton(page, 'Select pictures');
  await pressButton(page, /^All$/);
  await pressButton(page, 'Move to list');
  await pressButton(page, 'Ridge Walk');
  await getVisibleText(page, 'Nothing to file').waitFor();

  await openApp(page, 'network=offline&lat=45.7160&lon=-121.6995');
  await expect(getVisibleText(page, '1 plant · 2 pictures')).toBeVisible();
  await pressButton(page, 'Ridge Walk');
  await page.getByRole('radio', { name: 'Markers 1' }).click();
  await pressButton(page, 'Lilies by the spring');
  await pressButton(page, 'Find again');

  await expect(getVisibleText(page, '200 m')).toBeVisible();
});

test('a gardener keeps separate notes on one plant in two gardens', async ({ page }) => {
  async function saveNotes(notes) {
    await pressButton(page, /^Rosa nutkana/);
    await pressButton(page, 'Add notes');
    await page.getByRole('textbox').fill(notes);
    await pressButton(page, 'Save notes');
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await openApp(page);
  }

  await openApp(page, 'seed=empty');
  await createList(page, 'Front Garden');
  await pressButton(page, 'Add plant');
  await chooseNewPlant(page, 'Rosa nutkana');
  await saveNotes('Prune in February.');
  await createList(page, 'Allotment');
  await pressButton(page, 'Add plant');
  await pressButton(page, /^Rosa nutkana/);
  await saveNotes('Keep the hips for jam.');

  await pressButton(page, 'Front Garden');
  await pressButton(page, /^Rosa nutkana/);

  await expect(getVisibleText(page, 'Prune in February.')).toBeVisible();
  await expect(getVisibleText(page, 'Keep the hips for jam.')).toHaveCount(0);
});

test('a researcher imports a herbarium zip, records markers and exports them', async ({ page }) => {
  const zip = new JSZip().file('occurrences.csv', Buffer.from(OCCURRENCES_CSV, 'latin1'));
  const buffer = await zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
  await openApp(page, 'seed=empty');
  await pressButton(page, 'Import a list');
  await chooseFiles(page, 'Import herbarium CSV', {
    name: 'SymbOutput_DwC-A.zip',
    mimeType: 'application/zip',
    buffer,
  });
  await page.getByRole('switch', { name: 'Add locations as markers' }).click();
  await pressButton(page, 'Confirm');
  await createSighting(page, 'Plot 1', 'Public');
  await createSighting(page, 'Orchid colony', 'Private');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Export GPX');
  const gpx = String(await downloadFromSheet(page, 'Export GPX'));

  const waypointNames = [...gpx.matchAll(/<wpt.*?<name>(.*?)</gs)].map((match) => match[1]);
  expect(waypointNames).toEqual(['Aquilegia formosa', 'Plot 1', 'Aquilegia formosa']);
});

test('a recipient imports a shared list, whose entries merge with their own', async ({ page }) => {
  await openApp(page, 'seed=sample');
  await pressButton(page, 'Ridge Walk');
  await pressButton(page, 'Share');
  const buffer = await downloadFromSheet(page, 'Share');
  await openApp(page, 'seed=empty');
  await createList(page, 'Front Garden');
  await pressButton(page, 'Add plant');
  await chooseNewPlant(page, 'Rosa nutkana');
  await pressButton(page, /^Back$/);

  await pressButton(page, /^Import$/);
  await chooseFiles(page, 'Import a shared list', {
    name: 'Ridge Walk.zip',
    mimeType: 'application/zip',
    buffer,
  });
  await pressButton(page, 'Confirm');

  await expect(page.getByRole('radio', { name: 'Markers 4' })).toBeVisible();
  await pressButton(page, /^Back$/);
  await expect(getVisibleText(page, '15 plants · 14 pictures')).toBeVisible();
  await pressButton(page, 'Front Garden');
  await expect(getVisibleText(page, 'Nootka rose')).toBeVisible();
});
