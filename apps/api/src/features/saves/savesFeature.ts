import { z } from 'zod';
import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { InvalidInputError } from '../../http/errors';
import { buildPageSchema } from '../../http/pagination';
import { noContentSchema, spotParamsSchema } from '../../http/schemas';
import { spotSummarySchema } from '../../services/spots/spotSchemas';
import { lockVisibleSpot } from '../../services/visibility';
import { fetchSavedSpotPage, listSavedBrands, savedBrandSchema, savedQuerySchema } from './savedSpots';

const saveRouteSchema = { params: spotParamsSchema, response: { 204: noContentSchema } };

const listRouteSchema = {
  querystring: savedQuerySchema,
  response: { 200: buildPageSchema(spotSummarySchema).meta({ id: 'SavedSpotPage' }) },
};

const brandsRouteSchema = {
  response: { 200: z.object({ items: z.array(savedBrandSchema) }).meta({ id: 'SavedBrandList' }) },
};

function registerSaveRoutes(server: ApiServer, { db, clock }: ApiDependencies): void {
  server.put('/v1/spots/:spotId/save', { schema: saveRouteSchema }, async ({ viewerId, params }, reply) => {
    await runTransaction(db, async (transaction) => {
      const spot = await lockVisibleSpot(transaction, viewerId, params.spotId);
      if (spot.ownerId === viewerId) throw new InvalidInputError('Your own spots are already in your garage.');
      await transaction
        .insertInto('savedSpot')
        .values({ userId: viewerId, spotId: spot.id, brandId: spot.brandId, createdAt: clock.getCurrentTime() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    });
    return reply.code(204).send();
  });

  server.delete('/v1/spots/:spotId/save', { schema: saveRouteSchema }, async ({ viewerId, params }, reply) => {
    await db.deleteFrom('savedSpot').where('userId', '=', viewerId).where('spotId', '=', params.spotId).execute();
    return reply.code(204).send();
  });

  server.get('/v1/me/saved', { schema: listRouteSchema }, (request) => fetchSavedSpotPage(db, request, request.query));

  server.get('/v1/me/saved/brands', { schema: brandsRouteSchema }, async ({ viewerId }) => ({
    items: await listSavedBrands(db, viewerId),
  }));
}

export const savesFeature: ApiFeature = { registerRoutes: registerSaveRoutes };
