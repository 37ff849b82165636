import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { addPhotoAndBrandSpot, dismissReward, getUnknownModelTile } from '../support/spotActions';

/** One tap selects the photo, and one confirms the selection. */
const SYSTEM_PICKER_TAP_COUNT = 2;

/** Returns the function that reads the count, which includes the taps in one system picker. */
async function startTapCounter(page: Page) {
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    window.addEventListener('pointerdown', () => counter.tapCount++, { capture: true });
    return counter;
  });
  return async () => (await tapCounter.jsonValue()).tapCount + SYSTEM_PICKER_TAP_COUNT;
}

test('acceptance check 1: an empty garage shows the empty state and the Add button', async ({ app, api, page }) => {
  await app.open({ user: await api.createUser() });

  await expect(page.getByText('Add your first spot')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add spot' })).toBeInViewport();
});

test('acceptance check 2: a photo and a brand save as "Unknown model" and earn 10 HP', async ({ app, api, page }) => {
  const user = await api.createUser();
  await app.open({ user });

  await addPhotoAndBrandSpot(page, app);

  await expect(page.getByRole('dialog').getByText('+10 HP')).toBeVisible();
  await dismissReward(page);
  await expect(page.getByRole('heading', { name: 'Unknown model' })).toBeVisible();
  expect(await api.fetchJson(user, '/v1/me')).toMatchObject({ hp: 10 });
});

test('a photo-and-brand spot takes at most 6 taps', async ({ app, api, page }) => {
  await app.open({ user: await api.createUser() });
  const getTapCount = await startTapCounter(page);

  await addPhotoAndBrandSpot(page, app);

  await expect(page.getByRole('heading', { name: 'Spot saved' })).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(6);
});

test('a spot of a brand without a chip takes at most 6 taps', async ({ app, api, page }) => {
  await app.open({ user: await api.createUser({ country: 'NL' }) });
  const getTapCount = await startTapCounter(page);

  await page.getByRole('button', { name: 'Add spot' }).click();
  await app.pickPhotos(page.getByRole('button', { name: 'Choose from library' }));
  await page.getByRole('button', { name: 'Pick brand and save' }).click();
  await page.getByRole('button', { name: /Abarth$/ }).click();

  await expect(page.getByRole('heading', { name: 'Spot saved' })).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(6);
});

test('a saved spot is in the Garage, with its photo, after a restart', async ({ app, api, page }) => {
  await app.open({ user: await api.createUser() });
  await addPhotoAndBrandSpot(page, app);
  await dismissReward(page);

  await app.restart();

  // The ThumbHash placeholder is an image too, of at most 32 pixels.
  const getImageWidth = () =>
    getUnknownModelTile(page)
      .locator('img')
      .last()
      .evaluate((image) => image.naturalWidth);
  await expect.poll(getImageWidth).toBeGreaterThan(32);
});
