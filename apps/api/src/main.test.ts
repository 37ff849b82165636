import { expect, test, vi } from 'vitest';
import { createEmptyDatabase, spawnApi } from '../test/apiProcess';
import { createTestApi } from '../test/createTestApi';
import { startSmtpServer } from '../test/smtpServer';
import { WAIT_OPTIONS } from '../test/waitOptions';
import { assertDeploymentKind } from './database/deployment';

function postJson(url: string, body: object) {
  return fetch(url, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });
}

test('migrates an empty database and signs a user in through SMTP', async () => {
  const smtpServer = await startSmtpServer();
  const api = await spawnApi(await createEmptyDatabase(), smtpServer.url);
  const origin = await api.waitForOrigin();
  const email = 'jan@example.com';

  await postJson(`${origin}/v1/auth/email/code`, { email });
  const [, code] = smtpServer.messages[0].source.match(/code is (\d{6})/);
  const { token } = await (await postJson(`${origin}/v1/auth/email/verify`, { email, code })).json();

  const response = await fetch(`${origin}/v1/me`, { headers: { authorization: `Bearer ${token}` } });
  expect(await response.json()).toMatchObject({ email });
});

test('finishes a running request after SIGTERM and exits with status 0', async () => {
  let acceptSender;
  const smtpServer = await startSmtpServer({ onMailFrom: (_address, _session, callback) => (acceptSender = callback) });
  const api = await spawnApi(await createEmptyDatabase(), smtpServer.url);
  const response = postJson(`${await api.waitForOrigin()}/v1/auth/email/code`, { email: 'jan@example.com' });
  await vi.waitUntil(() => acceptSender, WAIT_OPTIONS);

  api.child.kill('SIGTERM');
  await api.waitForOutput(/Shutting down/);
  acceptSender();

  expect([(await response).status, await api.exitCode]).toEqual([204, 0]);
});

test('refuses a database with development data', async () => {
  const developmentApi = await createTestApi();
  await assertDeploymentKind(developmentApi.db, 'development');

  const api = await spawnApi(developmentApi.databaseUrl, (await startSmtpServer()).url);

  expect(await api.exitCode).toBe(1);
  expect(api.getOutput()).toContain('DATABASE_URL names a database with development data');
});
