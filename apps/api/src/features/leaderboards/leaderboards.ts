import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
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
function selectFollowedUsers(db: Database, ranking: Ranking, minHp: number): UserQuery {
  const { viewerId, scope } = ranking;
  const users = selectActiveUsers(db, ranking, minHp).where(sql<SqlBool>`"user".id = any(array(
    select "followeeId" from follow where "followerId" = ${viewerId} and status = 'active'
  ) || ${viewerId}::uuid)`);
  return scope === 'friends' ? users : users.where('user.isPrivate', '=', true);
}

async function listTopEntries(db: Database, publicUrl: string, ranking: Ranking): Promise<LeaderboardEntry[]> {
  const hpColumn = getHpColumn(ranking);
  const groups = [selectFollowedUsers(db, ranking, 0)];
  if (ranking.scope !== 'friends') groups.push(selectPublicUsers(db, ranking, 0));
  const groupQueries = groups.map((group) =>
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

/** Reads the number of public accounts above `hp` at the last refresh of `hpDistribution`. */
async function estimateUserCount(db: Database, ranking: Ranking, hp: number): Promise<number> {
  const row = await db
    .selectFrom('hpDistribution')
    .select('userCount')
    .where('period', '=', ranking.period === 'week' ? ranking.weekStartDate : 'overall')
    .where('region', '=', ranking.scope === 'country' ? ranking.viewerCountry : 'world')
    .where('hp', '>', hp)
    .orderBy('hp')
    .limit(1)
    .executeTakeFirst();
  return row?.userCount ?? 0;
}

async function countUsers(db: Database, users: UserQuery): Promise<number> {
  const { userCount } = await db
    .selectFrom(users.select('user.id').as('counted'))
    .select((eb) => eb.fn.countAll<number>().as('userCount'))
    .executeTakeFirstOrThrow();
  return userCount;
}

async function countPublicUsersAbove(db: Database, ranking: Ranking, hp: number): Promise<number> {
  if (ranking.scope === 'friends') return 0;
  const userCount = await countUsers(db, selectPublicUsers(db, ranking, hp).limit(EXACT_COUNT_LIMIT));
  return userCount < EXACT_COUNT_LIMIT ? userCount : Math.max(userCount, await estimateUserCount(db, ranking, hp));
}

async function findRank(db: Database, ranking: Ranking, hp: number): Promise<number | null> {
  if (hp === 0) return null;
  const [publicUserCount, followedUserCount] = await Promise.all([
    countPublicUsersAbove(db, ranking, hp),
    countUsers(db, selectFollowedUsers(db, ranking, hp)),
  ]);
  return publicUserCount + followedUserCount + 1;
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
