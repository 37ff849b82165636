import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { getData, type ApiClient } from '../../api/apiClient';
import type { Schemas } from '../../api/types';

export type DiscoverSection = Schemas['DiscoverSection'];

interface Discover {
  sections: DiscoverSection[];
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

export const DISCOVER_QUERY_KEY = ['discover'] as const;

export function buildDiscoverQuery(api: ApiClient) {
  return queryOptions({
    queryKey: DISCOVER_QUERY_KEY,
    async queryFn(): Promise<Discover> {
      const { sections, serverTime } = await getData(api.GET('/v1/discover'));
      // openapi-fetch widens the map's coordinate tuples to arrays.
      return { sections: sections as DiscoverSection[], clockOffsetMs: Date.parse(serverTime) - Date.now() };
    },
  });
}

export function getServerTime(queryClient: QueryClient): Date {
  return new Date(Date.now() + (queryClient.getQueryData<Discover>(DISCOVER_QUERY_KEY)?.clockOffsetMs ?? 0));
}

/** Applies `update` to each cached section. Unlike `setQueryData`, it leaves a stale response stale. */
export function updateSections(queryClient: QueryClient, update: (section: DiscoverSection) => DiscoverSection): void {
  const query = queryClient.getQueryCache().find<Discover>({ queryKey: DISCOVER_QUERY_KEY });
  const data = query?.state.data;
  if (data) query.setState({ data: { ...data, sections: data.sections.map(update) } });
}

/** Stores the result of a write. A response that was requested before the write is discarded. */
export async function commitSectionUpdate(
  queryClient: QueryClient,
  update: (section: DiscoverSection) => DiscoverSection,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: DISCOVER_QUERY_KEY, exact: true });
  updateSections(queryClient, update);
}
