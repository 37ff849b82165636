import { getBrandName } from '@carspotting/domain/catalog/catalog';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../database/database';
import type { QueryParameters } from '../../database/preparedQuery';
import { buildAnyId } from '../../database/preparedStatements';
import { buildRowExists } from '../../database/rowExistence';
import { buildPage, buildTimeCursorFilter, PAGE_QUERY_LIMIT, type Page } from '../../http/pagination';
import { buildCoverFilter, buildCoverReference, COVER_COLUMNS } from '../photos/coverPhoto';
import { buildRenditionUrl } from '../photos/photoUrls';
import type { Viewer } from '../viewer';
import { prepareScopedQueries, selectVisibleSpots, type SpotScope, type UserIdOperand } from '../visibility';
import type { SpotSummary } from './spotSchemas';

/** Selects the columns of `buildSpotSummary` from the spots in `scope` that `viewerId` may see. */
export function selectSpotSummaries(db: Database, viewerId: UserIdOperand, scope: SpotScope = 'viewable') {
  return selectVisibleSpots(db, viewerId, scope)
    .innerJoin('photo as cover', (join) => join.on(buildCoverFilter()))
    .select([
      'spot.id',
      'spot.ownerId',
      'owner.handle as ownerHandle',
      'spot.brandId',
      'spot.modelName',
      'spot.trim',
      'spot.year',
      'spot.rarity',
      'spot.photoCount',
      'spot.likeCount',
      'spot.visibility',
      'spot.hidden',
      'spot.localityName',
      'spot.countryCode',
      'spot.publicCountryCode',
      'spot.publicLatThousandths',
      'spot.spottedAt',
      'spot.createdAt',
      ...COVER_COLUMNS,
      buildRowExists(sql`select from "spotLike" where "userId" = ${viewerId} and "spotId" = spot.id`).as('isLiked'),
      buildRowExists(sql`select from "savedSpot" where "userId" = ${viewerId} and "spotId" = spot.id`).as('isSaved'),
    ]);
}

export type SpotSummaryQuery = ReturnType<typeof selectSpotSummaries>;
export type SpotSummaryRow = InferResult<SpotSummaryQuery>[number];

type LocalityColumn = 'ownerId' | 'localityName' | 'countryCode' | 'publicCountryCode' | 'publicLatThousandths';

/** Returns the town and country that `viewerId` may see. */
export function buildLocality(
  viewerId: string,
  row: Pick<SpotSummaryRow, LocalityColumn>,
): Pick<SpotSummary, 'localityName' | 'countryCode'> {
  const isOwner = row.ownerId === viewerId;
  return {
    localityName: isOwner || row.publicLatThousandths !== null ? row.localityName : null,
    countryCode: isOwner ? row.countryCode : row.publicCountryCode,
  };
}

export function buildSpotSummary({ viewerId, publicUrl }: Viewer, row: SpotSummaryRow): SpotSummary {
  const { localityName, countryCode } = buildLocality(viewerId, row);
  const cover = buildCoverReference(row.id, row);
  return {
    id: row.id,
    ownerId: row.ownerId,
    ownerHandle: row.ownerHandle ?? '',
    brandId: row.brandId,
    brandName: getBrandName(row.brandId),
    modelName: row.modelName,
    trim: row.trim,
    year: row.year,
    rarity: row.rarity,
    thumbnailUrl: buildRenditionUrl(publicUrl, cover, 'thumbnail'),
    thumbHash: row.thumbHash,
    photoCount: row.photoCount,
    likeCount: row.likeCount,
    isLiked: row.isLiked,
    isSaved: row.isSaved,
    visibility: row.visibility,
    hidden: row.hidden,
    localityName,
    countryCode,
    spottedAt: row.spottedAt,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Builds a page from `rows` that are ordered newest spot first. */
export function buildSpotSummaryPage(viewer: Viewer, rows: SpotSummaryRow[], pageSize?: number): Page<SpotSummary> {
  return buildPage(
    rows,
    (row) => [row.createdAt, row.id],
    (row) => buildSpotSummary(viewer, row),
    pageSize,
  );
}

/** Runs `query` for the page after `cursor`, newest spot first. */
export async function fetchSpotPage(
  viewer: Viewer,
  query: SpotSummaryQuery,
  cursor?: string,
): Promise<Page<SpotSummary>> {
  const rows = await query
    .where(buildTimeCursorFilter(cursor, 'spot.createdAt', 'spot.id'))
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildSpotSummaryPage(viewer, rows);
}

const summaryQueries = prepareScopedQueries(
  (scope) =>
    (db, { viewerId, spotIds }: QueryParameters<{ viewerId: string; spotIds: string[] }>) =>
      selectSpotSummaries(db, viewerId, scope).where('spot.id', '=', buildAnyId(spotIds)),
);

/** Loads the summaries of `spotIds` in one query. The map omits spots that the viewer may not see in `scope`. */
export async function fetchSpotSummariesById(
  db: Database,
  viewer: Viewer,
  spotIds: string[],
  scope: SpotScope = 'viewable',
): Promise<Map<string, SpotSummary>> {
  if (spotIds.length === 0) return new Map();
  const rows = await summaryQueries[scope](db, { viewerId: viewer.viewerId, spotIds });
  return new Map(rows.map((row) => [row.id, buildSpotSummary(viewer, row)]));
}
