import type { RequestOutcome } from '../api/apiTransport';
import { createObservable, type Observable } from '../storage/observable';

export type ConnectionStatus = 'online' | 'offline' | 'slow' | 'unreachable';

/** Derives the status from the outcome of requests. The system's connectivity flag is only a hint. */
export interface ConnectionMonitor extends Observable<ConnectionStatus> {
  reportOutcome(outcome: RequestOutcome): void;
  reportConnectivity(isConnected: boolean): void;
  reportForeground(isInForeground: boolean): void;
}

/** `sendHealthCheck` must report its outcome. It is repeated in the foreground until the API answers. */
export function createConnectionMonitor(
  sendHealthCheck: () => Promise<unknown>,
  intervalMs: number,
): ConnectionMonitor {
  const status = createObservable<ConnectionStatus>('online');
  let isConnected = true;
  let isInForeground = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkHealthIfNeeded(): void {
    clearTimeout(timer);
    if (isInForeground && status.getValue() !== 'online') sendHealthCheck().catch(() => undefined);
  }

  function setStatus(newStatus: ConnectionStatus): void {
    clearTimeout(timer);
    if (isInForeground && newStatus !== 'online') timer = setTimeout(checkHealthIfNeeded, intervalMs);
    status.setValue(newStatus);
  }

  return {
    getValue: status.getValue,
    subscribe: status.subscribe,
    reportOutcome(outcome) {
      if (outcome === 'response') setStatus('online');
      else if (!isConnected) setStatus('offline');
      else setStatus(outcome === 'timeout' ? 'slow' : 'unreachable');
    },
    reportConnectivity(newIsConnected) {
      isConnected = newIsConnected;
      if (isConnected) checkHealthIfNeeded();
      else setStatus('offline');
    },
    reportForeground(newIsInForeground) {
      isInForeground = newIsInForeground;
      checkHealthIfNeeded();
    },
  };
}
