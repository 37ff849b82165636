import { findModel, resolveModel } from '@carspotting/domain/catalog/catalog';
import { normalizeCoordinates } from '@carspotting/domain/coordinates';
import { classifyRarity } from '@carspotting/domain/rarity';
import type { Selectable } from 'kysely';
import type { SpotTable } from '../../database/tables/spotTables';
import { buildSearchVector } from '../search/searchVector';
import { derivePublicLocation, findCountryCode, mergeLocation, type Publication } from './spotLocation';

/** The columns that users set. `buildSpotColumns` derives the others from them. */
export const SPOT_FIELD_NAMES = [
  'revision',
  'brandId',
  'modelName',
  'trim',
  'year',
  'colour',
  'plate',
  'lookupFilledFields',
  'likelyEdition',
  'powerCombustionKw',
  'powerElectricKw',
  'caption',
  'tags',
  'lat',
  'lng',
  'locationSource',
  'localityName',
  'visibility',
  'hidden',
  'spottedAt',
] as const;

export type SpotFields = Pick<Selectable<SpotTable>, (typeof SPOT_FIELD_NAMES)[number]>;

/** Validated values. A field that does not change is absent, never `undefined`. */
export type SpotChanges = Partial<SpotFields>;

export type SpotColumns = Omit<
  Selectable<SpotTable>,
  | 'id'
  | 'ownerId'
  | 'removedAt'
  | 'removalReason'
  | 'photoCount'
  | 'likeCount'
  | 'createdAt'
  | 'isOwnerPrivate'
  | 'ownerSuspendedAt'
  | 'ownerDeletedAt'
>;

/** A new brand clears a catalog model of the old brand, unless it has that model too (Fiat 500 and Abarth 500). */
export function mergeModelName(
  current: Pick<SpotFields, 'brandId' | 'modelName'>,
  changes: SpotChanges,
): string | null {
  if (changes.modelName !== undefined) return changes.modelName;
  if (current.modelName === null || changes.brandId === undefined) return current.modelName;
  const belongsToOldBrandOnly =
    findModel(current.brandId, current.modelName) && !findModel(changes.brandId, current.modelName);
  return belongsToOldBrandOnly ? null : current.modelName;
}

/** Applies `changes` to `current` and derives the model, rarity, search vector, country and public location. */
export function buildSpotColumns(
  current: SpotFields,
  changes: SpotChanges,
  publication: Publication,
  now: Date,
): SpotColumns {
  const fields = { ...current, ...changes };
  const model = resolveModel(fields.brandId, mergeModelName(current, changes));
  const location = mergeLocation(current, changes);
  const coordinates = normalizeCoordinates(location.lat, location.lng);
  return {
    ...fields,
    ...model,
    searchVector: buildSearchVector({ ...fields, ...model }),
    rarity: classifyRarity({ ...fields, modelName: model.modelName }, now.getUTCFullYear()).rarity,
    ...location,
    countryCode: coordinates && findCountryCode(coordinates),
    ...derivePublicLocation(coordinates, publication, now),
  };
}
