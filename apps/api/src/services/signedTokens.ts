// fast-jwt is synchronous. jose uses Web Crypto, whose thread pool made verification a sixth of a thumbnail request.
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import type { ApiDependencies } from '../dependencies';

type TokenDependencies = Pick<ApiDependencies, 'settings' | 'clock'>;

const ALGORITHM = 'HS256';

/** Signs `payload` as a JWT. `audience` names its purpose, so that one kind of token cannot pass as another. */
export function signToken({ settings }: TokenDependencies, audience: string, payload: Record<string, unknown>): string {
  const sign = createSigner({ key: settings.sessionSecret, algorithm: ALGORITHM, aud: audience, noTimestamp: true });
  return sign(payload);
}

/** Returns undefined for a malformed, forged or expired token, and for one of another `audience`. */
export function verifyToken<Payload>(
  { settings, clock }: TokenDependencies,
  audience: string,
  token: string,
): Payload | undefined {
  const verify = createVerifier({
    key: settings.sessionSecret,
    algorithms: [ALGORITHM],
    allowedAud: audience,
    requiredClaims: ['aud'],
    clockTimestamp: clock.getCurrentTime().getTime(),
  });
  try {
    return verify(token) as Payload;
  } catch (error) {
    if (error instanceof TokenError) return undefined;
    throw error;
  }
}
