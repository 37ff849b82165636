const { availableParallelism } = require('node:os');

// Expo's own `fetch` is a stub under Jest. This keeps Node's, which reaches the test API on loopback.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@maplibre',
  '@shopify',
  'lucide-react-native',
  'tinybase',
  'uqr',
];

function buildProject(platform, testMatch) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/setup/nativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/testLifecycle.ts'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/setup/startApiHost.js',
  globalTeardown: '<rootDir>/test/setup/stopApiHost.js',
  testTimeout: 120_000,
  // Every core, but no more workers than PostgreSQL's default 100 connections can serve.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    buildProject('ios', ['<rootDir>/{src,test}/**/*.test.{ts,tsx}']),
    buildProject('android', ['<rootDir>/{test/acceptance,src/adapters/native}/**/*.test.{ts,tsx}']),
  ],
};
