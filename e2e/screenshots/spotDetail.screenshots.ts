import { randomUUID } from 'node:crypto';
import { expect, test as base } from '../support/screenshotFixtures';

const SPOT_ROUTE = 'GET /v1/spots/:spotId';
const SEARCH_ROUTE = 'GET /v1/search';
const HYBRID_FIELDS = {
  brandId: 'ferrari',
  modelName: 'SF90',
  trim: 'Stradale',
  year: 2021,
  colour: 'Red',
  powerCombustionKw: 574,
  powerElectricKw: 162,
  lat: 52.3731,
  lng: 4.8926,
  localityName: 'Amsterdam',
  caption: 'Rolled past in complete silence, then woke the whole street at the lights.',
  tags: ['hybrid', 'v8', 'streetspot'],
};

const test = base.extend({
  /** Publishes the only spot of a new account, and starts the app on its garage. */
  async openGarageWithSpot({ api, app, demo }, use) {
    await use(async ({ photoCount = 1, crop = null, handle = 'canal_spotter', ...fields }) => {
      const user = await api.createUser({ handle, hp: 6400 });
      const id = randomUUID();
      const contents = await demo.loadBrandPhotos(fields.brandId ?? 'porsche', photoCount);
      const photoIds = await Promise.all(contents.map((content) => api.uploadPhoto(user, id, { content })));
      const photos = photoIds.map((photoId) => ({ id: photoId, crop }));
      const spot = await api.createSpot(user, { ...fields, id, photos, photoCount: 0 });
      await app.open({ user });
      return spot;
    });
  },

  async tapSpot({ page }, use) {
    await use((spot) =>
      page.getByRole('button', { name: `${spot.brandName} ${spot.modelName ?? 'Unknown model'}` }).click(),
    );
  },
});

test('spot with every detail', async ({ app, page, openGarageWithSpot, tapSpot, captureScreenshot }) => {
  await tapSpot(await openGarageWithSpot({ ...HYBRID_FIELDS, photoCount: 4 }));
  await expect(page.getByText('1 / 4')).toBeVisible();
  await captureScreenshot('spotDetail.default');

  await page.getByRole('button', { name: 'Open photo 1 of 4' }).click();
  await captureScreenshot('photoViewer.default');
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await captureScreenshot('photoViewer.zoomed');
  await page.getByRole('button', { name: 'Close photo' }).click();

  await page.getByRole('button', { name: 'More actions' }).click();
  await captureScreenshot('spotDetail.menu');
  await page.getByRole('button', { name: 'Delete spot' }).click();
  await expect(page.getByText('Delete this spot?')).toBeVisible();
  await captureScreenshot('spotDetail.delete');

  app.holdRoute('DELETE /v1/spots/:spotId');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Deleting spot…')).toBeVisible();
  await captureScreenshot('spotDetail.deleting');
});

test('panorama of an unknown model', async ({ openGarageWithSpot, tapSpot, captureScreenshot }) => {
  await tapSpot(await openGarageWithSpot({ crop: { x: 0, y: 0.3, w: 1, h: 0.45 } }));
  await captureScreenshot('spotDetail.unknownModel');
});

test('hidden spot with a portrait photo', async ({ api, page, openGarageWithSpot, tapSpot, captureScreenshot }) => {
  const spot = await openGarageWithSpot({ modelName: 'Panamera', year: 2019, crop: { x: 0.3, y: 0, w: 0.4, h: 1 } });
  await api.db.updateTable('spot').set({ hidden: true }).where('id', '=', spot.id).execute();
  await tapSpot(spot);
  await expect(page.getByText('Only you can see this spot.')).toBeVisible();
  await captureScreenshot('spotDetail.hidden');
});

test('removed spot', async ({ api, page, openGarageWithSpot, tapSpot, captureScreenshot }) => {
  const spot = await openGarageWithSpot({ modelName: 'Taycan', powerElectricKw: 560 });
  await api.db.updateTable('spot').set({ removedAt: new Date() }).where('id', '=', spot.id).execute();
  await tapSpot(spot);
  await expect(page.getByText('Removed by a moderator')).toBeVisible();
  await captureScreenshot('spotDetail.removed');
  await page.getByRole('group', { name: /^Electric/ }).scrollIntoViewIfNeeded();
  await captureScreenshot('spotDetail.singleFigure');
});

