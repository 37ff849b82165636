import { flagsSchema } from '@carspotting/domain/flags';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { ApiError } from '../../http/errors';
import { listBrandIdsWithLogo } from '../../services/brands/logoSources';
import { getFlags } from '../../services/flags';
import { releaseStaleJobs } from '../../services/jobs';
import { deleteExpiredRateLimitEvents } from '../../services/rateLimit';

const healthRouteSchema = { response: { 200: z.object({ status: z.literal('ok') }) } };

const appConfigSchema = z
  .object({
    flags: flagsSchema,
    mapStyleUrls: z.object({ dark: z.string(), light: z.string() }),
    contactEmail: z.string().nullable(),
    brandIdsByLogoStyle: z
      .object({ monochrome: z.array(z.string()), colour: z.array(z.string()) })
      .describe('The brands for which `GET /v1/brands/{brandId}/logo.png` has an image.'),
  })
  .meta({ id: 'AppConfig' });

function registerSystemRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  server.get('/health', { config: { access: 'public' }, schema: healthRouteSchema }, async () => {
    try {
      await sql`select 1`.execute(dependencies.db);
    } catch {
      throw new ApiError(503, 'database_unavailable', 'The database did not answer');
    }
    return { status: 'ok' as const };
  });

  server.get(
    '/v1/config',
    { config: { access: 'public' }, schema: { response: { 200: appConfigSchema } } },
    async () => ({
      flags: await getFlags(dependencies),
      mapStyleUrls: dependencies.settings.mapStyleUrls,
      contactEmail: dependencies.settings.contactEmail,
      brandIdsByLogoStyle: { monochrome: listBrandIdsWithLogo('monochrome'), colour: listBrandIdsWithLogo('colour') },
    }),
  );
}

export const systemFeature: ApiFeature = {
  registerRoutes: registerSystemRoutes,
  createTasks: ({ db, clock }) => ({
    deleteExpiredRateLimitEvents: () => deleteExpiredRateLimitEvents(db, clock.getCurrentTime()),
    releaseStaleJobs: () => releaseStaleJobs(db),
  }),
  cronItems: [
    { task: 'deleteExpiredRateLimitEvents', match: '10 * * * *' },
    { task: 'releaseStaleJobs', match: '* * * * *' },
  ],
  startupTaskNames: ['releaseStaleJobs'],
};
