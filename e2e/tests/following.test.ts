import { expect, test } from '../support/fixtures';

test('an invited friend requests to follow, and sees the garage once accepted', async ({ app, api, page }) => {
  const owner = await api.createUser({ handle: 'night_shift', isPrivate: true });
  const friend = await api.createUser();
  await api.createSpot(owner, { modelName: '911' });
  await app.open({ user: friend, path: `/users/${owner.id}` });

  await page.getByRole('button', { name: 'Request @night_shift' }).click();
  await expect(page.getByText(/Your request is on its way/)).toBeVisible();
  await api.fetchJson(owner, `/v1/me/follow-requests/${friend.id}/accept`, { method: 'POST' });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: /^Activity/ }).click();
  await page.getByRole('button', { name: /@night_shift accepted your follow request/ }).click();
  await page.getByRole('button', { name: 'Open garage' }).click();
  await page.getByRole('button', { name: 'Porsche 911' }).click();

  await expect(page.getByRole('button', { name: 'Following @night_shift' })).toBeVisible();
});
