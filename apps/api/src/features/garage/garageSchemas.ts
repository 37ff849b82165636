import { z } from 'zod';
import { raritySchema } from '../../services/spots/spotSchemas';
import { userSummarySchema } from '../../services/users/userSummary';

const modelGroupSchema = z
  .object({
    modelKey: z.string().describe('Empty for the unknown model.'),
    modelName: z.string().nullable(),
    isCatalogModel: z.boolean(),
    trims: z.array(z.string()),
    spotCount: z.int(),
    rarity: raritySchema.describe('The highest tier in the group.'),
    coverSpotId: z.string().describe('The newest spot in the group.'),
    thumbnailUrl: z.string(),
    thumbHash: z.string(),
  })
  .meta({ id: 'GarageModelGroup' });
export type ModelGroup = z.infer<typeof modelGroupSchema>;

const brandGroupSchema = z
  .object({
    brandId: z.string(),
    brandName: z.string(),
    spotCount: z.int(),
    modelCount: z.int().describe('Excludes the unknown model.'),
    modelGroups: z.array(modelGroupSchema),
  })
  .meta({ id: 'GarageBrandGroup' });
export type BrandGroup = z.infer<typeof brandGroupSchema>;

export const garageSchema = z
  .object({
    owner: userSummarySchema,
    hp: z.int().nullable().describe('Null for a private account that the viewer does not follow.'),
    spotCount: z.int(),
    brandCount: z.int(),
    cardCount: z.int(),
    brandGroups: z.array(brandGroupSchema),
  })
  .meta({ id: 'Garage' });
export type Garage = z.infer<typeof garageSchema>;
