import { expect, test } from '../support/fixtures';

const MODEL_COUNT = 20;

test('a wide window shows the app in a phone-sized frame', async ({ app, page }) => {
  await app.open();
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.reload();

  const phoneScreen = page.getByTitle('Phone screen');
  await expect(phoneScreen).toHaveJSProperty('clientWidth', 390);
  await expect(phoneScreen.contentFrame().getByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('a list keeps its scroll offset under a pushed screen', async ({ app, api, page }) => {
  const user = await api.createUser();
  for (let index = 1; index <= MODEL_COUNT; index++) await api.createSpot(user, { modelName: `Prototype ${index}` });
  await app.open({ user });
  await page
    .getByRole('button', { name: /Prototype/ })
    .first()
    .hover();
  await page.mouse.wheel(0, 800);
  const tile = page.getByRole('button', { name: /Prototype 10\b/ });
  await tile.hover();
  const expectedBox = await tile.boundingBox();

  await tile.click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => tile.boundingBox()).toEqual(expectedBox);
});
