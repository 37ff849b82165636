import { sql, type Expression, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const MARKER_TEXT = '/* prepared */';

/**
 * At the end of a statement, makes each connection parse and plan it once instead of on every call. Use it only where
 * the text is constant and one plan suits all parameter values, so never where the best index depends on them.
 */
export const PREPARED_STATEMENT = sql.raw(MARKER_TEXT);

/**
 * Hides `value` from the planner. PostgreSQL reuses a plan only while it rates it no worse than a plan for the actual
 * values, which it never does for a frequent value or a short list.
 */
export function buildOpaqueText(value: string | Expression<string>): Expression<string> {
  return sql<string>`(select ${value}::text)`;
}

/** The right side of `=` for a list of ids. It hides their number from the planner, as `buildOpaqueText` does. */
export function buildAnyId(ids: string[] | Expression<string[]>): Expression<string> {
  return sql<string>`any((select ${ids}::uuid[])::uuid[])`;
}

const statementNamesByText = new Map<string, string>();

function findStatementName(text: string): string | undefined {
  if (!text.trimEnd().endsWith(MARKER_TEXT)) return undefined;
  const name = statementNamesByText.get(text) ?? `statement_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  return name;
}

/** Wraps `pool` for Kysely, which names no statements itself. The wrapper supports no cursors. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      return {
        query: (text: string, values: unknown[]) => client.query({ name: findStatementName(text), text, values }),
        release: (shouldDestroy?: boolean) => client.release(shouldDestroy),
      } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
