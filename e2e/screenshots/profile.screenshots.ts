import type { Page } from '@playwright/test';
import { PAGE_SIZE } from '../../apps/api/src/http/pagination';
import { getButton } from '../support/locators';
import { expect, test } from '../support/screenshotFixtures';

const PROFILE_ROUTE = /GET .*\/v1\/users\/[0-9a-f-]+$/;
const GARAGE_ROUTE = 'GET /v1/users/:userId/garage';
const FOLLOW_REQUESTS_ROUTE = 'GET /v1/me/follow-requests';
const SERVER_ERROR = { message: 'Something went wrong. Please try again.' };

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test('own profile', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(getHeading(page, 'Recent spots')).toBeVisible();
  await captureScreenshot('profile.own');

  await getButton(page, /^Followers/).click();
  await expect(getButton(page, /^Remove @/).first()).toBeVisible();
  await captureScreenshot('followList.followers');
  await getButton(page, 'Back').click();

  await getButton(page, 'Edit profile').click();
  await captureScreenshot('editProfile.default');
  await getButton(page, 'Back').click();

  await getButton(page, 'Find people').click();
  await captureScreenshot('findPeople.default');
  await page.getByRole('textbox').fill('a');
  await expect(getButton(page, '@autobahn_anna')).toBeVisible();
  await captureScreenshot('findPeople.results');
  const restoreSearch = app.failRoute('GET /v1/users', SERVER_ERROR);
  await page.getByRole('textbox').fill('yyyy');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreenshot('findPeople.error');
  restoreSearch();
  await page.getByRole('textbox').fill('zzzz');
  await expect(getHeading(page, 'Nobody by that handle')).toBeVisible();
  await captureScreenshot('findPeople.noMatch');
  await getButton(page, 'Back').click();

  await app.goOffline();
  await captureScreenshot('profile.offline');
});

test('profile editing', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Edit profile').click();
  await page.getByRole('textbox').fill('no');
  await getButton(page, 'Save profile').click();
  await captureScreenshot('editProfile.invalid');

  await page.getByRole('textbox').fill('nordschleife_regular');
  await app.goOffline();
  await getButton(page, 'Save profile').click();
  await expect(page.getByText(/^No connection\. Check/)).toBeVisible();
  await captureScreenshot('editProfile.offline');
  await app.goOnline();
  const releaseSave = app.holdRoute('PATCH /v1/me');
  await getButton(page, 'Save profile').click();
  await captureScreenshot('editProfile.submitting');
  releaseSave();
});

test('profile with five-digit counts', async ({ app, page, demo, captureScreenshot }) => {
  const user = demo.getUser('rosso_giulia');
  const counts = {
    spotCount: 12_345,
    brandCount: 148,
    followerCount: 98_765,
    followingCount: 10_200,
    cardCount: 10_480,
  };
  await page.route(`**/v1/users/${user.id}`, async (route) => {
    const response = await route.fetch();
    const profile = await response.json();
    await route.fulfill({ response, json: { ...profile, details: { ...profile.details, ...counts } } });
  });
  await app.open({ user: demo.mainUser, path: `/users/${user.id}` });
  await expect(getButton(page, 'Followers, 98,765')).toBeVisible();
  await captureScreenshot('profile.largeCounts');
});

test('profiles of other users', async ({ app, page, api, demo, captureScreenshot }) => {
  const release = app.holdRoute(PROFILE_ROUTE);
  await app.open({ user: await api.createUser(), path: `/users/${demo.getUser('rosso_giulia').id}` });
  await expect(getButton(page, 'Back')).toBeVisible();
  await captureScreenshot('profile.loading');
  release();
  await expect(getHeading(page, 'Recent spots')).toBeVisible();
  await captureScreenshot('profile.other');

  const restoreGarage = app.failRoute(GARAGE_ROUTE, SERVER_ERROR);
  await getButton(page, 'Open garage').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreenshot('userGarage.error');
  restoreGarage();
  const releaseGarage = app.holdRoute(GARAGE_ROUTE);
  await getButton(page, 'Retry').click();
  await captureScreenshot('userGarage.loading');
  releaseGarage();
  await expect(page.getByRole('textbox', { name: 'Search this garage' })).toBeVisible();
  await captureScreenshot('userGarage.default');
  await getButton(page, 'Back').click();

  await getButton(page, 'More actions').click();
  await captureScreenshot('profile.menu');
  await getButton(page, 'Close').click({ position: { x: 20, y: 20 } });

  await app.emitSystemEvent('preview:url', `carspotting://users/${demo.getUser('night_shift').id}`);
  await expect(getHeading(page, 'This garage is private')).toBeVisible();
  await captureScreenshot('profile.private');
  await getButton(page, 'Request @night_shift').click();
  await expect(getButton(page, 'Turn on')).toBeVisible();
  await captureScreenshot('profile.requested');
});

