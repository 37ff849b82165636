import { HP_PER_FIRST_APPEARANCE } from '@carspotting/domain/hp';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createCorrectionScenario } from '../../../test/correctionRequests';
import { fetchHp, patchSpot } from '../../../test/spotRequests';

async function createQueuedCorrection() {
  const scenario = await createCorrectionScenario();
  const correction = await scenario.requests.createSupportedCorrection(scenario.proposer, scenario.spot);
  const listDecisions = () => scenario.api.db.selectFrom('moderationDecision').selectAll().execute();
  const fetchSpot = () => scenario.api.fetchJson(scenario.owner, `/v1/spots/${scenario.spot.id}`);
  return { ...scenario, correction, listDecisions, fetchSpot };
}

describe('approval', () => {
  test('closes the correction as applied', async () => {
    const { requests, moderator, correction } = await createQueuedCorrection();

    expect((await requests.sendDecision(moderator, correction, 'approve')).json().status).toBe('applied');
  });

  test.each([
    [{ field: 'trim', newValue: 'GT3 RS' }, { trim: 'GT3 RS' }],
    [{ field: 'year', newValue: '2018' }, { year: 2018 }],
    [{ field: 'colour', newValue: 'Chalk' }, { colour: 'Chalk' }],
    [{ field: 'powerCombustionKw', newValue: '331,5' }, { powerCombustionKw: 331.5 }],
    [{ field: 'powerElectricKw', newValue: 40 }, { powerElectricKw: 40 }],
    [{ field: 'modelName', newValue: 'taycan' }, { modelName: 'Taycan' }],
    [
      { field: 'brandId', newValue: 'ferrari', newModelName: 'f40' },
      { brandId: 'ferrari', modelName: 'F40' },
    ],
    [
      { field: 'brandId', newValue: 'ferrari' },
      { brandId: 'ferrari', modelName: null },
    ],
  ])('applies %j', async (proposal, expectedFields) => {
    const { applyCorrection } = await createCorrectionScenario();

    expect(await applyCorrection(proposal)).toMatchObject(expectedFields);
  });

  test('clears a catalog trim that the corrected car does not have', async () => {
    const { applyCorrection } = await createCorrectionScenario({ trim: 'GT3 RS' });

    expect((await applyCorrection({ field: 'brandId', newValue: 'ferrari' })).trim).toBeNull();
  });

  test('no longer attributes the corrected field to the plate lookup', async () => {
    const { applyCorrection } = await createCorrectionScenario({ lookupFilledFields: ['trim', 'year'] });

    expect((await applyCorrection()).lookupFilledFields).toEqual(['year']);
  });

  test('recomputes the rarity', async () => {
    const { spot, applyCorrection } = await createCorrectionScenario({ brandId: 'ferrari', modelName: null });

    const correctedSpot = await applyCorrection({ field: 'modelName', newValue: 'F40' });

    expect([spot.rarity, correctedSpot.rarity]).toEqual(['uncommon', 'legendary']);
  });

  test('gives the owner the HP of a first appearance', async () => {
    const { api, owner, applyCorrection } = await createCorrectionScenario({ modelName: null });

    await applyCorrection({ field: 'modelName', newValue: '911' });

    expect(await fetchHp(api, owner)).toBe(10 + HP_PER_FIRST_APPEARANCE);
  });

  test('notifies the proposer and the owner', async () => {
    const { requests, owner, proposer, applyCorrection } = await createCorrectionScenario();

    await applyCorrection();

    expect(await requests.listNotificationTexts(proposer)).toEqual([
      'Your correction was applied: trim is now GT3 RS.',
    ]);
    expect(await requests.listNotificationTexts(owner)).toContain('Your spot was corrected: trim is now GT3 RS.');
  });

  test('changes nothing when its last write fails', async () => {
    const { api, requests, moderator, correction, fetchSpot } = await createQueuedCorrection();
    await sql`alter table "moderationDecision" add check (false)`.execute(api.db);

    const response = await requests.sendDecision(moderator, correction, 'approve');

    expect(response.statusCode).toBe(500);
    expect([await requests.fetchStatus(correction), (await fetchSpot()).trim]).toEqual(['open', 'Carrera']);
  });
});

