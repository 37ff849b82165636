import { toMercator } from '@turf/projection';
import type { Coordinates } from '../coordinates';

export const CLUSTER_RADIUS_PX = 40;

/** The width of MapLibre's world at zoom 0. */
const WORLD_WIDTH_PX = 512;
/** The equator's length in Web Mercator. */
const WORLD_WIDTH_METRES = 2 * Math.PI * 6_378_137;

/** The first item is the anchor: the cluster is drawn at its coordinates. */
export type Cluster<Item> = [anchor: Item, ...others: Item[]];

interface ProjectedCluster<Item> {
  x: number;
  y: number;
  items: Cluster<Item>;
}

/**
 * Adds each of `items`, in order, to the nearest cluster whose anchor is within `CLUSTER_RADIUS_PX` at `zoom`, or makes
 * it an anchor. Anchors are indexed in a grid, so the time is linear in the number of items.
 */
export function clusterByDistance<Item extends { coordinates: Coordinates }>(
  items: Item[],
  zoom: number,
): Cluster<Item>[] {
  const radius = (CLUSTER_RADIUS_PX * WORLD_WIDTH_METRES) / (WORLD_WIDTH_PX * 2 ** zoom);
  const columnCount = Math.max(Math.floor(WORLD_WIDTH_METRES / radius), 1);
  const cellSize = WORLD_WIDTH_METRES / columnCount;
  const clustersByCell = new Map<number, ProjectedCluster<Item>[]>();
  const clusters: Cluster<Item>[] = [];

  /** Columns wrap around at the antimeridian. */
  function getCellIndex(x: number, y: number, columnOffset = 0, rowOffset = 0): number {
    const column = (Math.floor(x / cellSize) + columnOffset + 2 * columnCount) % columnCount;
    return (Math.floor(y / cellSize) + rowOffset) * columnCount + column;
  }

  function findNearestCluster(x: number, y: number): ProjectedCluster<Item> | undefined {
    let nearestCluster: ProjectedCluster<Item> | undefined;
    let nearestDistance = radius;
    for (let rowOffset = -1; rowOffset <= 1; rowOffset += 1) {
      for (let columnOffset = -1; columnOffset <= 1; columnOffset += 1) {
        for (const cluster of clustersByCell.get(getCellIndex(x, y, columnOffset, rowOffset)) ?? []) {
          const deltaX = Math.abs(cluster.x - x);
          const distance = Math.hypot(Math.min(deltaX, WORLD_WIDTH_METRES - deltaX), cluster.y - y);
          if (distance <= nearestDistance) [nearestCluster, nearestDistance] = [cluster, distance];
        }
      }
    }
    return nearestCluster;
  }

  for (const item of items) {
    const [x = 0, y = 0] = toMercator([item.coordinates.lng, item.coordinates.lat]);
    const nearestCluster = findNearestCluster(x, y);
    if (nearestCluster) {
      nearestCluster.items.push(item);
      continue;
    }
    const cluster: ProjectedCluster<Item> = { x, y, items: [item] };
    const cellIndex = getCellIndex(x, y);
    clustersByCell.set(cellIndex, [...(clustersByCell.get(cellIndex) ?? []), cluster]);
    clusters.push(cluster.items);
  }
  return clusters;
}
