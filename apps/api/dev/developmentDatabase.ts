import { sql } from 'kysely';
import { acquireTransactionLock } from '../src/database/locks';
import type { ApiDependencies } from '../src/dependencies';
import { buildAvatarKeyPrefix, buildSpotKeyPrefix } from '../src/services/photos/mediaKeys';
import { createNamedDatabase, getDatabaseName, runServerStatement } from './databaseAdministration';

/** Exists only from the start of a seed to its end. */
const MARKER_TABLE_NAME = 'demo_seed_in_progress';

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const statement = 'select from pg_database where datname = $1';
  const { rowCount } = await runServerStatement(databaseUrl, statement, [getDatabaseName(databaseUrl)]);
  if (rowCount === 0) await createNamedDatabase(databaseUrl);
}

/** The API listens only after a complete seed, so all data beside the marker table is demo data. */
async function eraseIncompleteSeed({ db, mediaStore }: ApiDependencies): Promise<void> {
  const { rows } = await sql`select from pg_tables where tablename = ${MARKER_TABLE_NAME}`.execute(db);
  if (rows.length === 0) return;

  for (const { spotId } of await db.selectFrom('spotClaim').select('spotId').execute()) {
    await mediaStore.deleteRecursively(buildSpotKeyPrefix(spotId));
  }
  for (const { id } of await db.selectFrom('user').select('id').execute()) {
    await mediaStore.deleteRecursively(buildAvatarKeyPrefix(id));
  }
  await sql`truncate "user", "signInCode", "rateLimitEvent" cascade`.execute(db);
}

/** Calls `seed` when the database has no users, or has only those of an interrupted seed. */
export async function seedNewDatabase(dependencies: ApiDependencies, seed: () => Promise<unknown>): Promise<void> {
  const { db } = dependencies;
  await db.transaction().execute(async (lockTransaction) => {
    await acquireTransactionLock(lockTransaction, MARKER_TABLE_NAME);
    await eraseIncompleteSeed(dependencies);
    if (await db.selectFrom('user').select('id').limit(1).executeTakeFirst()) return;

    await sql`create table if not exists ${sql.table(MARKER_TABLE_NAME)} ()`.execute(db);
    await seed();
    await sql`drop table ${sql.table(MARKER_TABLE_NAME)}`.execute(db);
  });
}
