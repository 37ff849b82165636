import type { LocationProvider, PositionResult } from '@carspotting/mobile/src/adapters/locationProvider';
import { getScenario } from '../scenario';

const POSITION_TIMEOUT_MS = 10_000;
const LOCALITY_RADIUS_DEGREES = 0.2;

/** A browser has no geocoder. This table stands in for the phone's. */
const LOCALITIES = [
  { name: 'Amsterdam', lat: 52.3731, lng: 4.8926 },
  { name: 'Rotterdam', lat: 51.9225, lng: 4.4792 },
  { name: 'The Hague', lat: 52.0799, lng: 4.3113 },
  { name: 'Utrecht', lat: 52.0907, lng: 5.1214 },
  { name: 'Eindhoven', lat: 51.4416, lng: 5.4697 },
  { name: 'Zandvoort', lat: 52.3713, lng: 4.5331 },
  { name: 'Antwerp', lat: 51.2194, lng: 4.4025 },
  { name: 'Berlin', lat: 52.52, lng: 13.405 },
  { name: 'Munich', lat: 48.1372, lng: 11.5755 },
  { name: 'Stuttgart', lat: 48.7758, lng: 9.1829 },
  { name: 'London', lat: 51.5072, lng: -0.1276 },
  { name: 'Paris', lat: 48.8566, lng: 2.3522 },
  { name: 'Monaco', lat: 43.7384, lng: 7.4246 },
  { name: 'Milan', lat: 45.4642, lng: 9.19 },
  { name: 'Los Angeles', lat: 34.0522, lng: -118.2437 },
  { name: 'Tokyo', lat: 35.6762, lng: 139.6503 },
];

function getBrowserPosition(): Promise<PositionResult> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'located', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
      (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: POSITION_TIMEOUT_MS },
    ),
  );
}

export const browserLocationProvider: LocationProvider = {
  async getCurrentPosition() {
    const { position } = getScenario();
    if (position === 'browser') return getBrowserPosition();
    return typeof position === 'string' ? { status: position } : { status: 'located', coordinates: position };
  },

  async findCoordinates(address) {
    if (getScenario().isGeocoderFailing) throw new Error('findCoordinates failed because isGeocoderFailing=true');
    const locality = LOCALITIES.find(({ name }) => address.toLowerCase().includes(name.toLowerCase()));
    return locality ? { lat: locality.lat, lng: locality.lng } : null;
  },

  async findLocalityName({ lat, lng }) {
    if (getScenario().isGeocoderFailing) return null;
    const locality = LOCALITIES.find(
      (candidate) => Math.hypot(candidate.lat - lat, candidate.lng - lng) < LOCALITY_RADIUS_DEGREES,
    );
    return locality?.name ?? null;
  },
};
