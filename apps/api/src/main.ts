// The production entry point.
import { access, constants, mkdir } from 'node:fs/promises';
import closeWithGrace from 'close-with-grace';
import type { AppleIdentityProvider } from './adapters/appleIdentityProvider';
import { createAppleIdClient } from './adapters/production/appleIdClient';
import { createCarDetector } from './adapters/production/carDetector/carDetector';
import { createDiskMediaStore } from './adapters/production/diskMediaStore';
import { createExpoPushSender } from './adapters/production/expoPushSender';
import { createOpenDataVehicleRegistry } from './adapters/production/openDataVehicleRegistry';
import { createSmtpMailer } from './adapters/production/smtpMailer';
import { systemClock } from './adapters/production/systemClock';
import { buildApiSettings, parseConfiguration, type Configuration } from './configuration';
import { createDatabase, createPool } from './database/database';
import { loadEnvFile } from './database/databaseUrl';
import { assertDeploymentKind } from './database/deployment';
import { migrateDatabase } from './database/migrate';
import type { ApiDependencies } from './dependencies';
import { describeError } from './describeError';
import { startJobRunner } from './jobRunner';
import { createLogger } from './logger';
import { createServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Rethrows a failure of `step` with the name of the variable that the operator should check. */
async function runStartupStep(variableName: keyof Configuration, step: () => Promise<unknown>): Promise<void> {
  try {
    await step();
  } catch (error) {
    throw new Error(`Start-up failed; check ${variableName}. ${describeError(error)}`, { cause: error });
  }
}

async function prepareWritableDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await access(directory, constants.W_OK);
}

function createAppleIdentityProvider(configuration: Configuration): AppleIdentityProvider | null {
  const { IOS_BUNDLE_ID: clientId, APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId } = configuration;
  const privateKey = configuration.APPLE_PRIVATE_KEY;
  if (!clientId || !teamId || !keyId || !privateKey) return null;
  return createAppleIdClient({ clientId, teamId, keyId, privateKey });
}

async function startApi(configuration: Configuration): Promise<void> {
  const logger = createLogger(configuration.LOG_LEVEL);
  const pool = createPool(configuration.DATABASE_URL, logger);
  const db = createDatabase(pool);
  await runStartupStep('MEDIA_DIRECTORY', () => prepareWritableDirectory(configuration.MEDIA_DIRECTORY));
  await runStartupStep('DATABASE_URL', () => migrateDatabase(pool));
  await assertDeploymentKind(db, 'production');

  const carDetector = createCarDetector(logger);
  const dependencies: ApiDependencies = {
    settings: buildApiSettings(configuration),
    db,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer({ smtpUrl: configuration.SMTP_URL, from: configuration.MAIL_FROM }),
    mediaStore: createDiskMediaStore(configuration.MEDIA_DIRECTORY),
    pushSender: createExpoPushSender({
      origin: configuration.PUSH_SERVICE_URL,
      accessToken: configuration.PUSH_ACCESS_TOKEN,
      logger,
    }),
    carDetector,
    appleIdentityProvider: createAppleIdentityProvider(configuration),
    vehicleRegistry: createOpenDataVehicleRegistry({
      origin: configuration.VEHICLE_REGISTRY_URL,
      appToken: configuration.VEHICLE_REGISTRY_APP_TOKEN,
      logger,
    }),
  };
  const server = createServer(dependencies);
  server.addHook('onResponse', async () => {
    // `close` ends only the connections that are idle at that moment, and would wait for the others' keep-alive timeout.
    if (!server.server.listening) server.server.closeIdleConnections();
  });
  await server.ready();
  const jobRunner = await startJobRunner(pool, dependencies);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'Shutting down after an uncaught error');
    else logger.info({ signal }, 'Shutting down');
    await Promise.all([server.close(), jobRunner.stop()]);
    await carDetector.close();
    await pool.end();
  });
  await runStartupStep('PORT', () => server.listen({ host: configuration.HOST, port: configuration.PORT }));
}

try {
  loadEnvFile();
  await startApi(parseConfiguration(process.env));
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
