import { sql, type NotNull } from 'kysely';
import type { Database } from '../../database/database';
import { prepareQuery, type QueryParameters } from '../../database/preparedQuery';
import { buildAnyId } from '../../database/preparedStatements';
import { buildBoundedCount, buildCappedCount, SMALL_COUNT_LIMIT } from '../spots/spotCounts';
import type { Viewer } from '../viewer';
import { selectVisibleSpotKeys } from '../visibleSpotKeys';
import { buildPointFilter } from './coordinateFilters';
import { listNewestSpotIds, type MapGroupFilter } from './groupSearch';
import type { DiscoverMap } from './mapSchemas';
import { buildMapSpot, selectMapSpots } from './mapSpots';

/** Loads each of `spotIds` with the number of listed spots at its public coordinates. */
const queryGroups = prepareQuery(
  (db, { viewerId, spotIds }: QueryParameters<{ viewerId: string; spotIds: string[] }>) => {
    const newestSpots = selectMapSpots(db, viewerId, 'listed')
      .select('spot.publicLngThousandths')
      .where('spot.id', '=', buildAnyId(spotIds))
      .where('spot.publicLatThousandths', 'is not', null)
      .$narrowType<{ publicLatThousandths: NotNull; publicLngThousandths: NotNull }>();
    const groupSpots = selectVisibleSpotKeys(db, viewerId, 'listed').where(
      buildPointFilter(sql.ref<number>('newest.publicLatThousandths'), sql.ref<number>('newest.publicLngThousandths')),
    );
    return db
      .selectFrom(newestSpots.as('newest'))
      .selectAll()
      .select(buildBoundedCount(groupSpots, SMALL_COUNT_LIMIT).as('spotCount'));
  },
);

/** Resolves to the rows in the order of `spotIds`. */
async function fetchGroupRows(db: Database, viewerId: string, spotIds: string[]) {
  if (spotIds.length === 0) return [];
  const rows = await queryGroups(db, { viewerId, spotIds });
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return spotIds.flatMap((spotId) => rowsById.get(spotId) ?? []);
}

/** Groups the listed spots by equal public coordinates. The group with the newest spot is first. */
export async function getMapGroups(db: Database, viewer: Viewer, filter: MapGroupFilter): Promise<DiscoverMap> {
  const rows = await fetchGroupRows(db, viewer.viewerId, await listNewestSpotIds(db, viewer.viewerId, filter));
  return {
    type: 'FeatureCollection',
    features: rows.map((row) => ({
      type: 'Feature',
      id: `${row.publicLatThousandths},${row.publicLngThousandths}`,
      geometry: { type: 'Point', coordinates: [row.publicLngThousandths / 1000, row.publicLatThousandths / 1000] },
      properties: { newestSpot: buildMapSpot(viewer, row), ...buildCappedCount(row.spotCount, SMALL_COUNT_LIMIT) },
    })),
  };
}
