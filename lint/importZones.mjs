import { readdirSync } from 'node:fs';
import path from 'node:path';

const api = 'apps/api/src';
const mobile = 'apps/mobile/src';

/** Forbids imports from an earlier entry of `layers`, which is ordered from the entry point downwards. */
function buildLayerZones(sourceDirectory, layers) {
  const resolvePaths = (names) => names.map((name) => `${sourceDirectory}/${name}`);
  return layers.slice(1).map((layer, index) => ({
    target: resolvePaths(layer),
    from: resolvePaths(layers.slice(0, index + 1).flat()),
    message: 'Imports point from the entry point down to the domain.',
  }));
}

function buildFeatureZones(sourceDirectory) {
  const featuresDirectory = `${sourceDirectory}/features`;
  return readdirSync(path.join(import.meta.dirname, '..', featuresDirectory)).map((featureName) => ({
    target: `${featuresDirectory}/${featureName}`,
    from: featuresDirectory,
    except: [featureName],
    message: 'A feature imports no other feature. Move the shared code down a layer.',
  }));
}

export const importZones = [
  ...buildLayerZones(api, [
    ['main.ts', 'adapters/production'],
    ['server.ts', 'featureList.ts'],
    ['features'],
    ['services', 'http'],
    ['database'],
  ]),
  ...buildLayerZones(mobile, [
    ['adapters/native'],
    ['App.tsx', 'navigation/navigators'],
    ['features'],
    ['components'],
    ['services'],
    ['ui', 'api', 'storage'],
  ]),
  ...buildFeatureZones(api),
  ...buildFeatureZones(mobile),
  {
    target: [`${api}/adapters/*.ts`, `${mobile}/adapters/*.ts`],
    from: ['apps/*/src/{features,components,services,http}/**', 'apps/*/src/adapters/{production,native}/**'],
    message: 'An adapter interface depends on no implementation.',
  },
  {
    target: [api, mobile, 'apps/mobile/index.ts', 'packages'],
    from: ['dev', 'e2e', 'apps/api/dev', 'apps/api/test', 'apps/api/benchmark', 'apps/mobile/test'],
    message: 'Source imports no development or test code.',
  },
  { target: 'packages', from: 'apps', message: 'The domain package depends on no app.' },
  { target: mobile, from: 'apps/api', message: 'The app uses the API over HTTP only.' },
];
