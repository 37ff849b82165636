import { describe, expect, test } from 'vitest';
import { createModerationScenario } from '../../../test/moderationScenario';

async function createReportedSpot() {
  const scenario = await createModerationScenario();
  const { api, requests, spot } = scenario;
  const reporter = await requests.reportTarget('spot', spot);
  const fetchSpotStatus = async () => (await api.sendRequest(reporter, { url: `/v1/spots/${spot.id}` })).statusCode;
  const sendDecision = (...args) => api.sendRequest(requests.moderator, requests.buildDecisionRequest(...args));
  return { ...scenario, reporter, fetchSpotStatus, sendDecision };
}

describe('a dismissal', () => {
  test('closes every report of the target and leaves the content and its author alone', async () => {
    const { requests, owner, spot, fetchSpotStatus } = await createReportedSpot();
    await requests.reportTarget('spot', spot);

    await requests.recordDecision('dismissReport', 'spot', spot, '');

    expect(await requests.listReportGroups()).toEqual([]);
    expect(await fetchSpotStatus()).toBe(200);
    expect(await requests.listNotificationTexts(owner)).toEqual([]);
  });

  test('closes the reports of a deleted spot', async () => {
    const { api, requests, owner, spot } = await createReportedSpot();
    await api.fetchJson(owner, `/v1/spots/${spot.id}`, { method: 'DELETE' });

    await requests.recordDecision('dismissReport', 'spot', spot);

    expect(await requests.listReportGroups()).toEqual([]);
  });
});

describe('a removal', () => {
  test('hides the spot from others and closes its reports', async () => {
    const { requests, spot, fetchSpotStatus } = await createReportedSpot();

    await requests.recordDecision('removeContent', 'spot', spot);

    expect(await fetchSpotStatus()).toBe(404);
    expect(await requests.listReportGroups()).toEqual([]);
  });

  test('tells the owner the reason', async () => {
    const { api, requests, owner, spot } = await createReportedSpot();

    await requests.recordDecision('removeContent', 'spot', spot, '  Not  your photo ');

    expect((await api.fetchJson(owner, `/v1/spots/${spot.id}`)).removalReason).toBe('Not your photo');
    expect(await requests.listNotificationTexts(owner)).toEqual([
      'A moderator removed your Porsche 911: Not your photo',
    ]);
  });

  test('passes the first appearance to the next spot', async () => {
    const { api, requests, owner, reporter, spot } = await createReportedSpot();
    await api.createSpot(reporter, { modelName: '911' });

    await requests.recordDecision('removeContent', 'spot', spot);

    expect((await api.fetchJson(owner, '/v1/me')).hp).toBe(10);
    expect((await api.fetchJson(reporter, '/v1/me')).hp).toBe(10 + 20);
  });

  test('is lifted by a restoration, which grants a vacant first appearance again', async () => {
    const { api, requests, owner, spot } = await createReportedSpot();
    await requests.recordDecision('removeContent', 'spot', spot);

    await requests.recordDecision('restoreContent', 'spot', spot, 'Our mistake');

    const restoredSpot = await api.fetchJson(null, `/v1/spots/${spot.id}`);
    expect(restoredSpot).toMatchObject({ isRemoved: false, removalReason: null, isFirstAppearance: true });
    expect((await requests.listNotificationTexts(owner))[0]).toBe('A moderator restored your Porsche 911: Our mistake');
  });

  test('hides a comment until it is restored', async () => {
    const { requests, owner, reporter: author, spot } = await createReportedSpot();
    const comment = await requests.postComment(author, spot);
    const listComments = () => requests.listItems(owner, `/v1/spots/${spot.id}/comments`);
    await requests.reportTarget('comment', comment);

    await requests.recordDecision('removeContent', 'comment', comment);
    expect(await listComments()).toEqual([]);
    expect(await requests.listNotificationTexts(author)).toEqual(['A moderator removed your comment: Spam']);

    await requests.recordDecision('restoreContent', 'comment', comment);
    expect(await listComments()).toHaveLength(1);
  });

  test('of a deleted spot answers 404 and leaves its reports open', async () => {
    const { api, requests, owner, spot, sendDecision } = await createReportedSpot();
    await api.fetchJson(owner, `/v1/spots/${spot.id}`, { method: 'DELETE' });

    expect((await sendDecision('removeContent', 'spot', spot)).statusCode).toBe(404);
    expect(await requests.listReportGroups()).toHaveLength(1);
  });
});

