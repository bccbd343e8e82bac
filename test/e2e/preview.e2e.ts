import { expect } from '@playwright/test';
import { getVisibleText, pressButton, test } from './fixtures';

test('the first visit opens the sample library', async ({ page }) => {
  await page.goto('/');

  await expect(getVisibleText(page, '2 lists · 30 pictures')).toBeVisible();
});

test('a control beside the phone frame changes the fake device', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/?seed=empty');

  await page.getByLabel('Disk').selectOption('full');
  await pressButton(page, 'Camera');

  await expect(page.getByRole('alert')).toContainText('Not enough space');
});
