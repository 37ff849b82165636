import { handleSchema } from '@carspotting/domain/account';
import { z } from 'zod';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { getMe, meSchema } from '../../services/users/me';
import { accountChangesSchema, updateAccount } from './accountChanges';

const readRouteSchema = { response: { 200: meSchema } };
const updateRouteSchema = { body: accountChangesSchema, response: { 200: meSchema } };

const handleRouteSchema = {
  params: z.object({ handle: handleSchema }),
  response: { 200: z.object({ isAvailable: z.boolean().describe("True for the viewer's own handle too.") }) },
};

function registerMeRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  const { db } = dependencies;

  server.get('/v1/me', { config: { access: 'session' }, schema: readRouteSchema }, (request) => getMe(db, request));

  server.patch('/v1/me', { config: { access: 'session' }, schema: updateRouteSchema }, async (request) => {
    await updateAccount(dependencies, request.viewerId, request.body);
    return getMe(db, request);
  });

  server.get('/v1/handles/:handle', { config: { access: 'session' }, schema: handleRouteSchema }, async (request) => {
    const otherUser = await db
      .selectFrom('user')
      .select('id')
      .where('handle', '=', request.params.handle)
      .where('id', '<>', request.viewerId)
      .executeTakeFirst();
    return { isAvailable: !otherUser };
  });
}

export const meFeature: ApiFeature = { registerRoutes: registerMeRoutes };
