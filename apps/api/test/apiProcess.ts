import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { createNamedDatabase, dropNamedDatabase } from '../dev/databaseAdministration';
import { TEST_SESSION_SECRET } from './startTestApi';
import { buildTestDatabaseUrl } from './testDatabases';
import { WAIT_OPTIONS } from './waitOptions';

export async function createEmptyDatabase() {
  const databaseUrl = buildTestDatabaseUrl();
  await createNamedDatabase(databaseUrl);
  onTestFinished(() => dropNamedDatabase(databaseUrl));
  return databaseUrl;
}

export async function createMediaDirectory() {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'carspotting-media-'));
  onTestFinished(() => rm(mediaDirectory, { recursive: true }));
  return mediaDirectory;
}

/** Spawns the entry point as `npm start` does. Every service address is on loopback, whatever `.env` holds. */
export async function spawnApi(databaseUrl: string, smtpUrl: string, variables: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', path.join(import.meta.dirname, '../src/main.ts')], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SESSION_SECRET: TEST_SESSION_SECRET,
      PUBLIC_URL: 'http://127.0.0.1',
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'hello@example.com',
      MEDIA_DIRECTORY: variables.MEDIA_DIRECTORY ?? (await createMediaDirectory()),
      VEHICLE_REGISTRY_URL: 'http://127.0.0.1:1',
      PUSH_SERVICE_URL: 'http://127.0.0.1:1',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...variables,
    },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);

  async function killProcess() {
    child.kill('SIGKILL');
    await exitCode;
  }
  onTestFinished(killProcess);

  function waitForOutput(pattern: RegExp) {
    return vi.waitUntil(() => {
      const match = output.match(pattern);
      if (!match && child.exitCode !== null) throw new Error(`The API exited with this output: ${output}`);
      return match;
    }, WAIT_OPTIONS);
  }
  const waitForOrigin = async () => (await waitForOutput(/listening at (http:[^"]+)/))[1];
  return { child, exitCode, killProcess, getOutput: () => output, waitForOutput, waitForOrigin };
}
