import { brandIdSchema, findBrand, getBrandName } from '@carspotting/domain/catalog/catalog';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import { buildPage, PAGE_QUERY_LIMIT, pageQuerySchema, parseCursor, timeSortKeySchema } from '../../http/pagination';
import type { Page } from '../../http/pagination';
import type { SpotSummary } from '../../services/spots/spotSchemas';
import { buildSpotSummary, selectSpotSummaries } from '../../services/spots/spotSummaries';
import type { Viewer } from '../../services/viewer';
import { selectVisibleSpotKeys } from '../../services/visibleSpotKeys';

const OTHER_BRAND_LETTER = '#';
/** The `brandSortKey` of "Other brand". */
const OTHER_BRAND_SORT_KEY = '~';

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

function buildCursorFilter(cursor: string): Expression<SqlBool> {
  const [brandSortKey, [savedAt, spotId]] = parseCursor(cursor, sortKeySchema);
  return sql<SqlBool>`(
    saved."brandSortKey" >= ${brandSortKey}
    and (
      saved."brandSortKey" > ${brandSortKey}
      or (saved."createdAt", saved."spotId") < (${savedAt}::timestamptz, ${spotId}::uuid)
    )
  )`;
}

/** Lists the viewer's saved spots by brand from A to Z, and the latest save first within a brand. */
export async function fetchSavedSpotPage(
  db: Database,
  viewer: Viewer,
  { cursor, brandId, fromLetter }: z.infer<typeof savedQuerySchema>,
): Promise<Page<SpotSummary>> {
  let query = selectSpotSummaries(db, viewer.viewerId)
    .innerJoin('savedSpot as saved', 'saved.spotId', 'spot.id')
    .where('saved.userId', '=', viewer.viewerId);
  if (cursor) query = query.where(buildCursorFilter(cursor));
  if (brandId) query = query.where('saved.brandId', '=', brandId);
  if (fromLetter) {
    const firstKey = fromLetter === OTHER_BRAND_LETTER ? OTHER_BRAND_SORT_KEY : fromLetter.toLowerCase();
    query = query.where('saved.brandSortKey', '>=', firstKey);
  }
  const rows = await query
    .select(['saved.brandSortKey', 'saved.createdAt as savedAt'])
    .orderBy('saved.brandSortKey')
    .orderBy('saved.createdAt', 'desc')
    .orderBy('saved.spotId', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  return buildPage(
    rows,
    (row) => [row.brandSortKey, [row.savedAt, row.id]],
    (row) => buildSpotSummary(viewer, row),
  );
}

/** Lists every brand of the viewer's saved spots, in the order of `fetchSavedSpotPage`. */
export async function listSavedBrands(db: Database, viewerId: string): Promise<z.infer<typeof savedBrandSchema>[]> {
  const rows = await selectVisibleSpotKeys(db, viewerId)
    .innerJoin('savedSpot as saved', 'saved.spotId', 'spot.id')
    .where('saved.userId', '=', viewerId)
    .select((eb) => ['saved.brandId', eb.fn.countAll<number>().as('spotCount')])
    .groupBy(['saved.brandSortKey', 'saved.brandId'])
    .orderBy('saved.brandSortKey')
    .modifyEnd(PREPARED_STATEMENT)
    .execute();
  return rows.map(({ brandId, spotCount }) => ({
    brandId,
    brandName: getBrandName(brandId),
    letter: findBrand(brandId)?.letter ?? OTHER_BRAND_LETTER,
    spotCount,
  }));
}
