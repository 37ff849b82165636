import { expect, test as base } from '../support/screenshotFixtures';

const DISCOVER_ROUTE = /^GET .*\/v1\/discover$/;
const POLL_VOTE_ROUTE = 'PUT /v1/polls/:pollId/vote';
const NEW_SPOTS_ROUTE = 'GET /v1/discover/new-spots';
const SPOT_ROUTE = 'GET /v1/spots/:spotId';
const FULL_PHOTO_ROUTE = /^GET .*\/full\.jpg/;
const STALE_CACHE_AGE_MS = 10 * 60_000;
const STACK_PAGE_SIZE = 20;
const SERVER_ERROR = { message: 'Something went wrong. Please try again.' };
const LISTS = [
  { title: 'Popular', screenName: 'popular', route: 'GET /v1/discover/popular' },
  { title: 'Public garages', screenName: 'publicGarages', route: 'GET /v1/discover/garages' },
  { title: 'First appearances', screenName: 'firstAppearances', route: 'GET /v1/discover/first-appearances' },
  { title: 'Up close', screenName: 'upClose', route: 'GET /v1/discover/up-close' },
];

const test = base.extend({
  async openDiscover({ app, page, demo }, use) {
    await use(async (user = demo.mainUser) => {
      await app.open({ user });
      await page.getByRole('tab', { name: 'Discover' }).click();
    });
  },

  async scrollToHeading({ page }, use) {
    await use((name) =>
      page.getByRole('heading', { name }).evaluate((heading) => heading.parentElement.parentElement.scrollIntoView()),
    );
  },

  async pressButton({ page }, use) {
    await use((name) => page.getByRole('button', { name, exact: true }).first().click());
  },

  // The spots are hidden after the press: a thumbnail that answers 404 would remove the button from Discover.
  async openWithoutSpots({ api, app, pressButton }, use) {
    await use(async (buttonName, route) => {
      const releaseRoute = app.holdRoute(route);
      await pressButton(buttonName);
      await api.db.updateTable('spot').set({ hidden: true }).execute();
      releaseRoute();
    });
  },
});

test('upper sections', async ({ page, openDiscover, scrollToHeading, captureScreenshot }) => {
  await openDiscover();
  await expect(page.getByRole('heading', { name: 'New spots' })).toBeVisible();
  await captureScreenshot('discover.top');
  await scrollToHeading('Popular');
  await captureScreenshot('discover.popular');
  await scrollToHeading('Car of the Day');
  await captureScreenshot('discover.carOfDay');
  await scrollToHeading('On the map');
  await captureScreenshot('discover.map');
});

test('lower sections', async ({ page, openDiscover, scrollToHeading, captureScreenshot }) => {
  await openDiscover();
  await scrollToHeading('Then & Now');
  await captureScreenshot('discover.poll');
  await page.getByRole('radio').first().click();
  await expect(page.getByText(/Tap to change yours/)).toBeVisible();
  await captureScreenshot('discover.pollVoted');
  await scrollToHeading('Public garages');
  await captureScreenshot('discover.garages');
  await scrollToHeading('Up close');
  await captureScreenshot('discover.bottom');
});

test('card stack', async ({ app, page, openDiscover, pressButton, captureScreenshot }) => {
  await openDiscover();
  await pressButton('Mark read');
  await captureScreenshot('discover.undo');
  await page.getByRole('button', { name: /^New spot: / }).hover();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width - 60, 260, { steps: 8 });
  await captureScreenshot('discover.swiping');
  await page.mouse.up();
  await app.goOffline();
  await captureScreenshot('discover.offline');
  await app.goOnline();
  await pressButton('Mark all read');
  await captureScreenshot('discover.markAllRead');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await captureScreenshot('discover.caughtUp');
});

test('refill of the card stack', async ({ app, page, openDiscover, pressButton, captureScreenshot }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const restoreRoute = app.failRoute(NEW_SPOTS_ROUTE, SERVER_ERROR);
  await openDiscover();
  for (let index = 0; index < STACK_PAGE_SIZE; index += 1) await pressButton('Mark read');
  await expect(page.getByText('Couldn’t load more spots')).toBeVisible();
  await captureScreenshot('discover.refillFailed');
  restoreRoute();
  app.holdRoute(NEW_SPOTS_ROUTE);
  await pressButton('Retry');
  await captureScreenshot('discover.refilling');
});

test('long names', async ({ api, page, demo, openDiscover, scrollToHeading, captureScreenshot }) => {
  await api.db
    .updateTable('spot')
    .set({ brandId: 'mercedes-benz', modelName: 'SLR McLaren', trim: 'Stirling Moss', likeCount: 98_765 })
    .execute();
  await api.pool.query(`update "user" set handle = rpad(handle, 20, '_spotter') where id <> $1`, [demo.mainUser.id]);
  await openDiscover();
  await expect(page.getByRole('heading', { name: 'New spots' })).toBeVisible();
  await captureScreenshot('discover.extremes');
  await scrollToHeading('Car of the Day');
  await captureScreenshot('discover.extremeCarOfDay');
  await scrollToHeading('Which would you take?');
  await captureScreenshot('discover.extremePoll');
});

test('loading, failed and empty', async ({ api, app, page, openDiscover, pressButton, captureScreenshot }) => {
  const restoreRoute = app.failRoute(DISCOVER_ROUTE, SERVER_ERROR);
  await api.db.updateTable('spot').set({ hidden: true }).execute();
  await openDiscover(await api.createUser());
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreenshot('discover.error');
  restoreRoute();
  const releaseRoute = app.holdRoute(DISCOVER_ROUTE);
  await pressButton('Retry');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreenshot('discover.loading');
  releaseRoute();
  await expect(page.getByText('The street is yours')).toBeVisible();
  await captureScreenshot('discover.empty');
});

