import { z } from 'zod';
import { timestampSchema } from '../../http/schemas';
import { LOGO_STYLES } from '../brands/logoSources';
import { boxResponseSchema, spotSchema } from '../spots/spotSchemas';

/** What a card in a list needs. */
export const cardSummarySchema = spotSchema
  .pick({
    ownerId: true,
    ownerHandle: true,
    brandId: true,
    brandName: true,
    modelName: true,
    trim: true,
    year: true,
    powerCombustionKw: true,
    powerElectricKw: true,
    visibility: true,
    rarity: true,
    thumbnailUrl: true,
    thumbHash: true,
    spottedAt: true,
  })
  .extend({
    id: z.string(),
    spotId: z.string(),
    serialNumber: z.int().describe('Counts the cards of one model.'),
    foil: z.boolean(),
    deepLink: z.string().describe('The URL in the QR code.'),
    brandLogo: z.object({ url: z.string(), style: z.enum(LOGO_STYLES) }).nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'CardSummary' });
export type CardSummary = z.infer<typeof cardSummarySchema>;

const cardReasonSchema = z.object({ type: z.enum(['catalog', 'age', 'unknownModel', 'sightings']), text: z.string() });
export type CardReason = z.infer<typeof cardReasonSchema>;

export const cardSchema = cardSummarySchema
  .extend({
    ...spotSchema.pick({ isPublic: true, hidden: true, isRemoved: true }).shape,
    photoUrl: z.string(),
    photoFrame: z
      .object({ source: boxResponseSchema, destination: boxResponseSchema })
      .describe('The part of `photoUrl` that the thumbnail shows, and where, in fractions of each.'),
    reasons: z.array(cardReasonSchema).describe('Why the card has its tier.'),
  })
  .meta({ id: 'Card' });
export type Card = z.infer<typeof cardSchema>;
