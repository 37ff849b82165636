import { expect, test } from '../support/fixtures';

test('acceptance check 9: a correction with 3 yes votes that a moderator approves updates the spot and notifies the proposer', async ({
  app,
  api,
  page,
}) => {
  test.slow();
  const spot = await api.createSpot(await api.createUser(), { modelName: '911', trim: 'Carrera' });
  const proposer = await api.createUser({ handle: 'proposer' });
  const moderator = await api.createUser({ role: 'moderator' });
  const path = `/spots/${spot.id}`;

  await app.open({ user: proposer, path });
  await page.getByRole('button', { name: 'Suggest correction' }).click();
  await page.getByRole('button', { name: 'Trim', exact: true }).click();
  await page.getByLabel('Correct trim').fill('GT3 RS');
  await page.getByRole('button', { name: 'Send correction' }).click();
  await expect(page.getByText(/^Correction sent/)).toBeVisible();

  for (let yesVoteCount = 0; yesVoteCount < 3; yesVoteCount++) {
    await app.open({ user: await api.createUser(), path });
    await page.getByRole('button', { name: `Yes · ${yesVoteCount}` }).click();
    await expect(page.getByText('You voted yes')).toBeVisible();
  }

  await app.open({ user: moderator });
  await page.getByRole('tab', { name: /^Activity/ }).click();
  await page.getByRole('button', { name: /New corrections came in/ }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText('No corrections to review')).toBeVisible();

  await app.open({ user: proposer });
  await page.getByRole('tab', { name: /^Activity/ }).click();
  await page.getByRole('button', { name: /Your correction was applied.*GT3 RS.*(Just now|\d+ min)/ }).click();
  const headline = page.getByRole('heading', { name: '911', exact: true }).locator('..');
  await expect(headline.getByText('GT3 RS')).toBeVisible();
});

test('a suspended user returns to the app once reinstated', async ({ app, api, page }) => {
  const user = await api.createUser({ suspendedAt: new Date(), suspensionReason: 'Repeated spam' });
  await app.open({ user });
  await expect(page.getByText('Repeated spam')).toBeVisible();

  await app.goOffline();
  await api.updateUser(user, { suspendedAt: null, suspensionReason: null });
  await app.goOnline();

  await expect(page.getByRole('tab', { name: 'Garage' }).first()).toBeVisible();
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test("a car's owner reports a spot from its web page", async ({ api, page }) => {
    const spot = await api.createSpot(await api.createUser());
    await page.goto(`${api.url}/spots/${spot.id}`);

    await page.getByRole('link', { name: 'Report this spot' }).click();
    await page.getByLabel('This is my car').check();
    await page.getByLabel('Details (optional)').fill('That is my driveway');
    await page.getByRole('button', { name: 'Send report' }).click();

    await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
    const { items } = await api.fetchJson(await api.createUser({ role: 'moderator' }), '/v1/moderation/reports');
    expect(items).toMatchObject([{ targetId: spot.id, notes: [{ text: 'That is my driveway' }] }]);
  });
});
