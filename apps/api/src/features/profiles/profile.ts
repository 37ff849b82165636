import { calculateLevel } from '@carspotting/domain/hp';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import { countCards, fetchCardPage } from '../../services/cards/cardCollection';
import { cardSummarySchema } from '../../services/cards/cardSchemas';
import { spotSummarySchema, type SpotSummary } from '../../services/spots/spotSchemas';
import { buildSpotSummary, selectSpotSummaries } from '../../services/spots/spotSummaries';
import { buildFollowStatus, followStatusSchema } from '../../services/users/followStatus';
import {
  buildListedUser,
  canSeeAccountDetails,
  listedUserSchema,
  selectListedUsers,
} from '../../services/users/listedUsers';
import type { Viewer } from '../../services/viewer';
import { buildUserVisibilityFilter, createUserNotFoundError, selectVisibleSpots } from '../../services/visibility';

const RECENT_SPOT_COUNT = 6;
const TOP_CARD_COUNT = 6;

const profileDetailsSchema = z
  .object({
    country: z.string().nullable(),
    level: z.int(),
    hp: z.int(),
    spotCount: z.int(),
    brandCount: z.int(),
    cardCount: z.int(),
    followerCount: z.int(),
    followingCount: z.int(),
    recentSpots: z.array(spotSummarySchema),
    topCards: z.array(cardSummarySchema).describe('The start of the card collection.'),
  })
  .meta({ id: 'ProfileDetails', description: 'Each count includes only what the viewer may see.' });

export const profileSchema = listedUserSchema
  .omit({ level: true })
  .extend({
    followerStatus: followStatusSchema.describe('This user’s follow of the viewer.'),
    details: profileDetailsSchema.nullable().describe('Null for a private account that the viewer does not follow.'),
  })
  .meta({ id: 'Profile' });
type Profile = z.infer<typeof profileSchema>;

function selectFollowCount(db: Database, viewerId: string, countedColumn: 'follow.followerId' | 'follow.followeeId') {
  return db
    .selectFrom('follow')
    .innerJoin('user', 'user.id', countedColumn)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('follow.status', '=', 'active')
    .where(buildUserVisibilityFilter(viewerId));
}

function selectCounts(db: Database, viewerId: string, userId: string) {
  const followerCount = selectFollowCount(db, viewerId, 'follow.followerId').where('follow.followeeId', '=', userId);
  const followingCount = selectFollowCount(db, viewerId, 'follow.followeeId').where('follow.followerId', '=', userId);
  return selectVisibleSpots(db, viewerId)
    .where('spot.ownerId', '=', userId)
    .select((eb) => [
      eb.fn.countAll<number>().as('spotCount'),
      eb.fn.count<number>('spot.brandId').distinct().as('brandCount'),
      followerCount.$asScalar().as('followerCount'),
      followingCount.$asScalar().as('followingCount'),
    ]);
}

async function listRecentSpots(db: Database, viewer: Viewer, userId: string): Promise<SpotSummary[]> {
  const rows = await selectSpotSummaries(db, viewer.viewerId)
    .where('spot.ownerId', '=', userId)
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .limit(sql.lit(RECENT_SPOT_COUNT))
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  return rows.map((row) => buildSpotSummary(viewer, row));
}

/** Throws the same 404 for a missing and for an invisible user. */
export async function getProfile(db: Database, viewer: Viewer, userId: string): Promise<Profile> {
  const { viewerId, publicUrl } = viewer;
  const user = await selectListedUsers(db, viewerId)
    .select(['user.country', buildFollowStatus(userId, viewerId).as('followerStatus')])
    .where('user.id', '=', userId)
    .modifyEnd(PREPARED_STATEMENT)
    .executeTakeFirst();
  if (!user) throw createUserNotFoundError(userId);

  const { id, handle, avatarUrl, isPrivate, followStatus } = buildListedUser(publicUrl, user);
  const header = { id, handle, avatarUrl, isPrivate, followStatus, followerStatus: user.followerStatus };
  if (!canSeeAccountDetails(viewerId, user)) return { ...header, details: null };

  const counts = await selectCounts(db, viewerId, userId).modifyEnd(PREPARED_STATEMENT).executeTakeFirstOrThrow();
  const recentSpots = await listRecentSpots(db, viewer, userId);
  const cardCount = await countCards(db, viewerId, userId);
  const topCards = cardCount > 0 ? (await fetchCardPage(db, viewer, userId, { pageSize: TOP_CARD_COUNT })).items : [];
  const { country, hp } = user;
  return {
    ...header,
    details: { country, hp, level: calculateLevel(hp), ...counts, cardCount, recentSpots, topCards },
  };
}
