import { z } from 'zod';
import { cappedCountSchema } from '../spots/spotCounts';
import { spotSummarySchema } from '../spots/spotSchemas';

const mapSpotSchema = spotSummarySchema
  .pick({
    id: true,
    ownerId: true,
    brandName: true,
    modelName: true,
    trim: true,
    rarity: true,
    thumbnailUrl: true,
    thumbHash: true,
    localityName: true,
    countryCode: true,
    spottedAt: true,
  })
  .extend({ pinUrl: z.string() })
  .meta({ id: 'MapSpot' });
export type MapSpot = z.infer<typeof mapSpotSchema>;

const mapGroupSchema = cappedCountSchema.extend({ newestSpot: mapSpotSchema }).meta({ id: 'MapGroup' });

function buildFeatureSchema<PropertiesSchema extends z.ZodType>(propertiesSchema: PropertiesSchema) {
  return z.object({
    type: z.literal('Feature'),
    id: z.string(),
    geometry: z.object({ type: z.literal('Point'), coordinates: z.tuple([z.number(), z.number()]) }),
    properties: propertiesSchema,
  });
}

function buildCollectionSchema<FeatureSchema extends z.ZodType>(featureSchema: FeatureSchema) {
  return z.object({ type: z.literal('FeatureCollection'), features: z.array(featureSchema) });
}

const garageMapFeatureSchema = buildFeatureSchema(mapSpotSchema).meta({ id: 'GarageMapFeature' });
export const garageMapSchema = buildCollectionSchema(garageMapFeatureSchema).meta({ id: 'GarageMap' });
export type GarageMap = z.infer<typeof garageMapSchema>;

const discoverMapFeatureSchema = buildFeatureSchema(mapGroupSchema).meta({ id: 'DiscoverMapFeature' });
export const discoverMapSchema = buildCollectionSchema(discoverMapFeatureSchema).meta({ id: 'DiscoverMap' });
export type DiscoverMap = z.infer<typeof discoverMapSchema>;

export const mapPreviewSchema = z
  .object({
    bounds: z
      .tuple([z.number(), z.number(), z.number(), z.number()])
      .describe('West, south, east, north. Across the antimeridian a longitude is beyond ±180.'),
    countryCode: z.string().nullable().describe('The country shown, or null for the area around the newest pin.'),
    pins: discoverMapSchema,
  })
  .meta({ id: 'MapPreview' });
export type MapPreview = z.infer<typeof mapPreviewSchema>;
