import { expect, test } from 'vitest';
import { createSocialScenario } from '../../../test/socialScenario';
import { DAY_MS, HOUR_MS } from '../../services/durations';
import { notifyUser } from '../../services/notifications/notifyUser';
import { createSession } from '../../services/sessions';

/** `@owner` has registered `deviceToken`. */
async function createPushScenario() {
  const scenario = await createSocialScenario();
  const { api, social, owner } = scenario;
  async function deliverPushes() {
    await api.runJobs();
    return api.pushSender.sentMessages;
  }
  return { ...scenario, deviceToken: await social.registerDevice(owner), deliverPushes };
}

function patchPreferences(api, user, payload) {
  return api.fetchJson(user, '/v1/me/push-preferences', { method: 'PATCH', payload });
}

function listRows(api, tableName) {
  return api.db.selectFrom(tableName).selectAll().execute();
}

test('pushes plain text and the target to each device', async () => {
  const { api, social, owner, visitor, spot, deviceToken, deliverPushes } = await createPushScenario();
  const secondSession = { ...owner, token: await createSession(api.dependencies, owner.id) };
  const secondToken = await social.registerDevice(secondSession, 'ExponentPushToken[second]');

  await social.postComment(visitor, spot, '<b>"Wow"</b>');

  const messages = await deliverPushes();
  expect(messages.map(({ to }) => to).sort()).toEqual([deviceToken, secondToken].sort());
  expect(messages[0]).toEqual({
    to: expect.any(String),
    collapseId: (await listRows(api, 'notification'))[0].id,
    badge: 1,
    title: 'Comments',
    body: '@visitor commented: “<b>"Wow"</b>”',
    data: { type: 'comment', refId: spot.id },
  });
});

test("sends the unread count as the app icon's badge", async () => {
  const { social, visitor, spot, deliverPushes } = await createPushScenario();
  await social.likeSpot(visitor, spot);
  await deliverPushes();

  await social.postComment(visitor, spot);

  expect((await deliverPushes()).map(({ badge }) => badge)).toEqual([1, 2]);
});

test('pushes nothing of a muted group, and still lists it', async () => {
  const { api, social, owner, visitor, spot, deliverPushes } = await createPushScenario();
  await patchPreferences(api, owner, { likes: false });

  await social.likeSpot(visitor, spot);
  await social.postComment(visitor, spot);

  expect(await deliverPushes()).toMatchObject([{ data: { type: 'comment' } }]);
  expect(await social.fetchUnreadCount(owner)).toBe(2);
});

test('changes only the preferences that a request names', async () => {
  const { api, owner } = await createPushScenario();
  await patchPreferences(api, owner, { likes: false, comments: false });

  await patchPreferences(api, owner, { likes: true });

  const preferences = await api.fetchJson(owner, '/v1/me/push-preferences');
  expect(preferences).toMatchObject({ likes: true, comments: false, follows: true });
});

test.each([
  ['the like is undone', ({ social, visitor, spot }) => social.unlikeSpot(visitor, spot)],
  ['the liker is blocked', ({ social, owner, visitor }) => social.blockUser(owner, visitor)],
  ['the owner signs out', ({ api, owner }) => api.fetchJson(owner, '/v1/auth/session', { method: 'DELETE' })],
  ['the token is deleted', ({ api, owner }) => api.fetchJson(owner, '/v1/me/device-token', { method: 'DELETE' })],
  [
    'another user signs in on the phone',
    ({ social, visitor, deviceToken }) => social.registerDevice(visitor, deviceToken),
  ],
])('sends no waiting push after %s', async (_name, changeState) => {
  const scenario = await createPushScenario();
  await scenario.social.likeSpot(scenario.visitor, scenario.spot);

  await changeState(scenario);

  expect(await scenario.deliverPushes()).toEqual([]);
});

test('does not give a device token back to an earlier session', async () => {
  const { social, owner, visitor, spot, deviceToken, deliverPushes } = await createPushScenario();
  await social.registerDevice(visitor, deviceToken);

  await social.registerDevice(owner, deviceToken);
  await social.likeSpot(visitor, spot);

  expect(await deliverPushes()).toEqual([]);
});

