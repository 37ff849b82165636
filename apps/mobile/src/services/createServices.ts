import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import type { AppAdapters } from '../adapters/appAdapters';
import { createApiClient, type ApiClient } from '../api/apiClient';
import { createApiTransport, type TransportOptions } from '../api/apiTransport';
import { createAppConfigCache, type AppConfigCache } from './appConfig';
import { createQueryClient } from './cache/queryClient';
import { createConnectionMonitor, type ConnectionMonitor } from './connectionMonitor';
import { createLinkInbox, type LinkInbox } from './linkInbox';
import { createSession, type Session } from './session/session';
import { createSessionRevoker } from './session/sessionRevoker';
import { DEFAULT_TIMING, type Timing } from './timing';

export interface Services {
  adapters: AppAdapters;
  appConfig: AppConfigCache;
  connection: ConnectionMonitor;
  linkInbox: LinkInbox;
  session: Session;
  /** What screens use while nobody is signed in. */
  signedOut: { api: ApiClient; queryClient: QueryClient };
  /** Restores the saved session and its stores. It awaits no request. */
  start(): Promise<void>;
  /** Ends all timers and subscriptions permanently, and closes the stores. */
  stop(): Promise<void>;
}

export function createServices(adapters: AppAdapters, timing: Timing = DEFAULT_TIMING): Services {
  const { network, device } = adapters;
  const connection = createConnectionMonitor(() => api.GET('/health'), timing.healthCheckIntervalMs);
  const transportOptions: TransportOptions = {
    network,
    timeoutMs: timing.requestTimeoutMs,
    onOutcome: connection.reportOutcome,
  };
  const api: ApiClient = createApiClient(adapters.apiUrl, createApiTransport(transportOptions));
  const appConfig = createAppConfigCache(adapters.storePersistence, api);
  const revoker = createSessionRevoker(adapters.secureStore, api, timing.queueIntervalMs);
  const session = createSession({ adapters, transportOptions, timing }, api, revoker);
  const linkInbox = createLinkInbox(device);
  let unsubscribeFunctions: (() => void)[] = [];
  let startup: Promise<void> | undefined;

  function synchronizeWithApi(): void {
    void session.getValue().account?.drainQueues();
    void revoker.drain();
    void appConfig.refresh();
  }

  function handleHealthChange(): void {
    const isHealthy = connection.isHealthy.getValue();
    onlineManager.setOnline(isHealthy);
    if (isHealthy) synchronizeWithApi();
  }

  function handleForegroundChange(isInForeground: boolean): void {
    connection.reportForeground(isInForeground);
    focusManager.setFocused(isInForeground);
    if (isInForeground) synchronizeWithApi();
    else void session.getValue().account?.saveCache();
  }

  async function startServices(): Promise<void> {
    await Promise.all([appConfig.load(), session.restore()]);
    unsubscribeFunctions = [
      connection.isHealthy.subscribe(handleHealthChange),
      network.subscribeToConnectivity(connection.reportConnectivity),
      device.subscribeToForeground(handleForegroundChange),
      linkInbox.subscribeToDevice(),
    ];
    onlineManager.setOnline(connection.isHealthy.getValue());
    synchronizeWithApi();
  }

  return {
    adapters,
    appConfig,
    connection,
    linkInbox,
    session,
    signedOut: { api, queryClient: createQueryClient() },
    start: () => (startup = startServices()),
    async stop() {
      await Promise.allSettled([startup]);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      connection.reportForeground(false);
      revoker.stop();
      await Promise.all([session.close(), appConfig.close()]);
    },
  };
}
