import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestApi } from '../test/createTestApi';
import { createLogger } from './logger';

async function createLoggingApi(dependencies = {}) {
  const lines: string[] = [];
  const logger = createLogger('trace', { write: (line) => lines.push(line) });
  const api = await createTestApi({ dependencies: { logger, ...dependencies } });
  return { api, getLog: () => lines.join('') };
}

test('logs the route pattern of a request, and no part of its URL', async () => {
  const { api, getLog } = await createLoggingApi();
  const user = await api.createUser();

  await api.sendRequest(user, { url: `/v1/users/${user.id}/spots?modelKey=private-term` });
  await api.sendRequest(user, { url: '/v1/unknown/private-term' });
  await api.sendRequest(user, { url: '/v1/handles/private-term%' });

  expect(getLog()).toContain('"route":"/v1/users/:userId/spots"');
  expect(getLog()).not.toMatch(new RegExp(`private-term|${user.id}|${user.token}`));
});

test('logs a failed send without the address that its error quotes', async () => {
  const mailer = {
    sendMail: ({ to }) => Promise.reject(Object.assign(new Error(`Refused ${to}`), { rejected: [to] })),
  };
  const { api, getLog } = await createLoggingApi({ mailer });

  await api.sendRequest(null, { method: 'POST', url: '/v1/auth/email/code', payload: { email: 'jan@example.com' } });

  expect(getLog()).toContain('Sending a sign-in code failed');
  expect(getLog()).not.toContain('jan@example.com');
});

test('logs a database error without the plate in the failing row', async () => {
  const { api, getLog } = await createLoggingApi();
  await sql`alter table spot add constraint spot_has_no_plate check (plate is null)`.execute(api.db);

  await expect(api.createSpot(await api.createUser(), { plate: 'XX123Z' })).rejects.toThrow('answered 500');

  expect(getLog()).toContain('spot_has_no_plate');
  expect(getLog()).not.toContain('XX123Z');
});
