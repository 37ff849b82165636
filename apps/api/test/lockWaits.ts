import { sql } from 'kysely';
import { vi } from 'vitest';
import type { Database } from '../src/database/database';
import { WAIT_OPTIONS } from './waitOptions';

/** Resolves when at least `statementCount` statements in the database of `db` wait for a lock. */
export async function waitForBlockedStatements(db: Database, statementCount = 1): Promise<void> {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await query.execute(db)).rows.length >= statementCount, WAIT_OPTIONS);
}
