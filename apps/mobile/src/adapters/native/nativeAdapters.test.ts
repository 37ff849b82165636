import { OfflineManager } from '@maplibre/maplibre-react-native';
import { createNativeAdapters } from './nativeAdapters';

jest.mock('@maplibre/maplibre-react-native', () => ({
  OfflineManager: { setMaximumAmbientCacheSize: jest.fn(async () => {}) },
}));
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.5:8081' } }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));

test("uses the API on Metro's host", () => {
  expect(createNativeAdapters().apiUrl).toBe('http://192.168.1.5:3000');
});

test('does not open the tile cache, because Android may not have initialised MapLibre yet', () => {
  createNativeAdapters();

  expect(OfflineManager.setMaximumAmbientCacheSize).not.toHaveBeenCalled();
});
