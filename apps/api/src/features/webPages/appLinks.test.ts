import { expect, test } from 'vitest';
import { createTestApi } from '../../../test/createTestApi';
import { buildApiSettings, parseConfiguration } from '../../configuration';

const FINGERPRINT = Array(32).fill('AB').join(':');

function createApiWithVariables(variables) {
  const configuration = parseConfiguration({
    DATABASE_URL: 'postgresql://127.0.0.1/unused',
    SESSION_SECRET: 's'.repeat(32),
    PUBLIC_URL: 'https://api.example.com',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'mail@example.com',
    MEDIA_DIRECTORY: 'unused',
    ...variables,
  });
  return createTestApi({ dependencies: { settings: buildApiSettings(configuration) } });
}

test('serves the iOS app-link file for spot and profile links', async () => {
  const api = await createApiWithVariables({ APPLE_TEAM_ID: 'TEAM123456', IOS_BUNDLE_ID: 'com.example.app' });

  expect(await api.fetchJson(null, '/.well-known/apple-app-site-association')).toEqual({
    applinks: {
      details: [{ appIDs: ['TEAM123456.com.example.app'], components: [{ '/': '/spots/*' }, { '/': '/users/*' }] }],
    },
  });
});

test('serves the Android app-link file with every certificate', async () => {
  const api = await createApiWithVariables({
    ANDROID_PACKAGE: 'com.example.app',
    ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
  });

  expect(await api.fetchJson(null, '/.well-known/assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.app',
        sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
      },
    },
  ]);
});

test.each(['apple-app-site-association', 'assetlinks.json'])(
  'answers 404 for %s without its variables',
  async (name) => {
    const api = await createApiWithVariables({});

    expect((await api.sendRequest(null, { url: `/.well-known/${name}` })).statusCode).toBe(404);
  },
);
