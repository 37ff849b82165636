import { Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { enablePreparedStatements } from './preparedStatements';
import type { DatabaseSchema } from './schema';

export type Database = Kysely<DatabaseSchema>;
export type DatabaseTransaction = Transaction<DatabaseSchema>;

/** For queries of milliseconds on indexes in memory: compiling a query or starting workers costs more than it saves. */
const PLANNER_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

const CONNECTION_TIMEOUT_MS = 5000;
/** A new connection has to plan every prepared statement again. */
const IDLE_CONNECTION_TIMEOUT_MS = 180_000;
const MAX_TRANSACTION_ATTEMPTS = 5;
const DEADLOCK_ERROR_CODE = '40P01';
const FOREIGN_KEY_VIOLATION_ERROR_CODE = '23503';
const UNIQUE_VIOLATION_ERROR_CODE = '23505';

function createTypeOverrides(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // Values without a zone stay text; a Date would shift them by the server's offset.
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);
  types.setTypeParser(pg.types.builtins.TIMESTAMP, (text) => text.replace(' ', 'T'));
  return types;
}

/** `connectionTimeoutMs` also limits the wait for a free connection. */
export function createPool(databaseUrl: string, logger: Logger, connectionTimeoutMs = CONNECTION_TIMEOUT_MS): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: connectionTimeoutMs,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
    types: createTypeOverrides(),
  });
  // Without both listeners, a dropped connection is an uncaught exception. The pool replaces the connection.
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DatabaseSchema>({ dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }) });
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof pg.DatabaseError && error.code === code;
}

/** Whether a write referred to a row that a simultaneous transaction has deleted. */
export function isForeignKeyViolation(error: unknown): boolean {
  return hasErrorCode(error, FOREIGN_KEY_VIOLATION_ERROR_CODE);
}

/** Runs `write`, a single statement or a transaction, again after a deadlock or a simultaneous delete. */
export async function retryOnConflict<Result>(write: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await write();
    } catch (error) {
      const isConflict = hasErrorCode(error, DEADLOCK_ERROR_CODE) || isForeignKeyViolation(error);
      if (!isConflict || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}

/** Runs `callback` in a transaction, and again after a conflict. `callback` must have no other side effects. */
export function runTransaction<Result>(
  db: Database,
  callback: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return retryOnConflict(() => db.transaction().execute(callback));
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION_ERROR_CODE &&
    error.constraint === constraintName
  );
}
