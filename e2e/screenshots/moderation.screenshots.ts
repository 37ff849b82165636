import { createCorrectionRequests } from '../../apps/api/test/correctionRequests';
import { expect, test as base } from '../support/screenshotFixtures';

const REPORTS_ROUTE = 'GET /v1/moderation/reports';
const FAILURE = { message: 'Something went wrong. Please try again.' };

const test = base.extend({
  async pressButton({ page }, use) {
    await use((name) => page.getByRole('button', { name, exact: true }).first().click());
  },
  async openSettings({ app, page, demo, pressButton }, use) {
    await use(async () => {
      await app.open({ user: demo.getUser('race_control') });
      await page.getByRole('tab', { name: 'Profile' }).click();
      await pressButton('Settings');
    });
  },
  async openList({ page }, use) {
    await use((name) => page.getByRole('tab', { name }).click());
  },
  /** Reports a target as a new user, and sends `decision` as the moderator when it is given. */
  async reportTarget({ api, demo }, use) {
    await use(async (targetType, targetId, { reason = 'spam', text = null, decision = null } = {}) => {
      const target = { targetType, targetId };
      const report = { method: 'POST', payload: { ...target, reason, text } };
      await api.fetchJson(await api.createUser(), '/v1/reports', report);
      if (!decision) return;
      const request = { method: 'POST', payload: { ...target, ...decision } };
      await api.fetchJson(demo.getUser('race_control'), '/v1/moderation/decisions', request);
    });
  },
});

test('moderation reports', async ({ app, page, openSettings, openList, pressButton, captureScreenshot }) => {
  await openSettings();
  await expect(page.getByText(/^\d+ open$/)).toBeVisible();
  await captureScreenshot('settings.moderator');
  const releaseRoute = app.holdRoute(REPORTS_ROUTE);
  await pressButton(/^Moderation/);
  await captureScreenshot('moderation.loading');
  releaseRoute();
  await expect(page.getByText('This is my car')).toBeVisible();
  await captureScreenshot('moderation.reports');

  await pressButton('Remove');
  await pressButton('Remove spot');
  await expect(page.getByText('Give a reason')).toBeVisible();
  await captureScreenshot('moderation.reasonMissing');
  await pressButton('Owner’s request');
  await captureScreenshot('moderation.removal');
  await app.goOffline();
  await pressButton('Remove spot');
  await expect(page.getByText(/^No connection. Check/)).toBeVisible();
  await captureScreenshot('moderation.removalOffline');
  await app.goOnline();
  const releaseDecision = app.holdRoute('POST /v1/moderation/decisions');
  await pressButton('Remove spot');
  await captureScreenshot('moderation.removalSubmitting');
  releaseDecision();
  await expect(page.getByText('Spot removed.')).toBeVisible();
  await captureScreenshot('moderation.commentAndAccount');

  await pressButton('Suspend @cheap_rims_4u');
  await pressButton('Spam');
  await captureScreenshot('moderation.suspension');
  await pressButton('Suspend account');
  await expect(page.getByText('@cheap_rims_4u is suspended.')).toBeVisible();
  await pressButton('Dismiss');
  await captureScreenshot('moderation.dismissal');
  await pressButton('Dismiss reports');
  await expect(page.getByText('No open reports')).toBeVisible();
  await captureScreenshot('moderation.reportsEmpty');

  await openList('Log');
  await expect(page.getByText('Suspended @cheap_rims_4u')).toBeVisible();
  await captureScreenshot('moderation.log');
  await pressButton('Restore');
  await captureScreenshot('moderation.restoration');
});

