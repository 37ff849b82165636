import { expect, test } from '../support/screenshotFixtures';

async function openSettings(app, page, user) {
  await app.open({ user });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
}

function getDialogButton(page, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true });
}

test('settings', async ({ app, page, demo, captureScreenshot }) => {
  await openSettings(app, page, demo.mainUser);
  await captureScreenshot('settings.default');

  await page.getByRole('switch', { name: 'Private account' }).click();
  await captureScreenshot('settings.privateConfirmation');
  await getDialogButton(page, 'Make private').click();
  await expect(page.getByRole('button', { name: 'Follow requests', exact: true })).toBeVisible();
  await captureScreenshot('settings.private');

  await page.getByRole('button', { name: 'Licences' }).click();
  await captureScreenshot('licences.default');
  await page.getByRole('button', { name: /^tinybase/ }).click();
  await captureScreenshot('licences.text');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreenshot('settings.signOut');
});

test('settings offline with a long handle', async ({ app, page, api, captureScreenshot }) => {
  await openSettings(app, page, await api.createUser({ handle: 'nordschleife_regular' }));
  await app.goOffline();
  await captureScreenshot('settings.offline');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreenshot('settings.bottom');
});

test('blocked accounts', async ({ app, page, demo, captureScreenshot }) => {
  await openSettings(app, page, demo.mainUser);
  const restoreRoute = app.failRoute('GET /v1/me/blocked', {
    message: 'Something went wrong on our side. Please try again.',
  });
  await page.getByRole('button', { name: 'Blocked accounts' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot('blockedUsers.error');
  restoreRoute();

  const releaseRoute = app.holdRoute('GET /v1/me/blocked');
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreenshot('blockedUsers.loading');
  releaseRoute();
  await expect(page.getByRole('button', { name: /^Unblock/ })).toBeVisible();
  await captureScreenshot('blockedUsers.default');

  await page.getByRole('button', { name: /^Unblock/ }).click();
  await getDialogButton(page, 'Unblock').click();
  await expect(page.getByText('Nobody blocked')).toBeVisible();
  await captureScreenshot('blockedUsers.empty');
});

test('data export', async ({ app, page, demo, captureScreenshot }) => {
  await openSettings(app, page, demo.mainUser);
  await page.getByRole('button', { name: 'Export your data' }).click();
  await captureScreenshot('dataExport.default');

  const restoreRoute = app.failRoute('GET /v1/me/export');
  await page.getByRole('button', { name: 'Download ZIP file' }).click();
  await expect(page.getByText(/couldn’t be downloaded/)).toBeVisible();
  await captureScreenshot('dataExport.error');
  restoreRoute();

  const releaseRoute = app.holdRoute('GET /v1/me/export');
  await page.getByRole('button', { name: 'Download ZIP file' }).click();
  await captureScreenshot('dataExport.downloading');
  const download = page.waitForEvent('download');
  releaseRoute();
  expect((await download).suggestedFilename()).toBe('car-spotting-export.zip');
});

test('account deletion', async ({ app, page, api, demo, captureScreenshot }) => {
  const appleAccount = { subject: 'apple.user', userId: demo.mainUser.id, createdAt: new Date() };
  await api.db.insertInto('appleAccount').values(appleAccount).execute();
  await openSettings(app, page, demo.mainUser);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreenshot('accountDeletion.default');

  await app.goOffline();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreenshot('accountDeletion.confirmation');
  await getDialogButton(page, 'Delete').click();
  await expect(page.getByText(/^No connection\. Check/)).toBeVisible();
  await captureScreenshot('accountDeletion.offline');
  await app.goOnline();

  const releaseRoute = app.holdRoute('DELETE /v1/me');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await getDialogButton(page, 'Delete').click();
  await captureScreenshot('accountDeletion.submitting');
  releaseRoute();
  await expect(page.getByText('One step left')).toBeVisible();
  await captureScreenshot('accountDeletion.manualAppleRevocation');
  await getDialogButton(page, 'Close').click();
  await captureScreenshot('accountDeletion.complete');
});

test('Apple sign-in', async ({ app, page, captureScreenshot }) => {
  await app.open({ scenario: { isAppleSignInAvailable: true } });
  const appleButton = page.getByRole('button', { name: 'Continue with Apple' });
  await expect(appleButton).toBeVisible();
  await captureScreenshot('signIn.apple');

  const restoreRoute = app.failRoute('POST /v1/auth/apple/verify', {
    message: 'Apple isn’t answering. Try again, or use your email address.',
  });
  await appleButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot('signIn.appleError');
  restoreRoute();

  const releaseRoute = app.holdRoute('POST /v1/auth/apple/verify');
  await appleButton.click();
  await captureScreenshot('signIn.appleSubmitting');
  releaseRoute();
  await expect(page.getByText('Who’s spotting?')).toBeVisible();
});
