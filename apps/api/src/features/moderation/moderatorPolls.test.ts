import { expect, test } from 'vitest';
import { createModerationScenario } from '../../../test/moderationScenario';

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

test('opens a poll at once and logs it', async () => {
  const { api, requests, owner, response } = await sendPoll();

  const poll = await api.fetchJson(owner, `/v1/polls/${response.json().id}`);

  expect(poll).toMatchObject({ question: 'Track day?', isClosed: false });
  expect(await requests.listDecisions()).toMatchObject([{ action: 'createPoll', reason: 'Track day?' }]);
});

test('refuses a poll with a spot that is not public', async () => {
  const { response } = await sendPoll({ visibility: 'followers' });

  expect([response.statusCode, response.json().code]).toEqual([409, 'spot_not_public']);
});
