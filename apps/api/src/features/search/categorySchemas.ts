import { z } from 'zod';
import { mapPreviewSchema } from '../../services/maps/mapSchemas';
import { cappedCountSchema } from '../../services/spots/spotCounts';

export const countryCategorySchema = cappedCountSchema
  .extend({ countryCode: z.string(), name: z.string() })
  .meta({ id: 'CountryCategory' });
export type CountryCategory = z.infer<typeof countryCategorySchema>;

export const countryPageSchema = countryCategorySchema
  .extend({ map: mapPreviewSchema.nullable().describe('Null when the viewer may see no location in the country.') })
  .meta({ id: 'CountryPage' });
export type CountryPage = z.infer<typeof countryPageSchema>;

export const brandCategorySchema = cappedCountSchema
  .extend({ brandId: z.string(), name: z.string() })
  .meta({ id: 'BrandCategory' });
export type BrandCategory = z.infer<typeof brandCategorySchema>;

const modelCategorySchema = cappedCountSchema.extend({ modelName: z.string() }).meta({ id: 'ModelCategory' });

export const brandPageSchema = brandCategorySchema
  .extend({ models: z.array(modelCategorySchema).describe('The catalog models that have spots, most spots first.') })
  .meta({ id: 'BrandPage' });
export type BrandPage = z.infer<typeof brandPageSchema>;
