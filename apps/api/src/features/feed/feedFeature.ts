import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { buildPageSchema, pageQuerySchema } from '../../http/pagination';
import { spotSchema } from '../../services/spots/spotSchemas';
import { fetchFollowingFeedPage } from './followingFeed';

const feedRouteSchema = {
  querystring: pageQuerySchema,
  response: { 200: buildPageSchema(spotSchema).meta({ id: 'FeedPage' }) },
};

function registerFeedRoutes(server: ApiServer, { db }: ApiDependencies): void {
  server.get('/v1/feed', { schema: feedRouteSchema }, (request) =>
    fetchFollowingFeedPage(db, request, request.query.cursor),
  );
}

export const feedFeature: ApiFeature = { registerRoutes: registerFeedRoutes };
