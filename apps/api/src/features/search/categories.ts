import { findBrand, getBrandName, listBrands, resolveModel } from '@carspotting/domain/catalog/catalog';
import { getCountryName, listCountries } from '@carspotting/domain/countries';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { buildOpaqueText, PREPARED_STATEMENT } from '../../database/preparedStatements';
import { findCountryPreview } from '../../services/maps/mapPreview';
import {
  buildBoundedCount,
  buildCappedCount,
  LARGE_COUNT_LIMIT,
  SMALL_COUNT_LIMIT,
  type CappedCount,
} from '../../services/spots/spotCounts';
import type { Viewer } from '../../services/viewer';
import { buildBlockedUserIds } from '../../services/visibility';
import { selectVisibleSpotKeys } from '../../services/visibleSpotKeys';
import type { BrandCategory, BrandPage, CountryCategory, CountryPage } from './categorySchemas';

const COUNTRIES = listCountries();

type SpotKeyQuery = ReturnType<typeof selectVisibleSpotKeys>;
type CategoryColumn = 'spot.publicCountryCode' | 'spot.brandId' | 'spot.modelKey';

/** Twice the count limit, so that spots withdrawn since the last refresh of `categoryReach` do not matter. */
const MIN_CAPPED_OWNER_COUNT = 2 * SMALL_COUNT_LIMIT;

export async function refreshCategoryReach(db: Database): Promise<void> {
  await sql`refresh materialized view concurrently "categoryReach"`.execute(db);
}

/** Matches a `category` with so many owners that its count is capped, whichever of them `viewerId` may not see. */
function buildCappedCategoryFilter(viewerId: string): Expression<SqlBool> {
  return sql<SqlBool>`(select "ownerCount" from "categoryReach" reach where reach.id = category.id)
    >= ${MIN_CAPPED_OWNER_COUNT} + cardinality(${buildBlockedUserIds(viewerId)})`;
}

/** Adds to each of `categories` the number of `spots` whose `column` equals its `key`. Omits those without spots. */
async function countSpotsByCategory<Category extends { id: string | null; key: string }>(
  db: Database,
  viewerId: string,
  spots: SpotKeyQuery,
  column: CategoryColumn,
  categories: Category[],
): Promise<(Category & CappedCount)[]> {
  const spotCount = buildBoundedCount(spots.where(column, '=', sql.ref<string>('category.key')), SMALL_COUNT_LIMIT);
  const keys = categories.map(({ key }) => key);
  const ids = categories.map(({ id }) => id);
  const { rows } = await sql<{ key: string; spotCount: number }>`
    select key, case
      when ${buildCappedCategoryFilter(viewerId)} then ${sql.lit(SMALL_COUNT_LIMIT + 1)} else ${spotCount}
    end as "spotCount"
    from unnest((select ${keys}::text[]), (select ${ids}::text[])) as category (key, id)
    ${PREPARED_STATEMENT}
  `.execute(db);
  const countsByKey = new Map(rows.map((row) => [row.key, row.spotCount]));
  return categories
    .map((category) => ({ ...category, ...buildCappedCount(countsByKey.get(category.key) ?? 0, SMALL_COUNT_LIMIT) }))
    .filter((category) => category.spotCount > 0);
}

async function countSpots(db: Database, spots: SpotKeyQuery): Promise<CappedCount> {
  const { spotCount } = await db
    .selectNoFrom(buildBoundedCount(spots, LARGE_COUNT_LIMIT).as('spotCount'))
    .modifyEnd(PREPARED_STATEMENT)
    .executeTakeFirstOrThrow();
  return buildCappedCount(spotCount, LARGE_COUNT_LIMIT);
}

/** Lists the countries that have listed spots, in alphabetical order. */
export function listCountryCategories(db: Database, viewerId: string): Promise<CountryCategory[]> {
  const countries = COUNTRIES.map(({ code, name }) => ({ id: code, key: code, countryCode: code, name }));
  return countSpotsByCategory(
    db,
    viewerId,
    selectVisibleSpotKeys(db, viewerId, 'listed'),
    'spot.publicCountryCode',
    countries,
  );
}

/** Lists the brands that have listed spots, in the catalog's order. */
export function listBrandCategories(db: Database, viewerId: string): Promise<BrandCategory[]> {
  const brands = listBrands().map(({ id, name }) => ({ id, key: id, brandId: id, name }));
  return countSpotsByCategory(db, viewerId, selectVisibleSpotKeys(db, viewerId, 'listed'), 'spot.brandId', brands);
}

export async function getCountryPage(db: Database, viewer: Viewer, countryCode: string): Promise<CountryPage> {
  const spots = selectVisibleSpotKeys(db, viewer.viewerId, 'listed').where(
    'spot.publicCountryCode',
    '=',
    buildOpaqueText(countryCode),
  );
  const [count, map] = await Promise.all([countSpots(db, spots), findCountryPreview(db, viewer, countryCode)]);
  return { countryCode, name: getCountryName(countryCode), ...count, map };
}

export async function getBrandPage(db: Database, viewerId: string, brandId: string): Promise<BrandPage> {
  const spots = selectVisibleSpotKeys(db, viewerId, 'listed').where('spot.brandId', '=', buildOpaqueText(brandId));
  const catalogModels = (findBrand(brandId)?.models ?? []).map(({ name }) => {
    const { modelId, modelKey } = resolveModel(brandId, name);
    return { id: modelId, key: modelKey, modelName: name };
  });
  const [count, models] = await Promise.all([
    countSpots(db, spots),
    countSpotsByCategory(db, viewerId, spots, 'spot.modelKey', catalogModels),
  ]);
  models.sort((first, second) => second.spotCount - first.spotCount);
  return { brandId, name: getBrandName(brandId), ...count, models };
}
