import { expect } from '@playwright/test';
import { enterText, openApp, pressButton, test } from './fixtures';

function getMaxScrollTop(page) {
  return page
    .locator('#root div')
    .evaluateAll((elements) => Math.max(...elements.map((element) => element.scrollTop)));
}

test.beforeEach(async ({ page }) => {
  await openApp(page, 'seed=medium');
  await pressButton(page, 'Regional flora');
});

test("a list's search returns to the first row when its text changes", async ({ page }) => {
  await pressButton(page, 'Search this list');
  await page.getByRole('checkbox').first().hover();
  await page.mouse.wheel(0, 1200);
  await expect.poll(() => getMaxScrollTop(page)).toBeGreaterThan(1000);

  await enterText(page, 'Search this list', 'a');

  await expect.poll(() => getMaxScrollTop(page)).toBe(0);
});

test('a new plant can be added without scrolling past the matches', async ({ page }) => {
  await pressButton(page, 'Camera');

  await enterText(page, 'Search plants', 'a');

  await expect(page.getByRole('button', { name: 'Add “A” as a new plant' })).toBeInViewport();
});
