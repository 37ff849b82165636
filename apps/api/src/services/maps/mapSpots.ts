import { getBrandName } from '@carspotting/domain/catalog/catalog';
import type { InferResult } from 'kysely';
import type { Database } from '../../database/database';
import { buildCoverFilter, buildCoverReference, COVER_COLUMNS } from '../photos/coverPhoto';
import { buildRenditionUrl } from '../photos/photoUrls';
import { buildLocality } from '../spots/spotSummaries';
import type { Viewer } from '../viewer';
import type { SpotScope, UserIdOperand } from '../visibility';
import { selectVisibleSpotKeys } from '../visibleSpotKeys';
import type { MapSpot } from './mapSchemas';

/** Selects only the columns of `buildMapSpot`, because a map has hundreds of rows. */
export function selectMapSpots(db: Database, viewerId: UserIdOperand, scope: SpotScope = 'viewable') {
  return selectVisibleSpotKeys(db, viewerId, scope)
    .innerJoin('photo as cover', (join) => join.on(buildCoverFilter()))
    .select([
      'spot.id',
      'spot.ownerId',
      'spot.brandId',
      'spot.modelName',
      'spot.trim',
      'spot.rarity',
      'spot.localityName',
      'spot.countryCode',
      'spot.publicCountryCode',
      'spot.publicLatThousandths',
      'spot.spottedAt',
      ...COVER_COLUMNS,
    ]);
}

type MapSpotRow = InferResult<ReturnType<typeof selectMapSpots>>[number];

export function buildMapSpot({ viewerId, publicUrl }: Viewer, row: MapSpotRow): MapSpot {
  const cover = buildCoverReference(row.id, row);
  const { localityName, countryCode } = buildLocality(viewerId, row);
  return {
    id: row.id,
    ownerId: row.ownerId,
    brandName: getBrandName(row.brandId),
    modelName: row.modelName,
    trim: row.trim,
    rarity: row.rarity,
    thumbnailUrl: buildRenditionUrl(publicUrl, cover, 'thumbnail'),
    pinUrl: buildRenditionUrl(publicUrl, cover, 'pin'),
    thumbHash: row.thumbHash,
    localityName,
    countryCode,
    spottedAt: row.spottedAt,
  };
}
