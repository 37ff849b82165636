import { sql } from 'kysely';
import type { AppleIdentity } from '../../adapters/appleIdentityProvider';
import type { DatabaseTransaction } from '../../database/database';
import { acquireTransactionLock } from '../../database/locks';
import { findOrCreateEmailAccount } from './emailAccounts';

async function findLinkedUserId(transaction: DatabaseTransaction, subject: string): Promise<string | undefined> {
  // An account that is still being erased releases its Apple identity.
  await transaction
    .deleteFrom('appleAccount')
    .using('user')
    .whereRef('user.id', '=', 'appleAccount.userId')
    .where('subject', '=', subject)
    .where('user.deletedAt', 'is not', null)
    .execute();
  const link = await transaction
    .selectFrom('appleAccount')
    .select('userId')
    .where('subject', '=', subject)
    .executeTakeFirst();
  return link?.userId;
}

/** Only a verified address reaches an existing account, or is stored on a new one. */
async function findOrCreateUser(
  transaction: DatabaseTransaction,
  verifiedEmail: string | null,
  now: Date,
): Promise<string> {
  if (verifiedEmail) return findOrCreateEmailAccount(transaction, verifiedEmail, now);
  const user = await transaction
    .insertInto('user')
    .values({ createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

/** Resolves to the id of the account of `identity`. A null `refreshToken` keeps the stored one. */
export async function findOrCreateAppleAccount(
  transaction: DatabaseTransaction,
  { subject, verifiedEmail }: AppleIdentity,
  refreshToken: string | null,
  now: Date,
): Promise<string> {
  await acquireTransactionLock(transaction, `appleAccount:${subject}`);
  const linkedUserId = await findLinkedUserId(transaction, subject);
  const userId = linkedUserId ?? (await findOrCreateUser(transaction, verifiedEmail, now));
  await transaction
    .insertInto('appleAccount')
    .values({ subject, userId, refreshToken, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .column('subject')
        .doUpdateSet({ refreshToken: sql`coalesce(excluded."refreshToken", "appleAccount"."refreshToken")` }),
    )
    .execute();
  return userId;
}
