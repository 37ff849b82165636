import type { KeyObject } from 'node:crypto';
import { emailSchema } from '@carspotting/domain/account';
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import type { AppleIdentity, AppleIdentityProvider } from '../appleIdentityProvider';

const APPLE_ISSUER = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME = '5 minutes';
const DEFAULT_TIMEOUT_MS = 4000;

/** The failures that the token causes. Any other one means that Apple's keys could not be fetched. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

export interface AppleIdClientOptions {
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  origin?: string;
  /** Limits one request. */
  timeoutMs?: number;
  /** The minimum time between two fetches of the keys for an unknown `kid`. Defaults to jose's 30 seconds. */
  keyRefetchCooldownMs?: number;
}

/** The logger prints `code` and omits the message. */
class AppleRequestError extends Error {
  constructor(readonly code: string) {
    super(`Apple refused the request with code=${code}`);
  }
}

function readIdentity({ sub, email, email_verified: emailVerified }: JWTPayload): AppleIdentity | null {
  if (!sub) return null;
  const isEmailVerified = emailVerified === true || emailVerified === 'true';
  return { subject: sub, verifiedEmail: isEmailVerified ? (emailSchema.safeParse(email).data ?? null) : null };
}

/** Creates a client of Apple's Sign in with Apple REST API. */
export function createAppleIdClient(options: AppleIdClientOptions): AppleIdentityProvider {
  const { clientId, teamId, keyId, privateKey, origin = APPLE_ISSUER, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const appleKeys = createRemoteJWKSet(new URL('/auth/keys', origin), {
    timeoutDuration: timeoutMs,
    cooldownDuration: options.keyRefetchCooldownMs,
  });

  function createClientSecret(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime(CLIENT_SECRET_LIFETIME)
      .sign(privateKey);
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const body = new URLSearchParams({ client_id: clientId, client_secret: await createClientSecret(), ...fields });
    const response = await fetch(`${origin}${path}`, { method: 'POST', body, signal: AbortSignal.timeout(timeoutMs) });
    if (response.ok) return response;
    const errorBody = errorResponseSchema.safeParse(await response.json().catch(() => null)).data;
    throw new AppleRequestError(errorBody?.error ?? `status_${response.status}`);
  }

  return {
    async verifyIdentityToken(identityToken, nonce) {
      try {
        const { payload } = await jwtVerify(identityToken, appleKeys, {
          algorithms: ['RS256'],
          issuer: APPLE_ISSUER,
          audience: clientId,
          requiredClaims: ['exp'],
        });
        return payload.nonce === nonce ? readIdentity(payload) : null;
      } catch (error) {
        if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
        throw error;
      }
    },

    async exchangeAuthorizationCode(authorizationCode, subject) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code: authorizationCode });
      const tokens = tokenResponseSchema.parse(await response.json());
      // This token came directly from Apple, so its signature needs no check.
      if (decodeJwt(tokens.id_token).sub !== subject) throw new AppleRequestError('subject_mismatch');
      return tokens.refresh_token;
    },

    async revokeRefreshToken(refreshToken) {
      await postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
