import { describe, expect, test } from 'vitest';
import { createCorrectionScenario } from '../../../test/correctionRequests';
import { DAY_MS } from '../../services/durations';

async function createOpenCorrection() {
  const scenario = await createCorrectionScenario();
  const correction = await scenario.requests.proposeCorrection(scenario.proposer, scenario.spot);
  const listQueue = () => scenario.requests.listItems(scenario.moderator, '/v1/moderation/corrections');
  return { ...scenario, correction, listQueue };
}

describe('voting', () => {
  test('counts a repeated vote once', async () => {
    const { requests, owner, correction } = await createOpenCorrection();
    await requests.castVote(owner, correction, true);

    const result = await requests.castVote(owner, correction, true);

    expect(result).toMatchObject({ yesVoteCount: 1, noVoteCount: 0, viewerVote: true });
  });

  test('moves a changed vote to the other count', async () => {
    const { requests, owner, correction } = await createOpenCorrection();
    await requests.castVote(owner, correction, true);

    const result = await requests.castVote(owner, correction, false);

    expect(result).toMatchObject({ yesVoteCount: 0, noVoteCount: 1, viewerVote: false });
  });

  test("refuses the proposer's own vote", async () => {
    const { requests, proposer, correction } = await createOpenCorrection();

    const response = await requests.sendVote(proposer, correction, true);

    expect([response.statusCode, response.json().code]).toEqual([403, 'own_correction']);
  });

  test('refuses a vote on a closed correction', async () => {
    const { requests, owner, proposer, correction } = await createOpenCorrection();
    await requests.sendWithdrawal(proposer, correction);

    const response = await requests.sendVote(owner, correction, true);

    expect([response.statusCode, response.json().code]).toEqual([409, 'correction_closed']);
  });

  test.each(['owner', 'proposer'])('answers 404 to a user whom the %s blocked', async (blockerName) => {
    const scenario = await createOpenCorrection();
    const voter = await scenario.api.createUser();
    await scenario.requests.blockUser(scenario[blockerName], voter);

    expect((await scenario.requests.sendVote(voter, scenario.correction, true)).statusCode).toBe(404);
  });

  test("removes a deleted account's vote from the count", async () => {
    const { api, requests, owner, correction } = await createOpenCorrection();
    const [voter] = await requests.castVotes(correction, [true, true]);

    await api.db.deleteFrom('user').where('id', '=', voter.id).execute();

    expect(await requests.listItems(owner, '/v1/corrections')).toMatchObject([{ yesVoteCount: 1 }]);
  });
});

describe('the result of the votes', () => {
  test.each([
    [[true, true], 'open', 0],
    [[false, false], 'open', 0],
    [[true, true, true], 'open', 1],
    [[true, false, true], 'open', 1],
    [[true, false, true, false], 'open', 0],
    [[true, false, false], 'rejected', 0],
    [[true, true, false, false, false], 'rejected', 0],
  ])('after %j the correction is %s, with %i in the queue', async (values, expectedStatus, expectedQueueLength) => {
    const { requests, correction, listQueue } = await createOpenCorrection();

    await requests.castVotes(correction, values);

    expect([await requests.fetchStatus(correction), (await listQueue()).length]).toEqual([
      expectedStatus,
      expectedQueueLength,
    ]);
  });

  test('a changed vote can reject the correction', async () => {
    const { requests, correction } = await createOpenCorrection();
    const [voter] = await requests.castVotes(correction, [true, true, false]);

    expect((await requests.castVote(voter, correction, false)).status).toBe('rejected');
  });

  test('a rejection notifies the proposer', async () => {
    const { requests, proposer, correction } = await createOpenCorrection();

    await requests.castVotes(correction, [false, false, false]);

    expect(await requests.listNotificationTexts(proposer)).toEqual([
      'Your correction of the trim to GT3 RS was not accepted.',
    ]);
  });

  test('moderators are notified once, also when the correction leaves and re-enters their queue', async () => {
    const { api, requests, moderator, correction } = await createOpenCorrection();

    await requests.castVotes(correction, [true, true, false, false, true]);

    const rows = await api.db.selectFrom('notification').select('refId').where('userId', '=', moderator.id).execute();
    expect(rows).toEqual([{ refId: 'corrections' }]);
  });

  test('three simultaneous votes reach the moderators', async () => {
    const { api, requests, moderator, correction } = await createOpenCorrection();
    const voters = await Promise.all([api.createUser(), api.createUser(), api.createUser()]);

    await Promise.all(voters.map((voter) => requests.castVote(voter, correction, true)));

    expect(await requests.listNotificationTexts(moderator)).toEqual(['New corrections came in for review.']);
  });
});

describe('expiry', () => {
  test.each([
    [29, 'open'],
    [30, 'expired'],
  ])('after %i days the correction is %s', async (dayCount, expectedStatus) => {
    const { api, requests, correction } = await createOpenCorrection();
    api.clock.advanceTime(dayCount * DAY_MS);

    await api.runTask('expireCorrections');

    expect(await requests.fetchStatus(correction)).toBe(expectedStatus);
  });

  test('notifies the proposer once when the job runs twice', async () => {
    const { api, requests, proposer } = await createOpenCorrection();
    api.clock.advanceTime(30 * DAY_MS);

    await api.runTask('expireCorrections');
    await api.runTask('expireCorrections');

    expect(await requests.listNotificationTexts(proposer)).toEqual([
      'Your correction of the trim to GT3 RS expired without a decision.',
    ]);
  });

  test('refuses a vote after 30 days, before the job has run', async () => {
    const { api, requests, owner, correction } = await createOpenCorrection();
    api.clock.advanceTime(30 * DAY_MS);

    expect((await requests.sendVote(owner, correction, true)).statusCode).toBe(409);
  });
});
