import { HP_REASONS } from '@carspotting/domain/hp';
import { CROP_ASPECTS } from '@carspotting/domain/photoEdits';
import { RARITY_TIERS } from '@carspotting/domain/rarityTiers';
import { LOCATION_SOURCES, SPOT_VISIBILITIES } from '@carspotting/domain/spotFields';
import { z } from 'zod';
import { timestampSchema } from '../../http/schemas';
import { correctionCreditSchema } from '../corrections/correctionCredits';
import { followStatusSchema } from '../users/followStatus';
import { userSummarySchema } from '../users/userSummary';

export const raritySchema = z.enum(RARITY_TIERS);

/** What a tile in any list needs. */
export const spotSummarySchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    ownerHandle: z.string(),
    brandId: z.string(),
    brandName: z.string(),
    modelName: z.string().nullable(),
    trim: z.string().nullable(),
    year: z.int().nullable(),
    rarity: raritySchema,
    thumbnailUrl: z.string(),
    thumbHash: z.string(),
    photoCount: z.int(),
    likeCount: z.int(),
    isLiked: z.boolean(),
    isSaved: z.boolean(),
    visibility: z.enum(SPOT_VISIBILITIES),
    hidden: z.boolean(),
    localityName: z.string().nullable(),
    countryCode: z.string().nullable(),
    spottedAt: z.string().describe('Camera-local date and time without a zone.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'SpotSummary' });
export type SpotSummary = z.infer<typeof spotSummarySchema>;

export const boxResponseSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });

const photoSchema = z
  .object({
    id: z.string(),
    sortIndex: z.int(),
    url: z.string().describe('The whole cropped area.'),
    thumbnailUrl: z.string(),
    thumbHash: z.string(),
    width: z.int(),
    height: z.int(),
    crop: boxResponseSchema.extend({ aspect: z.enum(CROP_ASPECTS) }).nullable(),
    focusBox: boxResponseSchema.nullable().describe('The box that the owner set, else the detected car.'),
    plateMasks: z.array(boxResponseSchema),
    original: z.object({ url: z.string(), width: z.int(), height: z.int() }).nullable().describe('Owner only.'),
  })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;

export const spotSchema = spotSummarySchema
  .extend({
    owner: userSummarySchema,
    ownerFollowStatus: followStatusSchema.describe("The viewer's follow of the owner."),
    commentCount: z.int().describe('Counts the comments that the viewer may see.'),
    revision: z.int(),
    colour: z.string().nullable(),
    plate: z.string().nullable().describe('Owner only.'),
    rdwFilled: z.boolean().describe('Whether any field came from a plate lookup.'),
    lookupFilledFields: z.array(z.string()).describe('Owner only.'),
    likelyEdition: z.string().nullable(),
    powerCombustionKw: z.number().nullable(),
    powerElectricKw: z.number().nullable(),
    caption: z.string().nullable(),
    tags: z.array(z.string()),
    lat: z.number().nullable().describe('Exact for the owner, rounded to 3 decimals for others.'),
    lng: z.number().nullable(),
    locationSource: z.enum(LOCATION_SOURCES),
    isInPrivacyZone: z.boolean().describe('Owner only: others get no coordinates and no town.'),
    locationDelayedUntil: timestampSchema.nullable().describe('Owner only: until then, others get no location.'),
    isPublic: z.boolean().describe('Whether anyone can see the spot, also without an account.'),
    isRemoved: z.boolean(),
    removalReason: z.string().nullable().describe("The moderator's reason. Only its owner receives a removed spot."),
    isFirstAppearance: z.boolean(),
    hasCard: z.boolean(),
    carOfDayDate: z.string().nullable().describe('The day on which the spot won Car of the Day.'),
    carOfDayVote: z
      .enum(['unavailable', 'available', 'cast'])
      .optional()
      .describe("The viewer's vote today. Only `GET /v1/spots/{spotId}` sends it."),
    correctionCredits: z.array(correctionCreditSchema).describe('Who corrected the current values.'),
    photos: z.array(photoSchema),
  })
  .meta({ id: 'Spot' });
export type Spot = z.infer<typeof spotSchema>;

export const spotRewardSchema = z
  .object({
    entries: z.array(z.object({ reason: z.enum(HP_REASONS), amount: z.int() })),
    totalHp: z.int().describe("The owner's HP, these entries included."),
  })
  .meta({ id: 'SpotReward' });
export type SpotReward = z.infer<typeof spotRewardSchema>;
