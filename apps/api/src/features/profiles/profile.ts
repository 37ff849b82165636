import { calculateLevel } from '@carspotting/domain/hp';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { cardSummarySchema } from '../../services/cards/cardSchemas';
import { buildCardSummary } from '../../services/cards/cardSummaries';
import { spotSummarySchema } from '../../services/spots/spotSchemas';
import { buildSpotSummary } from '../../services/spots/spotSummaries';
import { followStatusSchema } from '../../services/users/followStatus';
import { buildListedUser, canSeeAccountDetails, listedUserSchema } from '../../services/users/listedUsers';
import type { Viewer } from '../../services/viewer';
import { createUserNotFoundError } from '../../services/visibility';
import { queryProfile, queryRecentSpots, queryTopCards } from './profileQueries';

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

/** Throws the same 404 for a missing and for an invisible user. */
export async function getProfile(db: Database, viewer: Viewer, userId: string): Promise<Profile> {
  const { viewerId, publicUrl } = viewer;
  const [user] = await queryProfile(db, { viewerId, userId });
  if (!user) throw createUserNotFoundError(userId);

  const { id, handle, avatarUrl, isPrivate, followStatus } = buildListedUser(publicUrl, user);
  const header = { id, handle, avatarUrl, isPrivate, followStatus, followerStatus: user.followerStatus };
  if (!canSeeAccountDetails(viewerId, user)) return { ...header, details: null };

  const { country, hp, counts } = user;
  const spotRows = await queryRecentSpots(db, { viewerId, userId });
  const cardRows = counts.cardCount > 0 ? await queryTopCards(db, { viewerId, userId }) : [];
  const recentSpots = spotRows.map((row) => buildSpotSummary(viewer, row));
  const topCards = cardRows.map((row) => buildCardSummary(viewer, row));
  return { ...header, details: { country, hp, level: calculateLevel(hp), ...counts, recentSpots, topCards } };
}
