const DEFAULT_API_PORT = '3000';

export interface ApiUrlSources {
  /** `EXPO_PUBLIC_API_URL` */
  configuredUrl?: string;
  /** `EXPO_PUBLIC_API_PORT` */
  configuredPort?: string;
  /** `host:port` of the Metro server that delivered the bundle. A release build has none. */
  metroHostUri?: string;
}

/** Returns the configured origin, else the API's port on the computer that runs Metro. */
export function resolveApiUrl({ configuredUrl, configuredPort, metroHostUri }: ApiUrlSources): string {
  if (configuredUrl) return new URL(configuredUrl).origin;
  if (!metroHostUri) throw new Error('EXPO_PUBLIC_API_URL is not set, and the bundle was not loaded from Metro');
  const { hostname } = new URL(`http://${metroHostUri}`);
  return `http://${hostname}:${configuredPort || DEFAULT_API_PORT}`;
}
