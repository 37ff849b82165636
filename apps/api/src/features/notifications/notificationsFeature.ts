import { PUSH_GROUPS, type PushGroup } from '@carspotting/domain/notifications/pushGroups';
import { z } from 'zod';
import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { buildPageSchema, pageQuerySchema } from '../../http/pagination';
import { idSchema, noContentSchema } from '../../http/schemas';
import { SEND_PUSH_TASK_NAME } from '../../services/notifications/notifyUser';
import { notificationSchema } from './notificationItems';
import { countUnreadNotifications, fetchNotificationPage, markNotificationsRead } from './notificationList';
import { sendPush } from './pushDelivery';
import { checkPushReceipts } from './pushReceipts';
import { getPushPreferences, registerDeviceToken, updatePushPreferences } from './pushSettings';

const listRouteSchema = {
  querystring: pageQuerySchema,
  response: { 200: buildPageSchema(notificationSchema).meta({ id: 'NotificationPage' }) },
};

const unreadRouteSchema = { response: { 200: z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' }) } };

const markReadRouteSchema = {
  ...unreadRouteSchema,
  body: z.object({ upToId: idSchema.describe('The newest notification that the user has seen.') }),
};

const switchSchemas = Object.fromEntries(PUSH_GROUPS.map((group) => [group, z.boolean()]));
const switchesSchema = z.strictObject(switchSchemas as Record<PushGroup, z.ZodBoolean>);
const preferencesRouteSchema = { response: { 200: switchesSchema.meta({ id: 'PushPreferences' }) } };
const updatePreferencesRouteSchema = { ...preferencesRouteSchema, body: switchesSchema.partial() };

const deleteTokenRouteSchema = { response: { 204: noContentSchema } };
const registerTokenRouteSchema = {
  ...deleteTokenRouteSchema,
  body: z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'Expected an Expo push token') }),
};

const pushJobSchema = z.object({ notificationId: idSchema });

function registerListRoutes(server: ApiServer, { db }: ApiDependencies): void {
  server.get('/v1/notifications', { schema: listRouteSchema }, (request) =>
    fetchNotificationPage(db, request, request.query.cursor),
  );

  server.get('/v1/notifications/unread-count', { schema: unreadRouteSchema }, async ({ viewerId }) => ({
    unreadCount: await countUnreadNotifications(db, viewerId),
  }));

  server.post('/v1/notifications/read', { schema: markReadRouteSchema }, async ({ viewerId, body }) => {
    await markNotificationsRead(db, viewerId, body.upToId);
    return { unreadCount: await countUnreadNotifications(db, viewerId) };
  });
}

function registerPushRoutes(server: ApiServer, { db }: ApiDependencies): void {
  server.get('/v1/me/push-preferences', { schema: preferencesRouteSchema }, ({ viewerId }) =>
    getPushPreferences(db, viewerId),
  );

  server.patch('/v1/me/push-preferences', { schema: updatePreferencesRouteSchema }, async ({ viewerId, body }) => {
    await updatePushPreferences(db, viewerId, body);
    return getPushPreferences(db, viewerId);
  });

  server.put(
    '/v1/me/device-token',
    { config: { access: 'session' }, schema: registerTokenRouteSchema },
    async ({ sessionId, body }, reply) => {
      await runTransaction(db, (transaction) => registerDeviceToken(transaction, sessionId, body.token));
      return reply.code(204).send();
    },
  );

  server.delete(
    '/v1/me/device-token',
    { config: { access: 'session' }, schema: deleteTokenRouteSchema },
    async ({ sessionId }, reply) => {
      await db.deleteFrom('deviceToken').where('sessionId', '=', sessionId).execute();
      return reply.code(204).send();
    },
  );
}

export const notificationsFeature: ApiFeature = {
  registerRoutes(server, dependencies) {
    registerListRoutes(server, dependencies);
    registerPushRoutes(server, dependencies);
  },
  createTasks: (dependencies) => ({
    [SEND_PUSH_TASK_NAME]: (payload) => sendPush(dependencies, pushJobSchema.parse(payload).notificationId),
    checkPushReceipts: () => checkPushReceipts(dependencies),
  }),
  cronItems: [{ task: 'checkPushReceipts', match: '*/15 * * * *' }],
};
