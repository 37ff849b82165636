import { ACCOUNT_DETAILS_AUDIENCE, OWNER_AUDIENCE, VIEWABLE_AUDIENCE } from '../audiences';
import type { FeatureProbes } from '../probe';

const RENDITION_ROUTE = '/v1/photos/:spotId/:photoId/:renditionKey/:renditionName.jpg';

export const featureProbes: FeatureProbes = {
  probes: [
    { route: '/v1/spots/:spotId', access: 'optional', audience: VIEWABLE_AUDIENCE },
    {
      route: RENDITION_ROUTE,
      aspect: 'the full photo',
      access: 'optional',
      audience: VIEWABLE_AUDIENCE,
      buildUrl: ({ spot }) => spot.photos[0].url,
      isRevealed: () => true,
    },
    {
      route: RENDITION_ROUTE,
      aspect: 'the thumbnail',
      access: 'optional',
      audience: VIEWABLE_AUDIENCE,
      buildUrl: ({ spot }) => spot.thumbnailUrl,
      isRevealed: () => true,
    },
    {
      route: '/v1/photos/:spotId/:photoId/original.jpg',
      aspect: 'the original',
      access: 'optional',
      audience: OWNER_AUDIENCE,
      buildUrl: ({ spot }) => spot.photos[0].original.url,
      isRevealed: () => true,
    },
    { route: '/v1/users/:userId/spots', audience: VIEWABLE_AUDIENCE },
    { route: '/v1/users/:userId/garage', audience: VIEWABLE_AUDIENCE },
    {
      route: '/v1/users/:userId/garage',
      aspect: 'the HP',
      audience: ACCOUNT_DETAILS_AUDIENCE,
      isRevealed: (response) => response.json().hp !== null,
    },
  ],
};
