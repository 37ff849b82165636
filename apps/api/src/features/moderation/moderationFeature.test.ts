import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestApi } from '../../../test/createTestApi';
import { createRouteRecorder } from '../../../test/registeredRoutes';

test.each([
  ['a member', {}, 'moderator_required'],
  ['a suspended moderator', { role: 'moderator', suspendedAt: new Date() }, 'account_suspended'],
])('refuses %s on every moderation route', async (_description, columns, expectedCode) => {
  const { routes, configureServer } = createRouteRecorder();
  const api = await createTestApi({ configureServer });
  const user = await api.createUser(columns);
  const moderationRoutes = routes.filter(({ url }) => url.startsWith('/v1/moderation'));

  expect(moderationRoutes).toContainEqual({ method: 'POST', url: '/v1/moderation/decisions' });
  for (const { method, url } of moderationRoutes) {
    const response = await api.sendRequest(user, { method, url: url.replace(/:\w+/g, () => randomUUID()) });
    expect([response.statusCode, response.json().code], `${method} ${url}`).toEqual([403, expectedCode]);
  }
});
