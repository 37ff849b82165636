import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { getButton } from '../support/locators';
import { expect, test as base } from '../support/screenshotFixtures';

const ROTTERDAM_GPS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '51/1 55/1 12/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '4/1 29/1 0/1',
};

const test = base.extend<{ loadPorschePhotos: () => Promise<Buffer[]> }>({
  async loadPorschePhotos({ api, demo }, use) {
    const photos = demo.spots
      .filter(({ modelName }) => modelName === '911')
      .map(({ owner, photos: spotPhotos }) => ({ owner, url: spotPhotos[0].url }));
    const loadPhoto = async ({ owner, url }) => (await api.sendRequest(demo.getUser(owner.handle), { url })).rawPayload;
    await use(() => Promise.all(photos.slice(0, 2).map(loadPhoto)));
  },
});

function addGpsPosition(photo: Buffer): Promise<Buffer> {
  return sharp(photo).withExif({ IFD3: ROTTERDAM_GPS }).jpeg().toBuffer();
}

async function dragFromCorner(page: Page, box: Locator, dx: number, dy: number) {
  const { x, y } = (await box.boundingBox())!;
  await page.mouse.move(x + 22, y + 22);
  await page.mouse.down();
  await page.mouse.move(x + 22 + dx, y + 22 + dy, { steps: 5 });
  await page.mouse.up();
}

test('new spot and its pickers', async ({ app, page, demo, loadPorschePhotos, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await getButton(page, 'Add spot').click();
  await captureScreenshot('spotForm.empty');

  const [coverPhoto, secondPhoto] = await loadPorschePhotos();
  await app.pickPhotos(getButton(page, 'Choose from library'), [await addGpsPosition(coverPhoto), secondPhoto]);
  await getButton(page, 'Brand, Choose').click();
  await captureScreenshot('brandPicker.default');
  await page.getByLabel('Search brands').fill('porshe');
  await captureScreenshot('brandPicker.search');
  await getButton(page, /Porsche$/)
    .last()
    .click();
  await getButton(page, /^Model/).click();
  await captureScreenshot('modelPicker.default');
  await page.getByLabel('Search or type a model').fill('91');
  await captureScreenshot('modelPicker.search');
  await getButton(page, '911').click();

  await getButton(page, /^Details/).click();
  await page.getByLabel('Year', { exact: true }).fill('2023');
  await page.getByLabel('Colour', { exact: true }).fill('Blue');
  await page.getByLabel('Engine power').fill('525');
  await page.getByText('Only you can see the plate', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreenshot('spotForm.details');
  await getButton(page, 'Details').click();
  await captureScreenshot('spotForm.filled');

  await getButton(page, /^Story/).click();
  await page.getByLabel('Caption', { exact: true }).fill('Idling outside the bakery on a Sunday morning.');
  await page.getByLabel('Tags', { exact: true }).fill('#Flat6, trackday');
  await page.getByText('#flat6 #trackday').scrollIntoViewIfNeeded();
  await captureScreenshot('spotForm.story');
  await getButton(page, /^Visible to/).click();
  await captureScreenshot('spotForm.visibilityMenu');
  await getButton(page, /^Followers/).click();
  await expect(getButton(page, 'Visible to, Followers')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await captureScreenshot('spotForm.leave');
});

test('photos and the editor', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await getButton(page, 'Add spot').click();
  await app.pickPhotos(getButton(page, 'Choose from library'), await demo.loadBrandPhotos('porsche', 10));
  await expect(getButton(page, 'Photo 10')).toBeVisible();
  await captureScreenshot('spotForm.tenPhotos');
  await getButton(page, 'Photo 3').click();
  await captureScreenshot('spotForm.photoMenu');

  await getButton(page, 'Crop and frame').click();
  await captureScreenshot('photoEditor.uncropped');
  await page.getByRole('radio', { name: '16:9' }).click();
  await dragFromCorner(page, page.getByLabel('Crop area'), 50, 30);
  await captureScreenshot('photoEditor.crop');
  await page.getByRole('tab', { name: 'Preview frame' }).click();
  await captureScreenshot('photoEditor.automaticFrame');
  await dragFromCorner(page, page.getByLabel('Preview frame area'), -60, 20);
  await captureScreenshot('photoEditor.ownFrame');
});

test('location', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser, scenario: { position: 'denied' } });
  await getButton(page, 'Add spot').click();
  await app.pickPhotos(getButton(page, 'Take photo'), await demo.loadBrandPhotos('porsche'));
  await getButton(page, 'Open Settings').scrollIntoViewIfNeeded();
  await captureScreenshot('spotForm.locationDenied');

  await getButton(page, 'Drop a pin').click();
  await captureScreenshot('locationPicker.empty');
  await page.getByLabel('Search an address or town').fill('Amsterdam');
  await page.keyboard.press('Enter');
  await captureScreenshot('locationPicker.pinned');
  await getButton(page, 'Use this location').click();

  await app.updateScenario({ isMapFailing: true, isGeocoderFailing: true });
  await getButton(page, /^Location/).click();
  await captureScreenshot('spotForm.locationMenu');
  await getButton(page, /^Drop a pin/).click();
  await page.getByLabel('Search an address or town').fill('Utrecht');
  await page.keyboard.press('Enter');
  await captureScreenshot('locationPicker.mapUnavailable');
});

