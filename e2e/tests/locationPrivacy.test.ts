import { HOME_LOCATION, HOME_ZONE } from '../../apps/api/test/locationPrivacyRequests';
import { expect, test } from '../support/fixtures';

async function openSettings(app, api, page) {
  const owner = await api.createUser();
  const spot = await api.createSpot(owner, { modelName: '911', ...HOME_LOCATION });
  await app.open({ user: owner, scenario: { position: { lat: HOME_ZONE.lat, lng: HOME_ZONE.lng } } });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  return {
    fetchPublicSpot: () => api.fetchJson(null, `/v1/spots/${spot.id}`),
    openSpot: () => app.emitSystemEvent('preview:url', `carspotting://spots/${spot.id}`),
  };
}

test('a privacy zone hides an earlier spot until it is deleted', async ({ app, api, page }) => {
  const { fetchPublicSpot, openSpot } = await openSettings(app, api, page);

  await page.getByRole('button', { name: /^Privacy zones/ }).click();
  await page.getByRole('button', { name: 'Add a zone' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Home');
  await page.getByRole('tab', { name: '1 km' }).click();
  await page.getByRole('button', { name: 'Save zone' }).click();

  const zoneCard = page.getByRole('button', { name: 'Home, 1 km radius' });
  await expect(zoneCard).toBeVisible();
  expect(await fetchPublicSpot()).toMatchObject({ lat: null, localityName: null, countryCode: 'NL' });
  await openSpot();
  await expect(page.getByText('In your privacy zone')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await zoneCard.click();
  await page.getByRole('button', { name: 'Delete zone' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Keep home off the map')).toBeVisible();
  expect(await fetchPublicSpot()).toMatchObject({ lat: 52.092, localityName: 'Utrecht' });
});

test("delayed pins hide a new spot's location and tell its owner", async ({ app, api, page }) => {
  const { fetchPublicSpot, openSpot } = await openSettings(app, api, page);

  await page.getByRole('switch', { name: 'Delay pins' }).click();

  await expect.poll(fetchPublicSpot).toMatchObject({ lat: null, localityName: null, countryCode: null });
  await openSpot();
  await expect(page.getByText(/^Others see no location until/)).toBeVisible();
});
