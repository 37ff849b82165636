import { getBrandName } from '@carspotting/domain/catalog/catalog';
import { calculateCollectionGoal, type CollectionGoal } from '@carspotting/domain/catalog/collectionGoals';
import type { Schemas } from '../../api/types';
import type { QueuedSpot } from '../../services/uploadQueue/useQueuedSpots';
import { TILE_COLUMN_COUNT } from '../tiles/TileRow';

export type BrandGroup = Schemas['GarageBrandGroup'];
export type ModelGroup = Schemas['GarageModelGroup'];

/** A brand group with the spots of that brand that are not published yet. `spotCount` includes them. */
export interface BrandSection extends BrandGroup {
  queuedSpots: QueuedSpot[];
  goal: CollectionGoal | null;
}

export type GarageTile = { type: 'model'; modelGroup: ModelGroup } | { type: 'queued'; queuedSpot: QueuedSpot };

export type GarageRow =
  | { type: 'brand'; key: string; section: BrandSection }
  | { type: 'tiles'; key: string; section: BrandSection; tiles: GarageTile[] };

function buildEmptyBrandGroup(brandId: string): BrandGroup {
  return { brandId, brandName: getBrandName(brandId), spotCount: 0, modelCount: 0, modelGroups: [] };
}

/** The garage is refetched just before a published spot leaves the queue, and must not show it twice meanwhile. */
function isAlreadyListed({ draft, status }: QueuedSpot, group: BrandGroup): boolean {
  return status === 'uploading' && group.modelGroups.some(({ coverSpotId }) => coverSpotId === draft.id);
}

/** A queued spot counts before it is published. */
export function calculateBrandGoal(
  brandId: string,
  modelGroups: ModelGroup[],
  queuedSpots: QueuedSpot[],
): CollectionGoal | null {
  const cars = [...modelGroups, ...queuedSpots.map(({ draft }) => draft.fields)];
  const modelNames = cars.map(({ modelName }) => modelName);
  return calculateCollectionGoal(brandId, modelNames);
}

/** Brands with queued spots come first, so that an upload's state is in view. */
export function buildBrandSections(brandGroups: BrandGroup[], queuedSpots: QueuedSpot[] = []): BrandSection[] {
  const groupsByBrandId = new Map(brandGroups.map((group) => [group.brandId, group]));
  const queuedBrandIds = queuedSpots.flatMap(({ draft }) => draft.fields.brandId ?? []);
  return [...new Set([...queuedBrandIds, ...groupsByBrandId.keys()])].map((brandId) => {
    const group = groupsByBrandId.get(brandId) ?? buildEmptyBrandGroup(brandId);
    const brandQueuedSpots = queuedSpots.filter(
      (queuedSpot) => queuedSpot.draft.fields.brandId === brandId && !isAlreadyListed(queuedSpot, group),
    );
    const goal = calculateBrandGoal(brandId, group.modelGroups, brandQueuedSpots);
    return { ...group, spotCount: group.spotCount + brandQueuedSpots.length, queuedSpots: brandQueuedSpots, goal };
  });
}

export function splitIntoTileRows<Tile>(tiles: Tile[]): Tile[][] {
  return Array.from({ length: Math.ceil(tiles.length / TILE_COLUMN_COUNT) }, (_, rowIndex) =>
    tiles.slice(rowIndex * TILE_COLUMN_COUNT, (rowIndex + 1) * TILE_COLUMN_COUNT),
  );
}

/** Flattens `sections` into the rows of one virtualised list. */
export function buildGarageRows(sections: BrandSection[]): GarageRow[] {
  return sections.flatMap((section): GarageRow[] => {
    const tileRows = splitIntoTileRows([
      ...section.queuedSpots.map((queuedSpot): GarageTile => ({ type: 'queued', queuedSpot })),
      ...section.modelGroups.map((modelGroup): GarageTile => ({ type: 'model', modelGroup })),
    ]);
    return [
      { type: 'brand', key: section.brandId, section },
      ...tileRows.map((tiles, index): GarageRow => ({
        type: 'tiles',
        key: `${section.brandId}/${index}`,
        section,
        tiles,
      })),
    ];
  });
}
