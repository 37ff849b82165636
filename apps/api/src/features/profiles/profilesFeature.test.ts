import { expect, test } from 'vitest';
import { createSocialScenario } from '../../../test/socialScenario';

test('counts only the spots, brands and users that the viewer may see', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  await api.createSpot(owner, { brandId: 'ferrari', visibility: 'followers' });
  const [follower, requester, blockedUser] = await Promise.all([1, 2, 3].map(() => api.createUser()));
  for (const user of [follower, blockedUser]) {
    await social.followUser(user, owner);
    await social.followUser(owner, user);
  }
  await api.followUser({ follower: requester, followee: owner, status: 'pending' });
  await social.blockUser(visitor, blockedUser);

  const { details } = await api.fetchJson(visitor, `/v1/users/${owner.id}`);

  expect(details).toMatchObject({ country: 'GB', hp: 20, level: 1, recentSpots: [{ id: spot.id }] });
  expect(details).toMatchObject({ spotCount: 1, brandCount: 1, followerCount: 1, followingCount: 1 });
});

test('shows a non-follower only the handle, avatar and follow status of a private account', async () => {
  const { api, social, owner, visitor } = await createSocialScenario();
  await api.updateUser(owner, { isPrivate: true });
  await social.followUser(visitor, owner);

  expect(await api.fetchJson(visitor, `/v1/users/${owner.id}`)).toEqual({
    id: owner.id,
    handle: 'owner',
    avatarUrl: null,
    isPrivate: true,
    followStatus: 'pending',
    followerStatus: 'none',
    details: null,
  });
});
