import type { RequestOutcome } from '../api/apiTransport';
import { createObservable, type Observable } from '../storage/observable';

export type ConnectionStatus = 'online' | 'offline' | 'slow' | 'unreachable';

/** Derives the status from the outcome of requests. The system's connectivity flag is only a hint. */
export interface ConnectionMonitor extends Observable<ConnectionStatus> {
  /**
   * False from a failure until a health check succeeds. Failed requests are repeated when this turns true, and not on
   * each `online` status, because one request that fails beside one that succeeds would then repeat without a pause.
   */
  isHealthy: Observable<boolean>;
  reportOutcome(outcome: RequestOutcome): void;
  reportConnectivity(isConnected: boolean): void;
  reportForeground(isInForeground: boolean): void;
}

/** `sendHealthCheck` must report its outcome. After a failure it is repeated, in the foreground, until it resolves. */
export function createConnectionMonitor(
  sendHealthCheck: () => Promise<unknown>,
  intervalMs: number,
): ConnectionMonitor {
  const status = createObservable<ConnectionStatus>('online');
  const isHealthy = createObservable(true);
  let isConnected = true;
  let isInForeground = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleHealthCheck(): void {
    if (isInForeground) timer ??= setTimeout(checkHealth, intervalMs);
  }

  function checkHealth(): void {
    clearTimeout(timer);
    timer = undefined;
    if (!isInForeground || isHealthy.getValue()) return;
    sendHealthCheck().then(() => isHealthy.setValue(true), scheduleHealthCheck);
  }

  function reportFailure(newStatus: ConnectionStatus): void {
    status.setValue(newStatus);
    isHealthy.setValue(false);
    scheduleHealthCheck();
  }

  return {
    getValue: status.getValue,
    subscribe: status.subscribe,
    isHealthy,
    reportOutcome(outcome) {
      if (outcome === 'response') status.setValue('online');
      else if (!isConnected) reportFailure('offline');
      else reportFailure(outcome === 'timeout' ? 'slow' : 'unreachable');
    },
    reportConnectivity(newIsConnected) {
      isConnected = newIsConnected;
      if (isConnected) checkHealth();
      else reportFailure('offline');
    },
    reportForeground(newIsInForeground) {
      isInForeground = newIsInForeground;
      checkHealth();
    },
  };
}
