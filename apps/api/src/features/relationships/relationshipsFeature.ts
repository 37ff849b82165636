import { z } from 'zod';
import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { buildPageSchema, pageQuerySchema } from '../../http/pagination';
import { noContentSchema, userParamsSchema } from '../../http/schemas';
import { followStatusSchema } from '../../services/users/followStatus';
import { listedUserPageSchema } from '../../services/users/listedUsers';
import { blockedUserSchema, blockUser, fetchBlockedPage, unblockUser } from './blocks';
import { fetchFollowPage } from './followLists';
import { acceptFollowRequest, deleteFollow, followUser } from './follows';

const actionRouteSchema = { params: userParamsSchema, response: { 204: noContentSchema } };

const followRouteSchema = {
  params: userParamsSchema,
  response: { 200: z.object({ followStatus: followStatusSchema }).meta({ id: 'FollowResult' }) },
};

const ownListRouteSchema = { querystring: pageQuerySchema, response: { 200: listedUserPageSchema } };
const userListRouteSchema = { ...ownListRouteSchema, params: userParamsSchema };

const blockedRouteSchema = {
  querystring: pageQuerySchema,
  response: { 200: buildPageSchema(blockedUserSchema).meta({ id: 'BlockedUserPage' }) },
};

function registerFollowRoutes(server: ApiServer, { db, clock }: ApiDependencies): void {
  server.put('/v1/users/:userId/follow', { schema: followRouteSchema }, async ({ viewerId, params }) => {
    const key = { followerId: viewerId, followeeId: params.userId };
    const followStatus = await runTransaction(db, (transaction) =>
      followUser(transaction, key, clock.getCurrentTime()),
    );
    return { followStatus };
  });

  server.delete('/v1/users/:userId/follow', { schema: actionRouteSchema }, async ({ viewerId, params }, reply) => {
    await deleteFollow(db, { followerId: viewerId, followeeId: params.userId });
    return reply.code(204).send();
  });

  server.delete('/v1/me/followers/:userId', { schema: actionRouteSchema }, async ({ viewerId, params }, reply) => {
    await deleteFollow(db, { followerId: params.userId, followeeId: viewerId });
    return reply.code(204).send();
  });

  for (const listName of ['followers', 'following'] as const) {
    server.get(`/v1/users/:userId/${listName}`, { schema: userListRouteSchema }, (request) =>
      fetchFollowPage(db, request, { listName, userId: request.params.userId, cursor: request.query.cursor }),
    );
  }
}

function registerFollowRequestRoutes(server: ApiServer, { db, clock }: ApiDependencies): void {
  server.get('/v1/me/follow-requests', { schema: ownListRouteSchema }, (request) =>
    fetchFollowPage(db, request, { listName: 'requests', userId: request.viewerId, cursor: request.query.cursor }),
  );

  server.post('/v1/me/follow-requests/:userId/accept', { schema: actionRouteSchema }, async (request, reply) => {
    const key = { followerId: request.params.userId, followeeId: request.viewerId };
    await runTransaction(db, (transaction) => acceptFollowRequest(transaction, key, clock.getCurrentTime()));
    return reply.code(204).send();
  });

  server.delete('/v1/me/follow-requests/:userId', { schema: actionRouteSchema }, async (request, reply) => {
    await deleteFollow(db, { followerId: request.params.userId, followeeId: request.viewerId, status: 'pending' });
    return reply.code(204).send();
  });
}

function registerBlockRoutes(server: ApiServer, { db, clock }: ApiDependencies): void {
  server.put('/v1/users/:userId/block', { schema: actionRouteSchema }, async ({ viewerId, params }, reply) => {
    const key = { blockerId: viewerId, blockedId: params.userId };
    await runTransaction(db, (transaction) => blockUser(transaction, key, clock.getCurrentTime()));
    return reply.code(204).send();
  });

  server.delete('/v1/users/:userId/block', { schema: actionRouteSchema }, async ({ viewerId, params }, reply) => {
    await unblockUser(db, { blockerId: viewerId, blockedId: params.userId });
    return reply.code(204).send();
  });

  server.get('/v1/me/blocked', { schema: blockedRouteSchema }, ({ viewerId, query }) =>
    fetchBlockedPage(db, viewerId, query.cursor),
  );
}

export const relationshipsFeature: ApiFeature = {
  registerRoutes(server, dependencies) {
    registerFollowRoutes(server, dependencies);
    registerFollowRequestRoutes(server, dependencies);
    registerBlockRoutes(server, dependencies);
  },
};
