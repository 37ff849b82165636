import { describe, expect, test } from 'vitest';
import { createCorrectionScenario } from '../../../test/correctionRequests';
import { copySpot } from '../../../test/discoverRequests';

const NEEDS_MODEL_URL = '/v1/corrections/needs-model';
const QUEUE_URL = '/v1/moderation/corrections';

describe('lists of corrections', () => {
  test("the list to vote on has others' open corrections with the viewer's vote", async () => {
    const { requests, owner, proposer, moderator, spot } = await createCorrectionScenario();
    const correction = await requests.proposeCorrection(moderator, spot);
    await requests.castVote(proposer, correction, false);
    await requests.proposeCorrection(proposer, spot, { field: 'year', newValue: 2019 });
    await requests.sendWithdrawal(
      moderator,
      await requests.proposeCorrection(moderator, spot, { field: 'colour', newValue: 'Red' }),
    );

    expect(await requests.listItems(proposer, '/v1/corrections')).toMatchObject([
      { id: correction.id, viewerVote: false },
    ]);
    expect(await requests.listItems(owner, '/v1/corrections')).toHaveLength(2);
  });

  test("a spot's list has only its own open corrections", async () => {
    const { api, requests, owner, proposer, spot } = await createCorrectionScenario();
    await requests.sendWithdrawal(proposer, await requests.proposeCorrection(proposer, spot));
    const correction = await requests.proposeCorrection(proposer, spot);
    await requests.proposeCorrection(proposer, await api.createSpot(owner));

    expect(await requests.listItems(proposer, `/v1/spots/${spot.id}/corrections`)).toMatchObject([
      { id: correction.id },
    ]);
  });

  test("one's own list has every status, newest first", async () => {
    const { api, requests, proposer, spot } = await createCorrectionScenario();
    await requests.sendWithdrawal(proposer, await requests.proposeCorrection(proposer, spot));
    api.clock.advanceTime(1000);
    await requests.proposeCorrection(proposer, spot);

    expect(await requests.listItems(proposer, '/v1/me/corrections')).toMatchObject([
      { status: 'open' },
      { status: 'withdrawn' },
    ]);
  });

  test('a block between owner and proposer hides the correction from everyone', async () => {
    const { requests, owner, proposer, moderator, spot } = await createCorrectionScenario();
    await requests.proposeCorrection(proposer, spot);

    await requests.blockUser(owner, proposer);

    expect(await requests.listItems(moderator, '/v1/corrections')).toEqual([]);
  });

  test.each(['/v1/corrections', QUEUE_URL])('%s pages through corrections of one instant exactly once', async (url) => {
    const { api, requests, proposer, moderator, spot } = await createCorrectionScenario();
    const spotIds = await copySpot(api, spot, 35);
    await api.pool.query(
      `insert into correction ("spotId", "proposerId", field, "newValue", "yesVoteCount", "createdAt")
       select unnest($1::uuid[]), $2, 'year', '2019', 3, now()`,
      [spotIds, proposer.id],
    );

    const items = await requests.listAllItems(moderator, url);

    expect(items.map(({ spotId }) => spotId).sort()).toEqual([...spotIds].sort());
  });
});

describe("the moderators' queue", () => {
  test('lists the oldest correction first', async () => {
    const { api, requests, proposer, moderator, spot } = await createCorrectionScenario();
    await requests.createSupportedCorrection(proposer, spot);
    api.clock.advanceTime(1000);
    await requests.createSupportedCorrection(proposer, spot, { field: 'year', newValue: 2019 });

    expect(await requests.listItems(moderator, QUEUE_URL)).toMatchObject([{ field: 'trim' }, { field: 'year' }]);
  });

  test('is refused for a non-moderator', async () => {
    const { api, owner } = await createCorrectionScenario();

    expect((await api.sendRequest(owner, { url: QUEUE_URL })).statusCode).toBe(403);
  });
});

describe('spots that need a model', () => {
  test("lists only others' spots without a model", async () => {
    const { api, requests, owner, proposer } = await createCorrectionScenario();
    const unknownSpot = await api.createSpot(owner);
    await api.createSpot(proposer);

    expect(await requests.listItems(proposer, NEEDS_MODEL_URL)).toMatchObject([{ id: unknownSpot.id }]);
  });

  test.each([
    [{ field: 'modelName', newValue: '911' }, 0],
    [{ field: 'brandId', newValue: 'ferrari', newModelName: 'F40' }, 0],
    [{ field: 'brandId', newValue: 'ferrari' }, 1],
    [{ field: 'year', newValue: 2019 }, 1],
  ])('while %j is open, the list has %i spots', async (proposal, expectedCount) => {
    const { requests, proposer, spot } = await createCorrectionScenario({ modelName: null });

    await requests.proposeCorrection(proposer, spot, proposal);

    expect(await requests.listItems(proposer, NEEDS_MODEL_URL)).toHaveLength(expectedCount);
  });
});

test.each([
  ['public', {}, {}, 1],
  ['followers-only', { visibility: 'followers' }, {}, 0],
  ['hidden', { hidden: true }, {}, 0],
  ['removed', { removedAt: new Date() }, {}, 0],
  ['private owner', {}, { isPrivate: true }, 0],
  ['suspended owner', {}, { suspendedAt: new Date() }, 0],
  ['deleted owner', {}, { deletedAt: new Date() }, 0],
] as const)(
  'the queue and the spots that need a model show a follower only featured spots: %s',
  async (_state, spotChanges, ownerChanges, expectedCount) => {
    const { api, requests, owner, proposer, moderator, spot } = await createCorrectionScenario({ modelName: null });
    await requests.createSupportedCorrection(proposer, spot);
    await api.followUser({ follower: moderator, followee: owner });

    await api.db
      .updateTable('spot')
      .set({ hidden: false, ...spotChanges })
      .execute();
    await api.updateUser(owner, { isPrivate: false, ...ownerChanges });

    expect(await requests.listItems(moderator, QUEUE_URL)).toHaveLength(expectedCount);
    expect(await requests.listItems(moderator, NEEDS_MODEL_URL)).toHaveLength(expectedCount);
  },
);
