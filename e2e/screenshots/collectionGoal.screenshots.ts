import { findBrand } from '@carspotting/domain/catalog/catalog';
import { expect, test } from '../support/screenshotFixtures';

test('collection goal', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  const brandHeader = page.getByRole('button', { name: /^Porsche, / });
  await expect(brandHeader).toBeVisible();
  await captureScreenshot('collectionGoal.garage');
  await brandHeader.click();
  await captureScreenshot('collectionGoal.default');
  await page.getByRole('button', { name: /^Show all/ }).click();
  await captureScreenshot('collectionGoal.allSlots');
});

test('complete collection', async ({ app, api, page, demo, captureScreenshot }) => {
  const user = await api.createUser();
  const { models } = findBrand('pagani');
  for (const [index, content] of (await demo.loadBrandPhotos('ferrari', models.length)).entries()) {
    const id = crypto.randomUUID();
    const photos = [{ id: await api.uploadPhoto(user, id, { content }) }];
    await api.createSpot(user, { id, photoCount: 0, photos, brandId: 'pagani', modelName: models[index].name });
  }
  await app.open({ user });
  await page.getByRole('button', { name: /^Pagani, / }).click();
  await captureScreenshot('collectionGoal.complete');
});
