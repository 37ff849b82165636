import { brandIdSchema } from '@carspotting/domain/catalog/catalog';
import { z } from 'zod';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { buildPageSchema, pageQuerySchema } from '../../http/pagination';
import { userParamsSchema } from '../../http/schemas';
import { spotSummarySchema } from '../../services/spots/spotSchemas';
import { fetchSpotPage, selectSpotSummaries } from '../../services/spots/spotSummaries';
import { getVisibleUser } from '../../services/visibility';
import { getGarage } from './garage';
import { garageSchema } from './garageSchemas';

const modelKeySchema = z
  .string()
  .refine((modelKey) => !modelKey.includes('\0'), 'Expected the modelKey of a model group')
  .describe('Empty for the unknown model.');

const garageRouteSchema = { params: userParamsSchema, response: { 200: garageSchema } };

const userSpotsRouteSchema = {
  params: userParamsSchema,
  querystring: pageQuerySchema.extend({ brandId: brandIdSchema.optional(), modelKey: modelKeySchema.optional() }),
  response: { 200: buildPageSchema(spotSummarySchema) },
};

function registerGarageRoutes(server: ApiServer, { db }: ApiDependencies): void {
  server.get('/v1/users/:userId/garage', { schema: garageRouteSchema }, (request) =>
    getGarage(db, request, request.params.userId),
  );

  server.get('/v1/users/:userId/spots', { schema: userSpotsRouteSchema }, async (request) => {
    const { viewerId, params } = request;
    const { brandId, modelKey, cursor } = request.query;
    if (params.userId !== viewerId) await getVisibleUser(db, viewerId, params.userId);

    let query = selectSpotSummaries(db, viewerId).where('spot.ownerId', '=', params.userId);
    if (brandId !== undefined) query = query.where('spot.brandId', '=', brandId);
    if (modelKey !== undefined) query = query.where('spot.modelKey', '=', modelKey);
    return fetchSpotPage(request, query.modifyEnd(PREPARED_STATEMENT), cursor);
  });
}

export const garageFeature: ApiFeature = { registerRoutes: registerGarageRoutes };
