import { expect, test as base } from '../support/screenshotFixtures';

const HIDDEN_ROUTE = 'GET /v1/me/hidden-spots';

const test = base.extend({
  async openHiddenPosts({ app, page }, use) {
    await use(async (user) => {
      await app.open({ user });
      await page.getByRole('tab', { name: 'Profile' }).click();
      await page.getByRole('button', { name: 'Settings' }).click();
      await page.getByRole('button', { name: /^Hidden posts/ }).click();
    });
  },
});

test('hidden posts', async ({ api, app, page, demo, openHiddenPosts, captureScreenshot }) => {
  const spotIds = demo.spots.filter(({ ownerId }) => ownerId === demo.mainUser.id).map(({ id }) => id);
  await api.db.updateTable('spot').set({ hidden: true }).where('id', 'in', spotIds.slice(0, 4)).execute();
  await api.db
    .updateTable('spot')
    .set({ modelName: 'Competizione Speciale Anniversary' })
    .where('id', '=', spotIds[0])
    .execute();
  const releaseRoute = app.holdRoute(HIDDEN_ROUTE);
  await openHiddenPosts(demo.mainUser);
  await captureScreenshot('hiddenPosts.loading');
  releaseRoute();
  const unhideButton = page.getByRole('button', { name: /^Unhide/ }).first();
  await expect(unhideButton).toBeVisible();
  await captureScreenshot('hiddenPosts.default');

  await app.goOffline();
  await unhideButton.click();
  await expect(page.getByText(/^Couldn’t unhide this spot/)).toBeVisible();
  await captureScreenshot('hiddenPosts.offline');
});

test('hidden posts failed and empty', async ({ api, app, page, openHiddenPosts, captureScreenshot }) => {
  const restoreRoute = app.failRoute(HIDDEN_ROUTE, { message: 'Something went wrong. Please try again.' });
  await openHiddenPosts(await api.createUser());
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreenshot('hiddenPosts.error');
  restoreRoute();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Nothing hidden')).toBeVisible();
  await captureScreenshot('hiddenPosts.empty');
});
