import { isSpecialRarity } from '@carspotting/domain/rarityTiers';
import type { InferResult } from 'kysely';
import type { Database } from '../../database/database';
import { buildLogoUrl, findLogoSource } from '../brands/logoSources';
import { buildSpotSummary, selectSpotSummaries } from '../spots/spotSummaries';
import type { Viewer } from '../viewer';
import type { SpotScope, UserIdOperand } from '../visibility';
import type { CardSummary } from './cardSchemas';

/** Selects the columns of `buildCardSummary` from the cards of the spots in `scope` that `viewerId` may see. */
export function selectCardSummaries(db: Database, viewerId: UserIdOperand, scope: SpotScope = 'viewable') {
  return selectSpotSummaries(db, viewerId, scope)
    .innerJoin('card', 'card.spotId', 'spot.id')
    .select([
      'card.id as cardId',
      'card.serialNumber',
      'card.createdAt as cardCreatedAt',
      'spot.powerCombustionKw',
      'spot.powerElectricKw',
    ]);
}

type CardSummaryRow = InferResult<ReturnType<typeof selectCardSummaries>>[number];

export function buildCardSummary(viewer: Viewer, row: CardSummaryRow): CardSummary {
  const spot = buildSpotSummary(viewer, row);
  const logoSource = findLogoSource(spot.brandId);
  return {
    id: row.cardId,
    spotId: spot.id,
    ownerId: spot.ownerId,
    ownerHandle: spot.ownerHandle,
    brandId: spot.brandId,
    brandName: spot.brandName,
    brandLogo: logoSource ? { url: buildLogoUrl(viewer.publicUrl, spot.brandId), style: logoSource.style } : null,
    modelName: spot.modelName,
    trim: spot.trim,
    year: spot.year,
    powerCombustionKw: row.powerCombustionKw,
    powerElectricKw: row.powerElectricKw,
    visibility: spot.visibility,
    rarity: spot.rarity,
    foil: isSpecialRarity(spot.rarity),
    serialNumber: row.serialNumber,
    deepLink: `${viewer.publicUrl}/spots/${spot.id}`,
    thumbnailUrl: spot.thumbnailUrl,
    thumbHash: spot.thumbHash,
    spottedAt: spot.spottedAt,
    createdAt: row.cardCreatedAt.toISOString(),
  };
}
