import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const GESTURE_STEP_COUNT = 8;

type Point = [x: number, y: number];

/** Moves each finger in a straight line from `start` to `end`. */
async function moveFingers(page: Page, ...fingers: { start: Point; end: Point }[]) {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    const interpolateCoordinate = (start: number, end: number) => start + ((end - start) * step) / GESTURE_STEP_COUNT;
    const touchPoints = fingers.map(({ start, end }, id) => ({
      id,
      x: interpolateCoordinate(start[0], end[0]),
      y: interpolateCoordinate(start[1], end[1]),
    }));
    await devTools.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ api, app, page }) => {
  const user = await api.createUser();
  await api.createSpot(user, { photoCount: 3 });
  await app.open({ user });
  await page.getByRole('button', { name: 'Porsche Unknown model' }).click();
  await page.getByRole('button', { name: 'Open photo 1 of 3' }).click();
  await expect(page.getByRole('dialog').getByText('1 of 3')).toBeVisible();
});

test('a swipe and a drag down return to the carousel on the next photo', async ({ page }) => {
  await moveFingers(page, { start: [350, 420], end: [50, 430] });
  await expect(page.getByText('2 of 3')).toBeVisible();

  await moveFingers(page, { start: [200, 350], end: [205, 700] });

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('2 / 3')).toBeVisible();
});

test('a pinch zooms in and a double tap zooms out', async ({ page }) => {
  await moveFingers(page, { start: [170, 420], end: [40, 420] }, { start: [220, 420], end: [350, 420] });
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();

  await page.mouse.dblclick(200, 420);

  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
});
