import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database';
import type { PrivacyZoneTable } from '../../database/tables/accountTables';

/** A user's settings that hide locations from others. */
export interface LocationPrivacy {
  zones: Omit<PrivacyZoneTable, 'userId' | 'createdAt'>[];
  isPinDelayEnabled: boolean;
}

/** A write that derives public locations from the result must already hold the lock of the `user` row. */
export function getLocationPrivacy(db: Database, userId: string): Promise<LocationPrivacy> {
  const zones = db
    .selectFrom('privacyZone')
    .select(['id', 'name', 'lat', 'lng', 'radiusMeters'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id');
  return db
    .selectFrom('user')
    .select(['isPinDelayEnabled', jsonArrayFrom(zones).as('zones')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}
