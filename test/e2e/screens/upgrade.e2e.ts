import { checkScreen } from '../checkScreen';
import { getVisibleText, openApp, pressButton, test } from '../fixtures';

async function openUpgrade(page, query) {
  await openApp(page, query);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Upgrade');
  await getVisibleText(page, 'A list for every place').waitFor();
}

async function checkScreenWithText(page, text, name) {
  await getVisibleText(page, text).waitFor();
  await checkScreen(page, name);
}

test('Upgrade with a reachable store', async ({ page }) => {
  await openUpgrade(page, 'seed=sample');
  await checkScreenWithText(page, 'Unlock for', 'upgrade');
  await pressButton(page, 'Restore purchase');
  await checkScreenWithText(page, 'Nothing to restore', 'upgrade-nothing-to-restore');
  await pressButton(page, 'Unlock for');
  await checkScreenWithText(page, 'Purchased. Thank you!', 'upgrade-success');
});

test('Upgrade with an incomplete purchase', async ({ page }) => {
  await openUpgrade(page, 'purchase=cancelled');
  await pressButton(page, 'Unlock for');
  await checkScreenWithText(page, 'You have not been charged', 'upgrade-cancelled');
  await openUpgrade(page, 'purchase=pending');
  await pressButton(page, 'Unlock for');
  await checkScreenWithText(page, 'Awaiting approval', 'upgrade-pending');
});

test('Upgrade with an unreachable store', async ({ page }) => {
  await openUpgrade(page, 'purchase=unavailable');
  await checkScreenWithText(page, 'Store unavailable', 'upgrade-unavailable');
  await openUpgrade(page, 'seed=empty&network=offline');
  await checkScreenWithText(page, /^Offline$/, 'upgrade-offline-no-pictures');
});

test('Upgrade with a slow store', async ({ page }) => {
  await openUpgrade(page, 'purchase=slow');
  await checkScreen(page, 'upgrade-loading');
  await pressButton(page, 'Unlock for');
  await checkScreenWithText(page, 'The store is taking a while', 'upgrade-slow');
});

test('Settings', async ({ page }) => {
  await openApp(page, 'seed=sample');
  await pressButton(page, 'Settings');
  await checkScreenWithText(page, /\d MB$/, 'settings');
  await pressButton(page, 'Appearance');
  await checkScreen(page, 'settings-appearance');
  await page.getByRole('radio', { name: 'System' }).click();
  await pressButton(page, 'About Florula');
  await checkScreenWithText(page, 'GeoNames', 'about');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Storage used');
  await checkScreen(page, 'settings-storage');
});
