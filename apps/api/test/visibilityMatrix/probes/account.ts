import type { FeatureProbes } from '../probe';

export const featureProbes: FeatureProbes = {
  probes: [],
  exemptRoutes: {
    '/v1/me/export':
      "Serves the viewer's own rows and files; dataExportFeature.test.ts searches it for other users' data",
  },
};
