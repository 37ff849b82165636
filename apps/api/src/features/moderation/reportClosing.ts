import type { ReportStatus, ReportTargetType } from '@carspotting/domain/reports';
import type { DatabaseTransaction } from '../../database/database';

export interface DecisionTarget {
  targetType: ReportTargetType;
  targetId: string;
}

/** Closes the open reports of a target. Resolves to the reported user's id, or to undefined when none was open. */
export async function closeReports(
  transaction: DatabaseTransaction,
  { targetType, targetId }: DecisionTarget,
  status: Exclude<ReportStatus, 'open'>,
): Promise<string | undefined> {
  const report = await transaction
    .updateTable('report')
    .set({ status })
    .where('targetType', '=', targetType)
    .where('targetId', '=', targetId)
    .where('status', '=', 'open')
    .returning('targetUserId')
    .executeTakeFirst();
  return report?.targetUserId;
}