test("replaces a session's token with its new one", async () => {
  const { social, owner, visitor, spot, deliverPushes } = await createPushScenario();

  const newToken = await social.registerDevice(owner, 'ExponentPushToken[new]');
  await social.likeSpot(visitor, spot);

  expect(await deliverPushes()).toMatchObject([{ to: newToken }]);
});

test('refuses a malformed device token', async () => {
  const { api, owner } = await createSocialScenario();

  const response = await api.sendRequest(owner, { method: 'PUT', url: '/v1/me/device-token', payload: { token: 'a' } });

  expect(response.statusCode).toBe(400);
});

test('pushes only the suspension to a suspended user', async () => {
  const { api, social, owner, visitor, spot, deliverPushes } = await createPushScenario();
  await social.likeSpot(visitor, spot);

  await api.updateUser(owner, { suspendedAt: new Date() });
  await notifyUser(api.db, owner.id, { event: { type: 'accountSuspended', reason: 'Spam' } }, new Date());

  expect(await deliverPushes()).toMatchObject([
    { body: 'Your account was suspended: Spam', data: { refId: owner.id } },
  ]);
});

test('pushes once after the push service recovers', async () => {
  const { api, social, visitor, spot, deliverPushes } = await createPushScenario();
  api.pushSender.isFailing = true;
  await social.likeSpot(visitor, spot);
  await expect(api.runJobs()).rejects.toThrow('sendPush');

  api.pushSender.isFailing = false;
  api.clock.advanceTime(HOUR_MS);

  expect(await deliverPushes()).toHaveLength(1);
});

test('does not repeat a push whose tickets cannot be stored', async () => {
  const { api, social, visitor, spot, deliverPushes } = await createPushScenario();
  api.logger.level = 'silent';
  await api.pool.query('alter table "pushTicket" add check (false)');
  await social.likeSpot(visitor, spot);
  await api.runJobs();

  api.clock.advanceTime(HOUR_MS);

  expect(await deliverPushes()).toHaveLength(1);
});

test('deletes a token that a ticket rejects', async () => {
  const { api, social, visitor, spot, deviceToken } = await createPushScenario();
  api.pushSender.rejectedTokens.add(deviceToken);

  await social.likeSpot(visitor, spot);
  await api.runJobs();

  expect(await listRows(api, 'deviceToken')).toEqual([]);
});

test('deletes a token that a receipt rejects, 15 minutes after the push', async () => {
  const { api, social, visitor, spot, deviceToken } = await createPushScenario();
  await social.likeSpot(visitor, spot);
  await api.runJobs();
  api.pushSender.rejectedTokens.add(deviceToken);
  await api.runTask('checkPushReceipts');
  expect(await listRows(api, 'deviceToken')).toHaveLength(1);

  api.clock.advanceTime(15 * 60_000);
  await api.runTask('checkPushReceipts');

  expect(await listRows(api, 'deviceToken')).toEqual([]);
});

test('keeps the token and drops the ticket of an accepted push', async () => {
  const { api, social, visitor, spot } = await createPushScenario();
  await social.likeSpot(visitor, spot);
  await api.runJobs();

  api.clock.advanceTime(HOUR_MS);
  await api.runTask('checkPushReceipts');

  expect([(await listRows(api, 'deviceToken')).length, await listRows(api, 'pushTicket')]).toEqual([1, []]);
});

test('keeps a ticket without a receipt for a day', async () => {
  const { api, deviceToken } = await createPushScenario();
  const tickets = [
    { id: 'recent', token: deviceToken, createdAt: new Date(Date.now() - HOUR_MS) },
    { id: 'expired', token: deviceToken, createdAt: new Date(Date.now() - DAY_MS - HOUR_MS) },
  ];
  await api.db.insertInto('pushTicket').values(tickets).execute();

  await api.runTask('checkPushReceipts');

  expect(await listRows(api, 'pushTicket')).toMatchObject([{ id: 'recent' }]);
});
