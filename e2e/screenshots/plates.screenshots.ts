import type { Page } from '@playwright/test';
import { getButton } from '../support/locators';
import { addPlate, PLATE_LINES } from '../support/platePhoto';
import { expect, test } from '../support/screenshotFixtures';

async function lookUpPlate(page: Page, plate: string) {
  await page.getByLabel('Dutch plate').fill(plate);
  await getButton(page, 'Plate Lookup').click();
}

test('plate lookup', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await getButton(page, 'Add spot').click();
  await app.pickPhotos(getButton(page, 'Choose from library'), await demo.loadBrandPhotos('porsche', 2));
  await getButton(page, 'Photo 2').waitFor();
  await captureScreenshot('plateLookup.empty');

  await lookUpPlate(page, '12abc3');
  await getButton(page, 'Clear lookup').waitFor();
  await captureScreenshot('plateLookup.found');

  await lookUpPlate(page, '99zzz9');
  await page.getByText('No vehicle found').waitFor();
  await captureScreenshot('plateLookup.notFound');
  await getButton(page, 'Clear lookup').click();
  await lookUpPlate(page, 'xx503x');
  await page.getByText('Lookup unavailable, enter manually').waitFor();
  await captureScreenshot('plateLookup.unavailable');

  await app.goOffline();
  await page.getByLabel('Dutch plate').fill('k789zp');
  await captureScreenshot('plateLookup.offline');
  await app.goOnline();
  await page.getByText('Back online. Look up this plate?').waitFor();
  await captureScreenshot('plateLookup.reconnected');
  await getButton(page, 'Set brand to Porsche').click();
  await getButton(page, 'Plate Lookup').click();
  await getButton(page, 'Replace mine').evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreenshot('plateLookup.conflict');

  await getButton(page, 'Clear lookup').click();
  app.holdRoute('GET /v1/plates/:plate');
  await lookUpPlate(page, '12abc3');
  await captureScreenshot('plateLookup.lookingUp');
});

test('reading a plate, and Seen before', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser, scenario: { textRecognition: 'stalled' } });
  await getButton(page, 'Add spot').click();
  await app.pickPhotos(getButton(page, 'Choose from library'), await demo.loadBrandPhotos('porsche'));
  await getButton(page, 'Photo 1, cover').waitFor();
  await getButton(page, 'Read plate from photo').click();
  await captureScreenshot('plateReading.menu');
  await getButton(page, 'Use this spot’s photo').click();
  await page.getByText('Reading the plate…').waitFor();
  await captureScreenshot('plateReading.reading');

  await app.updateScenario({ textRecognition: 'working' });
  await page.getByLabel('Dutch plate').fill('1');
  await page.getByLabel('Dutch plate').clear();
  await getButton(page, 'Read plate from photo').click();
  await getButton(page, 'Use this spot’s photo').click();
  await page.getByText('No plate found').waitFor();
  await captureScreenshot('plateReading.noPlate');

  await lookUpPlate(page, '12abc3');
  await getButton(page, 'Clear lookup').waitFor();
  await getButton(page, 'Save spot').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await getButton(page, /^Seen .*before/).scrollIntoViewIfNeeded();
  await captureScreenshot('spotDetail.seenBefore');
});

test('covering a plate in the editor', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await getButton(page, 'Add spot').click();
  const [photo] = await demo.loadBrandPhotos('porsche');
  await app.pickPhotos(getButton(page, 'Choose from library'), [await addPlate(photo)]);
  await getButton(page, 'Crop photo 1').click();
  await page.getByRole('tab', { name: 'Cover plate' }).click();
  await captureScreenshot('coverPlate.empty');
  await getButton(page, 'Auto cover').click();
  await captureScreenshot('coverPlate.noPlate');

  await app.updateScenario({ textRecognition: 'failing' });
  await getButton(page, 'Auto cover').click();
  await captureScreenshot('coverPlate.failed');
  await app.updateScenario({ textRecognition: 'working', recognizedLines: PLATE_LINES });
  await getButton(page, 'Auto cover').click();
  await expect(page.getByLabel('Plate cover 1')).toBeVisible();
  await captureScreenshot('coverPlate.covered');
  await page.getByRole('tab', { name: 'Preview frame' }).click();
  await captureScreenshot('coverPlate.previewFrame');
});

test('the Cover plates setting', async ({ api, app, page, demo, captureScreenshot }) => {
  const user = await api.createUser({ isPlateCoverEnabled: true });
  const photo = await addPlate((await demo.loadBrandPhotos('porsche'))[0]);
  async function addPhoto() {
    await getButton(page, 'Add photos').click();
    await app.pickPhotos(getButton(page, 'Choose from library'), [photo]);
  }
  await app.open({ user, scenario: { recognizedLines: PLATE_LINES } });
  await getButton(page, 'Add spot').click();
  await app.pickPhotos(getButton(page, 'Choose from library'), [photo]);
  await getButton(page, 'Set brand to Porsche').click();
  await page.getByText('Plate covered').waitFor();
  await captureScreenshot('spotForm.plateCovered');

  await app.updateScenario({ textRecognition: 'failing' });
  await addPhoto();
  await getButton(page, 'Cover by hand').waitFor();
  await captureScreenshot('spotForm.plateCoverFailed');
  await getButton(page, 'Save spot').click();
  await captureScreenshot('spotForm.plateCoverConfirmation');
  await getButton(page, 'Go back').click();

  await app.updateScenario({ textRecognition: 'stalled' });
  await addPhoto();
  await getButton(page, 'Covering plates…').waitFor();
  await captureScreenshot('spotForm.importing');
});

test('the edit form before its spot has loaded', async ({ api, app, page, captureScreenshot }) => {
  const user = await api.createUser();
  const spot = await api.createSpot(user, { modelName: '911' });
  const restoreRoute = app.failRoute('GET /v1/spots/:spotId', { message: 'Something went wrong. Please try again.' });
  await app.open({ user });
  await getButton(page, /^Porsche 911/).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit spot').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreenshot('spotForm.editFailed');

  restoreRoute();
  const releaseRequest = app.holdRoute('GET /v1/spots/:spotId');
  await getButton(page, /^(Try again|Retry)/).click();
  await captureScreenshot('spotForm.editLoading');
  await api.sendRequest(user, { method: 'DELETE', url: `/v1/spots/${spot.id}` });
  releaseRequest();
  await captureScreenshot('spotForm.editNotAvailable');
});
