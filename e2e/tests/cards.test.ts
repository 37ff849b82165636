import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import type { TestApi } from '../../apps/api/test/startTestApi';
import { getDisplayedCard, shareDisplayedCard } from '../support/cardSteps';
import { expect, test } from '../support/fixtures';
import { signInByCode } from '../support/signInSteps';

const F40 = { brandId: 'ferrari', modelName: 'F40' };

async function decodeQrCode(png: Buffer): Promise<string | undefined> {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

async function createSpotWithCard(api: TestApi) {
  const owner = await api.createUser();
  const spot = await api.createSpot(owner, F40);
  await api.fetchJson(owner, `/v1/spots/${spot.id}/card`, { method: 'POST' });
  return { owner, spot };
}

function getSpotHeading(page: Page) {
  return page.getByRole('heading', { name: 'F40', exact: true });
}

test.use({ deviceScaleFactor: 2 });

test("the QR code of a new card opens its spot in another user's app and on the web", async ({ app, api, page }) => {
  const owner = await api.createUser();
  const spot = await api.createSpot(owner, F40);
  await app.open({ user: owner, path: `/spots/${spot.id}` });

  await page.getByRole('button', { name: 'Make card' }).click();

  let scannedUrl: string | undefined;
  await expect
    .poll(async () => (scannedUrl = await decodeQrCode(await getDisplayedCard(page).screenshot())))
    .toBe(`${api.url}/spots/${spot.id}`);
  await app.open({ user: await api.createUser(), path: new URL(scannedUrl!).pathname });
  await expect(getSpotHeading(page)).toBeVisible();
  await page.goto(scannedUrl!);
  await expect(getDisplayedCard(page)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in app' })).toHaveCSS('background-color', 'rgb(255, 198, 26)');
});

test('the QR code of a shared card opens its spot after sign-in', async ({ app, api, page }) => {
  const { owner, spot } = await createSpotWithCard(api);
  const friend = await api.createUser();
  await app.open({ user: owner, path: `/spots/${spot.id}` });
  await page.getByRole('button', { name: 'View card' }).click();

  const scannedUrl = await decodeQrCode(await shareDisplayedCard(page));

  expect(scannedUrl).toBe(`${api.url}/spots/${spot.id}`);
  await app.open({ path: new URL(scannedUrl!).pathname });
  await signInByCode(page, api, friend.email);
  await expect(getSpotHeading(page)).toBeVisible();
});
