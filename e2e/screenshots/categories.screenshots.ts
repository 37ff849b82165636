import { expect, test } from '../support/screenshotFixtures';

test('countries', async ({ app, page, demo, captureScreenshot }) => {
  const releaseRoute = app.holdRoute('GET /v1/categories/countries');
  await app.open({ user: demo.mainUser });
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('button', { name: 'Countries' }).click();
  await captureScreenshot('countries.loading');
  releaseRoute();
  await expect(page.getByRole('button', { name: /^Netherlands/ })).toBeVisible();
  await captureScreenshot('countries.default');

  await page.getByRole('button', { name: /^Netherlands/ }).click();
  await captureScreenshot('countries.country');
  await page.getByRole('button', { name: /^Open map/ }).click();
  await captureScreenshot('discoverMap.country');
  await page
    .getByRole('button', { name: /^Pin: \d+ spots/ })
    .last()
    .dispatchEvent('click');
  await captureScreenshot('discoverMap.group');
  await page.getByRole('button', { name: 'Expand list' }).click();
  await captureScreenshot('discoverMap.expanded');
});

test('brands', async ({ app, page, demo, captureScreenshot }) => {
  const restoreRoute = app.failRoute('GET /v1/categories/brands', {
    message: 'Something went wrong. Please try again.',
  });
  await app.open({ user: demo.mainUser });
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('button', { name: 'Brands A–Z' }).click();
  await expect(page.getByText('Couldn’t load the brands')).toBeVisible();
  await captureScreenshot('brands.error');
  restoreRoute();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreenshot('brands.default');

  await page.getByRole('slider').getByText('P', { exact: true }).click();
  await page.getByRole('button', { name: /^Porsche, / }).click();
  await captureScreenshot('brands.brand');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'All brands' }).click();
  await captureScreenshot('brands.all');
  await page.getByRole('button', { name: 'Acura', exact: true }).click();
  await captureScreenshot('brands.emptyBrand');
});

test('categories of an empty community', async ({ api, app, page, captureScreenshot }) => {
  await api.db.updateTable('spot').set({ hidden: true }).execute();
  const restoreRoute = app.failRoute('GET /v1/categories/countries', {
    message: 'Something went wrong. Please try again.',
  });
  await app.open({ user: await api.createUser() });
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('button', { name: 'Countries' }).click();
  await expect(page.getByText('Couldn’t load the countries')).toBeVisible();
  await captureScreenshot('countries.error');
  restoreRoute();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Nothing spotted yet')).toBeVisible();
  await captureScreenshot('countries.empty');
  await page.getByRole('button', { name: 'Back' }).click();

  const releaseRoute = app.holdRoute('GET /v1/categories/brands');
  await page.getByRole('button', { name: 'Brands A–Z' }).click();
  await captureScreenshot('brands.loading');
  releaseRoute();
  await expect(page.getByText('Nothing spotted yet')).toBeVisible();
  await captureScreenshot('brands.empty');
});
