import { expect, test } from 'vitest';
import { createSocialScenario } from '../../../test/socialScenario';
import { deleteSpot, patchSpot } from '../../../test/spotRequests';
import { DAY_MS } from '../../services/durations';
import { notifyModerators, notifyUser } from '../../services/notifications/notifyUser';
import { createSession } from '../../services/sessions';

async function markListRead(api, user, items?) {
  const [newest] = items ?? (await api.fetchJson(user, '/v1/notifications')).items;
  return api.fetchJson(user, '/v1/notifications/read', { method: 'POST', payload: { upToId: newest.id } });
}

/** Resolves to the wording of each item, and the unread count. */
async function fetchActivity(social, user) {
  return [await social.listNotificationTexts(user), await social.fetchUnreadCount(user)];
}

test('lists a notification with its actor, thumbnail, target and time', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  api.clock.setTime('2027-03-01T10:00:00Z');

  await social.likeSpot(visitor, spot);

  expect(await social.listItems(owner, '/v1/notifications')).toMatchObject([
    {
      type: 'like',
      refId: spot.id,
      actor: { id: visitor.id },
      spot: { thumbnailUrl: spot.thumbnailUrl },
      isRead: false,
      createdAt: '2027-03-01T10:00:00.000Z',
    },
  ]);
});

test("groups a spot's likes under the latest liker, and counts the group once", async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  await social.likeSpot(owner, spot);
  for (let index = 0; index < 11; index++) await social.likeSpot(await api.createUser(), spot);

  await social.likeSpot(visitor, spot);

  expect(await fetchActivity(social, owner)).toEqual([['@visitor and 11 others liked your spot.'], 1]);
});

test.each([
  ['undoes the like', ({ social, visitor, spot }) => social.unlikeSpot(visitor, spot)],
  ['is blocked', ({ social, owner, visitor }) => social.blockUser(owner, visitor)],
  ['is suspended', ({ api, visitor }) => api.updateUser(visitor, { suspendedAt: new Date() })],
])('returns a group to its earlier, read state when the latest liker %s', async (_name, removeLiker) => {
  const scenario = await createSocialScenario();
  const { api, social, owner, visitor, spot } = scenario;
  await social.likeSpot(await api.createUser({ handle: 'first' }), spot);
  await markListRead(api, owner);
  await social.likeSpot(visitor, spot);
  expect(await fetchActivity(social, owner)).toEqual([['@visitor and 1 other liked your spot.'], 1]);

  await removeLiker(scenario);

  expect(await fetchActivity(social, owner)).toEqual([['@first liked your spot.'], 0]);
});

test.each([
  ['is deleted', ({ api, visitor }, { id }) => api.fetchJson(visitor, `/v1/comments/${id}`, { method: 'DELETE' })],
  ['is removed', ({ api }) => api.db.updateTable('comment').set({ removedAt: new Date() }).execute()],
  ['loses its spot', ({ api, owner, spot }) => deleteSpot(api, owner, spot)],
  ['is by a user who then blocks the owner', ({ social, owner, visitor }) => social.blockUser(visitor, owner)],
  ['is by a deleted account', ({ api, visitor }) => api.updateUser(visitor, { deletedAt: new Date() })],
])('leaves no notification of a comment that %s', async (_name, removeComment) => {
  const scenario = await createSocialScenario();
  const { social, owner, visitor, spot } = scenario;

  await removeComment(scenario, await social.postComment(visitor, spot));

  expect(await fetchActivity(social, owner)).toEqual([[], 0]);
});

test('leaves no notification of an undone follow', async () => {
  const { social, owner, visitor } = await createSocialScenario();
  await social.followUser(visitor, owner);

  await social.unfollowUser(visitor, owner);

  expect(await fetchActivity(social, owner)).toEqual([[], 0]);
});

test.each([
  ['stays read within a day', 0, 0],
  ['is unread again after a day', DAY_MS + 1, 1],
])('the notification of a repeated follow %s', async (_name, delayMs, unreadCount) => {
  const { api, social, owner, visitor } = await createSocialScenario();
  await social.followUser(visitor, owner);
  await markListRead(api, owner);
  await social.unfollowUser(visitor, owner);
  api.clock.advanceTime(delayMs);

  await social.followUser(visitor, owner);

  expect(await fetchActivity(social, owner)).toEqual([['@visitor started following you.'], unreadCount]);
});

test('shows 1 unread on each device after 3 were read and 1 arrived in the same instant', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  const secondDevice = { ...owner, token: await createSession(api.dependencies, owner.id) };
  api.clock.setTime(new Date());
  for (const text of ['One', 'Two', 'Three']) await social.postComment(visitor, spot, text);
  const seenItems = await social.listItems(owner, '/v1/notifications');
  await social.postComment(visitor, spot, 'Four');

  const { unreadCount } = await markListRead(api, owner, seenItems);

  expect([unreadCount, await social.fetchUnreadCount(secondDevice)]).toEqual([1, 1]);
  const items = await social.listItems(secondDevice, '/v1/notifications');
  expect(items.map((item) => item.isRead)).toEqual([false, true, true, true]);
});

test("marks nothing for the id of another user's notification", async () => {
  const { api, social, owner, visitor } = await createSocialScenario();
  await social.followUser(owner, visitor);
  await social.followUser(visitor, owner);

  await markListRead(api, visitor, await social.listItems(owner, '/v1/notifications'));

  expect([await social.fetchUnreadCount(owner), await social.fetchUnreadCount(visitor)]).toEqual([1, 1]);
});

test('shows a group on one page only when its likes span several', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  await social.likeSpot(await api.createUser(), spot);
  await Promise.all(Array.from({ length: 35 }, () => social.postComment(visitor, spot)));
  await social.likeSpot(visitor, spot);

  const items = await social.listAllItems(owner, '/v1/notifications');

  expect(items.map((item) => item.type)).toEqual(['like', ...Array(35).fill('comment')]);
  expect(await social.fetchUnreadCount(owner)).toBe(36);
});

test('tells an author of a removed comment on a spot that they can no longer see, without its thumbnail', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  await patchSpot(api, owner, spot, { hidden: true });
  const event = { type: 'contentRemoved', contentType: 'comment', reason: 'Spam' } as const;

  await notifyUser(api.db, visitor.id, { event, spotId: spot.id }, new Date());

  expect(await social.listItems(visitor, '/v1/notifications')).toMatchObject([{ type: 'contentRemoved', spot: null }]);
});

test('shows a moderator one item for each queue, until they lose the role', async () => {
  const { api, social } = await createSocialScenario();
  const moderator = await api.createUser({ role: 'moderator' });
  for (const queue of ['reports', 'corrections', 'reports'] as const) await notifyModerators(api.db, queue, new Date());

  const items = await social.listItems(moderator, '/v1/notifications');
  await api.updateUser(moderator, { role: 'user' });

  expect(items.map((item) => item.refId)).toEqual(['reports', 'corrections']);
  expect(await fetchActivity(social, moderator)).toEqual([[], 0]);
});
