import { emailSchema, signInCodeSchema } from '@carspotting/domain/account';
import { z } from 'zod';
import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { ApiError } from '../../http/errors';
import { noContentSchema } from '../../http/schemas';
import { createSession } from '../../services/sessions';
import { findOrCreateEmailAccount } from './emailAccounts';
import { deleteExpiredSignInCodes, redeemSignInCode, sendSignInCode } from './signInCodes';

const sendCodeRouteSchema = { body: z.object({ email: emailSchema }), response: { 204: noContentSchema } };

const verifyCodeRouteSchema = {
  body: z.object({ email: emailSchema, code: signInCodeSchema }),
  response: { 200: z.object({ token: z.string() }) },
};

const signOutRouteSchema = { response: { 204: noContentSchema } };

function registerAuthRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  const { db, clock } = dependencies;

  server.post(
    '/v1/auth/email/code',
    { config: { access: 'public' }, schema: sendCodeRouteSchema },
    async (request, reply) => {
      await sendSignInCode(dependencies, request.body.email, request.ip);
      return reply.code(204).send();
    },
  );

  server.post(
    '/v1/auth/email/verify',
    { config: { access: 'public' }, schema: verifyCodeRouteSchema },
    async ({ body }) => {
      const token = await runTransaction(db, async (transaction) => {
        if (!(await redeemSignInCode(dependencies, transaction, body))) return null;
        const userId = await findOrCreateEmailAccount(transaction, body.email, clock.getCurrentTime());
        return createSession({ ...dependencies, db: transaction }, userId);
      });
      if (!token) throw new ApiError(400, 'invalid_code', 'That code is wrong or has expired.');
      return { token };
    },
  );

  server.delete(
    '/v1/auth/session',
    { config: { access: 'session' }, schema: signOutRouteSchema },
    async (request, reply) => {
      await db.deleteFrom('session').where('id', '=', request.sessionId).execute();
      return reply.code(204).send();
    },
  );
}

export const authFeature: ApiFeature = {
  registerRoutes: registerAuthRoutes,
  createTasks: (dependencies) => ({ deleteExpiredSignInCodes: () => deleteExpiredSignInCodes(dependencies) }),
  cronItems: [{ task: 'deleteExpiredSignInCodes', match: '20 * * * *' }],
};
