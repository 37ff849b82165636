import { parsePower } from '@carspotting/domain/power';
import { buildMatchKey } from '@carspotting/domain/text';
import type { Schemas } from '../../../api/types';
import { EMPTY_DRAFT_FIELDS, type SpotDraftFields } from '../../../storage/spotDraft';

export type PlateLookupResult = Schemas['PlateLookup'];

const POWER_FIELD_NAMES = ['powerCombustionKw', 'powerElectricKw'] as const;
const LOOKUP_FIELD_NAMES = ['brandId', 'modelName', 'trim', 'year', 'colour', ...POWER_FIELD_NAMES] as const;
export type LookupFieldName = (typeof LOOKUP_FIELD_NAMES)[number];

/** Typed horsepower converts to a fraction of a kW, and the registry rounds. */
const POWER_TOLERANCE_KW = 1;

function isEmptyField(fields: SpotDraftFields, name: LookupFieldName): boolean {
  return !fields[name]?.trim();
}

function isSameValue(name: LookupFieldName, text: string, registryValue: string | number): boolean {
  const isPower = POWER_FIELD_NAMES.some((powerName) => powerName === name);
  if (isPower) return Math.abs(parsePower(text) - Number(registryValue)) <= POWER_TOLERANCE_KW;
  return buildMatchKey(text) === buildMatchKey(String(registryValue));
}

function isSameCar(conflictingNames: LookupFieldName[]): boolean {
  return !conflictingNames.includes('brandId') && !conflictingNames.includes('modelName');
}

function clearFields(fields: SpotDraftFields, names: LookupFieldName[]): SpotDraftFields {
  return { ...fields, ...Object.fromEntries(names.map((name) => [name, EMPTY_DRAFT_FIELDS[name]])) };
}

function removeLookupValues(fields: SpotDraftFields): SpotDraftFields {
  const filledNames = LOOKUP_FIELD_NAMES.filter((name) => fields.lookupFilledFields.includes(name));
  return { ...clearFields(fields, filledNames), lookupFilledFields: [], likelyEdition: null };
}

export function hasLookupValues({ lookupFilledFields, likelyEdition }: SpotDraftFields): boolean {
  return lookupFilledFields.length > 0 || likelyEdition !== null;
}

/** Lists the fields in which the user has entered another value than that of `result`. */
export function listConflictingFields(fields: SpotDraftFields, result: PlateLookupResult): LookupFieldName[] {
  const ownFields = removeLookupValues(fields);
  return LOOKUP_FIELD_NAMES.filter((name) => {
    const registryValue = result[name];
    if (registryValue === null || isEmptyField(ownFields, name)) return false;
    return !isSameValue(name, ownFields[name] ?? '', registryValue);
  });
}

/**
 * Replaces the values of an earlier lookup and fills the empty fields. The user's own values stay, and nothing is
 * filled when the user's brand or model is another car's.
 */
export function applyLookup(fields: SpotDraftFields, result: PlateLookupResult): SpotDraftFields {
  const ownFields = removeLookupValues(fields);
  if (!isSameCar(listConflictingFields(fields, result))) return ownFields;

  const filledNames = LOOKUP_FIELD_NAMES.filter((name) => result[name] !== null && isEmptyField(ownFields, name));
  const values = Object.fromEntries(filledNames.map((name) => [name, formatRegistryValue(result[name] ?? '')]));
  return { ...ownFields, ...values, lookupFilledFields: filledNames, likelyEdition: result.likelyEdition };
}

/** `parsePower` accepts two decimals at most. */
function formatRegistryValue(value: string | number): string {
  return typeof value === 'number' ? String(Number(value.toFixed(2))) : value;
}

/** Applies `result` over the user's conflicting values. For another car, the user's model and trim go too. */
export function overwriteWithLookup(fields: SpotDraftFields, result: PlateLookupResult): SpotDraftFields {
  const conflictingNames = listConflictingFields(fields, result);
  const carNames: LookupFieldName[] = isSameCar(conflictingNames) ? [] : ['modelName', 'trim'];
  return applyLookup(clearFields(fields, [...conflictingNames, ...carNames]), result);
}

/** Empties the plate, the edition and the fields that still hold a lookup's value. */
export function clearLookup(fields: SpotDraftFields): SpotDraftFields {
  return { ...removeLookupValues(fields), plate: '' };
}

/** Applies the user's `changes`. A changed field is no longer the lookup's, and another car has no likely edition. */
export function applyUserChanges(fields: SpotDraftFields, changes: Partial<SpotDraftFields>): SpotDraftFields {
  const changedFields = { ...fields, ...changes };
  const changedNames = LOOKUP_FIELD_NAMES.filter((name) => changedFields[name] !== fields[name]);
  if (changedNames.length === 0) return changedFields;
  return {
    ...changedFields,
    lookupFilledFields: fields.lookupFilledFields.filter((name) => !changedNames.some((changed) => changed === name)),
    likelyEdition: isSameCar(changedNames) ? fields.likelyEdition : null,
  };
}
