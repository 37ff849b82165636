import { LIMITS } from '@carspotting/domain/limits';
import { describe, expect, test } from 'vitest';
import { createCorrectionScenario, TRIM_PROPOSAL } from '../../../test/correctionRequests';

describe('proposing', () => {
  test('opens a correction with the old and the new value', async () => {
    const { requests, proposer, spot } = await createCorrectionScenario();

    const response = await requests.sendProposal(proposer, spot);

    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({ ...TRIM_PROPOSAL, status: 'open', oldValue: 'Carrera', yesVoteCount: 0 });
  });

  test('notifies the owner', async () => {
    const { requests, owner, proposer, spot } = await createCorrectionScenario();

    await requests.proposeCorrection(proposer, spot);

    expect(await requests.listNotificationTexts(owner)).toEqual([
      '@proposer suggests that the trim of your Porsche 911 is GT3 RS.',
    ]);
  });

  test.each([
    [{ field: 'year', newValue: ' 2019 ' }, '2019'],
    [{ field: 'year', newValue: 2019 }, '2019'],
    [{ field: 'colour', newValue: ' Guards   Red ' }, 'Guards Red'],
    [{ field: 'powerElectricKw', newValue: '160,2' }, '218 hp · 160 kW'],
    [{ field: 'modelName', newValue: 'carrera-gt' }, 'Carrera GT'],
    [{ field: 'brandId', newValue: 'lamborghini', newModelName: 'huracan' }, 'Lamborghini Huracán'],
    [{ field: 'brandId', newValue: 'ferrari' }, 'Ferrari'],
  ])('reads %j as %s', async (proposal, expectedLabel) => {
    const { requests, proposer, spot } = await createCorrectionScenario();

    expect((await requests.proposeCorrection(proposer, spot, proposal)).newValueLabel).toBe(expectedLabel);
  });

  test('refuses values that the spot form refuses, and fields that are not correctable', async () => {
    const { requests, proposer, spot } = await createCorrectionScenario();
    const proposals = [
      { field: 'plate', newValue: '12ABC3' },
      { field: 'brandId', newValue: 'no-such-brand' },
      { field: 'year', newValue: 1700 },
      { field: 'year', newValue: 'soon' },
      { field: 'powerCombustionKw', newValue: -1 },
      { field: 'trim', newValue: '  ' },
      { field: 'trim', newValue: 'x'.repeat(LIMITS.trimLength + 1) },
      { ...TRIM_PROPOSAL, reason: 'x'.repeat(LIMITS.correctionReasonLength + 1) },
    ];

    const responses = await Promise.all(proposals.map((proposal) => requests.sendProposal(proposer, spot, proposal)));

    expect(responses.map((response) => response.json().code)).toEqual(proposals.map(() => 'invalid_input'));
  });

  test.each([
    { field: 'brandId', newValue: 'porsche' },
    { field: 'modelName', newValue: '9 11' },
    { field: 'trim', newValue: 'CARRERA' },
    { field: 'year', newValue: '2020' },
    { field: 'powerCombustionKw', newValue: 283.1 },
  ])('refuses the unchanged value %j', async (proposal) => {
    const { requests, proposer, spot } = await createCorrectionScenario();

    const response = await requests.sendProposal(proposer, spot, proposal);

    expect([response.statusCode, response.json().code]).toEqual([400, 'value_unchanged']);
  });

  test("refuses a correction of one's own spot", async () => {
    const { requests, owner, spot } = await createCorrectionScenario();

    const response = await requests.sendProposal(owner, spot);

    expect([response.statusCode, response.json().code]).toEqual([403, 'own_spot']);
  });

  test('answers 404 to a follower for a followers-only spot', async () => {
    const { api, requests, owner, proposer, spot } = await createCorrectionScenario({ visibility: 'followers' });
    await api.followUser({ follower: proposer, followee: owner });

    expect((await requests.sendProposal(proposer, spot)).statusCode).toBe(404);
  });

  test('names the hourly limit', async () => {
    const { requests, proposer, spot } = await createCorrectionScenario();
    for (let count = 0; count < LIMITS.correctionsPerHour; count++) {
      await requests.sendWithdrawal(proposer, await requests.proposeCorrection(proposer, spot));
    }

    const response = await requests.sendProposal(proposer, spot);

    expect([response.statusCode, response.json().message]).toEqual([429, expect.stringContaining('30 corrections')]);
  });
});

describe('one open correction per field', () => {
  test('refuses a second one', async () => {
    const { api, requests, proposer, spot } = await createCorrectionScenario();
    await requests.proposeCorrection(proposer, spot);

    const response = await requests.sendProposal(await api.createUser(), spot, { field: 'trim', newValue: 'Turbo' });

    expect([response.statusCode, response.json().code]).toEqual([409, 'correction_open']);
  });

  test('accepts one of two simultaneous proposals', async () => {
    const { api, requests, proposer, spot } = await createCorrectionScenario();
    const users = [proposer, await api.createUser()];

    const responses = await Promise.all(users.map((user) => requests.sendProposal(user, spot)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409]);
  });

  test('accepts one for another field', async () => {
    const { requests, proposer, spot } = await createCorrectionScenario();
    await requests.proposeCorrection(proposer, spot);

    expect((await requests.sendProposal(proposer, spot, { field: 'year', newValue: 2019 })).statusCode).toBe(201);
  });
});

describe('withdrawing', () => {
  test("closes the proposer's correction as withdrawn", async () => {
    const { requests, proposer, spot } = await createCorrectionScenario();
    const correction = await requests.proposeCorrection(proposer, spot);

    expect((await requests.sendWithdrawal(proposer, correction)).json().status).toBe('withdrawn');
  });

  test('is refused for anyone else', async () => {
    const { requests, owner, proposer, spot } = await createCorrectionScenario();
    const correction = await requests.proposeCorrection(proposer, spot);

    expect((await requests.sendWithdrawal(owner, correction)).statusCode).toBe(403);
  });
});
