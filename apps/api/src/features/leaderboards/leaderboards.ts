import { sql, type InferResult, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import type { ApiDependencies } from '../../dependencies';
import { getCalendarWeek } from '../../services/calendarDays';
import { buildUserSummary, USER_SUMMARY_COLUMNS } from '../../services/users/userSummary';
import type { Viewer } from '../../services/viewer';
import { buildActiveAccountFilter, buildNoBlockFilter } from '../../services/visibility';
import type { Leaderboard, LeaderboardEntry, LeaderboardQuery } from './leaderboardSchemas';

const ENTRY_LIMIT = 50;
/** Counting costs time for each user, so a lower rank comes from `hpDistribution`. */
const EXACT_COUNT_LIMIT = 1000;

interface Ranking extends LeaderboardQuery {
  viewerId: string;
  viewerCountry: string | null;
  /** In the period. */
  viewerHp: number;
  weekStartDate: string;
}

function getHpColumn({ period }: Ranking) {
  return period === 'week' ? ('user.weeklyHp' as const) : ('user.hp' as const);
}

/** Selects the accounts above `minHp` that the viewer may see. Public and followed ones are queried apart, each by its index. */
function selectActiveUsers(db: Database, ranking: Ranking, minHp: number) {
  const { viewerId, viewerCountry, weekStartDate, period, scope } = ranking;
  let users = db
    .selectFrom('user')
    .where(getHpColumn(ranking), '>', minHp)
    .where(buildActiveAccountFilter())
    .where(buildNoBlockFilter(viewerId, sql.ref<string>('user.id')));
  if (period === 'week') users = users.where('user.hpWeekStartDate', '=', weekStartDate);
  if (scope === 'country') users = users.where('user.country', '=', viewerCountry);
  return users;
}

type UserQuery = ReturnType<typeof selectActiveUsers>;

function selectPublicUsers(db: Database, ranking: Ranking, minHp: number): UserQuery {
  return selectActiveUsers(db, ranking, minHp).where(sql<SqlBool>`not "isPrivate"`);
}

/** Selects the viewer and their followees. Outside the `friends` scope, it leaves the public ones to `selectPublicUsers`. */
function selectFollowedUsers(db: Database, ranking: Ranking): UserQuery {
  const { viewerId, scope } = ranking;
  const users = selectActiveUsers(db, ranking, 0).where(sql<SqlBool>`"user".id = any(array(
    select "followeeId" from follow where "followerId" = ${viewerId} and status = 'active'
  ) || ${viewerId}::uuid)`);
  return scope === 'friends' ? users : users.where('user.isPrivate', '=', sql.lit(true));
}

function selectTopUsers(users: UserQuery, ranking: Ranking) {
  const hpColumn = getHpColumn(ranking);
  return users
    .select([...USER_SUMMARY_COLUMNS, 'user.country', sql.ref<number>(hpColumn).as('periodHp')])
    .orderBy(hpColumn, 'desc')
    .orderBy('user.id')
    .limit(sql.lit(ENTRY_LIMIT));
}

type RankedUserRow = InferResult<ReturnType<typeof selectTopUsers>>[number];

/** One of the two sets of users in a ranking: the followed ones or the public ones. */
interface UserSet {
  topUsers: RankedUserRow[];
  userCountAboveViewer: number;
}

/** Ranks and counts in one statement, because each followee costs a lookup. */
async function fetchFollowedUserSet(db: Database, ranking: Ranking): Promise<UserSet> {
  const userCount = sql<number>`count(*) filter (where ${sql.ref(getHpColumn(ranking))} > ${ranking.viewerHp}) over ()`;
  const topUsers = await selectTopUsers(selectFollowedUsers(db, ranking), ranking)
    .select(userCount.as('userCountAboveViewer'))
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  return { topUsers, userCountAboveViewer: topUsers[0]?.userCountAboveViewer ?? 0 };
}

/** Reads the number of public accounts above the viewer at the last refresh of `hpDistribution`. */
async function estimateUserCount(db: Database, ranking: Ranking): Promise<number> {
  const row = await db
    .selectFrom('hpDistribution')
    .select('userCount')
    .where('period', '=', ranking.period === 'week' ? ranking.weekStartDate : 'overall')
    .where('region', '=', ranking.scope === 'country' ? ranking.viewerCountry : 'world')
    .where('hp', '>', ranking.viewerHp)
    .orderBy('hp')
    .limit(1)
    .executeTakeFirst();
  return row?.userCount ?? 0;
}

async function countPublicUsersAboveViewer(db: Database, ranking: Ranking): Promise<number> {
  const users = selectPublicUsers(db, ranking, ranking.viewerHp).select('user.id').limit(EXACT_COUNT_LIMIT);
  const { userCount } = await db
    .selectFrom(users.as('counted'))
    .select((eb) => eb.fn.countAll<number>().as('userCount'))
    .executeTakeFirstOrThrow();
  return userCount < EXACT_COUNT_LIMIT ? userCount : Math.max(userCount, await estimateUserCount(db, ranking));
}

/** The statements are planned for each request, because the best index depends on the size of the country. */
async function fetchPublicUserSet(db: Database, ranking: Ranking): Promise<UserSet> {
  if (ranking.scope === 'friends') return { topUsers: [], userCountAboveViewer: 0 };
  const [topUsers, userCountAboveViewer] = await Promise.all([
    selectTopUsers(selectPublicUsers(db, ranking, 0), ranking).execute(),
    ranking.viewerHp > 0 ? countPublicUsersAboveViewer(db, ranking) : 0,
  ]);
  return { topUsers, userCountAboveViewer };
}

function buildEntries(publicUrl: string, users: RankedUserRow[]): LeaderboardEntry[] {
  const rows = [...users].sort((first, second) => second.periodHp - first.periodHp).slice(0, ENTRY_LIMIT);
  return rows.map((row) => ({
    rank: rows.findIndex(({ periodHp }) => periodHp === row.periodHp) + 1,
    hp: row.periodHp,
    country: row.country,
    user: buildUserSummary(publicUrl, row),
  }));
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
    .modifyEnd(PREPARED_STATEMENT)
    .executeTakeFirstOrThrow();
  const weeklyHp = viewer.hpWeekStartDate === week.startDate ? viewer.weeklyHp : 0;
  const viewerHp = query.period === 'week' ? weeklyHp : viewer.hp;

  const ranking = { ...query, viewerId, viewerHp, viewerCountry: viewer.country, weekStartDate: week.startDate };
  const [followedSet, publicSet] = await Promise.all([
    fetchFollowedUserSet(db, ranking),
    fetchPublicUserSet(db, ranking),
  ]);
  return {
    items: buildEntries(publicUrl, [...followedSet.topUsers, ...publicSet.topUsers]),
    viewerRank: viewerHp > 0 ? followedSet.userCountAboveViewer + publicSet.userCountAboveViewer + 1 : null,
    viewerHp,
    weekEndsAt: week.endTime.toISOString(),
  };
}
