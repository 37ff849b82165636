import type { ReportReason, ReportTargetType } from '@carspotting/domain/reports';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../database/database';
import { InvalidInputError } from '../../http/errors';
import { notifyModerators } from '../notifications/notifyUser';
import { ANONYMOUS_VIEWER_ID } from '../visibility';
import { getReportTarget } from './reportSnapshots';

export interface NewReport {
  /** Null for a reporter without an account. */
  reporterId: string | null;
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  text?: string | null;
}

/**
 * Stores a report with a snapshot of its target and notifies the moderators. A reporter's further report of the same
 * target updates the reason and text of the open one. The caller applies a rate limit.
 */
export async function createReport(transaction: DatabaseTransaction, report: NewReport, now: Date): Promise<void> {
  const { reporterId, targetType, targetId, reason } = report;
  const target = await getReportTarget(transaction, reporterId ?? ANONYMOUS_VIEWER_ID, report);
  if (target.userId === reporterId) throw new InvalidInputError('You can’t report yourself or your own posts.');

  const { isNew } = await transaction
    .insertInto('report')
    .values({
      reporterId,
      targetType,
      targetId,
      targetUserId: target.userId,
      reason,
      text: report.text || null,
      snapshot: JSON.stringify(target.snapshot),
      createdAt: now,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['targetType', 'targetId', 'reporterId'])
        .where('status', '=', sql.lit('open' as const))
        .doUpdateSet({ reason, text: sql`coalesce(excluded.text, report.text)` }),
    )
    // `xmax` is 0 for an inserted row, and not for an updated one.
    .returning(sql<boolean>`xmax = 0`.as('isNew'))
    .executeTakeFirstOrThrow();
  if (isNew) await notifyModerators(transaction, 'reports', now);
}
