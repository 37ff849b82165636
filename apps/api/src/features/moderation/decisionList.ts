import { sql, type InferResult } from 'kysely';
import type { Database } from '../../database/database';
import type { ReportSnapshot } from '../../database/tables/socialTables';
import { buildPage, buildTimeCursorFilter, PAGE_QUERY_LIMIT, type Page } from '../../http/pagination';
import { buildNotificationLabels, type StoredCorrection } from '../../services/corrections/correctionClosing';
import type { Viewer } from '../../services/viewer';
import type { LoggedDecision } from './moderationSchemas';
import { buildReportedPhotoUrl } from './reportedMedia';

const TARGET_ID = sql<string | null>`case decision."targetType"
  when 'spot' then decision."spotId"
  when 'comment' then decision."commentId"
  when 'user' then decision."targetUserId"
  when 'correction' then decision."correctionId"
end`;

/** A removal or suspension stores its decision's time, which tells it from an earlier one that was lifted. */
const IS_IN_FORCE = sql<boolean>`coalesce(
  decision."createdAt" = case decision.action
    when 'suspendUser' then target."suspendedAt"
    when 'removeContent' then coalesce(
      (select "removedAt" from spot where id = decision."spotId"),
      (select "removedAt" from comment where id = decision."commentId")
    )
  end,
  false
)`;

/** The content as it was last reported before the decision. Its current state may be private. */
const SNAPSHOT = sql<ReportSnapshot | null>`(
  select snapshot from report
  where report."targetId" = ${TARGET_ID} and report."createdAt" <= decision."createdAt"
  order by report."createdAt" desc limit 1
)`;

const CORRECTION = sql<StoredCorrection | null>`(
  select to_jsonb(correction) from correction where id = decision."correctionId"
)`;

function selectDecisions(db: Database) {
  return db
    .selectFrom('moderationDecision as decision')
    .leftJoin('user as moderator', (join) =>
      join.onRef('moderator.id', '=', 'decision.moderatorId').on('moderator.deletedAt', 'is', null),
    )
    .leftJoin('user as target', (join) =>
      join.onRef('target.id', '=', 'decision.targetUserId').on('target.deletedAt', 'is', null),
    )
    .select([
      'decision.id',
      'decision.action',
      'decision.targetType',
      'decision.targetUserId',
      'decision.reason',
      'decision.createdAt',
      'moderator.handle as moderatorHandle',
      'target.handle as targetHandle',
      TARGET_ID.as('targetId'),
      IS_IN_FORCE.as('isInForce'),
      SNAPSHOT.as('snapshot'),
      CORRECTION.as('correction'),
      sql<string[]>`array(select "renditionKey" from photo where "spotId" = decision."spotId")`.as('renditionKeys'),
    ]);
}

type DecisionRow = InferResult<ReturnType<typeof selectDecisions>>[number];

function buildSummary({ snapshot, correction }: DecisionRow): string | null {
  if (correction) {
    const { fieldLabel, valueLabel } = buildNotificationLabels(correction);
    return `${valueLabel} (${fieldLabel})`;
  }
  if (snapshot?.type === 'spot') return [snapshot.brandName, snapshot.modelName].filter(Boolean).join(' ');
  return snapshot?.type === 'comment' ? snapshot.text : null;
}

function buildThumbnailUrl(publicUrl: string, { snapshot, targetId, isInForce, renditionKeys }: DecisionRow) {
  if (!isInForce || !targetId || snapshot?.type !== 'spot') return null;
  const photo = snapshot.photos.find(({ renditionKey }) => renditionKeys.includes(renditionKey));
  return photo ? buildReportedPhotoUrl(publicUrl, { ...photo, spotId: targetId }, 'thumbnail') : null;
}

function buildLoggedDecision({ viewerId, publicUrl }: Viewer, row: DecisionRow): LoggedDecision {
  return {
    id: row.id,
    action: row.action,
    targetType: row.targetType,
    targetId: row.targetId,
    moderatorHandle: row.moderatorHandle,
    targetHandle: row.targetHandle,
    summary: buildSummary(row),
    thumbnailUrl: buildThumbnailUrl(publicUrl, row),
    reason: row.reason,
    canUndo: row.isInForce && row.targetUserId !== viewerId,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Lists the log, newest first. The `inForce` filter keeps the removals and suspensions that have not been lifted. */
export async function listDecisions(
  db: Database,
  moderator: Viewer,
  { filter, cursor }: { filter: 'all' | 'inForce'; cursor?: string },
): Promise<Page<LoggedDecision>> {
  const rows = await selectDecisions(db)
    .$if(filter === 'inForce', (query) => query.where(IS_IN_FORCE))
    .where(buildTimeCursorFilter(cursor, 'decision.createdAt', 'decision.id'))
    .orderBy('decision.createdAt', 'desc')
    .orderBy('decision.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => buildLoggedDecision(moderator, row),
  );
}
