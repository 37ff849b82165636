import { expect, test } from '../support/screenshotFixtures';

const MAP_ROUTE = 'GET /v1/maps/discover';

function findLocatedSpot(demo) {
  return demo.spots.find(({ ownerId, isPublic, lat }) => ownerId !== demo.mainUser.id && isPublic && lat !== null);
}

test('garage map', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await captureScreenshot('garageMap.preview');
  await page.getByRole('button', { name: /^Open your map/ }).click();
  await captureScreenshot('garageMap.default');
  await page
    .getByRole('button', { name: /^Pin: \d+ spots/ })
    .last()
    .click();
  await captureScreenshot('garageMap.cluster');
  await page.getByRole('button', { name: 'Close pin' }).click();

  await app.updateScenario({ position: 'denied' });
  await page.getByRole('button', { name: 'Show my location' }).click();
  await captureScreenshot('garageMap.locationDenied');
  await app.updateScenario({ position: { lat: 53.2, lng: 6.9 } });
  await page.getByRole('button', { name: 'Show my location' }).click();
  await expect(page.getByText(/^None of your spots is here/)).toBeVisible();
  await captureScreenshot('garageMap.located');
});

test('map unavailable', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser, scenario: { isMapFailing: true } });
  await captureScreenshot('garageMap.previewUnavailable');
  await page.getByRole('button', { name: /^Open your map/ }).click();
  await captureScreenshot('garageMap.unavailable');
});

test('discover map at a spot', async ({ app, page, demo, captureScreenshot }) => {
  const releaseRoute = app.holdRoute(MAP_ROUTE);
  await app.open({ user: demo.mainUser, path: `/spots/${findLocatedSpot(demo).id}` });
  await page.getByRole('button', { name: /Show on map$/ }).click();
  await page.getByRole('button', { name: 'Close pin' }).click();
  await captureScreenshot('discoverMap.loading');
  releaseRoute();
  await expect(page.getByRole('button', { name: /^Pin:/ }).first()).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await app.goOffline();
  await page.getByRole('button', { name: /Show on map$/ }).click();
  await captureScreenshot('discoverMap.offline');
});

test('discover map error', async ({ app, page, demo, captureScreenshot }) => {
  app.failRoute(/GET .*\/v1\/maps\/discover/, { message: 'Something went wrong. Please try again.' });
  await app.open({ user: demo.mainUser, path: `/spots/${findLocatedSpot(demo).id}` });
  await page.getByRole('button', { name: /Show on map$/ }).click();
  await expect(page.getByText('Couldn’t load these spots')).toBeVisible();
  await captureScreenshot('discoverMap.error');
});
