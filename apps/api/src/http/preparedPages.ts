import { sql, type Compilable, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/database';
import { prepareQuery, type PreparedQuery, type QueryParameters } from '../database/preparedQuery';
import { PAGE_SIZE, parseCursor, timeSortKeySchema, type PageRequest } from './pagination';

/** Greater than the sort key of every row, so the first page needs no query of its own. */
const FIRST_PAGE_SORT_KEY = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'] as const;

type CursorValues = { cursorTime: string; cursorId: string };

export interface PageBounds {
  /** Matches the rows after the cursor in a list ordered by `timeColumn desc, idColumn desc`. */
  buildCursorFilter(timeColumn: string, idColumn: string): Expression<SqlBool>;
  /** One row more than the page size, as `buildPage` expects. */
  rowLimit: Expression<number>;
}

function buildPageBounds({ cursorTime, cursorId }: QueryParameters<CursorValues>, pageSize: number): PageBounds {
  // The subqueries hide the cursor from the planner, so that all pages have the same plan.
  const sortKey = sql`((select ${cursorTime}::timestamptz), (select ${cursorId}::uuid))`;
  return {
    buildCursorFilter: (timeColumn, idColumn) =>
      sql<SqlBool>`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) < ${sortKey}`,
    rowLimit: sql.lit(pageSize + 1),
  };
}

/** Like `prepareQuery`, for a list that is ordered newest first. It builds one query for each page size in use. */
export function preparePageQuery<Values extends Record<string, unknown>, Row>(
  buildQuery: (db: Database, parameters: QueryParameters<Values>, bounds: PageBounds) => Compilable<Row>,
): (db: Database, values: Values, page: PageRequest) => Promise<Row[]> {
  const queriesByPageSize = new Map<number, PreparedQuery<Values & CursorValues, Row>>();
  return (db, values, { cursor, pageSize = PAGE_SIZE }) => {
    const query =
      queriesByPageSize.get(pageSize) ??
      prepareQuery<Values & CursorValues, Row>((db, parameters) =>
        buildQuery(db, parameters, buildPageBounds(parameters as QueryParameters<CursorValues>, pageSize)),
      );
    queriesByPageSize.set(pageSize, query);
    const [cursorTime, cursorId] = cursor ? parseCursor(cursor, timeSortKeySchema) : FIRST_PAGE_SORT_KEY;
    return query(db, { ...values, cursorTime, cursorId });
  };
}
