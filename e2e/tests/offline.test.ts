import { expect, test } from '../support/fixtures';
import { addPhotoAndBrandSpot, dismissReward, getUnknownModelTile } from '../support/spotActions';

test.beforeEach(async ({ app, api, page }) => {
  await app.open({ user: await api.createUser() });
  await expect(page.getByText('Add your first spot')).toBeVisible();
  await app.goOffline();
});

test('acceptance check 12: a spot added offline shows "Uploading" until reconnection', async ({ app, api, page }) => {
  const listSpots = () => api.db.selectFrom('spot').select('brandId').execute();
  const uploadingBadge = page.getByText('Uploading', { exact: true }).filter({ visible: true });

  await addPhotoAndBrandSpot(page, app);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(uploadingBadge).toBeVisible();
  expect(await listSpots()).toEqual([]);
  await app.goOnline();

  await dismissReward(page);
  await expect(getUnknownModelTile(page)).toBeVisible();
  await expect(uploadingBadge).toBeHidden();
  expect(await listSpots()).toEqual([{ brandId: 'porsche' }]);
});

test('a spot queued offline survives a restart and then uploads', async ({ app, api, page }) => {
  const uploadingBadge = page.getByText('Uploading', { exact: true }).filter({ visible: true });
  await addPhotoAndBrandSpot(page, app);
  await expect(uploadingBadge).toBeVisible();

  await app.restart();
  await expect(uploadingBadge).toBeVisible();
  await app.goOnline();

  await expect(page.getByRole('heading', { name: 'Spot saved' })).toBeVisible();
  expect(await api.db.selectFrom('spot').select('brandId').execute()).toEqual([{ brandId: 'porsche' }]);
});
