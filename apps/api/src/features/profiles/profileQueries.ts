import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database';
import { prepareQuery } from '../../database/preparedQuery';
import { selectCardCollection, selectCardCount } from '../../services/cards/cardCollection';
import { selectSpotSummaries } from '../../services/spots/spotSummaries';
import { buildFollowStatus } from '../../services/users/followStatus';
import { selectListedUsers } from '../../services/users/listedUsers';
import {
  buildUserVisibilityFilter,
  selectVisibleSpots,
  type UserIdOperand,
  type UserQueryParameters,
} from '../../services/visibility';

const RECENT_SPOT_COUNT = 6;
const TOP_CARD_COUNT = 6;

function selectFollowCount(
  db: Database,
  viewerId: UserIdOperand,
  countedColumn: 'follow.followerId' | 'follow.followeeId',
) {
  return db
    .selectFrom('follow')
    .innerJoin('user', 'user.id', countedColumn)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('follow.status', '=', sql.lit('active' as const))
    .where(buildUserVisibilityFilter(viewerId));
}

function selectCounts(db: Database, { viewerId, userId }: UserQueryParameters) {
  const followerCount = selectFollowCount(db, viewerId, 'follow.followerId').where('follow.followeeId', '=', userId);
  const followingCount = selectFollowCount(db, viewerId, 'follow.followeeId').where('follow.followerId', '=', userId);
  return selectVisibleSpots(db, viewerId)
    .where('spot.ownerId', '=', userId)
    .select((eb) => [
      eb.fn.countAll<number>().as('spotCount'),
      eb.fn.count<number>('spot.brandId').distinct().as('brandCount'),
      selectCardCount(db, viewerId, userId).as('cardCount'),
      followerCount.$asScalar().as('followerCount'),
      followingCount.$asScalar().as('followingCount'),
    ]);
}

/** The row has `counts` also for a private account, whose details the caller must withhold. */
export const queryProfile = prepareQuery((db, { viewerId, userId }: UserQueryParameters) =>
  selectListedUsers(db, viewerId)
    .select([
      'user.country',
      buildFollowStatus(userId, viewerId).as('followerStatus'),
      jsonObjectFrom(selectCounts(db, { viewerId, userId })).$notNull().as('counts'),
    ])
    .where('user.id', '=', userId),
);

export const queryRecentSpots = prepareQuery((db, { viewerId, userId }: UserQueryParameters) =>
  selectSpotSummaries(db, viewerId)
    .where('spot.ownerId', '=', userId)
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .limit(sql.lit(RECENT_SPOT_COUNT)),
);

export const queryTopCards = prepareQuery((db, { viewerId, userId }: UserQueryParameters) =>
  selectCardCollection(db, viewerId, userId).limit(sql.lit(TOP_CARD_COUNT)),
);
