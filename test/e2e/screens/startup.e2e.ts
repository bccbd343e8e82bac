import { expect, test } from '@playwright/test';
import { checkScreen } from '../checkScreen';
import { getVisibleText, pressButton } from '../fixtures';

/** Wide enough to show the controls of the fake phone. */
const DESKTOP_VIEWPORT = { width: 1200, height: 1000 };

// Uses Playwright's own `test`, because a failed startup logs its error.
test('A failed startup can be retried', async ({ page }) => {
  await page.goto('/?seed=empty&database=locked');
  await page.getByRole('button', { name: 'Retry' }).waitFor({ timeout: 90_000 });
  await checkScreen(page, 'startup-error');

  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.getByLabel('Database at launch').selectOption('readable');
  await pressButton(page, 'Retry');

  await expect(getVisibleText(page, 'No lists yet')).toBeVisible();
});
