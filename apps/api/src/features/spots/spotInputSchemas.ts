import { brandIdSchema } from '@carspotting/domain/catalog/catalog';
import { LIMITS } from '@carspotting/domain/limits';
import { spotFieldSchemas } from '@carspotting/domain/spotFields';
import { buildSingleLineSchema } from '@carspotting/domain/text';
import { z } from 'zod';
import { idSchema } from '../../http/schemas';
import { photoInputSchema } from '../../services/photos/photoPreparation';

const MAX_LIKELY_EDITION_LENGTH = 200;
const MAX_LOOKUP_FIELD_COUNT = 20;

const photoListSchema = z
  .array(photoInputSchema)
  .min(1, 'Add at least one photo')
  .max(LIMITS.photosPerSpot, `A spot can have ${LIMITS.photosPerSpot} photos at most`);

const optionalFieldsSchema = z
  .object({
    ...spotFieldSchemas,
    spottedAt: spotFieldSchemas.spottedAt.nullable().describe('Camera-local time; null is the time of publication.'),
    likelyEdition: buildSingleLineSchema(MAX_LIKELY_EDITION_LENGTH)
      .nullable()
      .overwrite((text) => text || null),
    lookupFilledFields: z
      .array(z.string().regex(/^[A-Za-z]{1,30}$/, 'Expected a field name'))
      .max(MAX_LOOKUP_FIELD_COUNT),
    hidden: z.boolean(),
  })
  .partial();

export const newSpotSchema = optionalFieldsSchema.extend({
  id: idSchema,
  revision: z.int32().min(0).optional().describe('A repeated request applies only when this is higher. Default 0.'),
  brandId: brandIdSchema,
  photos: photoListSchema,
});
export type NewSpotInput = z.infer<typeof newSpotSchema>;

export const spotEditSchema = optionalFieldsSchema.extend({
  brandId: brandIdSchema.optional(),
  photos: photoListSchema.optional(),
});
export type SpotEditInput = z.infer<typeof spotEditSchema>;
