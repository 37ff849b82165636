import { correctionProposalSchema } from '@carspotting/domain/corrections';
import { z } from 'zod';
import { runTransaction, type DatabaseTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { buildPageSchema, pageQuerySchema } from '../../http/pagination';
import { idSchema, spotParamsSchema } from '../../http/schemas';
import { spotSummarySchema } from '../../services/spots/spotSchemas';
import type { Viewer } from '../../services/viewer';
import { getVisibleSpot } from '../../services/visibility';
import { correctionSchema, getCorrection, type Correction } from './correctionItems';
import {
  countModerationQueue,
  listModerationQueue,
  listOwnCorrections,
  listSpotCorrections,
  listSpotsWithoutModel,
  listVotableCorrections,
} from './correctionLists';
import { approveCorrection, rejectCorrection } from './decisions';
import { expireCorrections } from './expiry';
import { proposeCorrection, withdrawCorrection } from './proposals';
import { castVote } from './votes';

type CorrectionWrite = (
  transaction: DatabaseTransaction,
  viewerId: string,
  correctionId: string,
  now: Date,
) => Promise<void>;

const pageSchema = buildPageSchema(correctionSchema).meta({ id: 'CorrectionPage' });
const listRouteSchema = { querystring: pageQuerySchema, response: { 200: pageSchema } };
const spotListRouteSchema = { params: spotParamsSchema, response: { 200: pageSchema } };
const needsModelRouteSchema = { querystring: pageQuerySchema, response: { 200: buildPageSchema(spotSummarySchema) } };
const proposalRouteSchema = {
  params: spotParamsSchema,
  body: correctionProposalSchema,
  response: { 201: correctionSchema },
};
const writeRouteSchema = { params: z.object({ correctionId: idSchema }), response: { 200: correctionSchema } };
const voteRouteSchema = { ...writeRouteSchema, body: z.object({ value: z.boolean() }) };
const moderatorConfig = { access: 'moderator' } as const;

function registerListRoutes(server: ApiServer, { db }: ApiDependencies): void {
  server.get('/v1/corrections', { schema: listRouteSchema }, (request) =>
    listVotableCorrections(db, request, request.query.cursor),
  );

  server.get('/v1/corrections/needs-model', { schema: needsModelRouteSchema }, (request) =>
    listSpotsWithoutModel(db, request, request.query.cursor),
  );

  server.get('/v1/me/corrections', { schema: listRouteSchema }, (request) =>
    listOwnCorrections(db, request, request.query.cursor),
  );

  server.get('/v1/spots/:spotId/corrections', { schema: spotListRouteSchema }, async (request) => {
    const spot = await getVisibleSpot(db, request.viewerId, request.params.spotId);
    return listSpotCorrections(db, request, spot.id);
  });

  server.get('/v1/moderation/corrections', { schema: listRouteSchema, config: moderatorConfig }, (request) =>
    listModerationQueue(db, request, request.query.cursor),
  );

  const countRouteSchema = { response: { 200: z.object({ openCount: z.int() }) } };
  server.get(
    '/v1/moderation/corrections/count',
    { schema: countRouteSchema, config: moderatorConfig },
    ({ viewerId }) => countModerationQueue(db, viewerId),
  );
}

function registerWriteRoutes(server: ApiServer, { db, clock }: ApiDependencies): void {
  /** Runs `write` in a transaction, and resolves to the correction as it left it. */
  function runWrite(viewer: Viewer, correctionId: string, write: CorrectionWrite): Promise<Correction> {
    return runTransaction(db, async (transaction) => {
      await write(transaction, viewer.viewerId, correctionId, clock.getCurrentTime());
      return getCorrection(transaction, viewer, correctionId);
    });
  }

  server.post('/v1/spots/:spotId/corrections', { schema: proposalRouteSchema }, async (request, reply) => {
    const newCorrection = { spotId: request.params.spotId, proposerId: request.viewerId, proposal: request.body };
    const correction = await runTransaction(db, async (transaction) => {
      const correctionId = await proposeCorrection(transaction, newCorrection, clock.getCurrentTime());
      return getCorrection(transaction, request, correctionId);
    });
    return reply.code(201).send(correction);
  });

  server.put('/v1/corrections/:correctionId/vote', { schema: voteRouteSchema }, (request) =>
    runWrite(request, request.params.correctionId, (transaction, userId, correctionId, now) =>
      castVote(transaction, { correctionId, userId, value: request.body.value }, now),
    ),
  );

  server.post('/v1/corrections/:correctionId/withdraw', { schema: writeRouteSchema }, (request) =>
    runWrite(request, request.params.correctionId, withdrawCorrection),
  );

  const decisionOptions = { schema: writeRouteSchema, config: moderatorConfig };
  server.post('/v1/moderation/corrections/:correctionId/approve', decisionOptions, (request) =>
    runWrite(request, request.params.correctionId, approveCorrection),
  );

  server.post('/v1/moderation/corrections/:correctionId/reject', decisionOptions, (request) =>
    runWrite(request, request.params.correctionId, rejectCorrection),
  );
}

export const correctionsFeature: ApiFeature = {
  registerRoutes: (server, dependencies) => {
    registerListRoutes(server, dependencies);
    registerWriteRoutes(server, dependencies);
  },
  createTasks: (dependencies) => ({ expireCorrections: () => expireCorrections(dependencies) }),
  cronItems: [{ task: 'expireCorrections', match: '*/15 * * * *' }],
  startupTaskNames: ['expireCorrections'],
};
