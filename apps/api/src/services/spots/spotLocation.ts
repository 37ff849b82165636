import { normalizeCoordinates, roundToPublicCoordinates, type Coordinates } from '@carspotting/domain/coordinates';
import { countryCodeSchema } from '@carspotting/domain/countries';
import { iso1A2Codes } from '@rapideditor/country-coder';
import type { SpotTable } from '../../database/tables/spotTables';

export type LocationFields = Pick<SpotTable, 'lat' | 'lng' | 'locationSource' | 'localityName'>;
export type PublicLocationColumns = Pick<
  SpotTable,
  'publicLatThousandths' | 'publicLngThousandths' | 'publicCountryCode'
>;

export const NO_LOCATION: LocationFields = { lat: null, lng: null, locationSource: 'none', localityName: null };

/** Returns the code of the smallest country or territory at `coordinates` (Curaçao is CW), or null at sea. */
export function findCountryCode({ lat, lng }: Coordinates): string | null {
  return iso1A2Codes([lng, lat]).find((code) => countryCodeSchema.safeParse(code).success) ?? null;
}

/** Derives all that other users learn about a spot at the exact `coordinates`. */
export function derivePublicLocation(coordinates: Coordinates | null): PublicLocationColumns {
  if (!coordinates) return { publicLatThousandths: null, publicLngThousandths: null, publicCountryCode: null };
  const { latThousandths, lngThousandths } = roundToPublicCoordinates(coordinates);
  return {
    publicLatThousandths: latThousandths,
    publicLngThousandths: lngThousandths,
    publicCountryCode: findCountryCode({ lat: latThousandths / 1000, lng: lngThousandths / 1000 }),
  };
}

/** Applies `changes` to `current`. New coordinates are `manual` and have no town, unless `changes` names them. */
export function mergeLocation(current: LocationFields, changes: Partial<LocationFields>): LocationFields {
  const { lat = current.lat, lng = current.lng } = changes;
  const coordinates = normalizeCoordinates(lat, lng);
  if (!coordinates || changes.locationSource === 'none') return NO_LOCATION;

  const hasMoved = coordinates.lat !== current.lat || coordinates.lng !== current.lng;
  const defaults = hasMoved ? { locationSource: 'manual' as const, localityName: null } : current;
  const { locationSource = defaults.locationSource, localityName = defaults.localityName } = changes;
  return { ...coordinates, locationSource, localityName };
}
