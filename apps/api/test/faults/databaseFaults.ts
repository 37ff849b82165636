import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { getDatabaseName, runServerStatement } from '../../dev/databaseAdministration';
import type { TestApi } from '../startTestApi';
import { WAIT_OPTIONS } from '../waitOptions';

/** Tells the connections of the API's processes from those of the test. */
export const API_APPLICATION_NAME = 'api-under-test';

const API_CONNECTIONS = `pg_stat_activity where datname = $1 and application_name = '${API_APPLICATION_NAME}'`;
const INSERT_LOCK_ID = 1;
const WAITER_QUERY = 'select from pg_stat_activity where pg_backend_pid() = any(pg_blocking_pids(pid))';

/** Faults that reach only the database of `testApi`. */
export function createDatabaseFaults({ databaseUrl }: TestApi) {
  const databaseName = getDatabaseName(databaseUrl);

  function setConnectionsAllowed(isAllowed: boolean) {
    return runServerStatement(databaseUrl, `alter database ${databaseName} allow_connections ${isAllowed}`);
  }

  function terminateApiConnections() {
    return runServerStatement(databaseUrl, `select pg_terminate_backend(pid) from ${API_CONNECTIONS}`, [databaseName]);
  }

  return {
    terminateApiConnections,
    restartDatabase: () => setConnectionsAllowed(true),

    async stopDatabase() {
      await setConnectionsAllowed(false);
      await terminateApiConnections();
    },

    /** Holds each transaction at its insert into `tableName`, until `unblockInserts`. */
    async blockInserts(tableName: string) {
      const client = new pg.Client(databaseUrl);
      await client.connect();
      onTestFinished(() => client.end());
      await client.query(`
        select pg_advisory_lock(${INSERT_LOCK_ID});
        create function wait_for_test() returns trigger language plpgsql as
          'begin perform pg_advisory_xact_lock_shared(${INSERT_LOCK_ID}); return null; end';
        create trigger wait_for_test before insert on "${tableName}" execute function wait_for_test()`);
      return {
        waitForInsert: () => vi.waitUntil(async () => (await client.query(WAITER_QUERY)).rowCount, WAIT_OPTIONS),
        unblockInserts: () => client.query('select pg_advisory_unlock_all()'),
      };
    },
  };
}
