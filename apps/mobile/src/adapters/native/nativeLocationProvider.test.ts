import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { nativeLocationProvider } from './nativeLocationProvider';

jest.mock('expo-location');

const AMSTERDAM = { lat: 52.37, lng: 4.9 };
const AMSTERDAM_LOCATION = { latitude: 52.37, longitude: 4.9 };

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: AMSTERDAM_LOCATION });
});

test('returns the current position', async () => {
  expect(await nativeLocationProvider.getCurrentPosition()).toEqual({ status: 'located', coordinates: AMSTERDAM });
});

test.each([
  [true, 'denied'],
  [false, 'unavailable'],
])('reports a refusal with hasServicesEnabled=%s as %s', async (hasServicesEnabled, status) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.hasServicesEnabledAsync.mockResolvedValue(hasServicesEnabled);

  expect(await nativeLocationProvider.getCurrentPosition()).toEqual({ status });
});

test('reports a position request that times out as unavailable', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = nativeLocationProvider.getCurrentPosition();
  await jest.runAllTimersAsync();

  expect(await position).toEqual({ status: 'unavailable' });
});

test.each([
  [[AMSTERDAM_LOCATION], AMSTERDAM],
  [[], null],
])('converts the geocoder matches %j to %j', async (matches, expectedCoordinates) => {
  Location.geocodeAsync.mockResolvedValue(matches);

  expect(await nativeLocationProvider.findCoordinates('Dam 1')).toEqual(expectedCoordinates);
});

test('asks for the permission before an address search on Android only', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  Location.geocodeAsync.mockResolvedValue([]);

  await nativeLocationProvider.findCoordinates('Dam 1');

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test('returns the locality name of a position', async () => {
  Location.reverseGeocodeAsync.mockResolvedValue([{ city: 'Amsterdam', street: 'Dam' }]);

  expect(await nativeLocationProvider.findLocalityName(AMSTERDAM)).toBe('Amsterdam');
});

test('returns no locality name when the geocoder fails', async () => {
  Location.reverseGeocodeAsync.mockRejectedValue(new Error('No network'));

  expect(await nativeLocationProvider.findLocalityName(AMSTERDAM)).toBeNull();
});
