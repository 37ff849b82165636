import { FEATURED_AUDIENCE } from '../audiences';
import type { FeatureProbes } from '../probe';

const MODERATOR_ROUTE = 'For moderators only; it shows reported content whatever its visibility';

export const featureProbes: FeatureProbes = {
  probes: [{ route: '/spots/:spotId/report', access: 'public', audience: FEATURED_AUDIENCE }],
  exemptRoutes: {
    '/spots/:spotId/report/sent': 'Reads no data',
    '/v1/moderation/corrections/count': 'For moderators only; counts the corrections queue',
    '/v1/moderation/reports': MODERATOR_ROUTE,
    '/v1/moderation/reports/count': MODERATOR_ROUTE,
    '/v1/moderation/decisions': MODERATOR_ROUTE,
    '/v1/moderation/photos/:spotId/:photoId/:renditionKey/:renditionName.jpg': MODERATOR_ROUTE,
    '/v1/moderation/avatars/:userId/:avatarKey.jpg': MODERATOR_ROUTE,
  },
};
