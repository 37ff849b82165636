import * as flagSvgs from 'country-flag-icons/string/3x2';
import sharp from 'sharp';
import { z } from 'zod';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { NotFoundError } from '../../http/errors';

/** The app's largest flag on a screen with 3 pixels per point. */
const FLAG_SIZE_PX = { width: 171, height: 114 };
const FLAG_MAX_AGE_SECONDS = 30 * 24 * 60 * 60;

const flagSvgsByCode = new Map<string, string>(Object.entries(flagSvgs));
const flagImagesByCode = new Map<string, Promise<Buffer>>();

const flagRouteSchema = { params: z.object({ countryCode: z.string().regex(/^[A-Z]{2}$/) }) };

/** Each flag is rendered once per process. */
function getFlagImage(countryCode: string): Promise<Buffer> {
  const svg = flagSvgsByCode.get(countryCode);
  if (!svg) throw new NotFoundError(`No flag for countryCode=${countryCode}`);
  const image = flagImagesByCode.get(countryCode) ?? sharp(Buffer.from(svg)).resize(FLAG_SIZE_PX).png().toBuffer();
  flagImagesByCode.set(countryCode, image);
  return image;
}

function registerCountryFlagRoutes(server: ApiServer): void {
  const routeOptions = { config: { access: 'public' }, schema: flagRouteSchema } as const;

  server.get('/v1/countries/:countryCode/flag.png', routeOptions, async ({ params }, reply) => {
    const image = await getFlagImage(params.countryCode);
    return reply.type('image/png').header('cache-control', `public, max-age=${FLAG_MAX_AGE_SECONDS}`).send(image);
  });
}

export const countryFlagsFeature: ApiFeature = { registerRoutes: registerCountryFlagRoutes };
