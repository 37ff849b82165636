import path from 'node:path';
import { runServerStatement } from '../apps/api/dev/databaseAdministration';
import { startDevelopmentApi, type DevelopmentApi } from '../apps/api/dev/developmentApi';
import { requireDatabaseUrl } from '../apps/api/src/database/databaseUrl';
import { startBundlers } from './bundlers';
import { assertPortsAreFree, readDevelopmentSettings, type DevelopmentSettings } from './developmentSettings';
import { waitForMetro } from './metroStatus';
import { writePreviewVendorFiles } from './previewVendorFiles';
import { formatStartupSummary } from './startupSummary';

const DATA_DIRECTORY = path.join(import.meta.dirname, '../.data');

async function printSummaryWhenReady(
  settings: DevelopmentSettings,
  api: DevelopmentApi,
  signal: AbortSignal,
): Promise<void> {
  const { METRO_PORT, PREVIEW_PORT } = settings.ports;
  await Promise.all([waitForMetro(METRO_PORT, signal), waitForMetro(PREVIEW_PORT, signal)]);
  if (!signal.aborted) console.log(formatStartupSummary(settings, api));
}

/** Runs until a bundler exits, or until SIGINT or SIGTERM arrives. */
async function runBundlers(settings: DevelopmentSettings, api: DevelopmentApi): Promise<void> {
  const abortController = new AbortController();
  process.on('SIGINT', () => abortController.abort());
  process.on('SIGTERM', () => abortController.abort());

  await writePreviewVendorFiles();
  const bundlers = startBundlers(settings, abortController.signal);
  void printSummaryWhenReady(settings, api, abortController.signal);

  const firstResult = await Promise.race(bundlers);
  const isUnexpectedExit = !abortController.signal.aborted && firstResult.failed;
  abortController.abort();
  await Promise.all(bundlers);
  if (isUnexpectedExit) throw new Error(`Metro stopped in ${firstResult.cwd}. Its output above says why.`);
}

/** `code` covers a refused connection to `localhost`, which is an `AggregateError` with an empty message. */
async function assertDatabaseIsReachable(databaseUrl: string): Promise<void> {
  await runServerStatement(databaseUrl, 'select').catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to the PostgreSQL server in DATABASE_URL: ${error.message || error.code}`);
  });
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = requireDatabaseUrl();
  const settings = readDevelopmentSettings(process.env);
  await assertPortsAreFree(settings);
  await assertDatabaseIsReachable(databaseUrl);

  const { host, ports } = settings;
  const api = await startDevelopmentApi({
    databaseUrl,
    dataDirectory: DATA_DIRECTORY,
    host,
    port: ports.PORT,
    mailboxPort: ports.MAILBOX_PORT,
  });
  await runBundlers(settings, api).finally(() => api.close());
}

await startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
