import { setPinDelay } from '../../apps/api/test/locationPrivacyRequests';
import { expect, test } from '../support/screenshotFixtures';

const SERVER_ERROR = { message: 'Something went wrong on our side. Please try again.' };

async function openSettings(app, page, options) {
  await app.open(options);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
}

test('privacy zones', async ({ app, page, demo, captureScreenshot }) => {
  await openSettings(app, page, { user: demo.mainUser });
  await captureScreenshot('settings.locationPrivacy');
  await page.getByRole('button', { name: /^Privacy zones/ }).click();
  await captureScreenshot('privacyZones.default');

  await page.getByRole('button', { name: /^Home, / }).click();
  await captureScreenshot('privacyZone.edit');
  await page.getByRole('button', { name: 'Delete zone' }).click();
  await captureScreenshot('privacyZone.deleteConfirmation');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Add a zone' }).click();
  await page.locator('canvas').filter({ visible: true }).last().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Grandma and grandpa’s cottage');
  await app.goOffline();
  await page.getByRole('button', { name: 'Save zone' }).click();
  await expect(page.getByText(/^No connection\. Check/)).toBeVisible();
  await captureScreenshot('privacyZone.offline');
  await app.goOnline();
  await page.getByRole('button', { name: 'Save zone' }).click();
  await expect(page.getByText(/^3 of 3 zones/)).toBeVisible();
  await captureScreenshot('privacyZones.full');
});

test('saving a privacy zone', async ({ app, page, demo, captureScreenshot }) => {
  await openSettings(app, page, { user: demo.mainUser });
  await page.getByRole('button', { name: /^Privacy zones/ }).click();
  await page.getByRole('button', { name: /^Home, / }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Studio');
  app.holdRoute('PUT /v1/me/privacy-zones/:zoneId');
  await page.getByRole('button', { name: 'Save zone' }).click();
  await captureScreenshot('privacyZone.submitting');
});

test('first privacy zone', async ({ app, api, page, captureScreenshot }) => {
  const restoreRoute = app.failRoute('GET /v1/me/location-privacy', SERVER_ERROR);
  await openSettings(app, page, { user: await api.createUser(), scenario: { position: 'denied' } });
  await page.getByRole('button', { name: /^Privacy zones/ }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('privacyZones.error');
  restoreRoute();
  const releaseRoute = app.holdRoute('GET /v1/me/location-privacy');
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreenshot('privacyZones.loading');
  releaseRoute();
  await expect(page.getByText('Keep home off the map')).toBeVisible();
  await captureScreenshot('privacyZones.empty');

  await page.getByRole('button', { name: 'Add a zone' }).click();
  await page.getByRole('button', { name: 'Save zone' }).click();
  await captureScreenshot('privacyZone.incomplete');
  await page.getByRole('button', { name: 'Back' }).click();

  await app.updateScenario({ isMapFailing: true });
  await page.getByRole('button', { name: 'Add a zone' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await captureScreenshot('privacyZone.mapUnavailableAndLocationDenied');
});

test('hidden location on a spot', async ({ app, api, page, demo, captureScreenshot }) => {
  const ownSpots = demo.spots.filter(({ ownerId }) => ownerId === demo.mainUser.id);
  const zonedSpot = ownSpots.find(({ localityName }) => localityName === 'Utrecht');
  const newestSpot = ownSpots.findLast(({ lat, localityName }) => lat !== null && localityName !== 'Utrecht');
  api.clock.setTime(newestSpot.createdAt);
  await setPinDelay(api, demo.mainUser, true);
  api.clock.setTime(new Date());

  await app.open({ user: demo.mainUser, path: `/spots/${zonedSpot.id}` });
  await expect(page.getByText('In your privacy zone')).toBeVisible();
  await captureScreenshot('spotDetail.inPrivacyZone');

  await app.emitSystemEvent('preview:url', `carspotting://spots/${newestSpot.id}`);
  await expect(page.getByText('Pin delayed')).toBeVisible();
  await captureScreenshot('spotDetail.pinDelayed');
});
