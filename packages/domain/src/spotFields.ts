import { z } from 'zod';
import { LIMITS } from './limits';
import { tagsSchema } from './tags';
import { buildSingleLineSchema, buildTextSchema } from './text';

export const SPOT_VISIBILITIES = ['public', 'followers'] as const;
export type SpotVisibility = (typeof SPOT_VISIBILITIES)[number];

export const LOCATION_SOURCES = ['photo', 'device', 'manual', 'none'] as const;
export type LocationSource = (typeof LOCATION_SOURCES)[number];

export const UNKNOWN_MODEL_LABEL = 'Unknown model';

/** Wraps `textSchema` so that null and empty text both parse to null. */
function buildOptionalTextSchema(textSchema: z.ZodString) {
  return textSchema.nullable().overwrite((text) => text || null);
}

const yearSchema = z
  .int('Enter a year, like 2019')
  .min(LIMITS.earliestYear, `Enter a year from ${LIMITS.earliestYear} on`)
  .refine((year) => year <= new Date().getFullYear() + 1, 'That year is in the future');

const powerKwSchema = z
  .number('Enter a number, like 283 or 283.5')
  .positive('Enter a number above 0')
  .max(LIMITS.powerKw, `Enter at most ${LIMITS.powerKw} kW`);

/** A date and time without a zone, as a camera's clock shows it: `2027-01-08T00:30:00`. */
export const localDateTimeSchema = z.iso
  .datetime({ local: true, precision: 0 })
  .regex(/^(18|19|2\d)\d\d-.*\d$/, 'Expected YYYY-MM-DDTHH:mm:ss without a zone, from the year 1800 on');

/** The rules of each spot field, for the form, the API and corrections. */
export const spotFieldSchemas = {
  modelName: buildOptionalTextSchema(buildSingleLineSchema(LIMITS.modelNameLength)),
  trim: buildOptionalTextSchema(buildSingleLineSchema(LIMITS.trimLength)),
  year: yearSchema.nullable(),
  colour: buildOptionalTextSchema(buildSingleLineSchema(LIMITS.colourLength)),
  plate: buildOptionalTextSchema(buildSingleLineSchema(LIMITS.plateLength).overwrite(normalizePlate)),
  powerCombustionKw: powerKwSchema.nullable(),
  powerElectricKw: powerKwSchema.nullable(),
  caption: buildOptionalTextSchema(buildTextSchema(LIMITS.captionLength)),
  tags: tagsSchema,
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().nullable(),
  locationSource: z.enum(LOCATION_SOURCES),
  localityName: buildOptionalTextSchema(buildSingleLineSchema(LIMITS.localityNameLength)),
  visibility: z.enum(SPOT_VISIBILITIES),
  spottedAt: localDateTimeSchema,
};

/** Upper-cases a plate of any country and removes its separators: `12-abc-3` becomes `12ABC3`. */
export function normalizePlate(plate: string): string {
  return plate.toUpperCase().replace(/[\s.·\-\u2010-\u2015]/g, '');
}

/** Parses a typed year. Returns NaN for text other than digits. */
export function parseYear(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

/** Formats as `911 GT3 RS` or `Unknown model`. */
export function formatModelName({ modelName, trim }: { modelName: string | null; trim: string | null }): string {
  return [modelName ?? UNKNOWN_MODEL_LABEL, trim].filter(Boolean).join(' ');
}
