import { notifyUser } from '../../apps/api/src/services/notifications/notifyUser';
import { expect, test } from '../support/screenshotFixtures';

const LIST_ROUTE = /GET .*\/v1\/notifications$/;
const PREFERENCES_ROUTE = 'GET /v1/me/push-preferences';
const SERVER_ERROR = { message: 'Something went wrong. Please try again.' };

test('activity with notifications', async ({ app, page, api, demo, captureScreenshot }) => {
  const user = demo.mainUser;
  const [firstSpot, secondSpot] = demo.spots.filter((spot) => spot.ownerId === user.id);
  const requester = await api.createUser({ handle: 'nordschleife_regular' });
  await api.followUser({ follower: requester, followee: user, status: 'pending' });
  const correction = {
    type: 'correctionApplied',
    recipient: 'proposer',
    fieldLabel: 'trim',
    valueLabel: 'Evo II',
  } as const;
  await notifyUser(api.db, user.id, { event: correction, spotId: secondSpot.id }, new Date());
  await notifyUser(api.db, user.id, { event: { type: 'followRequest' }, actorId: requester.id }, new Date());
  await notifyUser(api.db, user.id, { event: { type: 'codWin' }, spotId: firstSpot.id }, new Date());

  await app.open({ user });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('tab', { name: /unread/ })).toBeVisible();
  await captureScreenshot('activity.badge');
  await page.getByRole('tab', { name: /^Activity/ }).click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await captureScreenshot('activity.pushInvitation');
  await page.getByRole('button', { name: 'Not now' }).click();
  await captureScreenshot('activity.default');
  await app.goOffline();
  await captureScreenshot('activity.offline');
});

test('activity of every other type', async ({ app, page, api, captureScreenshot }) => {
  const user = await api.createUser();
  const actor = await api.createUser({ handle: 'wwwwwwwwmmmmmmmm_911' });
  await api.followUser({ follower: actor, followee: user });
  await api.followUser({ follower: user, followee: actor });
  const correction = { fieldLabel: 'model', valueLabel: 'SLR McLaren Stirling Moss Edition' };
  const notifications = [
    { event: { type: 'accountReinstated' } },
    { event: { type: 'contentRemoved', contentType: 'comment', reason: 'It advertised a shop.' } },
    { event: { type: 'correctionClosed', outcome: 'expired', ...correction } },
    { event: { type: 'followAccepted' }, actorId: actor.id },
    { event: { type: 'follow' }, actorId: actor.id },
  ] as const;
  for (const notification of notifications) await notifyUser(api.db, user.id, notification, new Date());

  await app.open({ user, scenario: { pushPermission: 'denied' } });
  await page.getByRole('tab', { name: /^Activity/ }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreenshot('activity.pushDenied');
  await page.getByRole('button', { name: 'Not now' }).click();
  await captureScreenshot('activity.extremes');
});

test('activity without notifications', async ({ app, page, api, captureScreenshot }) => {
  await app.open({ user: await api.createUser(), scenario: { pushPermission: 'granted' } });
  const restoreList = app.failRoute(LIST_ROUTE, SERVER_ERROR);
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('activity.error');
  restoreList();
  const releaseList = app.holdRoute(LIST_ROUTE);
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreenshot('activity.loading');
  releaseList();
  await expect(page.getByText('All quiet for now')).toBeVisible();
  await captureScreenshot('activity.empty');

  const restorePreferences = app.failRoute(PREFERENCES_ROUTE, SERVER_ERROR);
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('notificationSettings.error');
  restorePreferences();
  const releasePreferences = app.holdRoute(PREFERENCES_ROUTE);
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreenshot('notificationSettings.loading');
  releasePreferences();
  await page.getByRole('switch', { name: 'Likes' }).click();
  await captureScreenshot('notificationSettings.default');

  await app.updateScenario({ pushPermission: 'denied' });
  await app.emitSystemEvent('preview:foreground', false);
  await app.emitSystemEvent('preview:foreground', true);
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreenshot('notificationSettings.denied');
});
