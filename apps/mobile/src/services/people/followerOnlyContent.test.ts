import { startSignedInServices } from '../../../test/startServices';
import { buildGarageQuery, buildSpotQuery, queryKeys } from '../cache/sharedQueries';
import { unfollowUser } from './follows';
import { buildProfileQuery, peopleQueryKeys } from './peopleQueries';

/** The viewer follows `owner`, and has cached their profile, garage and spot, and a list with its summary. */
async function cacheFollowedAccount({ isPrivate = true, visibility = 'public', isProfileCached = true } = {}) {
  const phone = await startSignedInServices();
  const { api, user, account } = phone;
  const { queryClient } = account;
  const owner = await api.createUser({ isPrivate });
  await api.followUser({ follower: user, followee: owner });
  const spot = await api.createSpot(owner, { visibility });
  await queryClient.fetchQuery(buildSpotQuery(account.api, spot.id));
  await queryClient.fetchQuery(buildGarageQuery(account.api, owner.id));
  queryClient.setQueryData(['list'], await api.fetchJson(user, `/v1/users/${owner.id}/spots`));
  if (isProfileCached) await queryClient.fetchQuery(buildProfileQuery(account.api, owner.id));
  const readCachedResponses = () => JSON.stringify(queryClient.getQueriesData({}).map(([, data]) => data));
  expect(JSON.stringify(queryClient.getQueryData(['list']))).toContain(spot.id);
  return { ...phone, queryClient, owner, spot, readCachedResponses };
}

describe('unfollowing', () => {
  test.each([
    ['the spot of a private account', {}],
    ['the spot of a private account whose profile is not cached', { isProfileCached: false }],
    ['the followers-only spot of a public account', { isPrivate: false, visibility: 'followers' }],
  ])('removes %s from every response', async (_name, options) => {
    const { account, owner, spot, readCachedResponses } = await cacheFollowedAccount(options);

    await unfollowUser(account, owner.id);

    expect(readCachedResponses()).not.toContain(spot.id);
  });

  test.each([
    ['a summary', 'spots', () => ['list']],
    ['a card', 'cards', () => ['list']],
    ['a garage tile', 'garage', queryKeys.garage],
  ])('removes a followers-only spot that is cached only as %s', async (_name, resource, buildQueryKey) => {
    const { api, user, account } = await startSignedInServices();
    const owner = await api.createUser();
    await api.followUser({ follower: user, followee: owner });
    const spot = await api.createSpot(owner, { visibility: 'followers' });
    await api.fetchJson(owner, `/v1/spots/${spot.id}/card`, { method: 'POST' });
    const response = await api.fetchJson(user, `/v1/users/${owner.id}/${resource}`);
    account.queryClient.setQueryData(buildQueryKey(owner.id), response);

    await unfollowUser(account, owner.id);

    expect(JSON.stringify(response)).toContain(spot.id);
    expect(JSON.stringify(account.queryClient.getQueriesData({}))).not.toContain(spot.id);
  });

  test("removes a private account's spot from the disk", async () => {
    const { adapters, user, account, owner, spot } = await cacheFollowedAccount();
    await account.saveCache();

    await unfollowUser(account, owner.id);

    expect(adapters.storePersistence.savedJsonByStoreName.get(`cache-${user.id}`)).not.toContain(spot.thumbnailUrl);
  });

  test("keeps a private account's profile without its details", async () => {
    const { account, queryClient, owner } = await cacheFollowedAccount();

    await unfollowUser(account, owner.id);

    const profile = queryClient.getQueryData(peopleQueryKeys.profile(owner.id));
    expect(profile).toMatchObject({ handle: owner.handle, followStatus: 'none', details: null });
  });

  test('keeps the public spot of a public account', async () => {
    const { account, queryClient, owner, spot } = await cacheFollowedAccount({ isPrivate: false });

    await unfollowUser(account, owner.id);

    expect(queryClient.getQueryData(queryKeys.spot(spot.id))).toMatchObject({ id: spot.id });
  });
});

describe('after the viewer was removed as a follower', () => {
  test.each([
    ['profile of a private account', buildProfileQuery, {}],
    ['garage of a private account', buildGarageQuery, {}],
    ['profile of a public account', buildProfileQuery, { isPrivate: false, visibility: 'followers' }],
  ])('fetching the %s removes the lost spot', async (_name, buildQuery, options) => {
    const { api, user, account, queryClient, owner, spot, readCachedResponses } = await cacheFollowedAccount(options);
    await api.fetchJson(owner, `/v1/me/followers/${user.id}`, { method: 'DELETE' });

    await queryClient.fetchQuery({ ...buildQuery(account.api, owner.id), staleTime: 0 });

    expect(readCachedResponses()).not.toContain(spot.id);
  });
});

describe('after the owner has blocked the viewer', () => {
  test.each([
    ['GET', '/v1/spots/{spotId}/comments'],
    ['PUT', '/v1/spots/{spotId}/save'],
    ['GET', '/v1/users/{userId}/garage'],
    ['PUT', '/v1/users/{userId}/follow'],
  ])('the 404 of %s %s removes the spot', async (method, path) => {
    const { api, user, account, owner, spot, readCachedResponses } = await cacheFollowedAccount();
    await api.fetchJson(owner, `/v1/users/${user.id}/block`, { method: 'PUT' });

    const request = account.api[method](path, { params: { path: { spotId: spot.id, userId: owner.id } } });

    await expect(request).rejects.toMatchObject({ status: 404 });
    expect(readCachedResponses()).not.toContain(spot.id);
  });
});
