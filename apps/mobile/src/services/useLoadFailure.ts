import { useCallback, useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

export interface LoadFailure {
  hasFailed: boolean;
  /** As the `key` of the view that loads the URL, it makes each retry a new load. */
  retryCount: number;
  reportFailure: () => void;
  retryLoad: () => void;
}

/**
 * Tracks a failed load of `url`, and retries it on reconnection and on each return to the foreground. Native image and
 * map views never repeat a load, and the screen of a tab stays mounted until the app ends.
 */
export function useLoadFailure(url: string | null | undefined): LoadFailure {
  const { connection, adapters } = useServices();
  const [failure, setFailure] = useState<{ url: typeof url } | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const hasFailed = failure !== null && failure.url === url;

  const retryLoad = useCallback(() => {
    setFailure(null);
    setRetryCount((count) => count + 1);
  }, []);

  useEffect(() => {
    if (!hasFailed) return;
    const unsubscribeFromHealth = connection.isHealthy.subscribe(() => {
      if (connection.isHealthy.getValue()) retryLoad();
    });
    const unsubscribeFromForeground = adapters.device.subscribeToForeground((isInForeground) => {
      if (isInForeground) retryLoad();
    });
    return () => {
      unsubscribeFromHealth();
      unsubscribeFromForeground();
    };
  }, [hasFailed, connection, adapters, retryLoad]);

  return { hasFailed, retryCount, reportFailure: () => setFailure({ url }), retryLoad };
}
