import { z } from 'zod';
import { normalizePlate } from '../spotFields';

export const DUTCH_PLATE_LENGTH = 6;

/** The patterns of sidecodes 1 to 14, in that order. X is a letter and 9 a digit. */
export const SIDECODE_PATTERNS: readonly string[] = [
  'XX-99-99',
  '99-99-XX',
  '99-XX-99',
  'XX-99-XX',
  'XX-XX-99',
  '99-XX-XX',
  '99-XXX-9',
  '9-XXX-99',
  'XX-999-X',
  'X-999-XX',
  'XXX-99-X',
  'X-99-XXX',
  '9-XX-999',
  '999-XX-9',
];

/** Converts `12ABC3` to `99XXX9`. Any other character becomes `?`, which no pattern has. */
function getShape(plate: string): string {
  return plate
    .replace(/[^A-Z0-9]/g, '?')
    .replace(/[A-Z]/g, 'X')
    .replace(/\d/g, '9');
}

/** Returns the sidecode (1 to 14) of a complete plate, with or without dashes. Only the shape is checked. */
export function findSidecode(text: string): number | undefined {
  const shape = getShape(normalizePlate(text));
  const index = SIDECODE_PATTERNS.findIndex((pattern) => normalizePlate(pattern) === shape);
  return index === -1 ? undefined : index + 1;
}

export function isDutchPlate(text: string): boolean {
  return findSidecode(text) !== undefined;
}

/** Converts typed or pasted text to at most six upper-case letters and digits. */
export function normalizeDutchPlateInput(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, DUTCH_PLATE_LENGTH);
}

/**
 * Inserts the dashes into a complete or partial plate: `12abc3` becomes `12-ABC-3` and `12a` becomes `12-A`.
 * A dash appears once every sidecode that still fits has it, and never at the end, so that backspace always deletes
 * a character. Text that fits no sidecode is returned normalised, without dashes.
 */
export function formatDutchPlate(text: string): string {
  const plate = normalizePlate(text);
  const shape = getShape(plate);
  const patterns = SIDECODE_PATTERNS.filter((pattern) => normalizePlate(pattern).startsWith(shape));
  if (patterns.length === 0) return plate;

  return [...plate]
    .map((character, index) => {
      const isAfterDash = patterns.every((pattern) => listDashIndexes(pattern).includes(index));
      return isAfterDash ? `-${character}` : character;
    })
    .join('');
}

/** Lists the index of each character that follows a dash, not counting dashes: `12-ABC-3` gives 2 and 5. */
export function listDashIndexes(dashedText: string): number[] {
  const groups = dashedText.split('-');
  return groups.slice(1).map((_group, index) => groups.slice(0, index + 1).join('').length);
}

/** Parses a plate, with or without separators, to the six characters that the registry stores. */
export const dutchPlateSchema = z
  .string()
  .overwrite(normalizePlate)
  .refine(isDutchPlate, 'Enter a Dutch plate of six letters and digits');
