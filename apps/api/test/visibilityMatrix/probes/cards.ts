import { ACCOUNT_AUDIENCE, FEATURED_AUDIENCE, VIEWABLE_AUDIENCE } from '../audiences';
import type { FeatureProbes } from '../probe';

export const featureProbes: FeatureProbes = {
  async prepareWorld({ api, subjects }) {
    for (const { owner, spot } of subjects) await api.fetchJson(owner, `/v1/spots/${spot.id}/card`, { method: 'POST' });
  },
  probes: [
    { route: '/v1/spots/:spotId/card', audience: VIEWABLE_AUDIENCE },
    { route: '/v1/users/:userId/cards', audience: VIEWABLE_AUDIENCE },
    {
      route: '/v1/users/:userId/garage',
      aspect: 'the card count',
      audience: VIEWABLE_AUDIENCE,
      isRevealed: (response) => response.json().cardCount > 0,
    },
    {
      route: '/v1/users/:userId',
      aspect: 'the cards',
      audience: VIEWABLE_AUDIENCE,
      isRevealed: (response) => response.json().details?.cardCount > 0 || response.json().details?.topCards.length > 0,
    },
    {
      route: '/spots/*',
      access: 'public',
      audience: FEATURED_AUDIENCE,
      buildUrl: ({ spot }) => `/spots/${spot.id}`,
      isRevealed: () => true,
    },
    {
      route: '/users/*',
      access: 'public',
      audience: ACCOUNT_AUDIENCE,
      buildUrl: ({ owner }) => `/users/${owner.id}`,
      isRevealed: () => true,
    },
  ],
  exemptRoutes: {
    '/assets/:fileName': 'Serves no user content',
    '/.well-known/apple-app-site-association': 'Serves no user content',
    '/.well-known/assetlinks.json': 'Serves no user content',
  },
};
