import { dutchPlateSchema } from '@carspotting/domain/dutchPlates/sidecodes';
import { LIMITS } from '@carspotting/domain/limits';
import { z } from 'zod';
import { RegistryUnavailableError, type RegistryRecord, type VehicleRegistry } from '../../adapters/vehicleRegistry';
import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { ApiError } from '../../http/errors';
import { HOUR_MS } from '../../services/durations';
import { getFlags } from '../../services/flags';
import { consumeRateLimit } from '../../services/rateLimit';
import { buildPlateLookup, plateLookupSchema } from './plateLookup';

const plateRouteSchema = { params: z.object({ plate: dutchPlateSchema }), response: { 200: plateLookupSchema } };

async function assertLookupAllowed(dependencies: ApiDependencies, userId: string): Promise<void> {
  const { plateLookup } = await getFlags(dependencies);
  if (!plateLookup) throw new ApiError(403, 'plate_lookup_disabled', 'Plate lookup is switched off, enter manually');

  const { country } = await dependencies.db
    .selectFrom('user')
    .select('country')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (country !== 'NL') {
    throw new ApiError(403, 'country_not_supported', 'Plate lookup is only available in the Netherlands');
  }
}

async function consumeLookupLimit({ db, clock }: ApiDependencies, userId: string): Promise<void> {
  const limit = {
    key: `plateLookup:${userId}`,
    maxCount: LIMITS.plateLookupsPerHour,
    windowMs: HOUR_MS,
    message: `You can look up ${LIMITS.plateLookupsPerHour} plates an hour. Try again later, or enter the details manually.`,
  };
  await runTransaction(db, (transaction) => consumeRateLimit(transaction, limit, clock.getCurrentTime()));
}

async function fetchRecord(vehicleRegistry: VehicleRegistry, plate: string): Promise<RegistryRecord | null> {
  try {
    return await vehicleRegistry.lookup(plate);
  } catch (error) {
    if (!(error instanceof RegistryUnavailableError)) throw error;
    throw new ApiError(503, 'registry_unavailable', 'Lookup unavailable, enter manually');
  }
}

function registerPlateRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  server.get('/v1/plates/:plate', { schema: plateRouteSchema }, async (request) => {
    await assertLookupAllowed(dependencies, request.viewerId);
    await consumeLookupLimit(dependencies, request.viewerId);

    const record = await fetchRecord(dependencies.vehicleRegistry, request.params.plate);
    if (!record) throw new ApiError(404, 'vehicle_not_found', 'No vehicle found');
    return buildPlateLookup(record);
  });
}

export const platesFeature: ApiFeature = { registerRoutes: registerPlateRoutes };
