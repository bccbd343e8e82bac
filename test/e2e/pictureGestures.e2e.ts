import { expect } from '@playwright/test';
import { getVisibleText, openApp, pressButton, test } from './fixtures';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function openFirstPicture(page) {
  await openApp(page, 'seed=sample');
  await pressButton(page, 'Unassigned');
  await page.getByRole('button', { name: 'Unlabelled picture' }).first().click();
  const picture = page.getByRole('img', { name: 'Unlabelled picture' });
  await expectWidth(picture, 390);
  return picture;
}

function expectWidth(locator, expectedWidth) {
  return expect.poll(async () => (await locator.boundingBox()).width).toBeCloseTo(expectedWidth, 0);
}

test('a long press and a drag select a range of tiles', async ({ page }) => {
  await openApp(page, 'seed=sample');
  await pressButton(page, 'Unassigned');

  await page.getByRole('button', { name: 'Unlabelled picture' }).first().hover();
  await page.mouse.down();
  const end = await getCenter(page.getByRole('checkbox').nth(4));
  await page.mouse.move(end.x, end.y, { steps: 5 });
  await page.mouse.up();

  await expect(getVisibleText(page, '5 selected')).toBeVisible();
});

test('a drag held at the bottom edge scrolls and selects beyond the first page', async ({
  page,
}) => {
  await openApp(page, 'seed=medium');
  await pressButton(page, 'Unassigned');
  await pressButton(page, 'Select pictures');
  const start = await getCenter(page.getByRole('checkbox').first());

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 120, start.y, { steps: 5 });
  await page.mouse.move(start.x + 120, 840, { steps: 5 });

  await expect(getVisibleText(page, /^\d{3} selected$/)).toBeVisible({ timeout: 60_000 });
});

test('a swipe shows the next picture', async ({ page }) => {
  const { y } = await getCenter(await openFirstPicture(page));

  await page.mouse.move(360, y);
  await page.mouse.down();
  await page.mouse.move(40, y, { steps: 10 });
  await page.mouse.up();

  await expect(getVisibleText(page, '2 of 9')).toBeVisible();
});

test('a double tap zooms in', async ({ page }) => {
  const picture = await openFirstPicture(page);
  const { x, y } = await getCenter(picture);

  await page.mouse.dblclick(x, y);

  await expectWidth(picture, 975);
});

test('a pinch zooms in', async ({ page }) => {
  const picture = await openFirstPicture(page);
  const { x, y } = await getCenter(picture);
  const session = await page.context().newCDPSession(page);

  for (let radius = 20; radius <= 160; radius += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: x - radius, y },
        { id: 1, x: x + radius, y },
      ],
    });
  }

  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(780);
});
