import { putZone } from '../../locationPrivacyRequests';
import { OWNER_AUDIENCE } from '../audiences';
import type { FeatureProbes } from '../probe';

export const featureProbes: FeatureProbes = {
  async prepareWorld({ api, subjects }) {
    for (const { owner } of subjects) await putZone(api, owner, { name: owner.handle, lat: 10, lng: 10 });
  },
  probes: [
    {
      route: '/v1/me/location-privacy',
      aspect: 'the zones',
      audience: OWNER_AUDIENCE,
      isRevealed: (response, { owner }) => response.body.includes(owner.handle),
    },
  ],
};
