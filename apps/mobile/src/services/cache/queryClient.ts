import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isNotFoundError } from '../../api/apiError';
import { removeSpotFromCache, removeUserFromCache } from './cacheRemoval';

const STALE_TIME_MS = 30_000;
const MUTATION_GC_TIME_MS = 500;

/**
 * Requests are sent whatever the connectivity flag says (`networkMode`), so they fail instead of pausing. Failed
 * queries are refetched on reconnection and foregrounding. `persistQueries` bounds the cache, not `gcTime`.
 */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        if (!isNotFoundError(error)) return;
        const [keyName, id, ...otherKeyParts] = query.queryKey;
        query.setState({ data: undefined });
        // A card lasts as long as its spot.
        const isSpotMissing = (keyName === 'spot' || keyName === 'card') && otherKeyParts.length === 0;
        if (isSpotMissing) removeSpotFromCache(queryClient, String(id));
        // The user has blocked the viewer, or is suspended or deleted.
        if (keyName === 'profile') removeUserFromCache(queryClient, String(id));
      },
    }),
  });
  return queryClient;
}
