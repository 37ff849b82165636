import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestApi } from './createTestApi';
import { createRouteRecorder } from './registeredRoutes';

/** The routes that answer without a session. Every other route must answer 401. */
const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'GET /v1/config',
  'GET /v1/brands',
  'GET /v1/brands/:brandId/logo.png',
  'GET /v1/countries/:countryCode/flag.png',
  'POST /v1/auth/email/code',
  'POST /v1/auth/email/verify',
  'POST /v1/auth/apple/nonce',
  'POST /v1/auth/apple/verify',
  'GET /assets/:fileName',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  // The URL holds a signed token.
  'PUT /v1/uploads/photos/:spotId/:photoId.jpg',
  // These apply the visibility rules to an anonymous viewer.
  'GET /spots/*',
  'GET /spots/:spotId/report',
  'POST /spots/:spotId/report',
  'GET /spots/:spotId/report/sent',
  'GET /users/*',
  'GET /v1/spots/:spotId',
  'GET /v1/photos/:spotId/:photoId/:renditionKey/:renditionName.jpg',
  'GET /v1/photos/:spotId/:photoId/original.jpg',
  'GET /v1/avatars/:userId/:avatarKey.jpg',
];

test('refuses an anonymous request on every route except those on the public list', async () => {
  const { routes, configureServer } = createRouteRecorder();
  const api = await createTestApi({ configureServer });

  const answeringRoutes = [];
  for (const { method, url } of routes) {
    const response = await api.sendRequest(null, { method, url: url.replace(/:\w+/g, () => randomUUID()) });
    const isRefused = response.statusCode === 401 && response.json().code === 'unauthenticated';
    if (!isRefused) answeringRoutes.push(`${method} ${url}`);
  }

  expect(answeringRoutes.sort()).toEqual([...PUBLIC_ROUTES].sort());
});
