import { expect, test } from '../support/screenshotFixtures';

const SEARCH_ROUTE = 'GET /v1/search';
const NEXT_PAGE_ROUTE = /^GET .*\/v1\/search\?.*cursor=/;

test('search', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await page.getByRole('tab', { name: 'Search' }).click();
  await captureScreenshot('search.default');

  await page.getByRole('button', { name: 'Filter by Porsche' }).click();
  await captureScreenshot('search.filtered');
  await page
    .getByRole('button', { name: /^Porsche / })
    .first()
    .click();
  await page.getByRole('button', { name: 'Next spot' }).click();
  await captureScreenshot('search.pager');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Clear filters' }).click();

  const field = page.getByPlaceholder('Cars, tags and spotters');
  await field.fill('lambo');
  await expect(page.getByRole('tab', { name: 'Spotters' })).toBeVisible();
  await captureScreenshot('search.term');
  await field.fill('night');
  await expect(page.getByText('No spots match')).toBeVisible();
  await captureScreenshot('search.noMatch');
  await page.getByRole('button', { name: 'Search spotters' }).click();
  await expect(page.getByText('@night_shift')).toBeVisible();
  await captureScreenshot('search.spotters');
});

test('search loading, error and offline', async ({ app, page, demo, captureScreenshot }) => {
  const releaseRoute = app.holdRoute(SEARCH_ROUTE);
  await app.open({ user: demo.mainUser });
  await page.getByRole('tab', { name: 'Search' }).click();
  await captureScreenshot('search.loading');
  releaseRoute();
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  await app.goOffline();
  await captureScreenshot('search.offline');
  await page.getByRole('button', { name: 'Filter by Ferrari' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('search.error');
});

test('next page', async ({ app, page, demo, captureScreenshot }) => {
  async function scrollToEnd(): Promise<void> {
    await page.mouse.move(100, 450);
    await page.mouse.wheel(0, 10_000);
  }

  const restoreRoute = app.failRoute(NEXT_PAGE_ROUTE);
  await app.open({ user: demo.mainUser });
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(async () => {
    await scrollToEnd();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport({ ratio: 0.9, timeout: 2000 });
  }).toPass();
  await captureScreenshot('search.nextPageFailed');

  restoreRoute();
  app.holdRoute(NEXT_PAGE_ROUTE);
  await page.getByRole('button', { name: 'Retry' }).click();
  await scrollToEnd();
  await captureScreenshot('search.nextPageLoading');
});

test('empty community', async ({ api, app, page, captureScreenshot }) => {
  await api.db.updateTable('spot').set({ hidden: true }).execute();
  await app.open({ user: await api.createUser() });
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByText('Be the first')).toBeVisible();
  await captureScreenshot('search.empty');
  await page.getByRole('button', { name: 'Filter by Porsche' }).click();
  await expect(page.getByText('No spots match')).toBeVisible();
  await captureScreenshot('search.emptyFilter');
});

test('tag', async ({ app, page, demo, captureScreenshot }) => {
  const spot = demo.spots.find(({ tags, isPublic }) => isPublic && tags.length > 0);
  await app.open({ user: demo.mainUser, path: `/spots/${spot.id}` });
  await page.getByRole('button', { name: `#${spot.tags[0]}` }).click();
  await captureScreenshot('search.tag');
});