test('profile failures', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser, path: `/users/${crypto.randomUUID()}` });
  await expect(getHeading(page, 'Not available')).toBeVisible();
  await captureScreenshot('profile.notAvailable');

  await app.emitSystemEvent('preview:url', 'carspotting://spots/malformed');
  await captureScreenshot('link.malformed');

  app.failRoute(PROFILE_ROUTE, SERVER_ERROR);
  await app.emitSystemEvent('preview:url', `carspotting://users/${demo.getUser('eau_rouge').id}`);
  await expect(getHeading(page, 'Couldn’t load this profile')).toBeVisible();
  await captureScreenshot('profile.error');
});

test('private profile with long names and no spots', async ({ app, page, api, captureScreenshot }) => {
  const user = await api.createUser({ handle: 'wwwwwwwwmmmmmmmm_911', country: 'GS', hp: 98_765, isPrivate: true });
  for (const handle of ['nordschleife_regular', 'chrome_era']) {
    const follower = await api.createUser({ handle, country: 'AE', hp: 12_345 });
    await api.followUser({ follower, followee: user, status: 'pending' });
  }
  await app.open({ user });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(getButton(page, /^Follow requests/)).toBeVisible();
  await captureScreenshot('profile.extremes');

  const release = app.holdRoute('GET /v1/users/:userId/followers');
  await getButton(page, /^Followers/).click();
  await captureScreenshot('followList.loading');
  release();
  await expect(getHeading(page, 'No followers yet')).toBeVisible();
  await captureScreenshot('followList.empty');
  app.failRoute('GET /v1/users/:userId/following', SERVER_ERROR);
  await page.getByRole('tab', { name: 'Following' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreenshot('followList.error');
  await getButton(page, 'Back').click();

  await getButton(page, /^Follow requests/).click();
  await captureScreenshot('followRequests.default');
  await getButton(page, '@nordschleife_regular').click();
  await expect(page.getByText('Wants to follow you')).toBeVisible();
  await captureScreenshot('profile.requester');
  await getButton(page, 'Back').click();
  await getButton(page, 'Accept @chrome_era').click();
  await getButton(page, 'Decline @nordschleife_regular').click();
  await expect(getHeading(page, 'No requests waiting')).toBeVisible();
  await captureScreenshot('followRequests.empty');
});

test('follow requests loading and failed', async ({ app, page, api, captureScreenshot }) => {
  const restoreRequests = app.failRoute(FOLLOW_REQUESTS_ROUTE, SERVER_ERROR);
  await app.open({ user: await api.createUser({ isPrivate: true }) });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Follow requests').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreenshot('followRequests.error');

  restoreRequests();
  app.holdRoute(FOLLOW_REQUESTS_ROUTE);
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Retry')).toBeHidden();
  await captureScreenshot('followRequests.loading');
});

test('follower list loading its next page', async ({ app, page, api, captureScreenshot }) => {
  const followee = await api.createUser();
  for (let index = 0; index <= PAGE_SIZE; index++) {
    await api.followUser({ follower: await api.createUser(), followee });
  }
  app.holdRoute(/GET .*\/followers\?cursor=/);
  await app.open({ user: await api.createUser(), path: `/users/${followee.id}` });
  await getButton(page, /^Followers/).click();
  await getButton(page, /^@spotter_/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('Loading more…')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await captureScreenshot('followList.loadingMore');
});

test('empty garage of another user', async ({ app, page, demo, captureScreenshot }) => {
  const owner = demo.getUser('rosso_giulia');
  // A profile without spots has no link to the garage, so only the garage's response is emptied.
  await page.route(`**/v1/users/${owner.id}/garage`, async (route) => {
    const response = await route.fetch();
    const garage = await response.json();
    await route.fulfill({ response, json: { ...garage, brandGroups: [], spotCount: 0, brandCount: 0, cardCount: 0 } });
  });
  await app.open({ user: demo.mainUser, path: `/users/${owner.id}` });
  await getButton(page, 'Open garage').click();
  await expect(getHeading(page, 'No spots yet')).toBeVisible();
  await captureScreenshot('userGarage.empty');
});
