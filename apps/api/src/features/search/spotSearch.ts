import { OTHER_BRAND_ID, resolveModel } from '@carspotting/domain/catalog/catalog';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import type { Page } from '../../http/pagination';
import type { SpotSummary } from '../../services/spots/spotSchemas';
import { fetchSpotPage, selectSpotSummaries } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import { buildTextQuery, listSimilarWords, splitSearchWords } from './searchTerms';

/** A lone `#` is the start of a tag that is still being typed. */
const BLANK_QUERY_PATTERN = /^[\s#]*$/;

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

/** Finds listed spots, newest first. Misspellings are corrected only when the text as typed finds nothing. */
export async function searchSpots(
  db: Database,
  viewer: Viewer,
  parameters: SearchParameters,
): Promise<Page<SpotSummary>> {
  const { query = '', cursor } = parameters;
  const spots = selectFilteredSpots(db, viewer.viewerId, parameters);
  if (BLANK_QUERY_PATTERN.test(query)) return fetchSpotPage(viewer, spots, cursor);

  const words = splitSearchWords(query);
  if (words.length === 0) return { items: [], nextCursor: null };
  const fetchMatches = (textQuery: string) =>
    fetchSpotPage(viewer, spots.where(sql<SqlBool>`spot."searchVector" @@ ${textQuery}::tsquery`), cursor);

  const literalQuery = buildTextQuery(words);
  const literalPage = await fetchMatches(literalQuery);
  if (literalPage.items.length > 0) return literalPage;

  const correctedQuery = buildTextQuery(words, await listSimilarWords(db, words));
  return correctedQuery === literalQuery ? literalPage : fetchMatches(correctedQuery);
}
