import type { UserRole } from '@carspotting/domain/account';
import { prepareQuery, type QueryParameters } from '../database/preparedQuery';
import type { ApiDependencies } from '../dependencies';
import { signToken, verifyToken } from './signedTokens';
import { isAccountDeleted } from './users/deletedAccounts';

const SESSION_AUDIENCE = 'session';

export interface Session {
  id: string;
  userId: string;
  handle: string | null;
  role: UserRole;
  suspendedAt: Date | null;
}

/** Creates a session and resolves to its Bearer token, which is valid until the session row is deleted. */
export async function createSession(
  dependencies: Pick<ApiDependencies, 'db' | 'settings' | 'clock'>,
  userId: string,
): Promise<string> {
  const session = await dependencies.db
    .insertInto('session')
    .values({ userId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return signToken(dependencies, SESSION_AUDIENCE, { sub: userId, sid: session.id });
}

const querySession = prepareQuery((db, { sessionId }: QueryParameters<{ sessionId: string }>) =>
  db
    .selectFrom('session')
    .innerJoin('user', 'user.id', 'session.userId')
    .select(['session.id', 'session.userId', 'user.handle', 'user.role', 'user.suspendedAt'])
    .where('session.id', '=', sessionId)
    .where('user.deletedAt', 'is', null),
);

export async function findSession(dependencies: ApiDependencies, token: string): Promise<Session | undefined> {
  const payload = verifyToken<{ sid: string }>(dependencies, SESSION_AUDIENCE, token);
  if (!payload) return undefined;
  const [session] = await querySession(dependencies.db, { sessionId: payload.sid });
  return session;
}

/** Whether `token` was issued to an account that has since been deleted. */
export async function isTokenOfDeletedAccount(dependencies: ApiDependencies, token: string): Promise<boolean> {
  const payload = verifyToken<{ sub: string }>(dependencies, SESSION_AUDIENCE, token);
  return payload !== undefined && isAccountDeleted(dependencies.db, payload.sub);
}
