import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import { getCalendarWeek } from '../../services/calendarDays';
import { buildUserSummary, USER_SUMMARY_COLUMNS } from '../../services/users/userSummary';
import type { Viewer } from '../../services/viewer';
import { buildActiveAccountFilter, buildNoBlockFilter } from '../../services/visibility';
import type { Leaderboard, LeaderboardEntry, LeaderboardQuery } from './leaderboardSchemas';

const ENTRY_LIMIT = 50;

interface Ranking extends LeaderboardQuery {
  viewerId: string;
  viewerCountry: string | null;
  weekStartDate: string;
}

function getHpColumn({ period }: Ranking) {
  return period === 'week' ? ('user.weeklyHp' as const) : ('user.hp' as const);
}

/** Selects the ranked users above `minHp` as disjoint groups, so that each group has an index of its own. */
function selectRankedGroups(db: Database, ranking: Ranking, minHp: number) {
  const { viewerId, viewerCountry, weekStartDate, period, scope } = ranking;
  let users = db
    .selectFrom('user')
    .where(getHpColumn(ranking), '>', minHp)
    .where(buildActiveAccountFilter())
    .where(buildNoBlockFilter(viewerId, sql.ref<string>('user.id')));
  if (period === 'week') users = users.where('user.hpWeekStartDate', '=', weekStartDate);
  if (scope === 'country') users = users.where('user.country', '=', viewerCountry);

  const viewerAndFollowees = users.where(sql<SqlBool>`"user".id = any(array(
    select "followeeId" from follow where "followerId" = ${viewerId} and status = 'active'
  ) || ${viewerId}::uuid)`);
  if (scope === 'friends') return [viewerAndFollowees];
  return [users.where(sql<SqlBool>`not "isPrivate"`), viewerAndFollowees.where('user.isPrivate', '=', true)];
}

async function listTopEntries(db: Database, publicUrl: string, ranking: Ranking): Promise<LeaderboardEntry[]> {
  const hpColumn = getHpColumn(ranking);
  const groupQueries = selectRankedGroups(db, ranking, 0).map((group) =>
    group
      .select([...USER_SUMMARY_COLUMNS, 'user.country', sql.ref<number>(hpColumn).as('periodHp')])
      .orderBy(hpColumn, 'desc')
      .orderBy('user.id')
      .limit(ENTRY_LIMIT)
      .execute(),
  );
  const rows = (await Promise.all(groupQueries)).flat().sort((first, second) => second.periodHp - first.periodHp);
  return rows.slice(0, ENTRY_LIMIT).map((row) => ({
    rank: rows.findIndex(({ periodHp }) => periodHp === row.periodHp) + 1,
    hp: row.periodHp,
    country: row.country,
    user: buildUserSummary(publicUrl, row),
  }));
}

async function findRank(db: Database, ranking: Ranking, hp: number): Promise<number | null> {
  if (hp === 0) return null;
  const countQueries = selectRankedGroups(db, ranking, hp).map((group) =>
    group.select((eb) => eb.fn.countAll<number>().as('userCount')).executeTakeFirstOrThrow(),
  );
  return (await Promise.all(countQueries)).reduce((rank, { userCount }) => rank + userCount, 1);
}

/** Ranks the users whose HP `viewer` may see. */
export async function getLeaderboard(
  dependencies: ApiDependencies,
  { viewerId, publicUrl }: Viewer,
  query: LeaderboardQuery,
): Promise<Leaderboard> {
  const { db } = dependencies;
  const week = getCalendarWeek(dependencies);
  const viewer = await db
    .selectFrom('user')
    .select(['country', 'hp', 'weeklyHp', 'hpWeekStartDate'])
    .where('id', '=', viewerId)
    .executeTakeFirstOrThrow();
  const weeklyHp = viewer.hpWeekStartDate === week.startDate ? viewer.weeklyHp : 0;
  const viewerHp = query.period === 'week' ? weeklyHp : viewer.hp;

  const ranking = { ...query, viewerId, viewerCountry: viewer.country, weekStartDate: week.startDate };
  const [items, viewerRank] = await Promise.all([
    listTopEntries(db, publicUrl, ranking),
    findRank(db, ranking, viewerHp),
  ]);
  return { items, viewerRank, viewerHp, weekEndsAt: week.endTime.toISOString() };
}
