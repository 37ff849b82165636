import { fillSpotForm, saveSpot } from '../support/spotFormSteps';
import { expect, test } from '../support/screenshotFixtures';

const GARAGE_ROUTE = 'GET /v1/users/:userId/garage';

test('garage with spots', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await expect(page.getByText(/to level/)).toBeVisible();
  await captureScreenshot('garage.default');

  await page.getByTestId('brandGroupList').hover();
  await page.mouse.wheel(0, 20_000);
  await captureScreenshot('garage.end');

  await page.getByRole('button', { name: 'Search your garage' }).click();
  await page.getByRole('textbox').fill('porsche');
  await captureScreenshot('garage.search');
  await page.getByRole('textbox').fill('trabant');
  await expect(page.getByText('No match in your garage')).toBeVisible();
  await captureScreenshot('garage.noMatch');
});

test('garage with a toast', async ({ app, page, api, demo, captureScreenshot }) => {
  await api.createSpot(demo.mainUser, { brandId: 'porsche', modelName: 'Taycan' });
  await app.open({ user: demo.mainUser });
  await page.getByRole('button', { name: 'Porsche Taycan' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete spot' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Spot deleted')).toBeVisible();
  await captureScreenshot('garage.toast');
});

test('empty garage', async ({ app, page, api, captureScreenshot }) => {
  await app.open({ user: await api.createUser() });
  await expect(page.getByText('Add your first spot')).toBeVisible();
  await captureScreenshot('garage.empty');
});

test('garage loading', async ({ app, page, demo, captureScreenshot }) => {
  app.holdRoute(GARAGE_ROUTE);
  await app.open({ user: demo.mainUser });
  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
  await captureScreenshot('garage.loading');
});

test('garage error', async ({ app, page, demo, captureScreenshot }) => {
  app.failRoute(GARAGE_ROUTE, { message: 'Something went wrong. Please try again.' });
  await app.open({ user: demo.mainUser });
  await expect(page.getByText('Couldn’t load your garage')).toBeVisible();
  await captureScreenshot('garage.error');
});

test('garage with long names and large counts', async ({ app, page, api, demo, captureScreenshot }) => {
  const user = await api.createUser({ hp: 98_765 });
  const [content] = await demo.loadBrandPhotos('mercedes-benz');
  for (const modelName of ['SLR McLaren Stirling Moss Roadster Edition', null, '300 SL']) {
    const id = crypto.randomUUID();
    const photos = [{ id: await api.uploadPhoto(user, id, { content }) }];
    await api.createSpot(user, { id, photos, photoCount: 0, brandId: 'mercedes-benz', modelName });
  }
  await app.open({ user });
  await expect(page.getByText('Unknown model')).toBeVisible();
  await captureScreenshot('garage.extremes');
});

test('garage with a failed upload, a queued spot and a draft', async ({ app, page, demo, captureScreenshot }) => {
  const [failedPhoto, queuedPhoto] = await demo.loadBrandPhotos('lamborghini', 2);
  await app.open({ user: demo.mainUser });
  app.failRoute('POST /v1/spots', { status: 422, message: 'This photo is damaged.' });
  await saveSpot(app, page, { brandName: 'Lamborghini', photos: [failedPhoto] });
  await expect(page.getByRole('button', { name: 'Retry upload' })).toBeVisible();
  await captureScreenshot('spotDetail.uploadFailed');
  await page.getByRole('button', { name: 'Back' }).click();

  await app.goOffline();
  await saveSpot(app, page, { brandName: 'Lamborghini', photos: [queuedPhoto] });
  await captureScreenshot('spotDetail.queued');
  await page.getByRole('button', { name: 'Back' }).click();
  await page
    .getByText('Sends when you’re online')
    .filter({ visible: true })
    .evaluate((caption) => caption.scrollIntoView({ block: 'center' }));
  await captureScreenshot('garage.queued');

  await fillSpotForm(app, page, { brandName: 'Ferrari', photos: await demo.loadBrandPhotos('ferrari') });
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Keep draft' }).click();
  await page.getByRole('button', { name: /^Resume draft/ }).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreenshot('garage.draft');
});

test('spots of one brand loading', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  app.holdRoute('GET /v1/users/:userId/spots');
  await page.getByRole('button', { name: /^Porsche, / }).click();
  await captureScreenshot('garageSpots.loading');
});

test('spots of one brand', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await page.getByRole('button', { name: /^Porsche, / }).click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreenshot('garageSpots.default');
});

test('spots of one brand with nothing cached offline', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  const brandHeader = page.getByRole('button', { name: /^Porsche, / });
  await brandHeader.scrollIntoViewIfNeeded();
  await app.goOffline();
  await brandHeader.click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('garageSpots.error');
});

test('reward for one spot', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await saveSpot(app, page, { brandName: 'Ferrari', photos: await demo.loadBrandPhotos('ferrari', 4) });
  await expect(page.getByText('Spot saved')).toBeVisible();
  await captureScreenshot('reward.default');
});

test('reward for several spots with a new level', async ({ app, page, api, demo, captureScreenshot }) => {
  await app.open({ user: await api.createUser({ hp: 190 }) });
  await expect(page.getByText('Add your first spot')).toBeVisible();
  await app.goOffline();
  for (const brandName of ['Porsche', 'Ferrari']) {
    await saveSpot(app, page, { brandName, photos: await demo.loadBrandPhotos(brandName.toLowerCase(), 2) });
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await app.goOnline();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Level 3' })).toContainText('3');
  await captureScreenshot('reward.levelUp');
});
