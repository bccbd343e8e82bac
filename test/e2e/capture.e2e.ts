import { expect } from '@playwright/test';
import { format } from 'date-fns/format';
import { enterText, getVisibleText, pressButton, test } from './fixtures';

test('a labelled, located picture survives a reload', async ({ page }) => {
  await page.goto('/?seed=empty&lat=45.7163&lon=-121.7017');
  await pressButton(page, 'Create a list');
  await enterText(page, 'Name', 'Ridge Walk');
  await pressButton(page, 'Create list');
  await pressButton(page, 'Camera');
  await enterText(page, 'Search plants', 'Aquilegia formosa');
  await pressButton(page, 'as a new plant');
  await expect(page.getByRole('button', { name: /^Aquilegia formosa/ })).toBeVisible();

  await page.reload();
  await pressButton(page, 'Ridge Walk');
  await pressButton(page, /^Aquilegia formosa/);
  await pressButton(page, 'Picture of Aquilegia formosa');

  await expect(getVisibleText(page, '45.71630, -121.70170')).toBeVisible();
  await expect(getVisibleText(page, format(Date.now(), 'MMMM d, yyyy'))).toBeVisible();
});