test('spot with long texts and ten photos', async ({ page, openGarageWithSpot, tapSpot, captureScreenshot }) => {
  const spot = await openGarageWithSpot({
    ...HYBRID_FIELDS,
    photoCount: 10,
    handle: 'wwwwwwwwww_mmmmmmmmm',
    brandId: 'mercedes-benz',
    modelName: 'SLR McLaren Stirling Moss Roadster',
    trim: 'Mille Miglia Anniversary',
    localityName: 'Westerhaar-Vriezenveensewijk',
    colour: 'Crystal Laurite Silver',
    powerCombustionKw: 1177,
    caption: `${HYBRID_FIELDS.caption} `.repeat(5),
    tags: [...HYBRID_FIELDS.tags, 'an-extremely-long-tag-for-cars', 'millemiglia', 'speedster'],
    plate: '12ABC3',
    likelyEdition: '722 S',
    visibility: 'followers',
  });
  await tapSpot(spot);
  await expect(page.getByText('1 / 10')).toBeVisible();
  await captureScreenshot('spotDetail.extremes');
  await page.getByText('Followers only').scrollIntoViewIfNeeded();
  await captureScreenshot('spotDetail.scrolled');
});

test('spot loading', async ({ app, openGarageWithSpot, tapSpot, captureScreenshot }) => {
  app.holdRoute(SPOT_ROUTE);
  await tapSpot(await openGarageWithSpot(HYBRID_FIELDS));
  await captureScreenshot('spotDetail.loading');
});

test('spot error', async ({ app, page, openGarageWithSpot, tapSpot, captureScreenshot }) => {
  app.failRoute(SPOT_ROUTE, { message: 'Something went wrong. Please try again.' });
  await tapSpot(await openGarageWithSpot(HYBRID_FIELDS));
  await expect(page.getByText('Couldn’t load the rest of this spot')).toBeVisible();
  await captureScreenshot('spotDetail.error');
});

test('spot known only from a list, offline', async ({ app, page, openGarageWithSpot, tapSpot, captureScreenshot }) => {
  const spot = await openGarageWithSpot(HYBRID_FIELDS);
  await page.getByRole('button', { name: 'Ferrari, 1 spot' }).click();
  await expect(page.getByText(/^Stradale\s· /)).toBeVisible();
  await app.goOffline();
  await tapSpot(spot);
  await expect(page.getByText('Couldn’t load the rest of this spot')).toBeVisible();
  await captureScreenshot('spotDetail.offline');
});

test('spot not available', async ({ app, page, openGarageWithSpot, tapSpot, captureScreenshot }) => {
  app.failRoute(SPOT_ROUTE, { status: 404, code: 'not_found' });
  await tapSpot(await openGarageWithSpot(HYBRID_FIELDS));
  await expect(page.getByText('Not available')).toBeVisible();
  await captureScreenshot('spotDetail.notAvailable');
});

test('spot opened from a link, with nothing cached', async ({ app, page, demo, captureScreenshot }) => {
  const spot = demo.spots.find(({ isPublic }) => isPublic);
  const restoreRoute = app.failRoute(SPOT_ROUTE, { message: 'Something went wrong. Please try again.' });
  await app.open({ user: demo.mainUser, path: `/spots/${spot.id}` });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('spotDetail.linkError');

  restoreRoute();
  app.holdRoute(SPOT_ROUTE);
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreenshot('spotDetail.linkLoading');
});

test('Car of the Day', async ({ api, app, page, demo, captureScreenshot }) => {
  const { spotId } = await api.db
    .selectFrom('carOfDay')
    .select('spotId')
    .where('spotId', 'is not', null)
    .executeTakeFirstOrThrow();
  await app.open({ user: demo.mainUser, path: `/spots/${spotId}` });
  await expect(page.getByText(/^Car of the Day · /)).toBeVisible();
  await captureScreenshot('spotDetail.carOfDay');
});

test('pager whose next results fail to load', async ({ app, page, demo, captureScreenshot }) => {
  test.slow();
  await app.open({ user: demo.mainUser });
  const searchResponse = page.waitForResponse(/\/v1\/search(\?|$)/);
  await page.getByRole('tab', { name: 'Search' }).click();
  const { items } = await (await searchResponse).json();
  const restoreRoute = app.failRoute(SEARCH_ROUTE);
  await page
    .getByRole('button', { name: `${items[0].brandName} ${items[0].modelName ?? 'Unknown model'}` })
    .first()
    .click();
  for (let pageNumber = 1; pageNumber < items.length; pageNumber++) {
    await page.getByRole('button', { name: 'Next spot' }).click();
  }
  await expect(page.getByText('Couldn’t load more spots')).toBeVisible();
  await captureScreenshot('spotPager.error');

  restoreRoute();
  app.holdRoute(SEARCH_ROUTE);
  await page.getByRole('button', { name: 'Couldn’t load more. Retry' }).click();
  await captureScreenshot('spotPager.loading');
});
