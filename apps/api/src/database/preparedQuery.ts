import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './database';
import { PREPARED_STATEMENT } from './preparedStatements';

/** For each of `Values`, an expression that stands for it in a query. */
export type QueryParameters<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

export type PreparedQuery<Values, Row> = (db: Database, values: Values) => Promise<Row[]>;

export type QueryBuilder<Values, Row> = (
  db: Database,
  parameters: QueryParameters<Values>,
) => { compile(db: Database): CompiledQuery<Row> };

class Placeholder {
  constructor(readonly name: string) {}
}

function compileQuery<Values, Row>(
  buildQuery: QueryBuilder<Values, Row>,
  db: Database,
  parameterNames: string[],
): CompiledQuery<Row> {
  const entries = parameterNames.map((name) => [name, sql.val(new Placeholder(name))]);
  const query = buildQuery(db, Object.fromEntries(entries) as QueryParameters<Values>).compile(db);
  return { ...query, sql: `${query.sql} ${PREPARED_STATEMENT.compile(db).sql}` };
}

/**
 * Builds a frequent query once, on its first call, and prepares it as `PREPARED_STATEMENT` does. Building a query with
 * the visibility rule costs about as much as running it. `buildQuery` must take each changing value from `parameters`.
 */
export function prepareQuery<Values extends Record<string, unknown>, Row>(
  buildQuery: QueryBuilder<Values, Row>,
): PreparedQuery<Values, Row> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= compileQuery(buildQuery, db, Object.keys(values));
    const parameters = query.parameters.map((value) => (value instanceof Placeholder ? values[value.name] : value));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
