import type { FeatureProbes } from '../probe';

export const featureProbes: FeatureProbes = {
  probes: [],
  exemptRoutes: {
    '/health': 'Serves no user content',
    '/openapi.json': 'Serves no user content',
    '/v1/config': 'Serves no user content',
    '/v1/brands': 'Serves the catalog',
    '/v1/brands/:brandId/logo.png': 'Serves the catalog',
    '/v1/countries/:countryCode/flag.png': 'Serves no user content',
    '/v1/plates/:plate': 'Serves registry data, and reads no spot',
    '/v1/handles/:handle': 'Tells only whether a handle is taken',
    '/v1/me': "Serves the viewer's own account",
    '/v1/me/push-preferences': "Serves the viewer's own settings",
  },
};
