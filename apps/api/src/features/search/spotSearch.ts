import { OTHER_BRAND_ID, resolveModel } from '@carspotting/domain/catalog/catalog';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { buildOpaqueText, PREPARED_STATEMENT } from '../../database/preparedStatements';
import { buildTimeCursorFilter, PAGE_SIZE, type Page } from '../../http/pagination';
import type { SpotSummary } from '../../services/spots/spotSchemas';
import { fetchSpotPage, selectSpotSummaries, type SpotSummaryQuery } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import { LISTED_CANDIDATE_FILTER } from '../../services/visibility';
import { buildTextQuery, listSimilarWords, splitSearchWords } from './searchTerms';

/** A lone `#` is the start of a tag that is still being typed. */
const BLANK_QUERY_PATTERN = /^[\s#]*$/;

/** Leaves room for matches that the viewer may not see. */
const CANDIDATE_COUNT = PAGE_SIZE * 2;

export interface SearchParameters {
  query?: string;
  brandId?: string;
  modelName?: string;
  countryCode?: string;
  cursor?: string;
}

function selectFilteredSpots(
  db: Database,
  viewerId: string,
  { brandId, modelName, countryCode }: SearchParameters,
  buildOperand: (value: string) => Expression<string> = sql.val,
) {
  let spots = selectSpotSummaries(db, viewerId, 'listed');
  if (brandId) spots = spots.where('spot.brandId', '=', buildOperand(brandId));
  if (modelName) {
    const { modelKey } = resolveModel(brandId ?? OTHER_BRAND_ID, modelName);
    spots = spots.where('spot.modelKey', '=', buildOperand(modelKey));
  }
  if (countryCode) spots = spots.where('spot.publicCountryCode', '=', buildOperand(countryCode));
  return spots;
}

/** Except for a model in a country, each combination of filters has an index, so one plan suits all its values. */
function selectBrowsedSpots(db: Database, viewerId: string, filters: SearchParameters): SpotSummaryQuery {
  if (filters.modelName && filters.countryCode) return selectFilteredSpots(db, viewerId, filters);
  return selectFilteredSpots(db, viewerId, filters, buildOpaqueText).modifyEnd(PREPARED_STATEMENT);
}

/**
 * The text index returns all matches unordered, and joining thousands of them before the sort is slow. So the newest
 * matches are selected first, and all of them are read only when those do not fill the page.
 */
async function fetchMatches(
  viewer: Viewer,
  spots: SpotSummaryQuery,
  textQuery: string,
  cursor?: string,
): Promise<Page<SpotSummary>> {
  const isMatch = sql<SqlBool>`spot."searchVector" @@ ${textQuery}::tsquery`;
  const isNewestMatch = sql<SqlBool>`spot.id = any(array(
    select id from spot
    where ${isMatch} and ${LISTED_CANDIDATE_FILTER}
      and ${buildTimeCursorFilter(cursor, 'spot.createdAt', 'spot.id')}
    order by "createdAt" desc, id desc limit ${sql.lit(CANDIDATE_COUNT)}
  ))`;
  const page = await fetchSpotPage(viewer, spots.where(isNewestMatch), cursor);
  return page.nextCursor === null ? fetchSpotPage(viewer, spots.where(isMatch), cursor) : page;
}

/** Finds listed spots, newest first. Misspellings are corrected only when the text as typed finds nothing. */
export async function searchSpots(
  db: Database,
  viewer: Viewer,
  parameters: SearchParameters,
): Promise<Page<SpotSummary>> {
  const { query = '', cursor } = parameters;
  if (BLANK_QUERY_PATTERN.test(query)) {
    return fetchSpotPage(viewer, selectBrowsedSpots(db, viewer.viewerId, parameters), cursor);
  }

  const words = splitSearchWords(query);
  if (words.length === 0) return { items: [], nextCursor: null };

  const spots = selectFilteredSpots(db, viewer.viewerId, parameters);
  const literalQuery = buildTextQuery(words);
  const literalPage = await fetchMatches(viewer, spots, literalQuery, cursor);
  if (literalPage.items.length > 0) return literalPage;

  const correctedQuery = buildTextQuery(words, await listSimilarWords(db, words));
  return correctedQuery === literalQuery ? literalPage : fetchMatches(viewer, spots, correctedQuery, cursor);
}
