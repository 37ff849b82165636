import { z } from 'zod';

/** Builds the schema of an optional query parameter. An empty value, as in `?brandId=`, is the same as none. */
export function buildFilterSchema<Output>(valueSchema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(valueSchema.optional())
    .optional();
}
