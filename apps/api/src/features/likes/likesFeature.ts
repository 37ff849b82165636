import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { noContentSchema, spotParamsSchema } from '../../http/schemas';
import { likeSpot, unlikeSpot } from './likes';

const likeRouteSchema = { params: spotParamsSchema, response: { 204: noContentSchema } };

function registerLikeRoutes(server: ApiServer, { db, clock }: ApiDependencies): void {
  server.put('/v1/spots/:spotId/like', { schema: likeRouteSchema }, async ({ viewerId, params }, reply) => {
    await likeSpot(db, viewerId, params.spotId, clock.getCurrentTime());
    return reply.code(204).send();
  });

  server.delete('/v1/spots/:spotId/like', { schema: likeRouteSchema }, async ({ viewerId, params }, reply) => {
    await unlikeSpot(db, viewerId, params.spotId);
    return reply.code(204).send();
  });
}

export const likesFeature: ApiFeature = { registerRoutes: registerLikeRoutes };
