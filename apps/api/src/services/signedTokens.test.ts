import { SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { signToken, verifyToken } from './signedTokens';

const SECRET = 'a-secret-of-at-least-thirty-two-bytes-é';
const NOW = new Date('2027-01-10T12:00:00Z');
const dependencies = { settings: { sessionSecret: SECRET }, clock: { getCurrentTime: () => NOW } };

const encodeSegment = (text) => Buffer.from(text).toString('base64url');

test('accepts a standard HS256 token without a typ header, as phones have stored', async () => {
  const token = await new SignJWT({ sid: 'a' })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience('session')
    .sign(Buffer.from(SECRET));

  expect(verifyToken(dependencies, 'session', token)).toEqual({ sid: 'a', aud: 'session' });
});

test('accepts its own token until it expires', () => {
  const payload = { exp: NOW.getTime() / 1000 + 1 };

  expect(verifyToken(dependencies, 'upload', signToken(dependencies, 'upload', payload))).toMatchObject(payload);
});

test.each([
  ['another audience', signToken(dependencies, 'upload', {})],
  ['another secret', signToken({ settings: { sessionSecret: `${SECRET}x` } }, 'session', {})],
  ['a past expiry', signToken(dependencies, 'session', { exp: NOW.getTime() / 1000 - 1 })],
  ['no signature', new UnsecuredJWT({}).setAudience('session').encode()],
  ['a null header', `${encodeSegment('null')}.${encodeSegment('{}')}.abc`],
  ['a null payload', `${encodeSegment('{"alg":"HS256"}')}.${encodeSegment('null')}.abc`],
  ['a short signature', `${encodeSegment('{"alg":"HS256"}')}.${encodeSegment('{}')}.abc`],
  ['no segments', 'token'],
])('refuses a token with %s', (_, token) => {
  expect(verifyToken(dependencies, 'session', token)).toBeUndefined();
});
