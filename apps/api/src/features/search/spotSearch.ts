import type { Database } from '../../database/database';
import type { QueryParameters } from '../../database/preparedQuery';
import type { Page } from '../../http/pagination';
import type { SpotSummary } from '../../services/spots/spotSchemas';
import { buildSpotSummaryPage, selectSpotSummaries, type SpotSummaryRow } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import type { UserIdOperand } from '../../services/visibility';
import { buildColumnFilters, prepareSearchQuery, type SearchBounds, type SearchFilters } from './searchFilters';
import { buildSearchTerms, listSimilarWords, splitSearchWords } from './searchTerms';
import { buildTextMatchFilter, buildTextValues, type TextValues } from './textMatches';

/** A lone `#` is the start of a tag that is still being typed. */
const BLANK_QUERY_PATTERN = /^[\s#]*$/;

export interface SearchParameters extends SearchFilters {
  query?: string;
  cursor?: string;
}

function selectResultPage(db: Database, viewerId: UserIdOperand, bounds: SearchBounds) {
  return selectSpotSummaries(db, viewerId, 'listed')
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .limit(bounds.rowLimit);
}

const queryFilteredSpots = prepareSearchQuery((db, { viewerId }: QueryParameters<{ viewerId: string }>, bounds) =>
  selectResultPage(db, viewerId, bounds).where(bounds.isInRange),
);

const queryTextMatches = prepareSearchQuery((db, parameters: QueryParameters<TextValues>, bounds) =>
  selectResultPage(db, parameters.viewerId, bounds).where(buildTextMatchFilter(db, parameters, bounds)),
);

async function listResults(db: Database, viewerId: string, parameters: SearchParameters): Promise<SpotSummaryRow[]> {
  const { query = '', cursor } = parameters;
  const filters = buildColumnFilters(parameters);
  if (BLANK_QUERY_PATTERN.test(query)) return queryFilteredSpots(db, { viewerId }, filters, cursor);

  const words = splitSearchWords(query);
  if (words.length === 0) return [];

  const literalValues = buildTextValues(viewerId, buildSearchTerms(words), filters);
  const literalRows = await queryTextMatches(db, literalValues, filters, cursor);
  if (literalRows.length > 0) return literalRows;

  const correctedValues = buildTextValues(
    viewerId,
    buildSearchTerms(words, await listSimilarWords(db, words)),
    filters,
  );
  if (correctedValues.textQuery === literalValues.textQuery) return [];
  return queryTextMatches(db, correctedValues, filters, cursor);
}

/** Finds listed spots, newest first. Misspellings are corrected only when the text as typed finds nothing. */
export async function searchSpots(
  db: Database,
  viewer: Viewer,
  parameters: SearchParameters,
): Promise<Page<SpotSummary>> {
  return buildSpotSummaryPage(viewer, await listResults(db, viewer.viewerId, parameters));
}
