import { MAX_PRIVACY_ZONE_COUNT, privacyZoneFieldsSchema } from '@carspotting/domain/locationPrivacy';
import { z } from 'zod';
import type { DatabaseTransaction } from '../../database/database';
import type { PrivacyZoneTable } from '../../database/tables/accountTables';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { ApiError } from '../../http/errors';
import { idSchema } from '../../http/schemas';
import { getLocationPrivacy } from '../../services/spots/locationPrivacy';
import { changeLocationPrivacy, releaseDelayedLocations } from './publicLocations';

const privacyZoneSchema = z
  .object({ id: z.string(), name: z.string(), lat: z.number(), lng: z.number(), radiusMeters: z.int() })
  .meta({ id: 'PrivacyZone' });
const locationPrivacySchema = z
  .object({ zones: z.array(privacyZoneSchema).describe('Oldest first.'), isPinDelayEnabled: z.boolean() })
  .meta({ id: 'LocationPrivacy' });

const readRouteSchema = { response: { 200: locationPrivacySchema } };
const delayRouteSchema = { ...readRouteSchema, body: z.object({ isPinDelayEnabled: z.boolean() }) };
const deleteZoneRouteSchema = { ...readRouteSchema, params: z.object({ zoneId: idSchema }) };
const saveZoneRouteSchema = { ...deleteZoneRouteSchema, body: privacyZoneFieldsSchema };

/** Creates or replaces `zone`. The caller holds the lock of its user. */
async function saveZone(transaction: DatabaseTransaction, zone: PrivacyZoneTable): Promise<void> {
  const { zones } = await getLocationPrivacy(transaction, zone.userId);
  if (zones.filter(({ id }) => id !== zone.id).length >= MAX_PRIVACY_ZONE_COUNT) {
    const message = `You can have ${MAX_PRIVACY_ZONE_COUNT} privacy zones. Delete one to add another.`;
    throw new ApiError(409, 'too_many_zones', message);
  }
  const { name, lat, lng, radiusMeters } = zone;
  await transaction
    .insertInto('privacyZone')
    .values(zone)
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ name, lat, lng, radiusMeters }))
    .execute();
}

function registerLocationPrivacyRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  const { db, clock } = dependencies;

  server.get('/v1/me/location-privacy', { schema: readRouteSchema }, ({ viewerId }) =>
    getLocationPrivacy(db, viewerId),
  );

  server.patch('/v1/me/location-privacy', { schema: delayRouteSchema }, ({ viewerId, body }) =>
    changeLocationPrivacy(dependencies, viewerId, (transaction) =>
      transaction.updateTable('user').set(body).where('id', '=', viewerId).execute(),
    ),
  );

  server.put('/v1/me/privacy-zones/:zoneId', { schema: saveZoneRouteSchema }, ({ viewerId, params, body }) =>
    changeLocationPrivacy(dependencies, viewerId, (transaction) =>
      saveZone(transaction, { ...body, id: params.zoneId, userId: viewerId, createdAt: clock.getCurrentTime() }),
    ),
  );

  server.delete('/v1/me/privacy-zones/:zoneId', { schema: deleteZoneRouteSchema }, ({ viewerId, params }) =>
    changeLocationPrivacy(dependencies, viewerId, (transaction) =>
      transaction.deleteFrom('privacyZone').where('userId', '=', viewerId).where('id', '=', params.zoneId).execute(),
    ),
  );
}

export const locationPrivacyFeature: ApiFeature = {
  registerRoutes: registerLocationPrivacyRoutes,
  createTasks: (dependencies) => ({ releaseDelayedLocations: () => releaseDelayedLocations(dependencies) }),
  cronItems: [{ task: 'releaseDelayedLocations', match: '* * * * *' }],
};
