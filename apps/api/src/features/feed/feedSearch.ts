import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import type { QueryParameters } from '../../database/preparedQuery';
import { preparePageQuery, type PageBounds } from '../../http/preparedPages';
import type { UserIdOperand } from '../../services/visibility';
import { selectVisibleSpotKeys } from '../../services/visibleSpotKeys';

/** Reading this many consecutive index entries costs less than looking up one followee's newest spot. */
const SCANNED_SPOTS_PER_FOLLOWEE = 10;

/** The condition of the index `spot_shared_created`. It holds for every visible spot of another user. */
const SHARED_CANDIDATE_FILTER = sql<SqlBool>`(not spot.hidden and spot."removedAt" is null)`;

function selectFollowees(db: Database, viewerId: UserIdOperand) {
  return db.selectFrom('follow').where('followerId', '=', viewerId).where('status', '=', sql.lit('active'));
}

function selectNewestSpots(db: Database, viewerId: UserIdOperand, bounds: PageBounds) {
  return selectVisibleSpotKeys(db, viewerId)
    .select(['spot.id', 'spot.ownerId', 'spot.createdAt'])
    .where(bounds.buildCursorFilter('spot.createdAt', 'spot.id'))
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc');
}

/** Filters the newest spots of all users. That fills a page when the viewer follows many active ones. */
function selectByTime(db: Database, viewerId: UserIdOperand, bounds: PageBounds) {
  const followees = selectFollowees(db, viewerId);
  const scanLimit = followees.select(sql<number>`count(*) * ${sql.lit(SCANNED_SPOTS_PER_FOLLOWEE)}`.as('spotCount'));
  const spots = selectNewestSpots(db, viewerId, bounds).where(SHARED_CANDIDATE_FILTER).limit(scanLimit);
  // `is true` makes the planner hash the followees instead of joining them, which would read all of `spots`.
  return db
    .selectFrom(spots.as('candidate'))
    .select('candidate.id')
    .where(sql<SqlBool>`(candidate."ownerId" in ${followees.select('followeeId')}) is true`)
    .orderBy('candidate.createdAt', 'desc')
    .orderBy('candidate.id', 'desc')
    .limit(bounds.rowLimit);
}

/**
 * Only the followees whose newest spot is among the newest can have a spot on the page. So this reads one spot of
 * each followee, and a page of spots of at most a page of followees, however many spots they have.
 */
function selectByFollowee(db: Database, viewerId: UserIdOperand, bounds: PageBounds) {
  const spots = selectNewestSpots(db, viewerId, bounds).where(
    'spot.ownerId',
    '=',
    sql.ref<string>('follow.followeeId'),
  );
  const recentFollowees = selectFollowees(db, viewerId)
    .crossJoinLateral(spots.limit(sql.lit(1)).as('newest'))
    .select('follow.followeeId')
    .orderBy('newest.createdAt', 'desc')
    .orderBy('newest.id', 'desc')
    .limit(bounds.rowLimit);
  return db
    .selectFrom(recentFollowees.as('follow'))
    .crossJoinLateral(spots.limit(bounds.rowLimit).as('candidate'))
    .select('candidate.id')
    .orderBy('candidate.createdAt', 'desc')
    .orderBy('candidate.id', 'desc')
    .limit(bounds.rowLimit);
}

/** Resolves to one row with the ids of a page. The search by followee runs only when that by time finds too few. */
export const queryFeedSpotIds = preparePageQuery((db, { viewerId }: QueryParameters<{ viewerId: string }>, bounds) =>
  db
    .with('recent', () => selectByTime(db, viewerId, bounds))
    .selectNoFrom(
      sql<string[]>`case when (select count(*) from recent) = ${bounds.rowLimit}
        then array(select id from recent)
        else array${selectByFollowee(db, viewerId, bounds)}
      end`.as('spotIds'),
    ),
);
