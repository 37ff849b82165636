import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import { InvalidInputError } from './errors';

export const PAGE_SIZE = 30;

/** One row more than a page shows whether another page follows. */
export const PAGE_QUERY_LIMIT = sql.lit(PAGE_SIZE + 1);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageRequest {
  cursor?: string;
  pageSize?: number;
}

export const pageQuerySchema = z.object({ cursor: z.string().max(1000).optional() });

export function buildPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Decodes `cursor` into the sort key that `buildPage` encoded. */
export function parseCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidInputError('cursor: expected the nextCursor of an earlier page');
  }
}

/** PostgreSQL refuses the year 0 and very long fractions, which ISO 8601 allows. */
export const cursorTimeSchema = z.iso.datetime().regex(/^[12]/).max('2000-01-01T00:00:00.000000Z'.length);
export const timeSortKeySchema = z.tuple([cursorTimeSchema, z.uuid()]);

/** Matches the rows after `cursor` in a list ordered by `timeColumn` and then `idColumn`, both in `direction`. */
export function buildTimeCursorFilter(
  cursor: string | undefined,
  timeColumn: string,
  idColumn: string,
  direction: 'asc' | 'desc' = 'desc',
): Expression<SqlBool> {
  if (!cursor) return sql.lit(true);
  const [time, id] = parseCursor(cursor, timeSortKeySchema);
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return sql<SqlBool>`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) ${operator} (${time}::timestamptz, ${id}::uuid)`;
}

/** Builds a page from `rows` that were selected with a limit of `pageSize + 1`, such as `PAGE_QUERY_LIMIT`. */
export function buildPage<Row, Item>(
  rows: Row[],
  getSortKey: (row: Row) => unknown[],
  mapRow: (row: Row) => Item,
  pageSize = PAGE_SIZE,
): Page<Item> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map(mapRow),
    nextCursor: lastRow ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url') : null,
  };
}
