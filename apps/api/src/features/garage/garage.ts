import { getBrandName } from '@carspotting/domain/catalog/catalog';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../database/database';
import { PREPARED_STATEMENT } from '../../database/preparedStatements';
import { countCards } from '../../services/cards/cardCollection';
import { buildRenditionUrl } from '../../services/photos/photoUrls';
import { buildUserSummary, USER_SUMMARY_COLUMNS } from '../../services/users/userSummary';
import type { Viewer } from '../../services/viewer';
import {
  buildActiveFollowFilter,
  buildUserVisibilityFilter,
  createUserNotFoundError,
  selectVisibleSpots,
} from '../../services/visibility';
import type { BrandGroup, Garage, ModelGroup } from './garageSchemas';

const nameCollator = new Intl.Collator('en', { numeric: true });

function selectModelGroups(db: Database, viewerId: string, ownerId: string) {
  const groups = selectVisibleSpots(db, viewerId)
    .where('spot.ownerId', '=', ownerId)
    .groupBy(['spot.brandId', 'spot.modelKey'])
    .select((eb) => [
      'spot.brandId',
      'spot.modelKey',
      eb.fn.countAll<number>().as('spotCount'),
      eb.fn.max('spot.rarity').as('rarity'),
      sql<string[]>`array_remove(array_agg(distinct spot.trim), null)`.as('trims'),
      sql<string>`(array_agg(spot.id order by spot."createdAt" desc, spot.id desc))[1]`.as('coverSpotId'),
    ]);
  return db
    .selectFrom(groups.as('modelGroup'))
    .innerJoin('spot as coverSpot', 'coverSpot.id', 'modelGroup.coverSpotId')
    .innerJoin('photo as cover', (join) =>
      join.onRef('cover.spotId', '=', 'modelGroup.coverSpotId').on('cover.sortIndex', '=', sql.lit(0)),
    )
    .selectAll('modelGroup')
    .select([
      'coverSpot.modelId',
      'coverSpot.modelName',
      'cover.id as photoId',
      'cover.renditionKey',
      'cover.thumbHash',
    ]);
}

type ModelGroupRow = InferResult<ReturnType<typeof selectModelGroups>>[number];

function buildModelGroup(publicUrl: string, row: ModelGroupRow): ModelGroup {
  const cover = { spotId: row.coverSpotId, photoId: row.photoId, renditionKey: row.renditionKey };
  return {
    modelKey: row.modelKey,
    modelName: row.modelName,
    isCatalogModel: row.modelId !== null,
    trims: row.trims,
    spotCount: row.spotCount,
    rarity: row.rarity,
    coverSpotId: row.coverSpotId,
    thumbnailUrl: buildRenditionUrl(publicUrl, cover, 'thumbnail'),
    thumbHash: row.thumbHash,
  };
}

function compareModelGroups(first: ModelGroup, second: ModelGroup): number {
  if (first.modelName === null) return 1;
  if (second.modelName === null) return -1;
  return second.spotCount - first.spotCount || nameCollator.compare(first.modelName, second.modelName);
}

function compareBrandGroups(first: BrandGroup, second: BrandGroup): number {
  return second.spotCount - first.spotCount || nameCollator.compare(first.brandName, second.brandName);
}

function sumSpotCounts(groups: { spotCount: number }[]): number {
  return groups.reduce((sum, group) => sum + group.spotCount, 0);
}

function buildBrandGroups(publicUrl: string, rows: ModelGroupRow[]): BrandGroup[] {
  const modelGroupsByBrandId = new Map<string, ModelGroup[]>();
  for (const row of rows) {
    const modelGroups = modelGroupsByBrandId.get(row.brandId) ?? [];
    modelGroups.push(buildModelGroup(publicUrl, row));
    modelGroupsByBrandId.set(row.brandId, modelGroups);
  }
  const brandGroups = [...modelGroupsByBrandId].map(([brandId, modelGroups]) => ({
    brandId,
    brandName: getBrandName(brandId),
    spotCount: sumSpotCounts(modelGroups),
    modelCount: modelGroups.filter((group) => group.modelName !== null).length,
    modelGroups: modelGroups.sort(compareModelGroups),
  }));
  return brandGroups.sort(compareBrandGroups);
}

/** Groups the spots of `ownerId` that `viewer` may see. Throws the same 404 for a missing and an invisible user. */
export async function getGarage(db: Database, { viewerId, publicUrl }: Viewer, ownerId: string): Promise<Garage> {
  const owner = await db
    .selectFrom('user')
    .select(USER_SUMMARY_COLUMNS)
    .select(sql<boolean>`${buildActiveFollowFilter(viewerId, ownerId)}`.as('isFollowed'))
    .where('user.id', '=', ownerId)
    .where(buildUserVisibilityFilter(viewerId))
    .modifyEnd(PREPARED_STATEMENT)
    .executeTakeFirst();
  if (!owner) throw createUserNotFoundError(ownerId);

  const brandGroups = buildBrandGroups(
    publicUrl,
    await selectModelGroups(db, viewerId, ownerId).modifyEnd(PREPARED_STATEMENT).execute(),
  );
  const isHpVisible = !owner.isPrivate || owner.isFollowed || ownerId === viewerId;
  return {
    owner: buildUserSummary(publicUrl, owner),
    hp: isHpVisible ? owner.hp : null,
    spotCount: sumSpotCounts(brandGroups),
    brandCount: brandGroups.length,
    cardCount: await countCards(db, viewerId, ownerId),
    brandGroups,
  };
}
