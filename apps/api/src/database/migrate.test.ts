import { expect, onTestFinished, test } from 'vitest';
import { createNamedDatabase, dropNamedDatabase } from '../../dev/databaseAdministration';
import { startTestApi } from '../../test/startTestApi';
import { buildTestDatabaseUrl } from '../../test/testDatabases';
import { createLogger } from '../logger';
import { createSession } from '../services/sessions';
import { createPool } from './database';
import { migrateDatabase } from './migrate';
import { migrationScripts } from './migrationList';

const FIRST_RELEASE_SCRIPTS = Object.fromEntries(Object.entries(migrationScripts).filter(([name]) => name < '0011'));

const buildId = (index) => `00000000-0000-4000-8000-00000000000${index}`;
const [VIEWER_ID, PUBLIC_OWNER_ID, PRIVATE_OWNER_ID] = [1, 2, 3].map(buildId);

/** A viewer who has saved a Volvo and an Audi of a public account, and a Porsche of a private one. */
const FIRST_RELEASE_ROWS = /* sql */ `
insert into "user" (id, handle, "isPrivate")
values ('${VIEWER_ID}', 'viewer', false), ('${PUBLIC_OWNER_ID}', 'public', false), ('${PRIVATE_OWNER_ID}', 'private', true);

insert into spot (
  id, "ownerId", "brandId", "modelKey", rarity, "locationSource", visibility, "photoCount", "spottedAt", "createdAt",
  "searchVector"
)
select gen_random_uuid(), owner_id::uuid, brand_id, '', 'common', 'none', 'public', 1, now(), now(), brand_id::tsvector
from (
  values ('${PUBLIC_OWNER_ID}', 'volvo'), ('${PUBLIC_OWNER_ID}', 'audi'), ('${PRIVATE_OWNER_ID}', 'porsche')
) as seed (owner_id, brand_id);

insert into photo (
  "spotId", id, "sortIndex", "originalWidth", "originalHeight", width, height, "plateMasks", "renditionKey", "thumbHash"
)
select id, gen_random_uuid(), 0, 300, 200, 300, 200, '[]', 'key', 'hash' from spot;

insert into "savedSpot" select '${VIEWER_ID}', id, now() from spot;
`;

/** Upgrades a database of the first release. Resolves to a function that lists the brands in a route's items. */
async function upgradeFirstRelease() {
  const databaseUrl = buildTestDatabaseUrl();
  await createNamedDatabase(databaseUrl);
  onTestFinished(() => dropNamedDatabase(databaseUrl));
  const pool = createPool(databaseUrl, createLogger('silent'));
  await migrateDatabase(pool, FIRST_RELEASE_SCRIPTS);
  await pool.query(FIRST_RELEASE_ROWS);
  await migrateDatabase(pool);
  await pool.end();

  const api = await startTestApi(databaseUrl);
  onTestFinished(() => api.close());
  const viewer = { token: await createSession(api.dependencies, VIEWER_ID) };
  return async (url) => (await api.fetchJson(viewer, url)).items.map((item) => item.brandId);
}

test('lists the saves of the first release by brand', async () => {
  const listBrandIds = await upgradeFirstRelease();

  expect(await listBrandIds('/v1/me/saved')).toEqual(['audi', 'volvo']);
});

test("keeps a private account's spots of the first release out of counts", async () => {
  const listBrandIds = await upgradeFirstRelease();

  expect(await listBrandIds('/v1/me/saved/brands')).toEqual(['audi', 'volvo']);
});

test('finds a spot of the first release by text', async () => {
  const listBrandIds = await upgradeFirstRelease();

  expect(await listBrandIds('/v1/search?query=volvo')).toEqual(['volvo']);
});
