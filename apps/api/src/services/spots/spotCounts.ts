import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

/** For a response with a count for each of hundreds of items. */
export const SMALL_COUNT_LIMIT = 99;
/** For a response with a few counts. */
export const LARGE_COUNT_LIMIT = 999;

export const isCountCappedSchema = z.boolean().describe('Whether there are more than the count says, as in "99+".');

export const cappedCountSchema = z.object({ spotCount: z.int(), isCountCapped: isCountCappedSchema });
export type CappedCount = z.infer<typeof cappedCountSchema>;

/** Counts at most `countLimit + 1` rows of `query`, which reads `spot`, so that the cost does not grow with the table. */
export function buildBoundedCount<Tables, TableName extends keyof Tables>(
  query: SelectQueryBuilder<Tables, TableName, object>,
  countLimit: number,
): RawBuilder<number> {
  // The order is that of the indexes, which keeps the planner from scanning the table until it has enough rows.
  const rows = query
    .select(sql.ref('spot.id').as('id'))
    .orderBy(sql.ref('spot.createdAt'), 'desc')
    .limit(sql.lit(countLimit + 1));
  return sql<number>`(select count(*) from ${rows} as counted)`;
}

export function buildCappedCount(rowCount: number, countLimit: number): CappedCount {
  return { spotCount: Math.min(rowCount, countLimit), isCountCapped: rowCount > countLimit };
}
