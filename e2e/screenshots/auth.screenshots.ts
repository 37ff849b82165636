import { expect, test } from '../support/screenshotFixtures';

const EMAIL = 'new.spotter@example.com';

test('sign-in', async ({ app, page, captureScreenshot }) => {
  await app.open();
  await captureScreenshot('signIn.default');

  await page.getByRole('link', { name: /community rules/ }).click();
  await captureScreenshot('communityRules.default');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByLabel('Email address').fill('new.spotter');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await captureScreenshot('signIn.invalid');

  await page.getByLabel('Email address').fill(EMAIL);
  await app.goOffline();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot('signIn.offline');
  await app.goOnline();

  const releaseRoute = app.holdRoute('POST /v1/auth/email/code');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await captureScreenshot('signIn.submitting');
  releaseRoute();

  await page.getByLabel('Sign-in code').fill('48');
  await captureScreenshot('signInCode.default');
  const releaseVerification = app.holdRoute('POST /v1/auth/email/verify');
  await page.getByLabel('Sign-in code').fill('480000');
  await captureScreenshot('signInCode.submitting');
  releaseVerification();
  await expect(page.getByText(/wrong or has expired/)).toBeVisible();
  await captureScreenshot('signInCode.invalid');
});

test('onboarding', async ({ app, page, api, captureScreenshot }) => {
  await app.open({ user: await api.createUser({ handle: null, country: null, email: EMAIL }) });
  await expect(page.getByText('Who’s spotting?')).toBeVisible();
  await captureScreenshot('onboarding.default');

  await page.getByLabel('Handle').fill('apex_hunter');
  await expect(page.getByText('That handle is taken.')).toBeVisible();
  await captureScreenshot('onboarding.handleTaken');

  await page.getByLabel('Handle').fill('new_spotter');
  await app.goOffline();
  await page.getByRole('button', { name: 'Open my garage' }).click();
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await captureScreenshot('onboarding.offline');
  await app.goOnline();

  await page.getByRole('button', { name: /^Country/ }).click();
  await captureScreenshot('countryPicker.default');
  await page.getByLabel('Search countries').fill('atlantis');
  await captureScreenshot('countryPicker.noMatch');
});

test('account loading', async ({ app, page, demo, captureScreenshot }) => {
  app.holdRoute('GET /v1/me');
  await app.open({ user: demo.mainUser });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshot('accountLoading.loading');
});

test('account that cannot be loaded', async ({ app, page, demo, captureScreenshot }) => {
  app.failRoute('GET /v1/me', { message: 'Something went wrong on our side. Please try again.' });
  await app.open({ user: demo.mainUser });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('accountLoading.error');
});

test('expired session', async ({ app, page, api, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await expect(page.getByText(/to level/)).toBeVisible();
  await api.db.deleteFrom('session').execute();
  await page.getByRole('button', { name: /^Porsche, / }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreenshot('garage.sessionExpired');
});
