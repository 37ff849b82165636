import type { FastifyRequest } from 'fastify';
import type { ApiDependencies } from '../dependencies';
import { findSession, isTokenOfDeletedAccount, type Session } from '../services/sessions';
import { ANONYMOUS_VIEWER_ID } from '../services/visibility';
import type { ApiServer } from './apiServer';
import { AccountSuspendedError, ApiError, UnauthenticatedError } from './errors';

/**
 * Who may call a route:
 * - `public`: anyone; a token is ignored.
 * - `optional`: anyone; a token, when sent, must be valid and sets the viewer.
 * - `session`: any signed-in user, also before onboarding and while suspended.
 * - `member` (the default): a signed-in user who has a handle and is not suspended.
 * - `moderator`: a member with the moderator role.
 */
export type RouteAccess = 'public' | 'optional' | 'session' | 'member' | 'moderator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccess;
  }
  interface FastifyRequest {
    /** The signed-in user's id, or `ANONYMOUS_VIEWER_ID`. */
    viewerId: string;
    /** Empty for an anonymous viewer. */
    sessionId: string;
    /** Origin of the URLs in the response. */
    publicUrl: string;
  }
}

function assertAccess(session: Session, access: RouteAccess): void {
  if (access === 'optional' || access === 'session') return;
  if (session.suspendedAt) throw new AccountSuspendedError();
  if (!session.handle) throw new ApiError(403, 'onboarding_required', 'Choose a handle first.');
  if (access === 'moderator' && session.role !== 'moderator') {
    throw new ApiError(403, 'moderator_required', 'Only moderators can do this.');
  }
}

async function authenticateRequest(request: FastifyRequest, dependencies: ApiDependencies): Promise<void> {
  const access = request.routeOptions.config.access ?? 'member';
  const { authorization } = request.headers;
  if (access === 'public' || (access === 'optional' && !authorization)) return;

  const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const session = token ? await findSession(dependencies, token) : undefined;
  if (!session) {
    const isAccountDeleted = token !== undefined && (await isTokenOfDeletedAccount(dependencies, token));
    throw new UnauthenticatedError(isAccountDeleted ? { isAccountDeleted } : {});
  }
  assertAccess(session, access);
  request.viewerId = session.userId;
  request.sessionId = session.id;
}

export function registerAuthentication(server: ApiServer, dependencies: ApiDependencies): void {
  server.decorateRequest('viewerId', ANONYMOUS_VIEWER_ID);
  server.decorateRequest('sessionId', '');
  server.decorateRequest('publicUrl', '');
  server.addHook('onRequest', async (request) => {
    request.publicUrl = dependencies.settings.resolvePublicUrl(request);
    await authenticateRequest(request, dependencies);
  });
}
