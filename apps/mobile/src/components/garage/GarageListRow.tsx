import type { ReactNode } from 'react';
import { TileRow } from '../tiles/TileRow';
import { BrandHeader } from './BrandHeader';
import type { BrandSection, GarageRow, GarageTile } from './garageRows';
import { ModelTile } from './ModelTile';
import { QueuedSpotTile } from './QueuedSpotTile';

function renderTile(userId: string, { brandId, brandName }: BrandSection, tile?: GarageTile): ReactNode {
  if (!tile) return null;
  if (tile.type === 'queued') return <QueuedSpotTile queuedSpot={tile.queuedSpot} />;
  return <ModelTile userId={userId} brandId={brandId} brandName={brandName} modelGroup={tile.modelGroup} />;
}

/** A row of the garage of `userId`. */
export function GarageListRow({ userId, row }: { userId: string; row: GarageRow }) {
  if (row.type === 'brand') return <BrandHeader userId={userId} brandGroup={row.section} />;
  return (
    <TileRow>
      {renderTile(userId, row.section, row.tiles[0])}
      {renderTile(userId, row.section, row.tiles[1])}
    </TileRow>
  );
}
