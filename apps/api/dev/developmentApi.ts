import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { MailMessage } from '../src/adapters/mailer';
import { createCarDetector } from '../src/adapters/production/carDetector/carDetector';
import { createDiskMediaStore } from '../src/adapters/production/diskMediaStore';
import { systemClock } from '../src/adapters/production/systemClock';
import { createDatabase, createPool } from '../src/database/database';
import { assertDeploymentKind } from '../src/database/deployment';
import { migrateDatabase } from '../src/database/migrate';
import { startJobRunner } from '../src/jobRunner';
import { createLogger } from '../src/logger';
import { createServer } from '../src/server';
import { allowBrowserRequests } from './browserAccess';
import { DEMO_ACCOUNTS, type DemoAccount } from './demo/demoAccounts';
import { seedDemoData } from './demo/seedDemoData';
import { createDatabaseIfMissing, seedNewDatabase } from './developmentDatabase';
import { createFakeDependencies } from './fakes/fakeDependencies';
import { createFakeMailer, extractSignInCode } from './fakes/fakeMailer';
import { startMailbox } from './mailbox';

export interface DevelopmentApiOptions {
  databaseUrl: string;
  /** Holds the session secret and the photos. */
  dataDirectory: string;
  host: string;
  /** 0 selects a free port, as for `mailboxPort`. */
  port: number;
  mailboxPort: number;
}

export interface DevelopmentApi {
  apiPort: number;
  mailboxUrl: string;
  demoAccounts: DemoAccount[];
  close(): Promise<void>;
}

async function loadSessionSecret(dataDirectory: string): Promise<string> {
  const secretPath = path.join(dataDirectory, 'session-secret');
  if (!existsSync(secretPath)) {
    await mkdir(dataDirectory, { recursive: true });
    await writeFile(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFile(secretPath, 'utf8');
}

function printMessage(message: MailMessage): void {
  const code = extractSignInCode(message);
  console.log(code ? `Sign-in code for ${message.to}: ${code}` : `Mail to ${message.to}: ${message.subject}`);
}

/** Starts the API with fake external services, photos on disk and, in a new database, the demo data. */
export async function startDevelopmentApi(options: DevelopmentApiOptions): Promise<DevelopmentApi> {
  const { databaseUrl, dataDirectory, host, port, mailboxPort } = options;
  const logger = createLogger('warn');
  const closeCallbacks: (() => Promise<unknown>)[] = [];

  async function closeApi(): Promise<void> {
    for (const closeResource of closeCallbacks.splice(0).reverse()) await closeResource();
  }

  try {
    await createDatabaseIfMissing(databaseUrl);
    const pool = createPool(databaseUrl, logger);
    closeCallbacks.push(() => pool.end());
    const db = createDatabase(pool);
    await migrateDatabase(pool);
    await assertDeploymentKind(db, 'development');

    const dependencies = {
      ...createFakeDependencies(db, await loadSessionSecret(dataDirectory)),
      logger,
      clock: systemClock,
      mailer: createFakeMailer(printMessage),
      mediaStore: createDiskMediaStore(path.join(dataDirectory, 'media')),
      carDetector: createCarDetector(logger),
    };
    closeCallbacks.push(dependencies.carDetector.close);
    await seedNewDatabase(dependencies, () => {
      console.log('Adding demo data to the new database…');
      return seedDemoData(dependencies);
    });

    const mailbox = await startMailbox(dependencies.mailer, mailboxPort);
    closeCallbacks.push(mailbox.close);
    const jobRunner = await startJobRunner(pool, dependencies);
    closeCallbacks.push(() => jobRunner.stop());

    // The browser preview has another origin. Sessions are Bearer tokens, so no other site can use one.
    const server = createServer(dependencies, allowBrowserRequests);
    closeCallbacks.push(() => server.close());
    await server.listen({ host, port });

    const apiPort = (server.server.address() as AddressInfo).port;
    return { apiPort, mailboxUrl: mailbox.url, demoAccounts: DEMO_ACCOUNTS, close: closeApi };
  } catch (error) {
    await closeApi();
    throw error;
  }
}
