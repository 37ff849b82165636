import { jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import {
  APPLE_ISSUER,
  CLIENT_ID,
  developerKeyPair,
  NONCE,
  signIdentityToken,
  startAppleServer,
  SUBJECT,
} from '../../../test/appleServer';

const FORM_CONTENT_TYPE = expect.stringContaining('application/x-www-form-urlencoded');

describe('identity token', () => {
  test.each([
    [{ email: 'Jan@Example.com', email_verified: true }, 'jan@example.com'],
    [{ email: 'x7k2@privaterelay.appleid.com', email_verified: 'true' }, 'x7k2@privaterelay.appleid.com'],
    [{ email: 'jan@example.com', email_verified: 'false' }, null],
    [{ email: 'jan@example.com', email_verified: false }, null],
    [{ email: 'jan@example.com' }, null],
    [{ email_verified: true }, null],
  ])('with the claims %j has verifiedEmail=%s', async (claims, verifiedEmail) => {
    const { client } = await startAppleServer();

    const identity = await client.verifyIdentityToken(await signIdentityToken(claims), NONCE);

    expect(identity).toEqual({ subject: SUBJECT, verifiedEmail });
  });

  test.each([
    ['another issuer', () => signIdentityToken({ iss: 'https://example.com' })],
    ['another audience', () => signIdentityToken({ aud: 'com.example.other' })],
    ['a past expiry', () => signIdentityToken({ exp: 1 })],
    ['no expiry', () => signIdentityToken({ exp: undefined })],
    ['another nonce', () => signIdentityToken({ nonce: 'other-nonce' })],
    ['no nonce', () => signIdentityToken({ nonce: undefined })],
    ['no subject', () => signIdentityToken({ sub: undefined })],
    ['the signature of another key', () => signIdentityToken({}, { keyId: 'first', signingKeyId: 'second' })],
    ['an unpublished key', () => signIdentityToken({}, { keyId: 'second' })],
    ['HS256', () => new SignJWT().setProtectedHeader({ alg: 'HS256', kid: 'first' }).sign(new Uint8Array(32))],
    ['no signature', async () => new UnsecuredJWT({ sub: SUBJECT }).encode()],
    ['no JWT structure', async () => 'not-a-token'],
  ])('is invalid with %s', async (_description, createToken) => {
    const { client } = await startAppleServer();

    expect(await client.verifyIdentityToken(await createToken(), NONCE)).toBeNull();
  });

  test('is verified with cached keys the second time', async () => {
    const { client, requests } = await startAppleServer();

    await client.verifyIdentityToken(await signIdentityToken(), NONCE);
    await client.verifyIdentityToken(await signIdentityToken(), NONCE);

    expect(requests).toMatchObject([{ method: 'GET', path: '/auth/keys' }]);
  });

  test('with an unknown kid is verified with refetched keys', async () => {
    const { client, publishedKeyIds } = await startAppleServer({ keyRefetchCooldownMs: 0 });
    await client.verifyIdentityToken(await signIdentityToken(), NONCE);
    publishedKeyIds.push('second');

    const identity = await client.verifyIdentityToken(await signIdentityToken({}, { keyId: 'second' }), NONCE);

    expect(identity.subject).toBe(SUBJECT);
  });
});

test('exchanges an authorization code for the refresh token', async () => {
  const { client, requests } = await startAppleServer();

  expect(await client.exchangeAuthorizationCode('code+/=', SUBJECT)).toBe('refresh-token');

  const form = { client_id: CLIENT_ID, grant_type: 'authorization_code', code: 'code+/=' };
  expect(requests).toMatchObject([{ method: 'POST', path: '/auth/token', contentType: FORM_CONTENT_TYPE, form }]);
});

test('refuses the authorization code of another subject', async () => {
  const { client } = await startAppleServer();

  await expect(client.exchangeAuthorizationCode('code', 'other')).rejects.toMatchObject({ code: 'subject_mismatch' });
});

test("rejects with Apple's error code for a used authorization code", async () => {
  const { client, failuresByPath } = await startAppleServer();
  failuresByPath.set('/auth/token', { statusCode: 400, body: { error: 'invalid_grant' } });

  await expect(client.exchangeAuthorizationCode('code', SUBJECT)).rejects.toMatchObject({ code: 'invalid_grant' });
});

test('revokes a refresh token', async () => {
  const { client, requests } = await startAppleServer();

  await client.revokeRefreshToken('refresh-token');

  const form = { client_id: CLIENT_ID, token: 'refresh-token', token_type_hint: 'refresh_token' };
  expect(requests).toMatchObject([{ method: 'POST', path: '/auth/revoke', contentType: FORM_CONTENT_TYPE, form }]);
});

test('signs the client secret with the developer key', async () => {
  const { client, requests } = await startAppleServer();

  await client.revokeRefreshToken('refresh-token');

  const { protectedHeader, payload } = await jwtVerify(requests[0].form.client_secret, developerKeyPair.publicKey);
  expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY1234567' });
  expect(payload).toMatchObject({ iss: 'TEAM123456', sub: CLIENT_ID, aud: APPLE_ISSUER });
  expect(payload.exp - payload.iat).toBeLessThanOrEqual(15_777_000);
});

describe.each([
  ['/auth/keys', async (client) => client.verifyIdentityToken(await signIdentityToken(), NONCE)],
  ['/auth/token', (client) => client.exchangeAuthorizationCode('code', SUBJECT)],
  ['/auth/revoke', (client) => client.revokeRefreshToken('refresh-token')],
])('a request to %s', (path, callClient) => {
  test.each([{ statusCode: 400, body: { error: 'invalid_client' } }, { statusCode: 503 }, 'reset', 'timeout'])(
    'rejects after %j',
    async (failure) => {
      const { client, failuresByPath } = await startAppleServer(failure === 'timeout' ? { timeoutMs: 20 } : {});
      failuresByPath.set(path, failure);

      await expect(callClient(client)).rejects.toThrow();
    },
  );
});
