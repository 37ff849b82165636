import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createSocialScenario } from '../../../test/socialScenario';

async function fetchFollowStatus(api, viewer, user) {
  return (await api.fetchJson(viewer, `/v1/users/${user.id}`)).followStatus;
}

function listFollowRows(api) {
  return api.db.selectFrom('follow').selectAll().execute();
}

function acceptRequest(api, followee, follower) {
  return api.sendRequest(followee, { method: 'POST', url: `/v1/me/follow-requests/${follower.id}/accept` });
}

function makeAccountPublic(api, user) {
  return api.fetchJson(user, '/v1/me', { method: 'PATCH', payload: { isPrivate: false } });
}

/** `@visitor` has asked to follow the private account `@owner`. */
async function createRequestScenario() {
  const scenario = await createSocialScenario();
  await scenario.api.updateUser(scenario.owner, { isPrivate: true });
  return { ...scenario, followResult: await scenario.social.followUser(scenario.visitor, scenario.owner) };
}

test('follows a public account at once, and once', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();

  const results = await Promise.all([1, 2].map(() => social.followUser(visitor, owner)));

  expect(results).toEqual([{ followStatus: 'active' }, { followStatus: 'active' }]);
  expect((await api.fetchJson(visitor, `/v1/spots/${spot.id}`)).ownerFollowStatus).toBe('active');
  expect(await social.listNotificationTexts(owner)).toEqual(['@visitor started following you.']);
});

test('sends a private account a request', async () => {
  const { social, owner, followResult } = await createRequestScenario();

  expect(followResult).toEqual({ followStatus: 'pending' });
  expect(await social.listItems(owner, '/v1/me/follow-requests')).toMatchObject([{ handle: 'visitor' }]);
  expect(await social.listNotificationTexts(owner)).toEqual(['@visitor asked to follow you.']);
});

test.each([
  ['the owner accepts it', acceptRequest],
  ['the account turns public', makeAccountPublic],
])('activates a request and tells the follower when %s', async (_name, answerRequest) => {
  const { api, social, owner, visitor } = await createRequestScenario();

  await answerRequest(api, owner, visitor);

  expect(await fetchFollowStatus(api, visitor, owner)).toBe('active');
  expect(await social.listNotificationTexts(visitor)).toEqual(['@owner accepted your follow request.']);
  expect(await social.listNotificationTexts(owner)).toEqual([]);
});

test('declines a request without telling the requester', async () => {
  const { api, social, owner, visitor } = await createRequestScenario();

  await api.fetchJson(owner, `/v1/me/follow-requests/${visitor.id}`, { method: 'DELETE' });

  expect(await fetchFollowStatus(api, visitor, owner)).toBe('none');
  expect([await social.listNotificationTexts(owner), await social.listNotificationTexts(visitor)]).toEqual([[], []]);
});

test('keeps a follower when a request that was already accepted is declined', async () => {
  const { api, owner, visitor } = await createRequestScenario();
  await acceptRequest(api, owner, visitor);

  await api.fetchJson(owner, `/v1/me/follow-requests/${visitor.id}`, { method: 'DELETE' });

  expect(await fetchFollowStatus(api, visitor, owner)).toBe('active');
});

test('refuses to accept a withdrawn request', async () => {
  const { api, social, owner, visitor } = await createRequestScenario();
  await social.unfollowUser(visitor, owner);

  expect((await acceptRequest(api, owner, visitor)).statusCode).toBe(404);
});

test('keeps an existing follow active after the account turns private', async () => {
  const { api, social, owner, visitor } = await createSocialScenario();
  await social.followUser(visitor, owner);
  await api.updateUser(owner, { isPrivate: true });

  expect(await social.followUser(visitor, owner)).toEqual({ followStatus: 'active' });
});

test('removes a follower', async () => {
  const { api, social, owner, visitor } = await createSocialScenario();
  await social.followUser(visitor, owner);

  await api.fetchJson(owner, `/v1/me/followers/${visitor.id}`, { method: 'DELETE' });

  expect(await fetchFollowStatus(api, visitor, owner)).toBe('none');
});

test.each(['follow', 'block'])('refuses to %s oneself or a missing user', async (action) => {
  const { api, owner } = await createSocialScenario();

  const responses = await Promise.all(
    [owner.id, randomUUID()].map((id) => api.sendRequest(owner, { method: 'PUT', url: `/v1/users/${id}/${action}` })),
  );

  expect(responses.map((response) => response.statusCode)).toEqual([400, 404]);
});

test('pages the followers, newest first', async () => {
  const { api, social, owner } = await createSocialScenario();
  const followers = await Promise.all(Array.from({ length: 32 }, () => api.createUser()));
  for (const follower of followers) {
    api.clock.advanceTime(1000);
    await social.followUser(follower, owner);
  }

  const users = await social.listAllItems(owner, `/v1/users/${owner.id}/followers`);

  expect(users.map(({ id }) => id)).toEqual(followers.map(({ id }) => id).reverse());
});

test('leaves no follow in either direction after a block and an unblock', async () => {
  const { api, social, owner, visitor } = await createSocialScenario();
  await social.followUser(visitor, owner);
  await social.followUser(owner, visitor);

  await social.blockUser(owner, visitor);
  await social.unblockUser(owner, visitor);

  expect(await api.fetchJson(owner, `/v1/users/${visitor.id}`)).toMatchObject({
    followStatus: 'none',
    followerStatus: 'none',
  });
});

test('answers a follow across a block with 404, in both directions', async () => {
  const { api, social, owner, visitor } = await createSocialScenario();
  await social.blockUser(owner, visitor);

  const responses = [
    await api.sendRequest(visitor, { method: 'PUT', url: `/v1/users/${owner.id}/follow` }),
    await api.sendRequest(owner, { method: 'PUT', url: `/v1/users/${visitor.id}/follow` }),
  ];

  expect(responses.map((response) => response.statusCode)).toEqual([404, 404]);
});

test("keeps the other side's block when one side unblocks", async () => {
  const { api, social, owner, visitor } = await createSocialScenario();
  await social.blockUser(owner, visitor);
  await social.blockUser(visitor, owner);

  await social.unblockUser(visitor, owner);

  expect((await api.sendRequest(visitor, { url: `/v1/users/${owner.id}` })).statusCode).toBe(404);
  expect(await social.listItems(owner, '/v1/me/blocked')).toMatchObject([{ handle: 'visitor' }]);
});

test('leaves no follow when a follow and a block arrive together', async () => {
  const { api, social, owner } = await createSocialScenario();

  for (let attempt = 0; attempt < 15; attempt++) {
    const user = await api.createUser();
    const followRequest = api.sendRequest(user, { method: 'PUT', url: `/v1/users/${owner.id}/follow` });
    await Promise.all([followRequest, social.blockUser(owner, user)]);
  }

  expect(await listFollowRows(api)).toEqual([]);
});

test('leaves no pending request when an account turns public while requests arrive', async () => {
  const { api, social, owner } = await createRequestScenario();
  const users = await Promise.all(Array.from({ length: 8 }, () => api.createUser()));

  await Promise.all([makeAccountPublic(api, owner), ...users.map((user) => social.followUser(user, owner))]);

  expect((await listFollowRows(api)).map(({ status }) => status)).toEqual(Array(9).fill('active'));
});
