import { createSecretKey, type KeyObject } from 'node:crypto';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { ApiDependencies } from '../dependencies';

type TokenDependencies = Pick<ApiDependencies, 'settings' | 'clock'>;

/** jose caches the imported key per KeyObject, so each secret has one. */
const keysBySecret = new Map<string, KeyObject>();

function getSigningKey(secret: string): KeyObject {
  const key = keysBySecret.get(secret) ?? createSecretKey(secret, 'utf8');
  keysBySecret.set(secret, key);
  return key;
}

/** Signs `payload` as a JWT. `audience` names its purpose, so that one kind of token cannot pass as another. */
export function signToken({ settings }: TokenDependencies, audience: string, payload: JWTPayload): Promise<string> {
  return new SignJWT(payload)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(audience)
    .sign(getSigningKey(settings.sessionSecret));
}

/** Resolves to undefined for a malformed, forged or expired token, and for one of another `audience`. */
export async function verifyToken<Payload>(
  { settings, clock }: TokenDependencies,
  audience: string,
  token: string,
): Promise<Payload | undefined> {
  try {
    const options = { audience, algorithms: ['HS256'], currentDate: clock.getCurrentTime() };
    return (await jwtVerify<Payload>(token, getSigningKey(settings.sessionSecret), options)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
