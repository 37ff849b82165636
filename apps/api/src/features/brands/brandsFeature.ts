import { listBrands, type CatalogBrand } from '@carspotting/domain/catalog/catalog';
import { z } from 'zod';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { NotFoundError } from '../../http/errors';
import { buildLogoUrl, findLogoSource, LOGO_STYLES } from '../../services/brands/logoSources';
import { getLogoImage } from './logoImages';

const LOGO_MAX_AGE_SECONDS = 30 * 24 * 60 * 60;

const brandSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    letter: z.string(),
    logoUrl: z.string().nullable(),
    /** The app tints a monochrome logo and draws a colour logo on a white disc. */
    logoStyle: z.enum(LOGO_STYLES).nullable(),
  })
  .meta({ id: 'Brand' });

const brandListRouteSchema = { response: { 200: z.object({ items: z.array(brandSchema) }) } };
const logoRouteSchema = { params: z.object({ brandId: z.string() }) };

function buildBrandResponse({ id, name, letter }: CatalogBrand, publicUrl: string): z.infer<typeof brandSchema> {
  const source = findLogoSource(id);
  const logoUrl = source ? buildLogoUrl(publicUrl, id) : null;
  return { id, name, letter, logoUrl, logoStyle: source?.style ?? null };
}

function registerBrandRoutes(server: ApiServer): void {
  const config = { access: 'public' } as const;

  server.get('/v1/brands', { config, schema: brandListRouteSchema }, async (request) => ({
    items: listBrands().map((brand) => buildBrandResponse(brand, request.publicUrl)),
  }));

  server.get('/v1/brands/:brandId/logo.png', { config, schema: logoRouteSchema }, async (request, reply) => {
    const source = findLogoSource(request.params.brandId);
    if (!source) throw new NotFoundError(`No logo for brandId=${request.params.brandId}`);

    const image = await getLogoImage(source);
    return reply.type('image/png').header('cache-control', `public, max-age=${LOGO_MAX_AGE_SECONDS}`).send(image);
  });
}

export const brandsFeature: ApiFeature = { registerRoutes: registerBrandRoutes };
