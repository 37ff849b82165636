import { expect, test } from 'vitest';
import { createSocialScenario } from '../../../test/socialScenario';
import { deleteSpot, fetchHp } from '../../../test/spotRequests';

test('counts a repeated like once, and gives the owner 2 HP', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();

  await Promise.all([1, 2, 3].map(() => social.likeSpot(visitor, spot)));

  expect(await api.fetchJson(visitor, `/v1/spots/${spot.id}`)).toMatchObject({ likeCount: 1, isLiked: true });
  expect(await fetchHp(api, owner)).toBe(12);
});

test('takes back the like and its HP once', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  await social.likeSpot(visitor, spot);

  await Promise.all([1, 2].map(() => social.unlikeSpot(visitor, spot)));

  expect(await api.fetchJson(visitor, `/v1/spots/${spot.id}`)).toMatchObject({ likeCount: 0, isLiked: false });
  expect(await fetchHp(api, owner)).toBe(10);
});

test('gives no HP and no notification for a like of an own spot', async () => {
  const { api, social, owner, spot } = await createSocialScenario();

  await social.likeSpot(owner, spot);

  expect((await api.fetchJson(owner, `/v1/spots/${spot.id}`)).likeCount).toBe(1);
  expect([await fetchHp(api, owner), await social.listNotificationTexts(owner)]).toEqual([10, []]);
});

test.each([
  ['after each toggle', true],
  ['after the last toggle', false],
])('gives one notification, one push and 2 HP for 11 toggles, when jobs run %s', async (_name, runsJobsEachTime) => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  await social.registerDevice(owner);

  for (let toggleIndex = 0; toggleIndex < 11; toggleIndex++) {
    await (toggleIndex % 2 === 0 ? social.likeSpot : social.unlikeSpot)(visitor, spot);
    if (runsJobsEachTime) await api.runJobs();
  }
  await api.runJobs();

  expect(await social.listNotificationTexts(owner)).toEqual(['@visitor liked your spot.']);
  expect(api.pushSender.sentMessages).toHaveLength(1);
  expect(await fetchHp(api, owner)).toBe(12);
});

test('refuses a like that arrives after the owner blocked the liker', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  await social.blockUser(owner, visitor);

  const response = await api.sendRequest(visitor, { method: 'PUT', url: `/v1/spots/${spot.id}/like` });

  expect(response.statusCode).toBe(404);
  expect([(await api.fetchJson(owner, `/v1/spots/${spot.id}`)).likeCount, await fetchHp(api, owner)]).toEqual([0, 10]);
});

test('removes a like from a spot that has become invisible', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  await social.likeSpot(visitor, spot);
  await social.blockUser(owner, visitor);

  await social.unlikeSpot(visitor, spot);

  expect(await fetchHp(api, owner)).toBe(10);
});

test('keeps HP and the like count in step under simultaneous likes and unlikes', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  const likers = [visitor, await api.createUser(), await api.createUser()];
  const actions = Array(5).fill([social.likeSpot, social.unlikeSpot, social.likeSpot]).flat();

  await Promise.all(actions.flatMap((sendAction) => likers.map((liker) => sendAction(liker, spot))));

  const likes = await api.db.selectFrom('spotLike').selectAll().execute();
  const { likeCount } = await api.fetchJson(owner, `/v1/spots/${spot.id}`);
  expect([likeCount, await fetchHp(api, owner)]).toEqual([likes.length, 10 + 2 * likes.length]);
});

test('answers no like, save or comment with a server error while the spot is deleted', async () => {
  const { api, owner, visitor, spot } = await createSocialScenario();
  const url = `/v1/spots/${spot.id}`;

  const responses = await Promise.all([
    deleteSpot(api, owner, spot),
    api.sendRequest(visitor, { method: 'PUT', url: `${url}/like` }),
    api.sendRequest(visitor, { method: 'PUT', url: `${url}/save` }),
    api.sendRequest(visitor, { method: 'POST', url: `${url}/comments`, payload: { text: 'Wow' } }),
  ]);

  expect(responses.filter((response) => response.statusCode >= 500)).toEqual([]);
  expect(await fetchHp(api, owner)).toBe(0);
});
