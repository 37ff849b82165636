import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type pg from 'pg';
import { createDatabase } from './database';
import { migrationScripts } from './migrationList';

export const MIGRATION_LOCK_ID = 7_201_001;

function buildMigrations(scripts: Record<string, string>): Record<string, Migration> {
  const migrations: Record<string, Migration> = {};
  for (const [name, script] of Object.entries(scripts)) {
    migrations[name] = { up: async (db) => void (await sql.raw(script).execute(db)) };
  }
  return migrations;
}

/** Brings the job queue's and the product's tables up to date. Simultaneous callers run one after another. */
export async function migrateDatabase(pool: pg.Pool, scripts = migrationScripts): Promise<void> {
  const lockConnection = await pool.connect();
  try {
    await lockConnection.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await runMigrations({ pgPool: pool, logger: new WorkerLogger(() => () => {}) });
    const provider = { getMigrations: async () => buildMigrations(scripts) };
    const { error } = await new Migrator({ db: createDatabase(pool), provider }).migrateToLatest();
    if (error) throw error;
  } finally {
    // Closing the connection releases the lock.
    lockConnection.release(true);
  }
}
