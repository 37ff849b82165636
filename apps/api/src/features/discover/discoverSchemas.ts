import { z } from 'zod';
import { timestampSchema } from '../../http/schemas';
import { ballotSchema, winnerSchema } from '../../services/carOfDay/carOfDaySchemas';
import { mapPreviewSchema } from '../../services/maps/mapSchemas';
import { pollSchema } from '../../services/polls/pollSchemas';
import { cappedCountSchema, isCountCappedSchema } from '../../services/spots/spotCounts';
import { spotSchema, spotSummarySchema } from '../../services/spots/spotSchemas';
import { userSummarySchema } from '../../services/users/userSummary';

export const newSpotsSchema = z
  .object({ spots: z.array(spotSummarySchema), unreadCount: z.int(), isCountCapped: isCountCappedSchema })
  .meta({ id: 'NewSpots' });
export type NewSpots = z.infer<typeof newSpotsSchema>;

export const popularSpotsSchema = z
  .object({
    period: z.enum(['week', 'allTime']).describe('The period whose likes give the order.'),
    spots: z.array(spotSummarySchema),
  })
  .meta({ id: 'PopularSpots' });
export type PopularSpots = z.infer<typeof popularSpotsSchema>;

const thenAndNowPairSchema = z
  .object({ olderSpot: spotSummarySchema, newerSpot: spotSummarySchema, yearCount: z.int() })
  .meta({ id: 'ThenAndNowPair' });
export type ThenAndNowPair = z.infer<typeof thenAndNowPairSchema>;

export const publicGarageSchema = cappedCountSchema
  .extend({ owner: userSummarySchema, spots: z.array(spotSummarySchema).describe('The three newest.') })
  .meta({ id: 'PublicGarage' });
export type PublicGarage = z.infer<typeof publicGarageSchema>;

const discoverSectionSchema = z
  .discriminatedUnion('type', [
    newSpotsSchema.extend({ type: z.literal('newSpots') }).meta({ id: 'NewSpotsSection' }),
    popularSpotsSchema.extend({ type: z.literal('popular') }).meta({ id: 'PopularSection' }),
    z
      .object({
        type: z.literal('carOfDay'),
        winner: winnerSchema.nullable().describe("Yesterday's winner."),
        ballot: ballotSchema.omit({ nextCursor: true }).describe('With the newest candidates only.'),
      })
      .meta({ id: 'CarOfDaySection' }),
    mapPreviewSchema.extend({ type: z.literal('map') }).meta({ id: 'MapSection' }),
    z.object({ type: z.literal('thenAndNow'), pairs: z.array(thenAndNowPairSchema) }).meta({ id: 'ThenAndNowSection' }),
    z.object({ type: z.literal('poll'), polls: z.array(pollSchema) }).meta({ id: 'PollSection' }),
    z
      .object({ type: z.literal('publicGarages'), garages: z.array(publicGarageSchema) })
      .meta({ id: 'PublicGaragesSection' }),
    z
      .object({ type: z.literal('firstAppearances'), spots: z.array(spotSummarySchema) })
      .meta({ id: 'FirstAppearancesSection' }),
    z.object({ type: z.literal('upClose'), spots: z.array(spotSchema) }).meta({ id: 'UpCloseSection' }),
  ])
  .meta({ id: 'DiscoverSection' });
export type DiscoverSection = z.infer<typeof discoverSectionSchema>;

export const discoverSchema = z
  .object({
    serverTime: timestampSchema.describe('When the server started this response; the reference for `readUntil`.'),
    sections: z.array(discoverSectionSchema),
  })
  .meta({ id: 'Discover' });
export type Discover = z.infer<typeof discoverSchema>;