describe('rejection', () => {
  test('closes the correction and leaves the spot unchanged', async () => {
    const { requests, moderator, correction, fetchSpot } = await createQueuedCorrection();

    const response = await requests.sendDecision(moderator, correction, 'reject');

    expect([response.json().status, (await fetchSpot()).trim]).toEqual(['rejected', 'Carrera']);
  });

  test('notifies the proposer', async () => {
    const { requests, proposer, moderator, correction } = await createQueuedCorrection();

    await requests.sendDecision(moderator, correction, 'reject');

    expect(await requests.listNotificationTexts(proposer)).toEqual([
      'Your correction of the trim to GT3 RS was not accepted.',
    ]);
  });
});

describe.each(['approve', 'reject'])('%s', (decision) => {
  test('is logged', async () => {
    const { requests, moderator, correction, listDecisions } = await createQueuedCorrection();

    await requests.sendDecision(moderator, correction, decision);

    expect(await listDecisions()).toMatchObject([
      { moderatorId: moderator.id, action: `${decision}Correction`, correctionId: correction.id },
    ]);
  });

  test('is refused for a non-moderator', async () => {
    const { requests, owner, correction } = await createQueuedCorrection();

    expect((await requests.sendDecision(owner, correction, decision)).json().code).toBe('moderator_required');
  });

  test('is refused while the votes are tied', async () => {
    const { requests, moderator, correction } = await createQueuedCorrection();
    await requests.castVotes(correction, [false, false, false]);

    expect((await requests.sendDecision(moderator, correction, decision)).json().code).toBe('correction_not_ready');
  });

  test('at the same time as an approval by another moderator gives one decision', async () => {
    const { api, requests, proposer, moderator, correction, listDecisions } = await createQueuedCorrection();
    const otherModerator = await api.createUser({ role: 'moderator' });

    const responses = await Promise.all([
      requests.sendDecision(moderator, correction, decision),
      requests.sendDecision(otherModerator, correction, 'approve'),
    ]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
    expect(await listDecisions()).toHaveLength(1);
    expect(await requests.listNotificationTexts(proposer)).toHaveLength(1);
  });
});

describe('the decision log', () => {
  test('keeps a decision without its ids and reason after the accounts are erased', async () => {
    const { api, requests, owner, proposer, moderator, correction, listDecisions } = await createQueuedCorrection();
    await requests.sendDecision(moderator, correction, 'approve');
    await api.db.updateTable('moderationDecision').set({ reason: 'Written about @proposer' }).execute();

    for (const user of [owner, proposer, moderator]) await api.fetchJson(user, '/v1/me', { method: 'DELETE' });
    await api.runJobs();

    const erasedColumns = { moderatorId: null, targetUserId: null, spotId: null, correctionId: null, reason: null };
    expect(await listDecisions()).toMatchObject([{ action: 'approveCorrection', ...erasedColumns }]);
  });
});

describe('the credit', () => {
  test('names the proposer of an applied correction', async () => {
    const { proposer, applyCorrection } = await createCorrectionScenario();

    expect((await applyCorrection()).correctionCredits).toEqual([
      { field: 'trim', proposerId: proposer.id, proposerHandle: 'proposer' },
    ]);
  });

  test.each([
    [{ trim: 'Turbo' }, 0],
    [{ year: 2018 }, 1],
  ])('after the edit %j the spot has %i credits', async (changes, expectedCount) => {
    const { api, owner, spot, applyCorrection } = await createCorrectionScenario();
    await applyCorrection();

    expect((await patchSpot(api, owner, spot, changes)).json().correctionCredits).toHaveLength(expectedCount);
  });

  test('is hidden from a user who blocked the proposer', async () => {
    const { api, requests, proposer, spot, applyCorrection } = await createCorrectionScenario();
    await applyCorrection();
    const viewer = await api.createUser();
    await requests.blockUser(viewer, proposer);

    expect((await api.fetchJson(viewer, `/v1/spots/${spot.id}`)).correctionCredits).toEqual([]);
  });
});
