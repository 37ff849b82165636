import type { NotNull } from 'kysely';
import type { Database } from '../../database/database';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import type { GarageMap } from '../../services/maps/mapSchemas';
import { buildMapSpot, selectMapSpots } from '../../services/maps/mapSpots';
import type { Viewer } from '../../services/viewer';

const queryOwnSpots = prepareQuery((db, { viewerId }: QueryParameters<{ viewerId: string }>) =>
  selectMapSpots(db, viewerId)
    .select(['spot.lat', 'spot.lng'])
    .where('spot.ownerId', '=', viewerId)
    .where('spot.lat', 'is not', null)
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .orderBy('spot.createdAt', 'desc')
    .orderBy('spot.id', 'desc'),
);

/** Lists the viewer's own spots that have a location, at their exact coordinates, newest first. */
export async function getGarageMap(db: Database, viewer: Viewer): Promise<GarageMap> {
  const rows = await queryOwnSpots(db, { viewerId: viewer.viewerId });
  return {
    type: 'FeatureCollection',
    features: rows.map((row) => ({
      type: 'Feature',
      id: row.id,
      geometry: { type: 'Point', coordinates: [row.lng, row.lat] },
      properties: buildMapSpot(viewer, row),
    })),
  };
}
