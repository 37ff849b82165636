import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { NotFoundError } from '../../http/errors';
import { buildPageSchema, pageQuerySchema } from '../../http/pagination';
import { spotParamsSchema, userParamsSchema } from '../../http/schemas';
import { fetchCardPage } from '../../services/cards/cardCollection';
import { findCard } from '../../services/cards/cardDetails';
import { cardSchema, cardSummarySchema, type Card } from '../../services/cards/cardSchemas';
import type { Viewer } from '../../services/viewer';
import { getVisibleUser } from '../../services/visibility';
import { createCard } from './createCard';

const cardRouteSchema = { params: spotParamsSchema, response: { 200: cardSchema } };

const collectionRouteSchema = {
  params: userParamsSchema,
  querystring: pageQuerySchema,
  response: { 200: buildPageSchema(cardSummarySchema) },
};

function registerCardRoutes(server: ApiServer, { db, clock }: ApiDependencies): void {
  async function getCard(viewer: Viewer, spotId: string): Promise<Card> {
    const card = await findCard(db, viewer, { spotId, now: clock.getCurrentTime() });
    if (!card) throw new NotFoundError(`No card with spotId=${spotId}`);
    return card;
  }

  server.post('/v1/spots/:spotId/card', { schema: cardRouteSchema }, async (request) => {
    const { viewerId, params } = request;
    await runTransaction(db, (transaction) => createCard(transaction, viewerId, params.spotId, clock.getCurrentTime()));
    return getCard(request, params.spotId);
  });

  server.get('/v1/spots/:spotId/card', { schema: cardRouteSchema }, (request) =>
    getCard(request, request.params.spotId),
  );

  server.get('/v1/users/:userId/cards', { schema: collectionRouteSchema }, async (request) => {
    const { viewerId, params, query } = request;
    if (params.userId !== viewerId) await getVisibleUser(db, viewerId, params.userId);
    return fetchCardPage(db, request, params.userId, query.cursor);
  });
}

export const cardsFeature: ApiFeature = { registerRoutes: registerCardRoutes };
