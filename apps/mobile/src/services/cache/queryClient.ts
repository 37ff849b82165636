import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isNotFoundError } from '../../api/apiError';

const STALE_TIME_MS = 30_000;
const MUTATION_GC_TIME_MS = 500;

/**
 * Requests are sent whatever the connectivity flag says (`networkMode`), so they fail instead of pausing. Failed
 * queries are refetched on reconnection and foregrounding. `persistQueries` bounds the cache, not `gcTime`.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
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
        if (isNotFoundError(error)) query.setState({ data: undefined });
      },
    }),
  });
}
