import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { z } from 'zod';
import { fuelRowSchema, RegistryUnavailableError, vehicleRowSchema, type VehicleRegistry } from '../vehicleRegistry';

const VEHICLE_DATASET_ID = 'm9d7-ebf2';
const FUEL_DATASET_ID = '8ys7-d773';
const DEFAULT_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 250;

const STATUS_OK = 200;
const STATUS_QUERY_PENDING = 202;
const STATUS_TOKEN_REJECTED = 403;

export interface OpenDataRegistryOptions {
  origin: string;
  /** Lifts the registry's throttling per IP address. */
  appToken?: string;
  /** Limits a whole lookup, repeated requests included. */
  timeoutMs?: number;
  logger: Logger;
}

/** Creates a client of the Dutch vehicle registry's open data, which is a Socrata API. */
export function createOpenDataVehicleRegistry(options: OpenDataRegistryOptions): VehicleRegistry {
  const { origin, timeoutMs = DEFAULT_TIMEOUT_MS, logger } = options;

  async function fetchJson(url: URL, signal: AbortSignal, appToken?: string): Promise<unknown> {
    const response = await fetch(url, { signal, headers: appToken ? { 'X-App-Token': appToken } : {} });
    if (response.status === STATUS_OK) return response.json();

    await response.body?.cancel();
    if (response.status === STATUS_QUERY_PENDING) {
      await sleep(POLL_INTERVAL_MS, undefined, { signal });
      return fetchJson(url, signal, appToken);
    }

    logger.warn({ statusCode: response.status, hasAppToken: Boolean(appToken) }, 'Vehicle registry refused a request');
    if (response.status === STATUS_TOKEN_REJECTED && appToken) return fetchJson(url, signal);
    throw new RegistryUnavailableError(`The registry answered with status=${response.status}`);
  }

  /** Resolves to null when the dataset gave no valid answer. */
  async function fetchRows<Row>(datasetId: string, rowSchema: z.ZodType<Row>, plate: string): Promise<Row[] | null> {
    const url = new URL(`/resource/${datasetId}.json`, origin);
    url.searchParams.set('kenteken', plate);
    try {
      return z.array(rowSchema).parse(await fetchJson(url, AbortSignal.timeout(timeoutMs), options.appToken));
    } catch (error) {
      logger.warn({ err: error, datasetId }, 'Vehicle registry request failed');
      return null;
    }
  }

  return {
    async lookup(plate) {
      const [vehicleRows, fuelRows] = await Promise.all([
        fetchRows(VEHICLE_DATASET_ID, vehicleRowSchema, plate),
        fetchRows(FUEL_DATASET_ID, fuelRowSchema, plate),
      ]);
      if (!vehicleRows) throw new RegistryUnavailableError(`No valid answer for datasetId=${VEHICLE_DATASET_ID}`);

      // Brand, model, year and colour are useful without the power figures.
      const [vehicleRow] = vehicleRows;
      return vehicleRow ? { vehicleRow, fuelRows: fuelRows ?? [] } : null;
    },
  };
}
