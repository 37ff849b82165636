import { sql, type InferResult, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database';
import type { ReportSnapshot } from '../../database/tables/socialTables';
import { buildPage, buildTimeCursorFilter, PAGE_QUERY_LIMIT, type Page } from '../../http/pagination';
import type { Viewer } from '../../services/viewer';
import type { ReportedContent, ReportGroup } from './moderationSchemas';
import { buildReportedAvatarUrl, buildReportedPhotoUrl } from './reportedMedia';

const MAX_VERSION_COUNT = 5;
const MAX_NOTE_COUNT = 10;

/** Matches the `member` rows that are open reports of the target of the query's `report` row. */
const IS_GROUP_MEMBER = sql<SqlBool>`member.status = 'open'
  and member."targetId" = report."targetId" and member."targetType" = report."targetType"`;

const TARGET_STATE = sql<ReportGroup['targetState']>`coalesce(
  case report."targetType"
    when 'spot' then (
      select case when "removedAt" is null then 'present' else 'removed' end from spot where id = report."targetId"
    )
    when 'comment' then (
      select case when "removedAt" is null then 'present' else 'removed' end from comment where id = report."targetId"
    )
    else 'present'
  end,
  'deleted'
)`;

/** Selects the oldest open report of each target. Reports about `moderatorId` are left to other moderators. */
function selectOldestReports(db: Database, moderatorId: string) {
  const isOldest = sql<SqlBool>`not exists (
    select from report member
    where ${IS_GROUP_MEMBER} and (member."createdAt", member.id) < (report."createdAt", report.id)
  )`;
  return db
    .selectFrom('report')
    .innerJoin('user as author', 'author.id', 'report.targetUserId')
    .where('report.status', '=', sql.lit('open' as const))
    .where('author.id', '!=', moderatorId)
    .where('author.deletedAt', 'is', null)
    .where(isOldest);
}

function selectReportGroups(db: Database, moderatorId: string) {
  const members = db.selectFrom('report as member').where(IS_GROUP_MEMBER);
  const versions = members
    .select('member.snapshot')
    .groupBy('member.snapshot')
    .orderBy(sql`max(member."createdAt")`, 'desc')
    .limit(MAX_VERSION_COUNT);
  const reasonCounts = members
    .select(['member.reason', sql<number>`count(*)`.as('reportCount')])
    .groupBy('member.reason')
    .orderBy('reportCount', 'desc')
    .orderBy('member.reason');
  const notes = members
    .select([sql<string>`member.text`.as('text'), sql<boolean>`member."reporterId" is not null`.as('hasAccount')])
    .where('member.text', 'is not', null)
    .orderBy('member.createdAt', 'desc')
    .limit(MAX_NOTE_COUNT);

  return selectOldestReports(db, moderatorId).select([
    'report.id',
    'report.targetType',
    'report.targetId',
    'report.targetUserId',
    'report.createdAt',
    'author.handle',
    'author.avatarKey',
    'author.suspendedAt',
    TARGET_STATE.as('targetState'),
    sql<string[]>`array(select "renditionKey" from photo where "spotId" = report."targetId")`.as('renditionKeys'),
    jsonArrayFrom(versions).$castTo<{ snapshot: ReportSnapshot }[]>().as('versions'),
    jsonArrayFrom(reasonCounts).as('reasonCounts'),
    jsonArrayFrom(notes).as('notes'),
  ]);
}

type ReportGroupRow = InferResult<ReturnType<typeof selectReportGroups>>[number];

/** An image has a URL only while its file is the current one; the response schema drops the other properties. */
function buildContent(publicUrl: string, row: ReportGroupRow, snapshot: ReportSnapshot): ReportedContent {
  if (snapshot.type === 'comment') return snapshot;
  if (snapshot.type === 'user') {
    const { avatarKey } = snapshot;
    const isCurrent = avatarKey !== null && avatarKey === row.avatarKey;
    return { ...snapshot, avatarUrl: isCurrent ? buildReportedAvatarUrl(publicUrl, row.targetId, avatarKey) : null };
  }
  const photos = snapshot.photos.map((photo) => {
    const isCurrent = row.renditionKeys.includes(photo.renditionKey);
    const url = isCurrent ? buildReportedPhotoUrl(publicUrl, { ...photo, spotId: row.targetId }, 'full') : null;
    return { id: photo.photoId, url, thumbHash: photo.thumbHash };
  });
  return { ...snapshot, photos };
}

function buildReportGroup(publicUrl: string, row: ReportGroupRow): ReportGroup {
  return {
    id: row.id,
    targetType: row.targetType,
    targetId: row.targetId,
    targetState: row.targetState,
    author: { id: row.targetUserId, handle: row.handle ?? '', isSuspended: row.suspendedAt !== null },
    versions: row.versions.map(({ snapshot }) => buildContent(publicUrl, row, snapshot)),
    reasonCounts: row.reasonCounts,
    notes: row.notes,
    firstReportedAt: row.createdAt.toISOString(),
  };
}

/** Lists the targets that have open reports, the longest waiting first. */
export async function listReportGroups(db: Database, moderator: Viewer, cursor?: string): Promise<Page<ReportGroup>> {
  const rows = await selectReportGroups(db, moderator.viewerId)
    .where(buildTimeCursorFilter(cursor, 'report.createdAt', 'report.id', 'asc'))
    .orderBy('report.createdAt')
    .orderBy('report.id')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => buildReportGroup(moderator.publicUrl, row),
  );
}

export function countReportGroups(db: Database, moderatorId: string): Promise<{ openCount: number }> {
  return selectOldestReports(db, moderatorId)
    .select((eb) => eb.fn.countAll<number>().as('openCount'))
    .executeTakeFirstOrThrow();
}
