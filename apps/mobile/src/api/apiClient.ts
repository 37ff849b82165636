import createClient, { type Client } from 'openapi-fetch';
import type { ApiTransport } from './apiTransport';
import type { paths } from './schema';

/** Its methods reject with `ApiRequestError`, also for a status outside 2xx. */
export type ApiClient = Client<paths>;

export function createApiClient(apiUrl: string, transport: ApiTransport): ApiClient {
  return createClient<paths>({ baseUrl: apiUrl, fetch: transport });
}

/** Resolves to the response body of an `ApiClient` call. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
