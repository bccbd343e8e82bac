import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, failing when the page logs an error or throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the preview with the URL parameters in `query`, and waits for Home. */
export async function openApp(page, query = '') {
  await page.goto(`/?${query}`);
  await page.getByRole('button', { name: 'Unassigned' }).waitFor({ timeout: 90_000 });
}

export function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

export function enterText(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Screens lower in the stack stay in the DOM, so text is matched on the visible one only. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

/** Presses a button that opens a picker, and picks `files`: paths or Playwright file payloads. */
export async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).first().click();
  await (await fileChooser).setFiles(files);
}
