import { useCallback, useState } from 'react';

export interface Refresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** State for `RefreshControl`. Unlike a query's `isRefetching`, it stays false during background refetches. */
export function useRefresh(refetch: () => Promise<unknown>): Refresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(() => {
    const endRefresh = () => setIsRefreshing(false);
    setIsRefreshing(true);
    refetch().then(endRefresh, endRefresh);
  }, [refetch]);
  return { isRefreshing, refresh };
}
