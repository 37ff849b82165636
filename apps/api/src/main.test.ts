import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createNamedDatabase, dropNamedDatabase } from '../dev/databaseAdministration';
import { createTestApi } from '../test/createTestApi';
import { startSmtpServer } from '../test/smtpServer';
import { TEST_SESSION_SECRET } from '../test/startTestApi';
import { buildTestDatabaseUrl } from '../test/testDatabases';
import { assertDeploymentKind } from './database/deployment';

const WAIT_OPTIONS = { timeout: 100_000, interval: 50 };

async function createEmptyDatabase() {
  const databaseUrl = buildTestDatabaseUrl();
  await createNamedDatabase(databaseUrl);
  onTestFinished(() => dropNamedDatabase(databaseUrl));
  return databaseUrl;
}

/** Spawns the entry point as `npm start` does. Every service address is on loopback, whatever `.env` holds. */
async function spawnApi(databaseUrl: string, smtpUrl: string) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'carspotting-media-'));
  const child = spawn(process.execPath, ['--import', 'tsx', path.join(import.meta.dirname, 'main.ts')], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SESSION_SECRET: TEST_SESSION_SECRET,
      PUBLIC_URL: 'http://127.0.0.1',
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'hello@example.com',
      MEDIA_DIRECTORY: mediaDirectory,
      VEHICLE_REGISTRY_URL: 'http://127.0.0.1:1',
      PUSH_SERVICE_URL: 'http://127.0.0.1:1',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
    await rm(mediaDirectory, { recursive: true });
  });

  function waitForOutput(pattern: RegExp) {
    return vi.waitUntil(() => {
      const match = output.match(pattern);
      if (!match && child.exitCode !== null) throw new Error(`The API exited with this output: ${output}`);
      return match;
    }, WAIT_OPTIONS);
  }
  const waitForOrigin = async () => (await waitForOutput(/listening at (http:[^"]+)/))[1];
  return { child, exitCode, getOutput: () => output, waitForOutput, waitForOrigin };
}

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
