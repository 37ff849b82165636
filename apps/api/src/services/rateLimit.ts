import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/database';
import { acquireTransactionLock } from '../database/locks';
import { LimitExceededError } from '../http/errors';

export interface RateLimit {
  /** Names what is counted and for whom, such as `comment:{userId}`. Hash an address before using it here. */
  key: string;
  maxCount: number;
  windowMs: number;
  /** Tells the user the limit. */
  message: string;
}

function calculateExpiry(limit: RateLimit, eventTime: Date): Date {
  return new Date(eventTime.getTime() + limit.windowMs);
}

/** Throws when the window is full, and counts nothing. Use it to refuse a request before expensive work. */
export async function assertBelowRateLimit(db: Database, limit: RateLimit, now: Date): Promise<void> {
  const { eventCount } = await db
    .selectFrom('rateLimitEvent')
    .select((eb) => eb.fn.countAll<number>().as('eventCount'))
    .where('key', '=', limit.key)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  if (eventCount >= limit.maxCount) throw new LimitExceededError(limit.message);
}

/** Counts one event in a sliding window that all API instances share. Throws when the window is full. */
export async function consumeRateLimit(transaction: DatabaseTransaction, limit: RateLimit, now: Date): Promise<void> {
  await acquireTransactionLock(transaction, `rateLimit:${limit.key}`);
  await assertBelowRateLimit(transaction, limit, now);
  const expiresAt = calculateExpiry(limit, now);
  await transaction.insertInto('rateLimitEvent').values({ key: limit.key, expiresAt }).execute();
}

/** Takes back one event that `consumeRateLimit` counted at `consumedAt`. */
export async function refundRateLimit(db: Database, limit: RateLimit, consumedAt: Date): Promise<void> {
  await sql`
    delete from "rateLimitEvent" where ctid = (
      select ctid from "rateLimitEvent" where key = ${limit.key} and "expiresAt" = ${calculateExpiry(limit, consumedAt)}
      limit 1 for update skip locked
    )
  `.execute(db);
}

export async function deleteExpiredRateLimitEvents(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('rateLimitEvent').where('expiresAt', '<=', now).execute();
}