test('poll refusals', async ({ api, app, page, openDiscover, scrollToHeading, captureScreenshot }) => {
  await openDiscover();
  const restoreRoute = app.failRoute(POLL_VOTE_ROUTE, SERVER_ERROR);
  await page.getByRole('radio').first().click();
  await scrollToHeading('Which would you take?');
  await captureScreenshot('discover.pollFailed');
  restoreRoute();
  await api.pool.query(`update poll set "activeTo" = "activeFrom" + interval '1 second'`);
  await page.getByRole('radio').first().click();
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();
  await captureScreenshot('discover.pollClosed');

  await api.pool.query(`update poll set "activeTo" = now() + interval '40 minutes'`);
  app.failRoute(POLL_VOTE_ROUTE, { status: 404, code: 'not_found' });
  await openDiscover();
  await page.getByRole('radio').first().click();
  await expect(page.getByText('This poll was withdrawn')).toBeVisible();
  await scrollToHeading('Which would you take?');
  await captureScreenshot('discover.pollWithdrawn');
});

test('lists and stories', async ({ app, page, openDiscover, pressButton, captureScreenshot }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openDiscover();
  const releaseRoute = app.holdRoute('GET /v1/discover/popular');
  await pressButton('See all: Popular');
  await captureScreenshot('popular.loading');
  releaseRoute();
  await captureScreenshot('popular.default');
  await pressButton('Back');
  await pressButton('See all: Public garages');
  await captureScreenshot('publicGarages.default');
  await pressButton('Back');
  await pressButton('See all: First appearances');
  await captureScreenshot('firstAppearances.default');
  await pressButton('Back');
  await pressButton('See all: Up close');
  await captureScreenshot('upClose.default');
  await pressButton(/^Story: /);
  await pressButton('Next photo');
  await captureScreenshot('upClose.story');
});

test('story whose photo fails', async ({ app, page, openDiscover, pressButton, captureScreenshot }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openDiscover();
  await page.getByRole('heading', { name: 'Up close' }).scrollIntoViewIfNeeded();
  app.failRoute(FULL_PHOTO_ROUTE);
  await pressButton(/^Story: /);
  await expect(page.getByText(/^Couldn’t load the full photo/)).toBeVisible();
  await captureScreenshot('upClose.photoFailed');
});

test('story of a hidden spot', async ({ api, page, openDiscover, openWithoutSpots, captureScreenshot }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openDiscover(await api.createUser());
  await openWithoutSpots(/^Story: /, SPOT_ROUTE);
  await expect(page.getByText('Not available')).toBeVisible();
  await captureScreenshot('upClose.notAvailable');
});

test('story that has left Discover', async ({ api, app, page, openDiscover, pressButton, captureScreenshot }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const restoreRoute = app.failRoute(SPOT_ROUTE, SERVER_ERROR);
  await openDiscover(await api.createUser());
  await pressButton(/^Story: /);
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();

  // A story plays from Discover's copy of the spot, so its placeholder needs a refresh that drops this copy.
  await api.db.updateTable('spot').set({ hidden: true }).execute();
  await page.clock.setSystemTime(Date.now() + STALE_CACHE_AGE_MS);
  await app.emitSystemEvent('preview:foreground', false);
  await app.emitSystemEvent('preview:foreground', true);
  await expect(page.getByText('The street is yours')).toBeAttached();
  await expect(page.getByText('Couldn’t load this story')).toBeVisible();
  await captureScreenshot('upClose.storyError');

  restoreRoute();
  app.holdRoute(SPOT_ROUTE);
  await pressButton('Retry');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreenshot('upClose.storyLoading');
});

test('Car of the Day', async ({ page, openDiscover, pressButton, captureScreenshot }) => {
  await openDiscover();
  await pressButton('See all: Today’s ballot');
  await captureScreenshot('carOfDay.ballotWithoutVote');
  await pressButton(/^Vote for /);
  await expect(page.getByText('Your vote', { exact: true })).toBeVisible();
  await captureScreenshot('carOfDay.ballot');
  await page.getByText('Your vote', { exact: true }).click();
  await page.getByText('This one has your vote').scrollIntoViewIfNeeded();
  await captureScreenshot('carOfDay.spotVote');
  await pressButton('Back');
  await pressButton('Past winners');
  await captureScreenshot('carOfDay.winners');
  await pressButton(/ votes?$/);
  await expect(page.getByText(/^Car of the Day · /)).toBeVisible();
  await captureScreenshot('carOfDay.winnerBadge');
});

test('empty ballot', async ({ api, openDiscover, openWithoutSpots, pressButton, captureScreenshot }) => {
  await api.db.deleteFrom('carOfDay').execute();
  await openDiscover();
  await openWithoutSpots('See all: Today’s ballot', 'GET /v1/car-of-day/ballot');
  await captureScreenshot('carOfDay.emptyBallot');
  await pressButton('Past winners');
  await captureScreenshot('carOfDay.noWinners');
});

for (const { title, screenName, route } of LISTS) {
  test(`empty list: ${title}`, async ({ page, openDiscover, openWithoutSpots, captureScreenshot }) => {
    await openDiscover();
    await openWithoutSpots(`See all: ${title}`, route);
    await expect(page.getByRole('button', { name: 'Add spot' })).toBeVisible();
    await captureScreenshot(`${screenName}.empty`);
  });
}
