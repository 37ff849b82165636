import { expect, test as base } from '../support/screenshotFixtures';

const COMMENTS_ROUTE = 'GET /v1/spots/:spotId/comments';
const COMMENTS = [
  ['rosso_giulia', 'That spec is perfect.'],
  ['apex_hunter', 'Heard it two streets away and still only caught the rear wing. Which corner was this?'],
  ['daikoku_kenji', 'Pretty sure I saw this exact car last summer!'],
  ['flat_six_femke', 'Glad the owner actually drives it.'],
  ['alpine_luca', 'Great light. What did you shoot this on?'],
];

const test = base.extend({
  /** Another user's spot, without comments. */
  async spot({ api, demo }, use) {
    const spot = demo.spots.findLast(
      ({ ownerHandle, isPublic, caption }) => ownerHandle === 'autobahn_anna' && isPublic && caption,
    );
    await api.db.deleteFrom('comment').where('spotId', '=', spot.id).execute();
    await use(spot);
  },

  async postComment({ api, spot }, use) {
    await use((author, text) =>
      api.fetchJson(author, `/v1/spots/${spot.id}/comments`, { method: 'POST', payload: { text } }),
    );
  },

  async openSpot({ app, demo, spot }, use) {
    await use(() => app.open({ user: demo.mainUser, path: `/spots/${spot.id}` }));
  },
});

test('likes and comments', async ({ app, page, demo, postComment, openSpot, captureScreenshot }) => {
  for (const [handle, text] of COMMENTS) await postComment(demo.getUser(handle), text);
  await openSpot();
  await expect(page.getByRole('heading', { name: '5 comments' })).toBeAttached();
  await captureScreenshot('spotDetail.otherUser');
  await page.getByRole('button', { name: /your garage$/ }).click();
  await page.getByRole('button', { name: 'Add a comment' }).scrollIntoViewIfNeeded();
  await captureScreenshot('spotDetail.comments');

  await page.getByRole('button', { name: 'Open 5 comments' }).click();
  await captureScreenshot('comments.default');
  await page.getByRole('button', { name: 'Actions for the comment by @alpine_luca' }).click();
  await captureScreenshot('comments.menu');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 10 } });

  await app.goOffline();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Dream garage material.');
  await page.getByRole('button', { name: 'Post comment' }).click();
  await expect(page.getByText(/^Couldn’t post your comment/)).toBeVisible();
  await captureScreenshot('comments.offline');

  await app.goOnline();
  app.holdRoute('POST /v1/spots/:spotId/comments');
  await page.getByRole('button', { name: 'Post comment' }).click();
  await captureScreenshot('comments.posting');
});

test('comments loading, failed and empty', async ({ app, page, openSpot, captureScreenshot }) => {
  const releaseRoute = app.holdRoute(COMMENTS_ROUTE);
  await openSpot();
  await page.getByRole('button', { name: 'Open comments' }).click();
  await captureScreenshot('comments.loading');
  releaseRoute();
  await expect(page.getByText(/^Be the first/)).toBeVisible();
  await captureScreenshot('comments.empty');

  const restoreRoute = app.failRoute(COMMENTS_ROUTE, { message: 'Something went wrong. Please try again.' });
  await openSpot();
  await page.getByRole('button', { name: 'Open comments' }).click();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreenshot('comments.error');
  restoreRoute();
  app.failRoute(COMMENTS_ROUTE, { status: 404, code: 'not_found' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Not available')).toBeVisible();
  await captureScreenshot('comments.notAvailable');
});

test('long comments', async ({ api, page, spot, postComment, openSpot, captureScreenshot }) => {
  const author = await api.createUser({ handle: 'wwwwwwwwww_mmmmmmmmm' });
  await postComment(author, 'It idled past the terrace and every single head turned. '.repeat(8));
  await postComment(author, `Br${'a'.repeat(80)}p`);
  await api.db.updateTable('spot').set({ likeCount: 98_765 }).where('id', '=', spot.id).execute();
  await openSpot();
  await page.getByRole('button', { name: 'Add a comment' }).scrollIntoViewIfNeeded();
  await captureScreenshot('spotDetail.longComments');
  await page.getByRole('button', { name: 'Add a comment' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('I could talk about this car all day. '.repeat(14));
  await captureScreenshot('comments.extremes');
});

test('report', async ({ app, page, openSpot, captureScreenshot }) => {
  await openSpot();
  await page.getByRole('button', { name: 'More actions' }).click();
  await captureScreenshot('spotDetail.otherUserMenu');
  await page.getByRole('button', { name: 'Report spot' }).click();
  await expect(page.getByText('This is my car')).toBeVisible();
  await captureScreenshot('report.reasons');
  await page.getByRole('button', { name: 'This is my car' }).click();
  await page.getByRole('textbox').fill('The photo shows my driveway.');
  await captureScreenshot('report.details');
  await app.goOffline();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot('report.offline');
  await app.goOnline();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Thanks for telling us')).toBeVisible();
  await captureScreenshot('report.sent');
});
