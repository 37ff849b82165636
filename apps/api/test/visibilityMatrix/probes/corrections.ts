import { createCorrectionRequests } from '../../correctionRequests';
import { ACCOUNT_AUDIENCE, FEATURED_AUDIENCE, restrictAudience } from '../audiences';
import type { FeatureProbes } from '../probe';

const OTHER_VIEWERS = ['follower', 'pending', 'stranger'] as const;

export const featureProbes: FeatureProbes = {
  async prepareWorld({ api, subjects, viewers, bystander }) {
    const requests = createCorrectionRequests(api);
    for (const { owner, spot } of subjects) {
      await requests.proposeCorrection(bystander, spot);
      for (const viewer of Object.values(viewers)) {
        const correction = await requests.proposeCorrection(viewer, spot, { field: 'year', newValue: 1999 });
        await requests.sendWithdrawal(viewer, correction);
      }
      await requests.proposeCorrection(owner, await api.createSpot(bystander, { brandId: 'other', modelName: 'Kit' }));
    }
  },
  probes: [
    { route: '/v1/corrections', audience: FEATURED_AUDIENCE },
    { route: '/v1/spots/:spotId/corrections', audience: FEATURED_AUDIENCE },
    { route: '/v1/me/corrections', audience: restrictAudience(FEATURED_AUDIENCE, [...OTHER_VIEWERS]) },
    {
      route: '/v1/corrections',
      aspect: "the owner's correction of another spot",
      audience: restrictAudience(ACCOUNT_AUDIENCE, [...OTHER_VIEWERS]),
      isRevealed: (response, { owner }) => response.json().items.some(({ proposerId }) => proposerId === owner.id),
    },
  ],
  exemptRoutes: {
    '/v1/corrections/needs-model': 'Lists only spots without a model; its own tests cover each hidden state',
    '/v1/moderation/corrections': 'For moderators only; its own tests cover each hidden state',
  },
};
