import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import type { QueryParameters } from '../../database/preparedQuery';
import { buildOpaqueText } from '../../database/preparedStatements';
import { buildWeekTable, WEEKLY_SEARCH_VECTOR } from '../../services/search/weeklySearchIndex';
import { selectVisibleSpotKeys } from '../../services/visibleSpotKeys';
import type { ColumnFilters, SearchBounds } from './searchFilters';
import { formatTextQuery, type SearchTerm } from './searchTerms';

/** Fills a page for text that matches more than about 3% of the spots, of which one week has too many to sort. */
const NEWEST_SPOT_COUNT = 1000;

/** The code points of a filter's value that `build_weekly_search_vector` keeps. */
const INDEXED_VALUE_LENGTH = 40;

const WEEK_PLACEHOLDER = '{week}';

export type TextValues = {
  viewerId: string;
  /** A `tsquery` for `searchVector`. */
  textQuery: string;
  /** A `tsquery` for `build_weekly_search_vector`, with `WEEK_PLACEHOLDER` for the week number. */
  weeklyQuery: string;
};

export function buildTextValues(viewerId: string, terms: SearchTerm[], filters: ColumnFilters): TextValues {
  const filterTerms = Object.entries(filters).map(([column, value]) => ({
    prefixes: [],
    lexemes: [`=${column}=${[...value].slice(0, INDEXED_VALUE_LENGTH).join('')}`],
  }));
  return {
    viewerId,
    textQuery: formatTextQuery(terms),
    weeklyQuery: formatTextQuery([...terms, ...filterTerms], `${WEEK_PLACEHOLDER}_`),
  };
}

/** Selects up to a page of matches from the first `NEWEST_SPOT_COUNT` spots in `bounds`, without the text index. */
function selectNewestMatches(db: Database, { viewerId, textQuery }: QueryParameters<TextValues>, bounds: SearchBounds) {
  const newestSpots = selectVisibleSpotKeys(db, viewerId, 'listed')
    .select(['spot.id', 'spot.createdAt', 'spot.searchVector'])
    .where(bounds.isInRange)
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .limit(sql.lit(NEWEST_SPOT_COUNT));
  return sql`(
    select id from ${newestSpots} as newest
    where "searchVector" @@ (select ${textQuery}::tsquery)
    order by "createdAt" desc, id desc limit ${bounds.rowLimit}
  )`;
}

/** Selects a page of matches. The index `spot_listed_search` returns them unordered, so this sorts a week at a time. */
function selectWeeklyMatches(
  db: Database,
  { viewerId, weeklyQuery }: QueryParameters<TextValues>,
  bounds: SearchBounds,
) {
  const weekTable = buildWeekTable(bounds.buildCursorFilter('spot.createdAt', 'spot.id'));
  const queryText = sql`replace(${buildOpaqueText(weeklyQuery)}, ${sql.lit(WEEK_PLACEHOLDER)}, week.number::text)`;
  // The offset keeps the outer conditions out of this scan, so that the planner can choose no other index.
  const matchesInWeek = selectVisibleSpotKeys(db, viewerId, 'listed')
    .select(['spot.id', 'spot.createdAt', 'spot.brandId', 'spot.modelKey', 'spot.publicCountryCode'])
    .where(sql<SqlBool>`${WEEKLY_SEARCH_VECTOR} @@ ${queryText}::tsquery`)
    .offset(sql.lit(0));
  return sql`(
    select spot.id from ${weekTable}, lateral ${matchesInWeek} as spot
    where ${bounds.isInRange}
    order by week.ordinal, spot."createdAt" desc, spot.id desc limit ${bounds.rowLimit}
  )`;
}

/** Matches the spots of one page of results. The text index is read only when the newest spots do not fill the page. */
export function buildTextMatchFilter(
  db: Database,
  parameters: QueryParameters<TextValues>,
  bounds: SearchBounds,
): Expression<SqlBool> {
  // Hidden as by `buildOpaqueText`. Otherwise a plan for the actual viewer looks cheaper, and planning takes 4 ms.
  const opaqueParameters = { ...parameters, viewerId: sql<string>`(select ${parameters.viewerId}::uuid)` };
  const newestMatches = selectNewestMatches(db, opaqueParameters, bounds);
  return sql<SqlBool>`spot.id = any(coalesce(
    (select array_agg(id) from ${newestMatches} as match having count(*) = ${bounds.rowLimit}),
    array${selectWeeklyMatches(db, opaqueParameters, bounds)}
  ))`;
}
