import { expect, test } from '../support/screenshotFixtures';

const BRANDS_ROUTE = 'GET /v1/me/saved/brands';

test('saved spots', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await page.getByRole('tab', { name: 'Saved' }).click();
  const index = page.getByRole('slider');
  await expect(index).toBeVisible();
  await captureScreenshot('saved.default');

  await index.getByText('A', { exact: true }).hover();
  await page.mouse.down();
  await index.getByText('L', { exact: true }).hover();
  await captureScreenshot('saved.dragging');
  await page.mouse.up();

  await app.goOffline();
  await index.getByText('Z', { exact: true }).click();
  await expect(page.getByText(/^You’re offline/)).toBeVisible();
  await captureScreenshot('saved.offline');
});

test('saved spots loading and empty', async ({ api, app, page, captureScreenshot }) => {
  const releaseRoute = app.holdRoute(BRANDS_ROUTE);
  await app.open({ user: await api.createUser() });
  await page.getByRole('tab', { name: 'Saved' }).click();
  await captureScreenshot('saved.loading');
  releaseRoute();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await captureScreenshot('saved.empty');
});

test('saved spots error', async ({ app, page, demo, captureScreenshot }) => {
  app.failRoute(BRANDS_ROUTE, { message: 'Something went wrong. Please try again.' });
  await app.open({ user: demo.mainUser });
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByText('Couldn’t load your saved spots')).toBeVisible();
  await captureScreenshot('saved.error');
});
