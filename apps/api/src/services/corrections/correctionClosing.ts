import { CORRECTION_FIELD_LABELS, formatCorrectionValue } from '@carspotting/domain/corrections';
import type { CorrectionOutcome } from '@carspotting/domain/notifications/notificationTypes';
import type { ExpressionOrFactory, Selectable, SqlBool } from 'kysely';
import type { DatabaseTransaction } from '../../database/database';
import type { DatabaseSchema } from '../../database/schema';
import type { CorrectionTable } from '../../database/tables/correctionTables';
import { notifyUser } from '../notifications/notifyUser';

export type StoredCorrection = Selectable<CorrectionTable>;

/** Builds the words with which a notification names `correction`. */
export function buildNotificationLabels({ field, newValue, newModelName }: StoredCorrection): {
  fieldLabel: string;
  valueLabel: string;
} {
  return {
    fieldLabel: CORRECTION_FIELD_LABELS[field].toLowerCase(),
    valueLabel: formatCorrectionValue(field, newValue, newModelName),
  };
}

/** Closes the open corrections that match `filter` and notifies their proposers. Resolves to their number. */
export async function closeCorrections(
  transaction: DatabaseTransaction,
  filter: ExpressionOrFactory<DatabaseSchema, 'correction', SqlBool>,
  { outcome, reviewedBy = null }: { outcome: CorrectionOutcome; reviewedBy?: string | null },
  now: Date,
): Promise<number> {
  const corrections = await transaction
    .updateTable('correction')
    .set({ status: outcome, reviewedBy, closedAt: now })
    .where('status', '=', 'open')
    .where(filter)
    .returningAll()
    .execute();
  for (const correction of corrections) {
    const event = { type: 'correctionClosed', outcome, ...buildNotificationLabels(correction) } as const;
    await notifyUser(transaction, correction.proposerId, { event, spotId: correction.spotId }, now);
  }
  return corrections.length;
}
