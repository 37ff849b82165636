import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../database/database';
import { acquireTransactionLock } from '../../database/locks';

const LOCK_KEY = 'carOfDay';

/** Votes run beside each other, but not beside a close, so every accepted vote is counted. */
export async function lockForVoting(transaction: DatabaseTransaction): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${LOCK_KEY}, 0))`.execute(transaction);
}

export function lockForClosing(transaction: DatabaseTransaction): Promise<void> {
  return acquireTransactionLock(transaction, LOCK_KEY);
}
