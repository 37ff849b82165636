import { OTHER_BRAND_ID, resolveModel } from '@carspotting/domain/catalog/catalog';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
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

function selectFilteredSpots(db: Database, viewerId: string, { brandId, modelName, countryCode }: SearchParameters) {
  let spots = selectSpotSummaries(db, viewerId, 'listed');
  if (brandId) spots = spots.where('spot.brandId', '=', brandId);
  if (modelName) spots = spots.where('spot.modelKey', '=', resolveModel(brandId ?? OTHER_BRAND_ID, modelName).modelKey);
  if (countryCode) spots = spots.where('spot.publicCountryCode', '=', countryCode);
  return spots;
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
  const spots = selectFilteredSpots(db, viewer.viewerId, parameters);
  if (BLANK_QUERY_PATTERN.test(query)) {
    // Every other combination of filters has an index of its own, so one plan suits all its values.
    const needsCustomPlan = parameters.modelName && parameters.countryCode;
    return fetchSpotPage(viewer, needsCustomPlan ? spots : spots.modifyEnd(PREPARED_STATEMENT), cursor);
  }

  const words = splitSearchWords(query);
  if (words.length === 0) return { items: [], nextCursor: null };

  const literalQuery = buildTextQuery(words);
  const literalPage = await fetchMatches(viewer, spots, literalQuery, cursor);
  if (literalPage.items.length > 0) return literalPage;

  const correctedQuery = buildTextQuery(words, await listSimilarWords(db, words));
  return correctedQuery === literalQuery ? literalPage : fetchMatches(viewer, spots, correctedQuery, cursor);
}