describe('a suspension', () => {
  test("hides the user's spots, refuses their requests and gives them the reason", async () => {
    const { api, requests, owner, fetchSpotStatus } = await createReportedSpot();

    await requests.recordDecision('suspendUser', 'user', owner, 'Repeated spam');

    expect(await fetchSpotStatus()).toBe(404);
    expect((await api.sendRequest(owner, { url: '/v1/feed' })).json().code).toBe('account_suspended');
    expect(await api.fetchJson(owner, '/v1/me')).toMatchObject({
      isSuspended: true,
      suspensionReason: 'Repeated spam',
    });
  });

  test('is pushed to the user', async () => {
    const { api, requests, owner } = await createReportedSpot();
    await requests.registerDevice(owner);

    await requests.recordDecision('suspendUser', 'user', owner, 'Repeated spam');
    await api.runJobs();

    expect(api.pushSender.sentMessages).toMatchObject([{ body: 'Your account was suspended: Repeated spam' }]);
  });

  test('closes the reports of the account and keeps those of its content', async () => {
    const { requests, owner } = await createReportedSpot();
    await requests.reportTarget('user', owner);

    await requests.recordDecision('suspendUser', 'user', owner);

    expect(await requests.listReportGroups()).toMatchObject([{ targetType: 'spot', author: { isSuspended: true } }]);
  });

  test('is lifted by a reinstatement', async () => {
    const { api, requests, owner, fetchSpotStatus } = await createReportedSpot();
    await requests.recordDecision('suspendUser', 'user', owner);

    await requests.recordDecision('reinstateUser', 'user', owner, 'Appeal accepted');

    expect(await fetchSpotStatus()).toBe(200);
    expect(await api.fetchJson(owner, '/v1/me')).toMatchObject({ isSuspended: false, suspensionReason: null });
    expect((await requests.listNotificationTexts(owner))[0]).toBe('Your account is active again: Appeal accepted');
  });

  test('once lifted, grants a first appearance that became vacant meanwhile', async () => {
    const { api, requests, owner, spot } = await createReportedSpot();
    const user = await api.createUser();
    const laterSpot = await api.createSpot(user, { modelName: '911' });
    await requests.reportTarget('user', user);
    await requests.recordDecision('suspendUser', 'user', user);
    await api.fetchJson(owner, `/v1/spots/${spot.id}`, { method: 'DELETE' });

    await requests.recordDecision('reinstateUser', 'user', user);

    expect((await api.fetchJson(user, `/v1/spots/${laterSpot.id}`)).isFirstAppearance).toBe(true);
  });
});

test.each([
  ['removeContent', 'removeContent', 'spot'],
  ['removeContent', 'dismissReport', 'spot'],
  ['dismissReport', 'dismissReport', 'spot'],
  ['suspendUser', 'suspendUser', 'user'],
  ['suspendUser', 'dismissReport', 'user'],
])('makes one decision when two moderators send %s and %s at once', async (firstAction, secondAction, targetType) => {
  const { api, requests, owner, spot } = await createModerationScenario();
  const target = targetType === 'spot' ? spot : owner;
  const otherModerator = await api.createUser({ role: 'moderator' });
  await requests.reportTarget(targetType, target);

  const responses = await Promise.all([
    api.sendRequest(requests.moderator, requests.buildDecisionRequest(firstAction, targetType, target)),
    api.sendRequest(otherModerator, requests.buildDecisionRequest(secondAction, targetType, target)),
  ]);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 409]);
  expect(await requests.listDecisions()).toHaveLength(1);
});

test.each([
  ['removeContent', 'spot'],
  ['restoreContent', 'spot'],
  ['suspendUser', 'user'],
  ['reinstateUser', 'user'],
])('answers 409 to %s on a %s that nobody reported', async (action, targetType) => {
  const { api, requests, owner, spot } = await createModerationScenario();

  const request = requests.buildDecisionRequest(action, targetType, targetType === 'spot' ? spot : owner);

  expect((await api.sendRequest(requests.moderator, request)).json().code).toBe('already_decided');
});

test.each([
  ['a blank reason', 'spot', '  '],
  ['no reason', 'spot', null],
  ['a reason of 301 characters', 'spot', 'x'.repeat(301)],
  ['a user as its target', 'user', 'Spam'],
])('answers 400 to a removal with %s', async (_description, targetType, reason) => {
  const { spot, sendDecision } = await createReportedSpot();

  expect((await sendDecision('removeContent', targetType, spot, reason)).statusCode).toBe(400);
});

test('keeps a moderator from dismissing a report of their own spot', async () => {
  const { api, requests, owner, spot } = await createReportedSpot();
  await api.updateUser(owner, { role: 'moderator' });

  const response = await api.sendRequest(owner, requests.buildDecisionRequest('dismissReport', 'spot', spot));

  expect(response.json().code).toBe('own_content');
  expect(await requests.listReportGroups()).toHaveLength(1);
});
