import type { Database, DatabaseTransaction } from '../database/database';
import { acquireTransactionLock } from '../database/locks';
import { LimitExceededError } from '../http/errors';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

export interface RateLimit {
  /** Names what is counted and for whom, such as `comment:{userId}`. Hash an address before using it here. */
  key: string;
  maxCount: number;
  windowMs: number;
  /** Tells the user the limit. */
  message: string;
}

/** Counts one event in a sliding window that all API instances share. Throws when the window is full. */
export async function consumeRateLimit(transaction: DatabaseTransaction, limit: RateLimit, now: Date): Promise<void> {
  await acquireTransactionLock(transaction, `rateLimit:${limit.key}`);
  const { eventCount } = await transaction
    .selectFrom('rateLimitEvent')
    .select((eb) => eb.fn.countAll<number>().as('eventCount'))
    .where('key', '=', limit.key)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  if (eventCount >= limit.maxCount) throw new LimitExceededError(limit.message);

  const expiresAt = new Date(now.getTime() + limit.windowMs);
  await transaction.insertInto('rateLimitEvent').values({ key: limit.key, expiresAt }).execute();
}

export async function deleteExpiredRateLimitEvents(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('rateLimitEvent').where('expiresAt', '<=', now).execute();
}