test('errors', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser, scenario: { photoAccess: 'denied', hasFilePicker: true } });
  await getButton(page, 'Add spot').click();
  await getButton(page, 'Take photo').click();
  await captureScreenshot('spotForm.cameraDenied');

  await app.updateScenario({ photoAccess: 'granted' });
  await app.pickPhotos(getButton(page, 'Use library'), [
    Buffer.from('not an image'),
    ...(await demo.loadBrandPhotos('porsche')),
  ]);
  await expect(page.getByText(/couldn’t be opened/)).toBeVisible();
  await getButton(page, /^Details/).click();
  await page.getByLabel('Year', { exact: true }).fill('203');
  await getButton(page, 'Pick brand and save').click();
  await captureScreenshot('spotForm.invalid');
});

test('editing a published spot', async ({ api, app, page, loadPorschePhotos, captureScreenshot }) => {
  const user = await api.createUser();
  const id = randomUUID();
  const photoIds = await Promise.all(
    (await loadPorschePhotos()).map((content) => api.uploadPhoto(user, id, { content })),
  );
  const photos = photoIds.map((photoId) => ({ id: photoId }));
  await api.createSpot(user, { id, photos, photoCount: 0, modelName: '911', year: 2023, tags: ['trackday'] });
  await app.open({ user });
  await getButton(page, /^Porsche 911/).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit spot').click();
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await captureScreenshot('spotForm.edit');

  await getButton(page, /^Details/).click();
  await page.getByLabel('Colour', { exact: true }).fill('Teal');
  await getButton(page, 'Details').click();
  const releaseRequest = app.holdRoute('PATCH /v1/spots/:spotId');
  await getButton(page, 'Save changes').click();
  await captureScreenshot('spotForm.saving');
  releaseRequest();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit spot').click();
  await getButton(page, /^Details/).click();
  await page.getByLabel('Colour', { exact: true }).fill('Green');
  await getButton(page, 'Details').click();
  await app.goOffline();
  await getButton(page, 'Save changes').click();
  await captureScreenshot('spotForm.editOffline');
});

test('avatar', async ({ app, api, page, demo, captureScreenshot }) => {
  await app.open({ user: await api.createUser({ handle: null, country: null }) });
  await getButton(page, 'Add profile photo').click();
  await captureScreenshot('avatarPicker.menu');
  await app.pickPhotos(getButton(page, 'Choose from library'), await demo.loadBrandPhotos('porsche'));
  await getButton(page, 'Zoom in').click();
  await captureScreenshot('avatarPicker.crop');

  const restoreRoute = app.failRoute('PUT /v1/me/avatar', { message: 'Something went wrong. Please try again.' });
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Retry photo upload')).toBeVisible();
  await captureScreenshot('avatarPicker.failed');
  restoreRoute();
  const releaseRequest = app.holdRoute('PUT /v1/me/avatar');
  await getButton(page, 'Retry photo upload').click();
  await captureScreenshot('avatarPicker.uploading');
  releaseRequest();
  await expect(getButton(page, 'Change profile photo')).toBeEnabled();
  await captureScreenshot('avatarPicker.saved');
});
