import { CORRECTION_QUORUM } from '@carspotting/domain/corrections';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { QueryParameters } from '../../database/preparedQuery';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import { buildPage, buildTimeCursorFilter, PAGE_QUERY_LIMIT, type Page } from '../../http/pagination';
import { preparePageQuery } from '../../http/preparedPages';
import type { SpotSummary } from '../../services/spots/spotSchemas';
import { buildSpotSummaryPage, selectSpotSummaries } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import {
  buildCorrection,
  selectCorrections,
  type Correction,
  type CorrectionQuery,
  type CorrectionRow,
} from './correctionItems';

const IS_OPEN = sql<boolean>`correction.status = 'open'`;

function buildCorrectionPage(viewer: Viewer, rows: CorrectionRow[]): Page<Correction> {
  return buildPage(
    rows,
    (row) => [row.proposedAt, row.correctionId],
    (row) => buildCorrection(viewer, row),
  );
}

async function fetchCorrectionPage(
  viewer: Viewer,
  query: CorrectionQuery,
  direction: 'asc' | 'desc',
  cursor?: string,
): Promise<Page<Correction>> {
  const rows = await query
    .where(buildTimeCursorFilter(cursor, 'correction.createdAt', 'correction.id', direction))
    .orderBy('correction.createdAt', direction)
    .orderBy('correction.id', direction)
    .limit(PAGE_QUERY_LIMIT)
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  return buildCorrectionPage(viewer, rows);
}

const queryVotableCorrections = preparePageQuery((db, { viewerId }: QueryParameters<{ viewerId: string }>, bounds) =>
  selectCorrections(db, viewerId)
    .where(IS_OPEN)
    .where('correction.proposerId', '!=', viewerId)
    .where(bounds.buildCursorFilter('correction.createdAt', 'correction.id'))
    .orderBy('correction.createdAt', 'desc')
    .orderBy('correction.id', 'desc')
    .limit(bounds.rowLimit),
);

/** Lists other users' open corrections. Those with the viewer's vote stay, so that it can be changed. */
export async function listVotableCorrections(db: Database, viewer: Viewer, cursor?: string): Promise<Page<Correction>> {
  return buildCorrectionPage(viewer, await queryVotableCorrections(db, { viewerId: viewer.viewerId }, { cursor }));
}

/** Lists the open corrections of `spotId`. There is at most one per field, so they fit on one page. */
export function listSpotCorrections(db: Database, viewer: Viewer, spotId: string): Promise<Page<Correction>> {
  const query = selectCorrections(db, viewer.viewerId).where(IS_OPEN).where('spot.id', '=', spotId);
  return fetchCorrectionPage(viewer, query, 'desc');
}

export function listOwnCorrections(db: Database, viewer: Viewer, cursor?: string): Promise<Page<Correction>> {
  const query = selectCorrections(db, viewer.viewerId).where('correction.proposerId', '=', viewer.viewerId);
  return fetchCorrectionPage(viewer, query, 'desc', cursor);
}

/** Selects the open corrections that `evaluateVotes` calls supported. */
function selectModerationQueue(db: Database, moderatorId: string): CorrectionQuery {
  return selectCorrections(db, moderatorId)
    .where(IS_OPEN)
    .where(sql<boolean>`correction."yesVoteCount" + correction."noVoteCount" >= ${CORRECTION_QUORUM}`)
    .whereRef('correction.yesVoteCount', '>', 'correction.noVoteCount');
}

export function countModerationQueue(db: Database, moderatorId: string): Promise<{ openCount: number }> {
  return selectModerationQueue(db, moderatorId)
    .clearSelect()
    .select((eb) => eb.fn.countAll<number>().as('openCount'))
    .executeTakeFirstOrThrow();
}

/** Lists the corrections that await a moderator, oldest first. */
export function listModerationQueue(db: Database, moderator: Viewer, cursor?: string): Promise<Page<Correction>> {
  return fetchCorrectionPage(moderator, selectModerationQueue(db, moderator.viewerId), 'asc', cursor);
}

const HAS_PROPOSED_MODEL = sql<boolean>`exists (
  select from correction
  where "spotId" = spot.id and ${IS_OPEN} and (field = 'modelName' or "newModelName" is not null)
)`;

const querySpotsWithoutModel = preparePageQuery((db, { viewerId }: QueryParameters<{ viewerId: string }>, bounds) =>
  selectSpotSummaries(db, viewerId, 'featured')
    .where('spot.modelName', 'is', null)
    .where('spot.ownerId', '!=', viewerId)
    .where((eb) => eb.not(HAS_PROPOSED_MODEL))
    .where(bounds.buildCursorFilter('spot.createdAt', 'spot.id'))
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .limit(bounds.rowLimit),
);

/** Lists other users' featured spots that have no model and no open correction that proposes one. */
export async function listSpotsWithoutModel(db: Database, viewer: Viewer, cursor?: string): Promise<Page<SpotSummary>> {
  return buildSpotSummaryPage(viewer, await querySpotsWithoutModel(db, { viewerId: viewer.viewerId }, { cursor }));
}
