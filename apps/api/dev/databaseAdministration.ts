import pg from 'pg';

const MAINTENANCE_DATABASE_NAME = 'postgres';

/** Returns the address of `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs one statement on the server of `databaseUrl`, without connecting to the database that it names. */
export async function runServerStatement(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME));
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, as a copy of `templateName` when given. */
export async function createNamedDatabase(databaseUrl: string, templateName = 'template0'): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runServerStatement(
    databaseUrl,
    `create database ${name} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropNamedDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  // `drop database … with (force)` fails for a role that is no superuser while autovacuum is in the database.
  await runServerStatement(
    databaseUrl,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [databaseName],
  );
  await runServerStatement(databaseUrl, `drop database if exists ${pg.escapeIdentifier(databaseName)}`);
}
