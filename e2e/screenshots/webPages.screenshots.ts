import { test } from '../support/screenshotFixtures';

// The screenshot adds a style element, which the pages forbid.
test.use({ bypassCSP: true });

test('web pages with long names, on a phone and a desktop', async ({ page, api, demo, captureScreenshot }) => {
  const owner = await api.createUser({ handle: 'nordschleife_regular' });
  const privateUser = await api.createUser({ handle: 'wwwwwwwwmmmmmmmm_911', isPrivate: true });
  const spotId = crypto.randomUUID();
  const contents = await demo.loadBrandPhotos('porsche', 5);
  const photoIds = await Promise.all(contents.map((content) => api.uploadPhoto(owner, spotId, { content })));
  await api.createSpot(owner, {
    id: spotId,
    photos: photoIds.map((id) => ({ id })),
    modelName: 'Competizione Speciale Anniversary',
    year: 2019,
    colour: 'Gentian blue metallic',
    powerCombustionKw: 574,
    powerElectricKw: 162,
  });
  const pathsByName = {
    'webSpot.extremes': `/spots/${spotId}`,
    'webProfile.longHandle': `/users/${owner.id}`,
    'webProfile.private': `/users/${privateUser.id}`,
    'webProfile.notAvailable': `/users/${crypto.randomUUID()}`,
    'webReport.extremes': `/spots/${spotId}/report`,
  };

  for (const [name, pagePath] of Object.entries(pathsByName)) {
    await page.goto(`${api.url}${pagePath}`);
    // A browser keeps the page below the status bar that the screenshot draws.
    await page.addStyleTag({ content: 'html { padding-top: 47px }' });
    await captureScreenshot(name);
  }
  await page.setViewportSize({ width: 1200, height: 900 });
  for (const [name, pagePath] of Object.entries(pathsByName)) {
    await page.goto(`${api.url}${pagePath}`);
    await captureScreenshot(`${name}OnDesktop`);
  }
});
