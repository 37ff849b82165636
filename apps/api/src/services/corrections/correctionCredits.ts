import { CORRECTION_FIELDS } from '@carspotting/domain/corrections';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { buildNoBlockFilter, buildUserVisibilityFilter, type UserIdOperand } from '../visibility';

export const correctionCreditSchema = z
  .object({ field: z.enum(CORRECTION_FIELDS), proposerId: z.string(), proposerHandle: z.string() })
  .meta({ id: 'CorrectionCredit' });

/** Matches while `viewerId` may see the query's `proposer`, and no block is between them and the `spot`'s owner. */
export function buildProposerVisibilityFilter(viewerId: UserIdOperand) {
  return sql<boolean>`${buildUserVisibilityFilter(viewerId, 'proposer')}
    and ${buildNoBlockFilter(sql.ref<string>('proposer.id'), sql.ref<string>('spot.ownerId'))}`;
}

/** Selects who corrected the current values of the query's `spot`, oldest correction first. */
export function buildCorrectionCredits(db: Database, viewerId: UserIdOperand) {
  return jsonArrayFrom(
    db
      .selectFrom('correction')
      .innerJoin('user as proposer', 'proposer.id', 'correction.proposerId')
      .select((eb) => [
        'correction.field',
        'correction.proposerId',
        eb.ref('proposer.handle').$notNull().as('proposerHandle'),
      ])
      .where('correction.spotId', '=', sql.ref<string>('spot.id'))
      .where('correction.isCredited', '=', sql.lit(true))
      .where(buildProposerVisibilityFilter(viewerId))
      .orderBy('correction.closedAt'),
  );
}
