import { OfflineManager } from '@maplibre/maplibre-react-native';
import { configureTileCache } from './tileCache';

jest.mock('@maplibre/maplibre-react-native', () => ({
  OfflineManager: { setMaximumAmbientCacheSize: jest.fn(async () => {}) },
}));

test('sets the cache size, in bytes, on the first call only', () => {
  configureTileCache();
  configureTileCache();

  expect(OfflineManager.setMaximumAmbientCacheSize.mock.calls).toEqual([[157_286_400]]);
});
