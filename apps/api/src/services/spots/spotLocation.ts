import { normalizeCoordinates, roundToPublicCoordinates, type Coordinates } from '@carspotting/domain/coordinates';
import { countryCodeSchema } from '@carspotting/domain/countries';
import { isInsideAnyZone, PIN_DELAY_HOURS } from '@carspotting/domain/locationPrivacy';
import { iso1A2Codes } from '@rapideditor/country-coder';
import { addHours } from 'date-fns/addHours';
import type { Selectable } from 'kysely';
import type { SpotTable } from '../../database/tables/spotTables';
import type { LocationPrivacy } from './locationPrivacy';

export type LocationFields = Pick<SpotTable, 'lat' | 'lng' | 'locationSource' | 'localityName'>;
export type PublicLocationColumns = Pick<
  Selectable<SpotTable>,
  'publicLatThousandths' | 'publicLngThousandths' | 'publicCountryCode' | 'isInPrivacyZone' | 'locationDelayedUntil'
>;

/** When a spot was published, and its owner's current settings. */
export interface Publication {
  publishedAt: Date;
  privacy: LocationPrivacy;
}

export const NO_PUBLIC_LOCATION: PublicLocationColumns = {
  publicLatThousandths: null,
  publicLngThousandths: null,
  publicCountryCode: null,
  isInPrivacyZone: false,
  locationDelayedUntil: null,
};

export const NO_LOCATION: LocationFields = { lat: null, lng: null, locationSource: 'none', localityName: null };

/** Returns the code of the smallest country or territory at `coordinates` (Curaçao is CW), or null at sea. */
export function findCountryCode({ lat, lng }: Coordinates): string | null {
  return iso1A2Codes([lng, lat]).find((code) => countryCodeSchema.safeParse(code).success) ?? null;
}

function findDelayEnd({ privacy, publishedAt }: Publication, now: Date): Date | null {
  const delayEnd = addHours(publishedAt, PIN_DELAY_HOURS);
  return privacy.isPinDelayEnabled && delayEnd > now ? delayEnd : null;
}

/**
 * Derives all that other users learn about a spot at the exact `coordinates`: nothing during a delay, only the country
 * inside a privacy zone, and otherwise the rounded point too.
 */
export function derivePublicLocation(
  coordinates: Coordinates | null,
  publication: Publication,
  now: Date,
): PublicLocationColumns {
  if (!coordinates) return NO_PUBLIC_LOCATION;
  const { latThousandths, lngThousandths } = roundToPublicCoordinates(coordinates);
  const roundedCoordinates = { lat: latThousandths / 1000, lng: lngThousandths / 1000 };
  // Rounding can move the pin of a spot just outside a zone into it.
  const { zones } = publication.privacy;
  const isInPrivacyZone = isInsideAnyZone(coordinates, zones) || isInsideAnyZone(roundedCoordinates, zones);

  const locationDelayedUntil = findDelayEnd(publication, now);
  if (locationDelayedUntil) return { ...NO_PUBLIC_LOCATION, isInPrivacyZone, locationDelayedUntil };

  const countryOnly = { ...NO_PUBLIC_LOCATION, publicCountryCode: findCountryCode(roundedCoordinates) };
  if (isInPrivacyZone) return { ...countryOnly, isInPrivacyZone };
  return { ...countryOnly, publicLatThousandths: latThousandths, publicLngThousandths: lngThousandths };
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
