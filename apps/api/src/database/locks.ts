import { sql } from 'kysely';
import type { DatabaseTransaction } from './database';

/** Waits for the advisory lock named `lockKey` and holds it until `transaction` ends. */
export async function acquireTransactionLock(transaction: DatabaseTransaction, lockKey: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`.execute(transaction);
}
