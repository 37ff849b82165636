import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { buildOpaqueText } from '../../database/preparedStatements';
import { buildTimeCursorFilter, PAGE_QUERY_LIMIT } from '../../http/pagination';
import { LISTED_CANDIDATE_FILTER } from '../../services/visibility';
import { selectVisibleSpotKeys } from '../../services/visibleSpotKeys';
import { buildFilterCondition, type ColumnFilter } from './searchFilters';
import { formatTextQuery, type SearchTerm } from './searchTerms';

/** Fills a page for text that matches more than about 3% of the spots, of which one week has too many to sort. */
const NEWEST_SPOT_COUNT = 1000;

/** The code points of a filter's value that `build_weekly_search_vector` keeps. */
const INDEXED_VALUE_LENGTH = 40;

const WEEK_PLACEHOLDER = '{week}';

export interface TextSearch {
  viewerId: string;
  terms: SearchTerm[];
  filters: ColumnFilter[];
  cursor?: string;
}

function buildCursorFilter(cursor?: string): Expression<SqlBool> {
  return buildTimeCursorFilter(cursor, 'spot.createdAt', 'spot.id');
}

/** Selects up to a page of matches from the first `NEWEST_SPOT_COUNT` spots after the cursor, without the text index. */
function selectNewestMatches(db: Database, { viewerId, terms, filters, cursor }: TextSearch) {
  const newestSpots = selectVisibleSpotKeys(db, viewerId, 'listed')
    .select(['spot.id', 'spot.createdAt', 'spot.searchVector'])
    .where(buildFilterCondition(filters))
    .where(buildCursorFilter(cursor))
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .limit(sql.lit(NEWEST_SPOT_COUNT));
  return sql`(
    select id from ${newestSpots} as newest
    where "searchVector" @@ (select ${formatTextQuery(terms)}::tsquery)
    order by "createdAt" desc, id desc limit ${PAGE_QUERY_LIMIT}
  )`;
}

/** The table `week` counts down from the week of the first spot after `cursor` to that of the oldest spot. */
function buildWeekTable(cursor?: string) {
  return sql<{ number: number; ordinal: number }>`generate_series(
    (select get_week_number(max("createdAt")) from spot where ${LISTED_CANDIDATE_FILTER} and ${buildCursorFilter(cursor)}),
    (select get_week_number(min("createdAt")) from spot where ${LISTED_CANDIDATE_FILTER}),
    -1
  ) with ordinality`.as<'week'>(sql`week (number, ordinal)`);
}

function buildFilterTerm({ column, value }: ColumnFilter): SearchTerm {
  return { prefixes: [], lexemes: [`=${column}=${[...value].slice(0, INDEXED_VALUE_LENGTH).join('')}`] };
}

/** Matches the spots of `week` through the index `spot_listed_search`. */
function buildWeeklyMatchFilter({ terms, filters }: TextSearch): Expression<SqlBool> {
  const queryTemplate = formatTextQuery([...terms, ...filters.map(buildFilterTerm)], `${WEEK_PLACEHOLDER}_`);
  return sql<SqlBool>`build_weekly_search_vector(
    spot."createdAt", spot."searchVector", spot."brandId", spot."modelKey", spot."publicCountryCode"
  ) @@ replace(${buildOpaqueText(queryTemplate)}, ${sql.lit(WEEK_PLACEHOLDER)}, week.number::text)::tsquery`;
}

/** Selects a page of matches. A text index returns its matches unordered, so this sorts one week at a time. */
function selectWeeklyMatches(db: Database, search: TextSearch) {
  // `is true` keeps the planner from also reading the indexes of these columns, which it would do for each week.
  const isInRange = sql<SqlBool>`(${buildFilterCondition(search.filters)} and ${buildCursorFilter(search.cursor)}) is true`;
  return selectVisibleSpotKeys(db, search.viewerId, 'listed')
    .crossJoin(buildWeekTable(search.cursor))
    .select('spot.id')
    .where(buildWeeklyMatchFilter(search))
    .where(isInRange)
    .orderBy('week.ordinal')
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
}

/** Matches the spots of one page of `search`. The text index is read only when the newest spots do not fill the page. */
export function buildTextMatchFilter(db: Database, search: TextSearch): Expression<SqlBool> {
  return sql<SqlBool>`spot.id = any(coalesce(
    (select array_agg(id) from ${selectNewestMatches(db, search)} as match having count(*) = ${PAGE_QUERY_LIMIT}),
    array${selectWeeklyMatches(db, search)}
  ))`;
}
