import { brandIdSchema, findBrand, getBrandName, OTHER_BRAND_ID } from '@carspotting/domain/catalog/catalog';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import { buildPage, PAGE_QUERY_LIMIT, pageQuerySchema, parseCursor, timeSortKeySchema } from '../../http/pagination';
import type { Page } from '../../http/pagination';
import type { SpotSummary } from '../../services/spots/spotSchemas';
import { fetchSpotSummariesById } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import { selectVisibleSpots } from '../../services/visibility';

const OTHER_BRAND_LETTER = '#';
/** Sorts after every brand id. */
const OTHER_BRAND_SORT_KEY = '~';

/** Brand ids are slugs of the names, so their byte order is the directory's order. */
const brandSortKey = sql<string>`(
  case spot."brandId" when ${sql.lit(OTHER_BRAND_ID)} then ${sql.lit(OTHER_BRAND_SORT_KEY)} else spot."brandId" end
  collate "C"
)`;

const sortKeySchema = z.tuple([z.string().regex(/^[a-z0-9~-]+$/), timeSortKeySchema]);

export const savedQuerySchema = pageQuerySchema.extend({
  brandId: brandIdSchema.optional().describe('Lists this brand only.'),
  fromLetter: z
    .string()
    .regex(/^[A-Za-z#]$/)
    .optional()
    .describe('Starts the list at this letter; `#` is "Other brand".'),
});

export const savedBrandSchema = z
  .object({ brandId: z.string(), brandName: z.string(), letter: z.string(), spotCount: z.int() })
  .meta({ id: 'SavedBrand' });

function selectSavedSpots(db: Database, viewerId: string) {
  return selectVisibleSpots(db, viewerId)
    .innerJoin('savedSpot as saved', 'saved.spotId', 'spot.id')
    .where('saved.userId', '=', viewerId);
}

function buildCursorFilter(cursor: string): Expression<SqlBool> {
  const [brandKey, [savedAt, spotId]] = parseCursor(cursor, sortKeySchema);
  return sql<SqlBool>`(
    ${brandSortKey} > ${brandKey}
    or (${brandSortKey} = ${brandKey} and (saved."createdAt", spot.id) < (${savedAt}::timestamptz, ${spotId}::uuid))
  )`;
}

/** Lists the viewer's saved spots by brand from A to Z, and the latest save first within a brand. */
export async function fetchSavedSpotPage(
  db: Database,
  viewer: Viewer,
  { cursor, brandId, fromLetter }: z.infer<typeof savedQuerySchema>,
): Promise<Page<SpotSummary>> {
  let query = selectSavedSpots(db, viewer.viewerId);
  if (cursor) query = query.where(buildCursorFilter(cursor));
  if (brandId) query = query.where('spot.brandId', '=', brandId);
  if (fromLetter) {
    const firstKey = fromLetter === OTHER_BRAND_LETTER ? OTHER_BRAND_SORT_KEY : fromLetter.toLowerCase();
    query = query.where(brandSortKey, '>=', firstKey);
  }
  const rows = await query
    .select(['spot.id', 'saved.createdAt', brandSortKey.as('brandKey')])
    .orderBy('brandKey')
    .orderBy('saved.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .modifyEnd(PREPARED_STATEMENT)
    .execute();

  const { items: spotIds, nextCursor } = buildPage(
    rows,
    (row) => [row.brandKey, [row.createdAt, row.id]],
    (row) => row.id,
  );
  const summaries = await fetchSpotSummariesById(db, viewer, spotIds);
  return { items: spotIds.flatMap((spotId) => summaries.get(spotId) ?? []), nextCursor };
}

/** Lists every brand of the viewer's saved spots, in the order of `fetchSavedSpotPage`. */
export async function listSavedBrands(db: Database, viewerId: string): Promise<z.infer<typeof savedBrandSchema>[]> {
  const rows = await selectSavedSpots(db, viewerId)
    .select((eb) => ['spot.brandId', eb.fn.countAll<number>().as('spotCount')])
    .groupBy('spot.brandId')
    .orderBy(brandSortKey)
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  return rows.map(({ brandId, spotCount }) => ({
    brandId,
    brandName: getBrandName(brandId),
    letter: findBrand(brandId)?.letter ?? OTHER_BRAND_LETTER,
    spotCount,
  }));
}
