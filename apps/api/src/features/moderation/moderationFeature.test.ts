import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCorrectionScenario } from '../../../test/correctionRequests';
import { createTestApi } from '../../../test/createTestApi';
import { createModerationScenario } from '../../../test/moderationScenario';
import { createRouteRecorder } from '../../../test/registeredRoutes';
import { PAGE_SIZE } from '../../http/pagination';

test.each([
  ['a member', {}, 'moderator_required'],
  ['a suspended moderator', { role: 'moderator', suspendedAt: new Date() }, 'account_suspended'],
])('refuses %s on every moderation route', async (_description, columns, expectedCode) => {
  const { routes, configureServer } = createRouteRecorder();
  const api = await createTestApi({ configureServer });
  const user = await api.createUser(columns);
  const moderationRoutes = routes.filter(({ url }) => url.startsWith('/v1/moderation'));

  expect(moderationRoutes).toContainEqual({ method: 'POST', url: '/v1/moderation/decisions' });
  for (const { method, url } of moderationRoutes) {
    const response = await api.sendRequest(user, { method, url: url.replace(/:\w+/g, () => randomUUID()) });
    expect([response.statusCode, response.json().code], `${method} ${url}`).toEqual([403, expectedCode]);
  }
});

describe('the decision log', () => {
  async function createRemovedSpot() {
    const scenario = await createModerationScenario();
    await scenario.requests.reportTarget('spot', scenario.spot);
    await scenario.requests.recordDecision('removeContent', 'spot', scenario.spot, 'Not a car');
    return scenario;
  }

  test('says who did what to whom, and why', async () => {
    const { requests, spot } = await createRemovedSpot();

    expect(await requests.listDecisions()).toMatchObject([
      {
        action: 'removeContent',
        targetId: spot.id,
        moderatorHandle: 'moderator',
        targetHandle: 'owner',
        summary: 'Porsche 911',
        thumbnailUrl: expect.stringContaining('/v1/moderation/photos/'),
        reason: 'Not a car',
      },
    ]);
  });

  test('offers to undo only the removal that is in force', async () => {
    const { requests, spot } = await createRemovedSpot();
    await requests.recordDecision('restoreContent', 'spot', spot);
    await requests.reportTarget('spot', spot);
    await requests.recordDecision('removeContent', 'spot', spot);

    expect((await requests.listDecisions()).map(({ canUndo }) => canUndo)).toEqual([true, false, false]);
  });

  test('filters the decisions that are in force', async () => {
    const { requests, owner, spot } = await createRemovedSpot();
    await requests.reportTarget('user', owner);
    await requests.recordDecision('suspendUser', 'user', owner);
    await requests.recordDecision('restoreContent', 'spot', spot);

    expect(await requests.listDecisions('inForce')).toMatchObject([{ action: 'suspendUser', targetId: owner.id }]);
  });

  test('names the value of an approved correction', async () => {
    const { requests, moderator, applyCorrection } = await createCorrectionScenario();
    await applyCorrection();

    expect(await requests.listItems(moderator, '/v1/moderation/decisions')).toMatchObject([
      { action: 'approveCorrection', targetHandle: 'proposer', summary: 'GT3 RS (trim)' },
    ]);
  });

  test('pages from the newest decision', async () => {
    const { requests, spot } = await createModerationScenario();
    const reasons = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `Note ${index}`);
    for (const reason of reasons) {
      await requests.reportTarget('spot', spot);
      await requests.recordDecision('dismissReport', 'spot', spot, reason);
    }

    expect((await requests.listDecisions()).map(({ reason }) => reason)).toEqual(reasons.toReversed());
  });

  test('keeps a decision without the user once their account is erased', async () => {
    const { api, requests, owner } = await createRemovedSpot();

    await api.fetchJson(owner, '/v1/me', { method: 'DELETE' });
    await api.runJobs();

    expect(await requests.listDecisions()).toMatchObject([
      { action: 'removeContent', targetId: null, targetHandle: null, summary: null, reason: null, canUndo: false },
    ]);
  });
});

describe("a moderator's poll", () => {
  async function sendPoll(secondSpotFields = {}) {
    const { api, requests, owner, spot } = await createModerationScenario();
    const secondSpot = await api.createSpot(owner, secondSpotFields);
    const payload = { spotAId: spot.id, spotBId: secondSpot.id, question: 'Track day?' };
    const response = await api.sendRequest(requests.moderator, {
      method: 'POST',
      url: '/v1/moderation/polls',
      payload,
    });
    return { api, requests, owner, response };
  }

  test('opens at once and is logged', async () => {
    const { api, requests, owner, response } = await sendPoll();

    const poll = await api.fetchJson(owner, `/v1/polls/${response.json().id}`);

    expect(poll).toMatchObject({ question: 'Track day?', isClosed: false });
    expect(await requests.listDecisions()).toMatchObject([{ action: 'createPoll', reason: 'Track day?' }]);
  });

  test('is refused with a spot that is not public', async () => {
    const { response } = await sendPoll({ visibility: 'followers' });

    expect([response.statusCode, response.json().code]).toEqual([409, 'spot_not_public']);
  });
});
