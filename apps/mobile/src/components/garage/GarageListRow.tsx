import type { ReactNode } from 'react';
import { TileRow } from '../tiles/TileRow';
import { useCanFitWideTile } from '../tiles/useCanFitWideTile';
import { BrandHeader } from './BrandHeader';
import type { BrandSection, GarageRow, GarageTile } from './garageRows';
import { ModelTile } from './ModelTile';
import { QueuedSpotTile } from './QueuedSpotTile';

function hasSingleModelTile({ modelGroups, queuedSpots }: BrandSection): boolean {
  return modelGroups.length === 1 && queuedSpots.length === 0;
}

function renderTile(userId: string, section: BrandSection, isWide: boolean, tile?: GarageTile): ReactNode {
  if (!tile) return null;
  if (tile.type === 'queued') return <QueuedSpotTile queuedSpot={tile.queuedSpot} />;
  return (
    <ModelTile
      userId={userId}
      brandId={section.brandId}
      brandName={section.brandName}
      modelGroup={tile.modelGroup}
      isWide={isWide}
    />
  );
}

/** A row of the garage of `userId`. */
export function GarageListRow({ userId, row }: { userId: string; row: GarageRow }) {
  const canFitWideTile = useCanFitWideTile();
  if (row.type === 'brand') return <BrandHeader userId={userId} brandGroup={row.section} />;
  const isOnlyTile = hasSingleModelTile(row.section);
  const isWide = isOnlyTile && canFitWideTile;
  return (
    <TileRow isWide={isOnlyTile}>
      {renderTile(userId, row.section, isWide, row.tiles[0])}
      {renderTile(userId, row.section, isWide, row.tiles[1])}
    </TileRow>
  );
}
