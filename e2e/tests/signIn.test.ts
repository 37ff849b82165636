import { expect, test } from '../support/fixtures';
import { signInByCode } from '../support/signInSteps';

test('a new user signs in by code, completes onboarding and reaches the Garage', async ({ app, api, page }) => {
  await app.open({ scenario: { regionCode: 'NL' } });

  await signInByCode(page, api, 'sanne@example.com');
  await page.getByRole('textbox', { name: 'Handle' }).fill('sanne_spots');
  await page.getByRole('button', { name: 'Open my garage' }).click();

  await expect(page.getByRole('heading', { name: 'Garage', exact: true })).toBeVisible();
  const users = await api.db.selectFrom('user').select(['email', 'handle', 'country']).execute();
  expect(users).toEqual([{ email: 'sanne@example.com', handle: 'sanne_spots', country: 'NL' }]);
});

test('a returning user stays signed in after a restart', async ({ app, api, page }) => {
  const user = await api.createUser();
  await app.open();
  await signInByCode(page, api, user.email);
  await expect(page.getByRole('heading', { name: 'Garage', exact: true })).toBeVisible();

  await app.restart();

  await expect(page.getByRole('heading', { name: 'Garage', exact: true })).toBeVisible();
});
