import { sql, type Expression, type SqlBool } from 'kysely';
import type { PhotoReference } from './photoUrls';

export const COVER_COLUMNS = ['cover.id as coverPhotoId', 'cover.renditionKey', 'cover.thumbHash'] as const;

/** Matches the query's `photo as cover` row that is the first photo of the spot in `spotIdColumn`. */
export function buildCoverFilter(spotIdColumn = 'spot.id'): Expression<SqlBool> {
  return sql<SqlBool>`"cover"."spotId" = ${sql.ref(spotIdColumn)} and "cover"."sortIndex" = 0`;
}

/** Builds the reference to the cover of `spotId` from a `row` with `COVER_COLUMNS`. */
export function buildCoverReference(
  spotId: string,
  row: { coverPhotoId: string; renditionKey: string },
): PhotoReference {
  return { spotId, photoId: row.coverPhotoId, renditionKey: row.renditionKey };
}
