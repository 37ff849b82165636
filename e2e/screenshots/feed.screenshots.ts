import { expect, test as base } from '../support/screenshotFixtures';

const FEED_ROUTE = 'GET /v1/feed';

const test = base.extend({
  async openFeed({ app, page }, use) {
    await use(async (user) => {
      await app.open({ user });
      await page.getByRole('tab', { name: 'Discover' }).click();
      await page.getByRole('button', { name: 'Following feed' }).click();
    });
  },
});

test('feed', async ({ app, page, demo, openFeed, captureScreenshot }) => {
  const releaseRoute = app.holdRoute(FEED_ROUTE);
  await openFeed(demo.mainUser);
  await captureScreenshot('feed.loading');
  releaseRoute();
  await expect(page.getByRole('button', { name: /^Photo of/ }).first()).toBeVisible();
  await captureScreenshot('feed.default');

  await app.goOffline();
  await page
    .getByRole('button', { name: /your garage$/ })
    .first()
    .click();
  await expect(page.getByText(/No connection/)).toBeVisible();
  await captureScreenshot('feed.offline');
});

test('feed failed and empty', async ({ api, app, page, openFeed, captureScreenshot }) => {
  const restoreRoute = app.failRoute(FEED_ROUTE, { message: 'Something went wrong. Please try again.' });
  await openFeed(await api.createUser());
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreenshot('feed.error');
  restoreRoute();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('See what friends spot')).toBeVisible();
  await captureScreenshot('feed.empty');
});

test('feed with long names and large counts', async ({ api, page, demo, openFeed, captureScreenshot }) => {
  const follower = await api.createUser();
  const followee = await api.createUser({ handle: 'wwwwwwwwww_mmmmmmmmm' });
  await api.followUser({ follower, followee });
  const id = crypto.randomUUID();
  const [content] = await demo.loadBrandPhotos('mercedes-benz');
  await api.createSpot(followee, {
    id,
    photos: [{ id: await api.uploadPhoto(followee, id, { content }) }],
    photoCount: 0,
    brandId: 'mercedes-benz',
    modelName: 'SLR McLaren Stirling Moss Roadster',
    trim: 'Mille Miglia Anniversary',
    lat: 52.45,
    lng: 6.62,
    localityName: 'Westerhaar-Vriezenveensewijk',
    caption: 'It idled past the terrace and every single head turned. '.repeat(5),
  });
  await api.db.updateTable('spot').set({ likeCount: 98_765 }).where('id', '=', id).execute();
  await openFeed(follower);
  await expect(page.getByRole('button', { name: /^Photo of/ })).toBeVisible();
  await captureScreenshot('feed.extremes');
});
