import { randomUUID } from 'node:crypto';
import type { AppleIdentity } from '../src/adapters/appleIdentityProvider';
import type { TestApi } from './startTestApi';

async function fetchSignedInUser(api: TestApi, url: string, payload: object) {
  const { token } = await api.fetchJson(null, url, { method: 'POST', payload });
  return { ...(await api.fetchJson({ token }, '/v1/me')), token };
}

export async function fetchAppleNonce(api: TestApi): Promise<string> {
  return (await api.fetchJson(null, '/v1/auth/apple/nonce', { method: 'POST' })).nonce;
}

/** Builds a valid body of `POST /v1/auth/apple/verify`. */
export async function createAppleCredential(api: TestApi, identity: Partial<AppleIdentity> = {}) {
  const identityToken = randomUUID();
  api.appleIdentityProvider.addIdentity(identityToken, { subject: 'apple.subject', verifiedEmail: null, ...identity });
  return { identityToken, authorizationCode: 'code', nonce: await fetchAppleNonce(api) };
}

/** Resolves to `Me` with the session's `token`. */
export async function signInWithApple(api: TestApi, identity: Partial<AppleIdentity> = {}) {
  return fetchSignedInUser(api, '/v1/auth/apple/verify', await createAppleCredential(api, identity));
}

/** Resolves to `Me` with the session's `token`. */
export async function signInWithEmail(api: TestApi, email: string) {
  await api.fetchJson(null, '/v1/auth/email/code', { method: 'POST', payload: { email } });
  return fetchSignedInUser(api, '/v1/auth/email/verify', { email, code: api.getLatestSignInCode(email) });
}
