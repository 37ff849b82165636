import { OfflineManager } from '@maplibre/maplibre-react-native';

const TILE_CACHE_BYTES = 150 * 1024 * 1024;

/** Enlarges the cache that keeps viewed tiles available offline. MapLibre needs this before a map loads its style. */
export function configureTileCache(): void {
  OfflineManager.setMaximumAmbientCacheSize(TILE_CACHE_BYTES).catch((error: unknown) =>
    console.warn('setMaximumAmbientCacheSize failed; the tile cache keeps its default size', error),
  );
}
