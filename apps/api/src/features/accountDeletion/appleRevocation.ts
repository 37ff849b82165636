import type { Database } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';

export interface AppleAuthorization {
  subject: string;
  refreshToken: string | null;
}

export function listAppleAuthorizations(db: Database, userId: string): Promise<AppleAuthorization[]> {
  return db.selectFrom('appleAccount').select(['subject', 'refreshToken']).where('userId', '=', userId).execute();
}

/** Resolves to whether Apple has revoked the authorization, whose row is then deleted. */
export async function revokeAppleAuthorization(
  { db, logger, appleIdentityProvider }: ApiDependencies,
  { subject, refreshToken }: AppleAuthorization,
): Promise<boolean> {
  if (!appleIdentityProvider || !refreshToken) return false;
  try {
    await appleIdentityProvider.revokeRefreshToken(refreshToken);
  } catch (error) {
    logger.error({ err: error }, 'Revoking an Apple refresh token failed');
    return false;
  }
  await db.deleteFrom('appleAccount').where('subject', '=', subject).where('refreshToken', '=', refreshToken).execute();
  return true;
}
