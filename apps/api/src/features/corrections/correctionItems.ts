import {
  CORRECTION_FIELDS,
  CORRECTION_STATUSES,
  evaluateVotes,
  formatCorrectionValue,
} from '@carspotting/domain/corrections';
import type { InferResult } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import { NotFoundError } from '../../http/errors';
import { timestampSchema } from '../../http/schemas';
import { buildProposerVisibilityFilter } from '../../services/corrections/correctionCredits';
import { spotSummarySchema } from '../../services/spots/spotSchemas';
import { buildSpotSummary, selectSpotSummaries } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import type { UserIdOperand } from '../../services/visibility';

export const correctionSchema = z
  .object({
    id: z.string(),
    spotId: z.string(),
    spot: spotSummarySchema,
    proposerId: z.string(),
    proposerHandle: z.string(),
    field: z.enum(CORRECTION_FIELDS),
    oldValue: z.string().nullable(),
    newValue: z.string(),
    oldValueLabel: z.string().nullable().describe('As users read it. A brand comes with its model.'),
    newValueLabel: z.string(),
    reason: z.string().nullable(),
    status: z.enum(CORRECTION_STATUSES),
    isAwaitingModerator: z.boolean(),
    yesVoteCount: z.int(),
    noVoteCount: z.int(),
    viewerVote: z.boolean().nullable(),
    createdAt: timestampSchema,
    closedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Correction' });
export type Correction = z.infer<typeof correctionSchema>;

/** Starts every query that reads corrections: those of featured spots, by proposers whom `viewerId` may see. */
export function selectCorrections(db: Database, viewerId: UserIdOperand) {
  return selectSpotSummaries(db, viewerId, 'featured')
    .innerJoin('correction', 'correction.spotId', 'spot.id')
    .innerJoin('user as proposer', 'proposer.id', 'correction.proposerId')
    .where(buildProposerVisibilityFilter(viewerId))
    .select((eb) => [
      'correction.id as correctionId',
      'correction.proposerId',
      'proposer.handle as proposerHandle',
      'correction.field',
      'correction.oldValue',
      'correction.newValue',
      'correction.oldModelName',
      'correction.newModelName',
      'correction.reason',
      'correction.status',
      'correction.yesVoteCount',
      'correction.noVoteCount',
      'correction.createdAt as proposedAt',
      'correction.closedAt',
      eb
        .selectFrom('correctionVote')
        .select('value')
        .whereRef('correctionVote.correctionId', '=', 'correction.id')
        .where('correctionVote.userId', '=', viewerId)
        .as('viewerVote'),
    ]);
}

export type CorrectionQuery = ReturnType<typeof selectCorrections>;
export type CorrectionRow = InferResult<CorrectionQuery>[number];

export function buildCorrection(viewer: Viewer, row: CorrectionRow): Correction {
  const { field, oldValue, newValue } = row;
  return {
    id: row.correctionId,
    spotId: row.id,
    spot: buildSpotSummary(viewer, row),
    proposerId: row.proposerId,
    proposerHandle: row.proposerHandle ?? '',
    field,
    oldValue,
    newValue,
    oldValueLabel: oldValue === null ? null : formatCorrectionValue(field, oldValue, row.oldModelName),
    newValueLabel: formatCorrectionValue(field, newValue, row.newModelName),
    reason: row.reason,
    status: row.status,
    isAwaitingModerator: row.status === 'open' && evaluateVotes(row) === 'supported',
    yesVoteCount: row.yesVoteCount,
    noVoteCount: row.noVoteCount,
    viewerVote: row.viewerVote,
    createdAt: row.proposedAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  };
}

export function createCorrectionNotFoundError(correctionId: string): NotFoundError {
  return new NotFoundError(`No correction with correctionId=${correctionId}`);
}

/** Throws the same 404 for a missing and for an invisible correction. */
export async function getCorrection(db: Database, viewer: Viewer, correctionId: string): Promise<Correction> {
  const row = await selectCorrections(db, viewer.viewerId)
    .where('correction.id', '=', correctionId)
    .modifyEnd(PREPARED_STATEMENT)
    .executeTakeFirst();
  if (!row) throw createCorrectionNotFoundError(correctionId);
  return buildCorrection(viewer, row);
}