test('moderation corrections and extremes', async ({
  api,
  app,
  page,
  demo,
  openSettings,
  openList,
  pressButton,
  reportTarget,
  captureScreenshot,
}) => {
  await api.pool.query('delete from report; delete from "moderationDecision"; delete from correction');
  const author = await api.createUser({ handle: 'twenty_characters_xx' });
  const spotId = crypto.randomUUID();
  const contents = await demo.loadBrandPhotos('porsche', 3);
  const photoIds = await Promise.all(contents.map((content) => api.uploadPhoto(author, spotId, { content })));
  const photos = photoIds.map((id) => ({ id }));
  const modelName = 'Competizione Speciale Anniversary';
  await api.createSpot(author, { id: spotId, photos, modelName, caption: 'Parked at number 12', tags: ['garage'] });
  await reportTarget('spot', spotId, { reason: 'inappropriate' });
  await api.fetchJson(author, `/v1/spots/${spotId}`, {
    method: 'PATCH',
    payload: { caption: null, photos: photos.slice(1) },
  });
  await reportTarget('spot', spotId, { reason: 'privacy', text: 'The first caption gave away my address.' });
  const publicSpot = demo.spots.findLast((spot) => spot.isPublic && spot.modelName);
  const proposal = { field: 'year', newValue: 2017, reason: 'Those tail lights came with the facelift.' };
  await createCorrectionRequests(api).createSupportedCorrection(author, publicSpot, proposal);

  const restoreRoute = app.failRoute(REPORTS_ROUTE, FAILURE);
  await openSettings();
  await pressButton(/^Moderation/);
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreenshot('moderation.error');
  restoreRoute();
  await pressButton('Retry');
  await expect(page.getByText('Earlier reported version')).toBeVisible();
  await captureScreenshot('moderation.editedSpot');

  const releaseLog = app.holdRoute('GET /v1/moderation/decisions');
  await openList('Log');
  await captureScreenshot('moderation.logLoading');
  releaseLog();
  await expect(page.getByText('No decisions yet')).toBeVisible();
  await captureScreenshot('moderation.logEmpty');
  await openList(/^Corrections/);
  await expect(page.getByText('3 yes · 0 no')).toBeVisible();
  await captureScreenshot('moderation.corrections');
  await app.goOffline();
  await captureScreenshot('moderation.offline');
  await app.goOnline();
  await pressButton('Approve');
  await expect(page.getByText('No corrections to review')).toBeVisible();
  await captureScreenshot('moderation.correctionsEmpty');

  await pressButton('New poll');
  await captureScreenshot('newPoll.empty');
  await pressButton('First spot, Choose');
  await page.getByRole('dialog').getByLabel('Search spots').fill('ferrari');
  await captureScreenshot('newPoll.picker');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Ferrari/ })
    .first()
    .click();
  await pressButton('Second spot, Choose');
  await page.getByRole('dialog').getByLabel('Search spots').fill('lamborghini');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Lamborghini/ })
    .first()
    .click();
  await page.getByLabel('Question (optional)').fill('One last drive. Which keys?');
  await captureScreenshot('newPoll.filled');
  const restorePolls = app.failRoute('POST /v1/moderation/polls', FAILURE);
  await pressButton('Open poll');
  await expect(page.getByRole('alert').filter({ hasText: FAILURE.message })).toBeVisible();
  await captureScreenshot('newPoll.failed');
  restorePolls();
  await pressButton('Open poll');
  await expect(page.getByText('Your poll is open in Discover.')).toBeVisible();
});

test('moderation as the author sees it', async ({ app, page, demo, reportTarget, captureScreenshot }) => {
  const spot = demo.spots.findLast(({ ownerId, isPublic }) => ownerId === demo.mainUser.id && isPublic);
  const removal = { action: 'removeContent', reason: 'The car’s owner asked us to take this down.' };
  await reportTarget('spot', spot.id, { decision: removal });
  await app.open({ user: demo.mainUser, path: `/spots/${spot.id}` });
  await expect(page.getByText(removal.reason).filter({ visible: true })).toBeVisible();
  await captureScreenshot('spotDetail.removedWithReason');

  const suspension = { action: 'suspendUser', reason: 'You repeatedly posted photos that aren’t yours.' };
  await reportTarget('user', demo.mainUser.id, { decision: suspension });
  await app.restart();
  await expect(page.getByText(suspension.reason)).toBeVisible();
  await captureScreenshot('suspended.default');
});

test('moderation web report form', async ({ api, page, demo, pressButton, captureScreenshot }) => {
  await page.goto(`${api.url}/spots/${demo.spots.findLast((spot) => spot.isPublic).id}`);
  const reportLink = page.getByRole('link', { name: 'Report this spot' });
  await reportLink.scrollIntoViewIfNeeded();
  await captureScreenshot('webReport.link');
  await reportLink.click();
  await page.getByLabel('This is my car').check();
  await captureScreenshot('webReport.form');

  await page.getByLabel('Details (optional)').fill('This is my driveway. '.repeat(50));
  await pressButton('Send report');
  await page.getByRole('button', { name: 'Send report' }).scrollIntoViewIfNeeded();
  await captureScreenshot('webReport.error');
  await page.getByLabel('Details (optional)').fill('This is my driveway.');
  await pressButton('Send report');
  await expect(page.getByText('Thank you')).toBeVisible();
  await captureScreenshot('webReport.sent');
});
