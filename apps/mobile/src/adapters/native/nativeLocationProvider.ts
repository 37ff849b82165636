import { normalizeCoordinates, type Coordinates } from '@carspotting/domain/coordinates';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationProvider, PositionResult } from '../locationProvider';

const POSITION_TIMEOUT_MS = 15_000;
const GEOCODER_TIMEOUT_MS = 8_000;
const RECENT_POSITION_OPTIONS = { maxAge: 30_000, requiredAccuracy: 50 };

/** expo-location has no timeout option, and a position request indoors can stay pending. */
function limitDuration<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No result within timeoutMs=${timeoutMs}`)), timeoutMs);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

async function readPosition(): Promise<Location.LocationObject> {
  const recentPosition = await Location.getLastKnownPositionAsync(RECENT_POSITION_OPTIONS);
  // `Balanced` does not use GPS on Android, so it finds no position without a network.
  return recentPosition ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
}

async function getCurrentPosition(): Promise<PositionResult> {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) {
      // iOS also reports `denied` while location services are off for the whole phone.
      return { status: (await Location.hasServicesEnabledAsync()) ? 'denied' : 'unavailable' };
    }
    const { coords } = await limitDuration(readPosition(), POSITION_TIMEOUT_MS);
    const coordinates = normalizeCoordinates(coords.latitude, coords.longitude);
    return coordinates ? { status: 'located', coordinates } : { status: 'unavailable' };
  } catch {
    return { status: 'unavailable' };
  }
}

async function findCoordinates(address: string): Promise<Coordinates | null> {
  // Android's geocoder rejects without the location permission. A user who has refused it is not asked again.
  if (Platform.OS === 'android') {
    const { status } = await Location.getForegroundPermissionsAsync();
    if (status === Location.PermissionStatus.UNDETERMINED) await Location.requestForegroundPermissionsAsync();
  }
  const [match] = await limitDuration(Location.geocodeAsync(address), GEOCODER_TIMEOUT_MS);
  return normalizeCoordinates(match?.latitude, match?.longitude);
}

async function findLocalityName({ lat, lng }: Coordinates): Promise<string | null> {
  try {
    const lookup = Location.reverseGeocodeAsync({ latitude: lat, longitude: lng });
    const [address] = await limitDuration(lookup, GEOCODER_TIMEOUT_MS);
    return address?.city ?? address?.subregion ?? null;
  } catch {
    return null;
  }
}

export const nativeLocationProvider: LocationProvider = { getCurrentPosition, findCoordinates, findLocalityName };
