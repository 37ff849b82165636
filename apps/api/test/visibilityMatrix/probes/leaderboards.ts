import { ACCOUNT_DETAILS_AUDIENCE, restrictAudience } from '../audiences';
import type { FeatureProbes } from '../probe';

const AUDIENCES_BY_SCOPE = {
  friends: restrictAudience(ACCOUNT_DETAILS_AUDIENCE, ['owner', 'follower']),
  country: ACCOUNT_DETAILS_AUDIENCE,
  world: ACCOUNT_DETAILS_AUDIENCE,
};

export const featureProbes: FeatureProbes = {
  probes: ['week', 'overall'].flatMap((period) =>
    Object.entries(AUDIENCES_BY_SCOPE).map(([scope, audience]) => ({
      route: '/v1/leaderboard',
      aspect: `the owner for period=${period} and scope=${scope}`,
      audience,
      buildUrl: () => `/v1/leaderboard?period=${period}&scope=${scope}`,
      isRevealed: (response, { owner }) => response.body.includes(owner.id),
    })),
  ),
};
