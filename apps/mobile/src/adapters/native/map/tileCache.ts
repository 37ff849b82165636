import { OfflineManager } from '@maplibre/maplibre-react-native';

const TILE_CACHE_BYTES = 150 * 1024 * 1024;

let isConfigured = false;

/**
 * Enlarges the cache that keeps viewed tiles available offline, on the first call. Call it when a map mounts, not at
 * start-up: Android initialises MapLibre asynchronously on the UI thread, and opening the cache before that throws.
 */
export function configureTileCache(): void {
  if (isConfigured) return;
  isConfigured = true;
  OfflineManager.setMaximumAmbientCacheSize(TILE_CACHE_BYTES).catch((error: unknown) =>
    console.warn('setMaximumAmbientCacheSize failed; the tile cache keeps its default size', error),
  );
}
