import { useServices } from './ServicesContext';
import { useObservable } from './useObservable';
import type { ConnectionStatus } from './connectionMonitor';

export function useConnectionStatus(): ConnectionStatus {
  return useObservable(useServices().connection);
}
