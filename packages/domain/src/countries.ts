import countryNames from 'countries-list/minimal/countries.en.min.json' with { type: 'json' };
import { z } from 'zod';

export interface Country {
  /** ISO 3166-1 alpha-2 code. */
  code: string;
  name: string;
}

/** `countries-list` spells its English names in ASCII. */
const ACCENTED_NAMES = {
  AX: 'Åland',
  BL: 'Saint Barthélemy',
  CW: 'Curaçao',
  RE: 'Réunion',
  ST: 'São Tomé and Príncipe',
};

const countryNamesByCode = new Map(Object.entries({ ...countryNames, ...ACCENTED_NAMES }));

export const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => countryNamesByCode.has(code), 'Choose a country');

/** Returns the English name of `countryCode`, or the code itself when it is unknown. */
export function getCountryName(countryCode: string): string {
  return countryNamesByCode.get(countryCode) ?? countryCode;
}

export function listCountries(): Country[] {
  const collator = new Intl.Collator('en');
  return [...countryNamesByCode]
    .map(([code, name]) => ({ code, name }))
    .sort((first, second) => collator.compare(first.name, second.name));
}
