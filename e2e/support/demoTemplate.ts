import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import pg from 'pg';
import {
  createNamedDatabase,
  dropNamedDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../apps/api/dev/databaseAdministration';
import { seedDemoData, type DemoData } from '../../apps/api/dev/demo/seedDemoData';
import { createFakeDependencies } from '../../apps/api/dev/fakes/fakeDependencies';
import { createDatabase, createPool } from '../../apps/api/src/database/database';
import { requireDatabaseUrl } from '../../apps/api/src/database/databaseUrl';
import { createLogger } from '../../apps/api/src/logger';
import { TEST_SESSION_SECRET } from '../../apps/api/test/startTestApi';

const API_DIRECTORY = path.join(import.meta.dirname, '../../apps/api');
const SEED_SOURCE_DIRECTORIES = ['dev/demo', 'src/database/migrations'];

/** A seeded database to clone, with the media files that belong to it. */
export interface DemoTemplate extends DemoData {
  databaseUrl: string;
  mediaFiles: Map<string, Buffer>;
}

const buildDatabaseUrl = (templateName: string) => replaceDatabaseName(requireDatabaseUrl(), templateName);
const buildFilePath = (templateName: string) => path.join(tmpdir(), `${templateName}.bin`);

/** With `KEEP_DEMO_DATA`, runs of one day share a name until the seed, a migration or the photo directory changes. */
export async function buildDemoTemplateName(): Promise<string> {
  if (!process.env.KEEP_DEMO_DATA) return `carspotting_demo_${randomBytes(8).toString('hex')}`;

  const hash = createHash('sha256');
  hash.update([new Date().toDateString(), requireDatabaseUrl(), process.env.DEMO_PHOTO_DIRECTORY].join());
  for (const directory of SEED_SOURCE_DIRECTORIES) {
    const entries = await readdir(path.join(API_DIRECTORY, directory), { recursive: true, withFileTypes: true });
    const filePaths = entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
    for (const filePath of filePaths.sort()) hash.update(await readFile(filePath));
  }
  return `carspotting_demo_${hash.digest('hex').slice(0, 16)}`;
}

export async function deleteDemoTemplate(templateName: string): Promise<void> {
  await rm(buildFilePath(templateName), { force: true });
  await dropNamedDatabase(buildDatabaseUrl(templateName));
}

async function createDemoTemplate(templateName: string, emptyTemplateUrl: string): Promise<void> {
  const databaseUrl = buildDatabaseUrl(templateName);
  // An interrupted seed leaves a database without a file.
  await dropNamedDatabase(databaseUrl);
  await createNamedDatabase(databaseUrl, getDatabaseName(emptyTemplateUrl));

  const pool = createPool(databaseUrl, createLogger('silent'));
  const dependencies = createFakeDependencies(createDatabase(pool), TEST_SESSION_SECRET);
  const demoData = await seedDemoData(dependencies).finally(() => pool.end());
  const template: DemoTemplate = { ...demoData, databaseUrl, mediaFiles: dependencies.mediaStore.files };
  await writeFile(buildFilePath(templateName), serialize(template));
}

/** Seeds the template on first use. Other workers and runs wait on an advisory lock, and then reuse it. */
export async function loadDemoTemplate(templateName: string, emptyTemplateUrl: string): Promise<DemoTemplate> {
  const lockClient = new pg.Client(buildDatabaseUrl('postgres'));
  await lockClient.connect();
  try {
    await lockClient.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    if (!existsSync(buildFilePath(templateName))) await createDemoTemplate(templateName, emptyTemplateUrl);
  } finally {
    await lockClient.end();
  }
  return deserialize(await readFile(buildFilePath(templateName)));
}
