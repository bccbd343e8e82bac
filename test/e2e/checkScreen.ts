import { expect, test } from '@playwright/test';
import axe from 'axe-core';

const OUTPUT_DIRECTORY = 'build/screenshots';
const COLOR_SCHEMES = ['dark', 'light'];
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
/** The browser reports no font scale, so a narrower width selects the compact layouts instead. */
const LARGE_TEXT_VIEWPORT = { width: 359, height: 780 };
const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const IDLE_DURATION_MS = 150;
const MAX_WAIT_MS = 3000;

/** Approximates 200% system text. The last rules cap the text that fontScales.ts caps on a phone. */
const LARGE_TEXT_CSS = `
  #root .text-xs { font-size: 24px; line-height: 32px }
  #root .text-sm { font-size: 28px; line-height: 40px }
  #root :is(.text-base, input, textarea) { font-size: 32px; line-height: 44px }
  #root .text-xl { font-size: 40px; line-height: 52px }
  #root .text-2xl { font-size: 48px; line-height: 60px }
  #root .text-3xl { font-size: 39px; line-height: 47px }
  #root .text-xl.tracking-tight { font-size: 26px; line-height: 36px }
  #root [role=heading].text-base.shrink { font-size: 21px; line-height: 31px }
  #root .text-xs.font-medium:not([role=alert]),
  #root [aria-label^=Blooms] .justify-center > .text-xs { font-size: 16px; line-height: 21px }`;

/** Waits until rendering and animation have stopped changing the DOM. */
function waitUntilIdle(page) {
  return page.evaluate(
    ([idleDurationMs, maxWaitMs]) =>
      new Promise((resolve) => {
        let idleTimeout = setTimeout(resolve, idleDurationMs);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimeout);
          idleTimeout = setTimeout(resolve, idleDurationMs);
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(() => resolve(observer.disconnect()), maxWaitMs);
      }),
    [IDLE_DURATION_MS, MAX_WAIT_MS]
  );
}

async function expectAccessibleScreen(page, name) {
  await page.evaluate(axe.source);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitUntilIdle(page);
    const { violations } = await page.evaluate((runOnly) => window.axe.run({ runOnly }), AXE_TAGS);
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`)
    );
    expect.soft(findings, `${name}, ${colorScheme}`).toEqual([]);
  }
}

async function saveScreenshot(page, variant, name) {
  await waitUntilIdle(page);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
}

async function saveScreenshots(page, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${colorScheme}-${viewport.width}`, name);
    }
  }
  await page.setViewportSize(LARGE_TEXT_VIEWPORT);
  const styleElement = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await saveScreenshot(page, 'large-text', name);
  await styleElement.evaluate((element) => element.remove());
  await page.setViewportSize(VIEWPORTS.at(-1));
}

/** Runs axe on the current screen in both themes. `npm run screenshots` captures it instead. */
export function checkScreen(page, name) {
  const isCapturing = test.info().project.name === 'screenshots';
  return isCapturing ? saveScreenshots(page, name) : expectAccessibleScreen(page, name);
}
