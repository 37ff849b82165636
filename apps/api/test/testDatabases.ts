import { randomBytes } from 'node:crypto';
import { createNamedDatabase, getDatabaseName, replaceDatabaseName } from '../dev/databaseAdministration';
import { createPool } from '../src/database/database';
import { requireDatabaseUrl } from '../src/database/databaseUrl';
import { migrateDatabase } from '../src/database/migrate';
import { createLogger } from '../src/logger';

/** Returns the address of a database that does not exist yet, on the server of `DATABASE_URL`. */
export function buildTestDatabaseUrl(): string {
  return replaceDatabaseName(requireDatabaseUrl(), `carspotting_test_${randomBytes(8).toString('hex')}`);
}

/** Creates a migrated, empty database and resolves to its address. */
export async function createTemplateDatabase(): Promise<string> {
  const templateUrl = buildTestDatabaseUrl();
  await createNamedDatabase(templateUrl);
  const pool = createPool(templateUrl, createLogger('silent'));
  try {
    await migrateDatabase(pool);
  } finally {
    await pool.end();
  }
  return templateUrl;
}

export async function cloneDatabase(templateUrl: string): Promise<string> {
  const databaseUrl = buildTestDatabaseUrl();
  await createNamedDatabase(databaseUrl, getDatabaseName(templateUrl));
  return databaseUrl;
}
