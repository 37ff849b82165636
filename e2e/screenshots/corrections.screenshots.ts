import { expect, test } from '../support/screenshotFixtures';

const SERVER_ERROR = { message: 'Something went wrong. Please try again.' };

async function openCorrections(page) {
  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.getByRole('button', { name: 'Corrections' }).click();
}

function getButton(page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first();
}

function scrollToCentre(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('lists of corrections', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await openCorrections(page);
  await expect(getButton(page, /^Yes · /)).toBeVisible();
  await captureScreenshot('corrections.vote');
  await getButton(page, /^Yes · /).click();
  await expect(page.getByText('You voted yes')).toBeVisible();
  await captureScreenshot('corrections.voted');
  await scrollToCentre(page.getByText(/· Engine power/));
  await captureScreenshot('corrections.power');

  await page.getByRole('tab', { name: 'Mine' }).click();
  await expect(getButton(page, 'Withdraw')).toBeVisible();
  await captureScreenshot('corrections.own');
  await scrollToCentre(getButton(page, /, Not accepted$/));
  await captureScreenshot('corrections.closed');

  await page.getByRole('tab', { name: 'Needs a model' }).click();
  await expect(getButton(page, /Unknown model$/)).toBeVisible();
  await captureScreenshot('corrections.needsModel');
  await getButton(page, /Unknown model$/).click();
  await captureScreenshot('correctionSheet.needsModel');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });
  await page.getByRole('tab', { name: 'Vote' }).click();
  await app.goOffline();
  await getButton(page, 'Change to no').click();
  await captureScreenshot('corrections.offline');
});

test('vote in progress', async ({ app, page, demo, captureScreenshot }) => {
  await app.open({ user: demo.mainUser });
  await openCorrections(page);
  const releaseVote = app.holdRoute('PUT /v1/corrections/:correctionId/vote');
  await getButton(page, /^Yes · /).click();
  await captureScreenshot('corrections.voting');
  releaseVote();
});

test('lists without corrections', async ({ app, page, api, demo, captureScreenshot }) => {
  await api.db.deleteFrom('correction').execute();
  await api.db.deleteFrom('spot').where('modelName', 'is', null).execute();
  await app.open({ user: demo.mainUser });
  const restoreList = app.failRoute('GET /v1/corrections', SERVER_ERROR);
  await openCorrections(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreenshot('corrections.error');
  restoreList();
  const releaseList = app.holdRoute('GET /v1/corrections');
  await getButton(page, 'Retry').click();
  await captureScreenshot('corrections.loading');
  releaseList();
  await expect(page.getByText('Nothing to vote on')).toBeVisible();
  await captureScreenshot('corrections.empty');
  const releaseGrid = app.holdRoute('GET /v1/corrections/needs-model');
  await page.getByRole('tab', { name: 'Needs a model' }).click();
  await captureScreenshot('corrections.needsModelLoading');
  releaseGrid();
  await captureScreenshot('corrections.needsModelEmpty');
  await page.getByRole('tab', { name: 'Mine' }).click();
  await captureScreenshot('corrections.ownEmpty');
});

test('correction sheet', async ({ app, page, api, demo, captureScreenshot }) => {
  const { items } = await api.fetchJson(demo.mainUser, '/v1/me/corrections');
  const { spotId } = items.find(({ status }) => status === 'applied');
  await app.open({ user: demo.mainUser, path: `/spots/${spotId}` });
  await expect(page.getByText(/corrected by/)).toBeVisible();
  await captureScreenshot('spotDetail.corrected');

  await getButton(page, 'Suggest correction').click();
  await captureScreenshot('correctionSheet.default');
  await getButton(page, 'Brand').click();
  await getButton(page, 'Correct brand, Choose').click();
  await page.getByLabel('Search brands').fill('Koenigs');
  await getButton(page, 'Koenigsegg').click();
  await captureScreenshot('correctionSheet.brand');
  await getButton(page, 'Trim').click();
  await captureScreenshot('correctionSheet.trim');
  await getButton(page, 'Year').click();
  await page.getByLabel('Correct year').fill('2099');
  await getButton(page, 'Send correction').click();
  await captureScreenshot('correctionSheet.invalid');

  await getButton(page, 'Engine power').click();
  await page.getByLabel('Correct engine power').fill('612');
  await page.getByLabel('Reason (optional)').fill('This one has the power kit.');
  await app.goOffline();
  await getButton(page, 'Send correction').click();
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await captureScreenshot('correctionSheet.failed');
  await app.goOnline();
  const releaseProposal = app.holdRoute('POST /v1/spots/:spotId/corrections');
  await getButton(page, 'Send correction').click();
  await captureScreenshot('correctionSheet.submitting');
  releaseProposal();
  await scrollToCentre(getButton(page, 'Withdraw'));
  await captureScreenshot('spotDetail.correctionSent');

  await getButton(page, 'Suggest correction').click();
  await getButton(page, 'Engine power').click();
  await captureScreenshot('correctionSheet.alreadyOpen');
});

test('corrections in Activity and for the owner', async ({ app, page, api, demo, captureScreenshot }) => {
  const { items } = await api.fetchJson(demo.mainUser, '/v1/corrections');
  const { spot } = items.find((item) => item.spot.ownerId === demo.mainUser.id);
  const proposer = await api.createUser({ handle: 'nordschleife_regular' });
  const payload = {
    field: 'brandId',
    // The API refuses the brand that the spot already has.
    newValue: spot.brandId === 'mercedes-benz' ? 'mclaren' : 'mercedes-benz',
    newModelName: 'SLR McLaren Stirling Moss Edition',
    reason: 'The badge was swapped, but the side exhausts, the long bonnet and the missing windscreen leave no doubt.',
  };
  await api.fetchJson(proposer, `/v1/spots/${spot.id}/corrections`, { method: 'POST', payload });
  await app.open({ user: demo.mainUser, scenario: { pushPermission: 'granted' } });
  await page.getByRole('tab', { name: /^Activity/ }).click();
  await page.getByText(/suggests that the brand/).hover();
  // The list renders the card only near the viewport, and its offset depends on the text size.
  const correctionPhoto = getButton(page, /, Open correction$/);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(correctionPhoto).toBeAttached({ timeout: 1000 });
  }).toPass();
  await scrollToCentre(correctionPhoto);
  await captureScreenshot('activity.correction');

  await page.getByRole('tab', { name: /^Activity/ }).click();
  const restoreList = app.failRoute('GET /v1/spots/:spotId/corrections', SERVER_ERROR);
  await page
    .getByText(/suggests that the brand/)
    .first()
    .click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreenshot('spotCorrections.error');
  restoreList();
  const releaseList = app.holdRoute('GET /v1/spots/:spotId/corrections');
  await getButton(page, 'Retry').click();
  await captureScreenshot('spotCorrections.loading');
  releaseList();
  await expect(getButton(page, 'Edit spot')).toBeVisible();
  await captureScreenshot('spotCorrections.owner');
  await api.fetchJson(demo.mainUser, `/v1/spots/${spot.id}`, { method: 'PATCH', payload: { modelName: 'Other' } });
  await getButton(page, /^Yes · /).click();
  await expect(page.getByText('No open corrections')).toBeVisible();
  await captureScreenshot('spotCorrections.empty');
});
