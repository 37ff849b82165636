import { expect, test } from 'vitest';
import { createSocialScenario } from '../../../test/socialScenario';

test('is empty for a user who follows nobody', async () => {
  const { api, visitor } = await createSocialScenario();

  expect(await api.fetchJson(visitor, '/v1/feed')).toEqual({ items: [], nextCursor: null });
});

test('pages newest first through more followees than a page holds, and one who fills a page', async () => {
  const { api, social, visitor } = await createSocialScenario();
  const [activeFollowee, ...otherFollowees] = await Promise.all(Array.from({ length: 34 }, () => api.createUser()));
  for (const followee of [activeFollowee, ...otherFollowees]) await api.followUser({ follower: visitor, followee });
  const spotIds = [];
  for (const owner of [activeFollowee, ...otherFollowees, ...Array(31).fill(activeFollowee)]) {
    api.clock.advanceTime(1000);
    spotIds.push((await api.createSpot(owner)).id);
  }

  const spots = await social.listAllItems(visitor, '/v1/feed');

  expect(spots.map(({ id }) => id)).toEqual(spotIds.reverse());
});
