import { z } from 'zod';
import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { buildPageSchema, pageQuerySchema } from '../../http/pagination';
import { noContentSchema, userParamsSchema } from '../../http/schemas';
import { sendImage } from '../../services/photos/imageTransfer';
import { versionKeySchema } from '../../services/photos/mediaDeletion';
import { renditionParamsSchema } from '../../services/photos/photoFiles';
import { newPollSchema } from '../../services/polls/pollCreation';
import { listDecisions } from './decisionList';
import { applyDecision } from './decisions';
import { loggedDecisionSchema, newDecisionSchema, reportGroupSchema } from './moderationSchemas';
import { createModeratorPoll } from './moderatorPolls';
import { readReportedAvatar, readReportedPhoto } from './reportedMedia';
import { countReportGroups, listReportGroups } from './reportQueue';

const config = { access: 'moderator' } as const;

const queueRouteSchema = { querystring: pageQuerySchema, response: { 200: buildPageSchema(reportGroupSchema) } };
const countRouteSchema = { response: { 200: z.object({ openCount: z.int() }) } };
const logRouteSchema = {
  querystring: pageQuerySchema.extend({ filter: z.enum(['all', 'inForce']).default('all') }),
  response: { 200: buildPageSchema(loggedDecisionSchema) },
};
const decisionRouteSchema = { body: newDecisionSchema, response: { 204: noContentSchema } };
const pollRouteSchema = { body: newPollSchema, response: { 201: z.object({ id: z.string() }) } };
const avatarRouteSchema = { params: userParamsSchema.extend({ avatarKey: versionKeySchema }) };

function registerModerationRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  const { db, clock } = dependencies;

  server.get('/v1/moderation/reports', { config, schema: queueRouteSchema }, (request) =>
    listReportGroups(db, request, request.query.cursor),
  );

  server.get('/v1/moderation/reports/count', { config, schema: countRouteSchema }, ({ viewerId }) =>
    countReportGroups(db, viewerId),
  );

  server.get('/v1/moderation/decisions', { config, schema: logRouteSchema }, (request) =>
    listDecisions(db, request, request.query),
  );

  server.post(
    '/v1/moderation/decisions',
    { config, schema: decisionRouteSchema },
    async ({ viewerId, body }, reply) => {
      await runTransaction(db, (transaction) => applyDecision(transaction, viewerId, body, clock.getCurrentTime()));
      return reply.code(204).send();
    },
  );

  server.post('/v1/moderation/polls', { config, schema: pollRouteSchema }, async ({ viewerId, body }, reply) => {
    const now = clock.getCurrentTime();
    const id = await runTransaction(db, (transaction) => createModeratorPoll(transaction, viewerId, body, now));
    return reply.code(201).send({ id });
  });

  server.get(
    '/v1/moderation/photos/:spotId/:photoId/:renditionKey/:renditionName.jpg',
    { config, schema: { params: renditionParamsSchema } },
    async ({ params }, reply) => sendImage(reply, await readReportedPhoto(dependencies, params)),
  );

  server.get(
    '/v1/moderation/avatars/:userId/:avatarKey.jpg',
    { config, schema: avatarRouteSchema },
    async ({ params }, reply) => sendImage(reply, await readReportedAvatar(dependencies, params)),
  );
}

export const moderationFeature: ApiFeature = { registerRoutes: registerModerationRoutes };
