import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import type { Page } from '../../http/pagination';
import type { SpotSummary } from '../../services/spots/spotSchemas';
import { fetchSpotPage, selectSpotSummaries } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import { buildFilterCondition, isPlanReusable, listColumnFilters, type SearchFilters } from './searchFilters';
import { buildSearchTerms, listSimilarWords, splitSearchWords, type SearchTerm } from './searchTerms';
import { buildTextMatchFilter } from './textMatches';

/** A lone `#` is the start of a tag that is still being typed. */
const BLANK_QUERY_PATTERN = /^[\s#]*$/;

export interface SearchParameters extends SearchFilters {
  query?: string;
  cursor?: string;
}

/** Finds listed spots, newest first. Misspellings are corrected only when the text as typed finds nothing. */
export async function searchSpots(
  db: Database,
  viewer: Viewer,
  parameters: SearchParameters,
): Promise<Page<SpotSummary>> {
  const { viewerId } = viewer;
  const { query = '', cursor } = parameters;
  const filters = listColumnFilters(parameters);
  let spots = selectSpotSummaries(db, viewerId, 'listed');
  if (isPlanReusable(filters)) spots = spots.modifyEnd(PREPARED_STATEMENT);
  if (BLANK_QUERY_PATTERN.test(query)) return fetchSpotPage(viewer, spots.where(buildFilterCondition(filters)), cursor);

  const words = splitSearchWords(query);
  if (words.length === 0) return { items: [], nextCursor: null };

  const fetchMatches = (terms: SearchTerm[]) =>
    fetchSpotPage(viewer, spots.where(buildTextMatchFilter(db, { viewerId, terms, filters, cursor })));
  const literalPage = await fetchMatches(buildSearchTerms(words));
  if (literalPage.items.length > 0) return literalPage;

  const correctedTerms = buildSearchTerms(words, await listSimilarWords(db, words));
  const hasCorrections = correctedTerms.some(({ lexemes }) => lexemes.length > 0);
  return hasCorrections ? fetchMatches(correctedTerms) : literalPage;
}
