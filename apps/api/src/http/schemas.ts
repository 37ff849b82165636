import { z } from 'zod';

/** A UUID in lower case, so that ids compare as strings and form the same media keys. */
export const idSchema = z.uuid().toLowerCase();

export const spotParamsSchema = z.object({ spotId: idSchema });
export const userParamsSchema = z.object({ userId: idSchema });

/** An instant in a response, as ISO 8601 text in UTC. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

export const noContentSchema = z.undefined().describe('No content');

export const errorSchema = z.looseObject({ code: z.string(), message: z.string() }).meta({ id: 'Error' });
