import { createSpotScenario } from './socialSteps';

export async function createReportedSpot() {
  const { api, viewer, owner, spot } = await createSpotScenario();
  const moderator = await api.createUser({ role: 'moderator' });
  const target = { targetType: 'spot', targetId: spot.id };
  await api.fetchJson(viewer, '/v1/reports', { method: 'POST', payload: { ...target, reason: 'myCar' } });
  const postDecision = (payload) =>
    api.fetchJson(moderator, '/v1/moderation/decisions', { method: 'POST', payload: { ...target, ...payload } });
  const fetchOwnSpot = () => api.fetchJson(owner, `/v1/spots/${spot.id}`);
  return { api, owner, moderator, spot, postDecision, fetchOwnSpot };
}
