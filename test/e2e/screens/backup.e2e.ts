import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import JSZip from 'jszip';
import { checkScreen } from '../checkScreen';
import { getVisibleText, openApp, pressButton, test } from '../fixtures';

async function openBackupSheet(page, query) {
  await openApp(page, query);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Back up everything');
  await getVisibleText(page, /zip file|parts, saved/).waitFor();
}

async function saveBackup(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save backup');
  return readFile(await (await download).path());
}

async function chooseBackupFile(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a backup');
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

async function relabelAsSecondPart(bytes) {
  const zip = await JSZip.loadAsync(bytes);
  const manifest = JSON.parse(await zip.file('backup.json').async('string'));
  zip.file('backup.json', JSON.stringify({ ...manifest, partNumber: 2, partCount: 3 }));
  return zip.generateAsync({ type: 'nodebuffer' });
}

/** The preview treats a dropped file as "Open with". */
function dropFile(page, bytes) {
  return page.evaluate((base64) => {
    const content = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([content], 'backup.zip'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, bytes.toString('base64'));
}

test('Backup and Restore', async ({ page }) => {
  await openBackupSheet(page, 'seed=sample');
  await checkScreen(page, 'backup');
  const bytes = await saveBackup(page);
  await getVisibleText(page, 'Today').waitFor();
  await checkScreen(page, 'backup-saved');

  await openApp(page, 'seed=empty');
  await dropFile(page, bytes);
  await getVisibleText(page, 'Restore this backup?').waitFor();
  await checkScreen(page, 'restore');
  await pressButton(page, /^Restore$/);
  await expect(page.getByRole('button', { name: 'Ridge Walk' })).toBeVisible();
  await checkScreen(page, 'restore-done');

  await pressButton(page, 'Settings');
  await chooseBackupFile(page, await relabelAsSecondPart(bytes));
  await getVisibleText(page, 'Restore this backup?').waitFor();
  await checkScreen(page, 'restore-part');
  await pressButton(page, /^Restore$/);
  await getVisibleText(page, 'Part 2 of 3 restored').waitFor();
  await checkScreen(page, 'restore-next-part');
  await pressButton(page, 'Done');
  await chooseBackupFile(page, Buffer.from('scientific_name'));
  await getVisibleText(page, 'This file isn’t a Florula backup').waitFor();
  await checkScreen(page, 'restore-wrong-file');
});

test('Backup of an empty library on a full disk', async ({ page }) => {
  await openBackupSheet(page, 'seed=empty&disk=full');
  await checkScreen(page, 'backup-empty');
  await pressButton(page, 'Save backup');
  await getVisibleText(page, 'Your backup isn’t saved yet').waitFor();
  await checkScreen(page, 'backup-disk-full');
});

test('Backup in parts', async ({ page }) => {
  await openBackupSheet(page, 'seed=large');
  await checkScreen(page, 'backup-parts');
  await pressButton(page, 'Save backup');
  await getVisibleText(page, /^[\d,]+ of [\d,]+$/).waitFor({ timeout: 120_000 });
  await pressButton(page, 'Cancel');
  await getVisibleText(page, /^Part 1 of \d+ isn’t saved yet$/).waitFor();
  await checkScreen(page, 'backup-part-not-saved');
});

test('Backup with missing originals', async ({ page }) => {
  await openBackupSheet(page, 'seed=sample&originals=missing');
  await expect(getVisibleText(page, /^\d+ pictures will be left out$/)).toBeVisible();
  await checkScreen(page, 'backup-missing-originals');
});
