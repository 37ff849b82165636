import fc from 'fast-check';
import { eraseDeletedAccounts } from '../../src/features/accountDeletion/accountErasure';
import { createSocialRequests } from '../socialRequests';
import { patchSpot, postSpot, deleteSpot, prepareSpotPayload } from '../spotRequests';
import { createCorrectionRequests } from '../correctionRequests';
import type { TestApi } from '../startTestApi';

const USER_COUNT = 4;
const MODEL_NAMES = ['911', 'Cayenne', null];

/** Creates users who each have a spot that everyone likes, with a correction of its model that awaits approval. */
export async function createCommunity(api: TestApi) {
  const requests = { ...createSocialRequests(api), ...createCorrectionRequests(api) };
  const moderator = await api.createUser({ role: 'moderator' });
  const users = await Promise.all(Array.from({ length: USER_COUNT }, () => api.createUser()));
  const spots = [];
  const corrections = [];
  for (const [index, owner] of users.entries()) {
    const spot = await api.createSpot(owner, { modelName: MODEL_NAMES[index % 2] });
    const proposer = users[(index + 1) % USER_COUNT];
    const proposal = { field: 'modelName', newValue: MODEL_NAMES[(index + 1) % 2] };
    const correction = await requests.proposeCorrection(proposer, spot, proposal);
    for (const user of users) await requests.likeSpot(user, spot);
    for (const voter of users.filter((user) => user !== proposer)) await requests.castVote(voter, correction, true);
    spots.push(spot);
    corrections.push(correction);
  }
  const payloads = await Promise.all(users.map((user) => prepareSpotPayload(api, user)));
  return { api, requests, moderator, users, spots, corrections, payloads };
}

type Community = Awaited<ReturnType<typeof createCommunity>>;

/** `user` acts on their own spot, or on the user, spot or correction at `targetIndex`. */
function buildActions(community: Community, { userIndex, targetIndex, modelName, isEnabled }) {
  const { api, requests, moderator, users, spots, corrections, payloads } = community;
  const [user, ownSpot] = [users[userIndex], spots[userIndex]];
  const targetSpotUrl = `/v1/spots/${spots[targetIndex].id}`;
  const targetUserUrl = `/v1/users/${users[targetIndex].id}`;
  const toggleMethod = isEnabled ? 'PUT' : 'DELETE';
  const sendRequest = (method, url: string, payload?: object) => api.sendRequest(user, { method, url, payload });
  return {
    publish: () => postSpot(api, user, { ...payloads[userIndex], modelName }),
    edit: () => patchSpot(api, user, ownSpot, { modelName }),
    hide: () => patchSpot(api, user, ownSpot, { hidden: isEnabled }),
    deleteSpot: () => deleteSpot(api, user, ownSpot),
    makeCard: () => sendRequest('POST', `/v1/spots/${ownSpot.id}/card`),
    like: () => sendRequest('PUT', `${targetSpotUrl}/like`),
    unlike: () => sendRequest('DELETE', `${targetSpotUrl}/like`),
    save: () => sendRequest(toggleMethod, `${targetSpotUrl}/save`),
    markRead: () => sendRequest('PUT', `${targetSpotUrl}/read`),
    comment: () => sendRequest('POST', `${targetSpotUrl}/comments`, { text: 'Great colour' }),
    follow: () => sendRequest(toggleMethod, `${targetUserUrl}/follow`),
    block: () => sendRequest(toggleMethod, `${targetUserUrl}/block`),
    propose: () => requests.sendProposal(user, spots[targetIndex]),
    vote: () => requests.sendVote(user, corrections[targetIndex], isEnabled),
    approve: () => requests.sendDecision(moderator, corrections[targetIndex], 'approve'),
    turnPrivate: () => sendRequest('PATCH', '/v1/me', { isPrivate: isEnabled }),
    async deleteAccount() {
      const response = await sendRequest('DELETE', '/v1/me');
      await eraseDeletedAccounts(api.dependencies);
      return response;
    },
  };
}

const ACTION_NAMES = [
  ...['publish', 'edit', 'hide', 'deleteSpot', 'makeCard', 'like', 'unlike', 'save', 'markRead', 'comment'],
  ...['follow', 'block', 'propose', 'vote', 'approve', 'turnPrivate'],
];

export const actionArbitrary = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constantFrom(...ACTION_NAMES), weight: 30 },
    { arbitrary: fc.constant('deleteAccount'), weight: 1 },
  ),
  userIndex: fc.nat(USER_COUNT - 1),
  targetIndex: fc.nat(USER_COUNT - 1),
  modelName: fc.constantFrom(...MODEL_NAMES),
  isEnabled: fc.boolean(),
});

export function runAction(community: Community, action) {
  return buildActions(community, action)[action.name]();
}
