import { getBrandName } from '@carspotting/domain/catalog/catalog';
import type { Database } from '../../database/database';
import { buildCoverReference } from '../../services/photos/coverPhoto';
import { buildRenditionUrl } from '../../services/photos/photoUrls';
import { buildUserSummary } from '../../services/users/userSummary';
import type { Viewer } from '../../services/viewer';
import { createUserNotFoundError } from '../../services/visibility';
import { queryGarageOwner, queryModelGroups, type ModelGroupRow } from './garageQueries';
import type { BrandGroup, Garage, ModelGroup } from './garageSchemas';

const nameCollator = new Intl.Collator('en', { numeric: true });

function buildModelGroup(publicUrl: string, row: ModelGroupRow): ModelGroup {
  const cover = buildCoverReference(row.coverSpotId, row);
  return {
    modelKey: row.modelKey,
    modelName: row.modelName,
    isCatalogModel: row.isCatalogModel,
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
  const [owner] = await queryGarageOwner(db, { viewerId, userId: ownerId });
  if (!owner) throw createUserNotFoundError(ownerId);

  const brandGroups = buildBrandGroups(publicUrl, await queryModelGroups(db, { viewerId, userId: ownerId }));
  const isHpVisible = !owner.isPrivate || owner.isFollowed || ownerId === viewerId;
  return {
    owner: buildUserSummary(publicUrl, owner),
    hp: isHpVisible ? owner.hp : null,
    spotCount: sumSpotCounts(brandGroups),
    brandCount: brandGroups.length,
    cardCount: owner.cardCount,
    brandGroups,
  };
}
