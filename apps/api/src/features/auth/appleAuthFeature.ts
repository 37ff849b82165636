import { z } from 'zod';
import type { AppleIdentityProvider } from '../../adapters/appleIdentityProvider';
import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { ApiError } from '../../http/errors';
import { getFlags } from '../../services/flags';
import { createSession } from '../../services/sessions';
import { findOrCreateAppleAccount } from './appleAccounts';
import { createAppleNonce, deleteExpiredAppleNonces, redeemAppleNonce } from './appleNonces';

const appleCredentialSchema = z.object({
  identityToken: z.string().min(1).max(8192),
  authorizationCode: z.string().min(1).max(1024),
  nonce: z.string().regex(/^[\w-]{1,128}$/),
});

const nonceRouteSchema = { response: { 200: z.object({ nonce: z.string() }) } };
const verifyRouteSchema = { body: appleCredentialSchema, response: { 200: z.object({ token: z.string() }) } };

async function getEnabledProvider(dependencies: ApiDependencies): Promise<AppleIdentityProvider> {
  const { appleSignIn } = await getFlags(dependencies);
  if (appleSignIn && dependencies.appleIdentityProvider) return dependencies.appleIdentityProvider;
  throw new ApiError(403, 'apple_sign_in_disabled', 'Apple sign-in is switched off. Use your email address.');
}

function createInvalidCredentialError(): ApiError {
  return new ApiError(400, 'invalid_apple_credential', 'We couldn’t confirm your Apple sign-in. Please try again.');
}

/** Resolves to a session token. */
async function signInWithApple(
  dependencies: ApiDependencies,
  { identityToken, authorizationCode, nonce }: z.infer<typeof appleCredentialSchema>,
): Promise<string> {
  const { db, clock, logger } = dependencies;
  const provider = await getEnabledProvider(dependencies);
  if (!(await redeemAppleNonce(dependencies, nonce))) throw createInvalidCredentialError();

  const identity = await provider.verifyIdentityToken(identityToken, nonce).catch((error: unknown) => {
    logger.error({ err: error }, 'Verifying an Apple identity token failed');
    throw new ApiError(503, 'apple_unavailable', 'Apple isn’t answering. Try again, or use your email address.');
  });
  if (!identity) throw createInvalidCredentialError();

  // Only account deletion needs the refresh token, so sign-in continues without one.
  const refreshToken = await provider
    .exchangeAuthorizationCode(authorizationCode, identity.subject)
    .catch((error: unknown) => {
      logger.error({ err: error }, 'Exchanging an Apple authorization code failed');
      return null;
    });

  return runTransaction(db, async (transaction) => {
    const userId = await findOrCreateAppleAccount(transaction, identity, refreshToken, clock.getCurrentTime());
    return createSession({ ...dependencies, db: transaction }, userId);
  });
}

function registerAppleAuthRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  server.post('/v1/auth/apple/nonce', { config: { access: 'public' }, schema: nonceRouteSchema }, async (request) => {
    await getEnabledProvider(dependencies);
    return { nonce: await createAppleNonce(dependencies, request.ip) };
  });

  server.post(
    '/v1/auth/apple/verify',
    { config: { access: 'public' }, schema: verifyRouteSchema },
    async ({ body }) => ({
      token: await signInWithApple(dependencies, body),
    }),
  );
}

export const appleAuthFeature: ApiFeature = {
  registerRoutes: registerAppleAuthRoutes,
  createTasks: (dependencies) => ({ deleteExpiredAppleNonces: () => deleteExpiredAppleNonces(dependencies) }),
  cronItems: [{ task: 'deleteExpiredAppleNonces', match: '25 * * * *' }],
};
