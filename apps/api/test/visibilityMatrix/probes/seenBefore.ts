import { OWNER_AUDIENCE } from '../audiences';
import type { FeatureProbes } from '../probe';

const PLATE = '99XYZ9';

export const featureProbes: FeatureProbes = {
  async prepareWorld({ api, subjects }) {
    const spotIds = subjects.map(({ spot }) => spot.id);
    await api.db.updateTable('spot').set({ plate: PLATE }).where('id', 'in', spotIds).execute();
  },
  probes: [
    { route: '/v1/me/seen-before', audience: OWNER_AUDIENCE, buildUrl: () => `/v1/me/seen-before?plate=${PLATE}` },
    {
      route: '/v1/spots/:spotId',
      aspect: 'the plate',
      access: 'optional',
      audience: OWNER_AUDIENCE,
      isRevealed: (response) => response.body.includes(PLATE),
    },
  ],
};
