import { expect, test } from 'vitest';
import { createCorrectionScenario } from '../../../test/correctionRequests';
import { createModerationScenario } from '../../../test/moderationScenario';
import { PAGE_SIZE } from '../../http/pagination';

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
