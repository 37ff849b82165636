import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import { onTestFinished } from 'vitest';
import { createAppleIdClient } from '../src/adapters/production/appleIdClient';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const CLIENT_ID = 'com.example.carspotting';
export const SUBJECT = '001234.abcdef.0001';
export const NONCE = 'expected-nonce';

export const developerKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const keyPairsByKeyId = {
  first: generateKeyPairSync('rsa', { modulusLength: 2048 }),
  second: generateKeyPairSync('rsa', { modulusLength: 2048 }),
};

export function signIdentityToken(claims = {}, { keyId = 'first', signingKeyId = keyId } = {}) {
  const exp = Math.floor(Date.now() / 1000) + 600;
  return new SignJWT({ iss: APPLE_ISSUER, aud: CLIENT_ID, sub: SUBJECT, nonce: NONCE, exp, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: keyId })
    .sign(keyPairsByKeyId[signingKeyId].privateKey);
}

/**
 * Starts a loopback server with Apple's three endpoints, and creates the production client for it. An entry of
 * `failuresByPath` is `{ statusCode, body }`, `'reset'` to drop the connection, or `'timeout'` to never answer.
 */
export async function startAppleServer(clientOptions = {}) {
  const requests = [];
  const publishedKeyIds = ['first'];
  const failuresByPath = new Map();

  async function buildBody(path: string) {
    if (path === '/auth/revoke') return undefined;
    if (path === '/auth/token') return { refresh_token: 'refresh-token', id_token: await signIdentityToken() };
    const exportKey = (kid) => ({ ...keyPairsByKeyId[kid].publicKey.export({ format: 'jwk' }), kid, alg: 'RS256' });
    return { keys: publishedKeyIds.map(exportKey) };
  }

  const server = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    requests.push({ method: request.method, path: request.url, contentType: request.headers['content-type'], form });
    const answer = failuresByPath.get(request.url) ?? { statusCode: 200, body: await buildBody(request.url) };
    if (answer === 'reset') request.socket.destroy();
    else if (answer !== 'timeout') response.writeHead(answer.statusCode).end(JSON.stringify(answer.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });

  const client = createAppleIdClient({
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    clientId: CLIENT_ID,
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    privateKey: developerKeyPair.privateKey,
    timeoutMs: 60_000,
    ...clientOptions,
  });
  return { client, requests, publishedKeyIds, failuresByPath };
}
