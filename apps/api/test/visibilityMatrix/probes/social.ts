import { notifyUser } from '../../../src/services/notifications/notifyUser';
import { createSocialRequests } from '../../socialRequests';
import { ACCOUNT_AUDIENCE, restrictAudience, VIEWABLE_AUDIENCE } from '../audiences';
import type { FeatureProbes } from '../probe';

/** Has a comment by each subject's owner. */
let bystanderSpotId: string;

export const featureProbes: FeatureProbes = {
  async prepareWorld({ api, subjects, viewers, bystander }) {
    const social = createSocialRequests(api);
    const bystanderSpot = await api.createSpot(bystander, { brandId: 'other' });
    bystanderSpotId = bystanderSpot.id;
    const event = { type: 'correctionClosed', outcome: 'expired', fieldLabel: 'year', valueLabel: '1999' } as const;

    for (const { owner, spot } of subjects) {
      await social.postComment(bystander, spot);
      await social.postComment(owner, bystanderSpot);
      for (const viewer of Object.values(viewers)) {
        await social.saveSpot(viewer, spot);
        await notifyUser(api.db, viewer.id, { event, spotId: spot.id }, api.clock.getCurrentTime());
      }
    }
  },
  probes: [
    { route: '/v1/spots/:spotId/comments', aspect: 'its comments', audience: VIEWABLE_AUDIENCE },
    {
      route: '/v1/spots/:spotId/comments',
      aspect: "the owner's comment on another spot",
      audience: ACCOUNT_AUDIENCE,
      buildUrl: () => `/v1/spots/${bystanderSpotId}/comments`,
      isRevealed: (response, { owner }) => response.body.includes(owner.id),
    },
    { route: '/v1/me/saved', audience: restrictAudience(VIEWABLE_AUDIENCE, ['follower', 'pending', 'stranger']) },
    { route: '/v1/feed', audience: restrictAudience(VIEWABLE_AUDIENCE, ['follower']) },
    { route: '/v1/notifications', audience: VIEWABLE_AUDIENCE },
  ],
  exemptRoutes: {
    '/v1/me/saved/brands': 'Serves counts only; its own tests compare them with /v1/me/saved',
    '/v1/notifications/unread-count': 'Serves a count only; its own tests compare it with /v1/notifications',
  },
};
