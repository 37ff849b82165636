import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildTestDatabaseUrl } from '../test/testDatabases';
import { dropNamedDatabase } from './databaseAdministration';
import { startDevelopmentApi } from './developmentApi';

// The tests share one API, because each new database is seeded with all the demo photos.
const options = { databaseUrl: buildTestDatabaseUrl(), dataDirectory: '', host: '127.0.0.1', port: 0, mailboxPort: 0 };
let api;

beforeAll(async () => {
  options.dataDirectory = await mkdtemp(path.join(tmpdir(), 'development-api-'));
  api = await startDevelopmentApi(options);
});

afterAll(async () => {
  await api?.close();
  await dropNamedDatabase(options.databaseUrl);
  await rm(options.dataDirectory, { recursive: true });
});

function sendRequest(route: string, { token = undefined, body = undefined } = {}) {
  return fetch(`http://127.0.0.1:${api.apiPort}${route}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: body && JSON.stringify(body),
  });
}

async function signIn(email: string) {
  await sendRequest('/v1/auth/email/code', { body: { email } });
  const page = await (await fetch(api.mailboxUrl)).text();
  const [, code] = page.match(/<code>(\d{6})<\/code>/);
  return (await (await sendRequest('/v1/auth/email/verify', { body: { email, code } })).json()).token;
}

test('signs in to a demo account with the code on the mailbox page', async () => {
  const token = await signIn(api.demoAccounts[0].email);

  const account = await (await sendRequest('/v1/me', { token })).json();

  expect(account).toMatchObject({ handle: 'apex_hunter', country: 'NL', avatarUrl: expect.any(String) });
  expect(account.hp).toBeGreaterThanOrEqual(180);
});

test('keeps sessions and photos across a restart', async () => {
  const token = await signIn(api.demoAccounts[0].email);

  await api.close();
  api = await startDevelopmentApi(options);

  const { avatarUrl } = await (await sendRequest('/v1/me', { token })).json();
  expect((await fetch(avatarUrl)).headers.get('content-type')).toBe('image/jpeg');
});
