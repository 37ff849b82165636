import { sql, type RawBuilder } from 'kysely';

/**
 * Like `exists`, for the select list of a page. For a plain `exists` the planner ignores the page's limit, and may hash
 * the whole table; `offset 0` leaves it one index lookup for each row.
 */
export function buildRowExists(subquery: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql<boolean>`exists (${subquery} offset 0)`;
}
