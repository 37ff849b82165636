import type { ModerationQueue } from '@carspotting/domain/notifications/notificationTypes';
import { useQuery, type QueryClient } from '@tanstack/react-query';
import { getData } from '../../api/apiClient';
import type { paths } from '../../api/schema';
import type { Schemas } from '../../api/types';
import type { Correction } from '../corrections/correctionQueries';
import { useApi } from '../ServicesContext';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export type ReportGroup = Schemas['ReportGroup'];
export type LoggedDecision = Schemas['LoggedDecision'];
export type DecisionBody = paths['/v1/moderation/decisions']['post']['requestBody']['content']['application/json'];
export type LogFilter = 'all' | 'inForce';

const MODERATION_QUERY_KEY = 'moderation';

/** Other moderators work on the same queues, so each opening refetches. */
const QUERY_OPTIONS = { staleTime: 0 };

export function useCorrectionQueue(): PagedQuery<Correction> {
  const api = useApi();
  return usePagedQuery(
    [MODERATION_QUERY_KEY, 'corrections'],
    (cursor) => getData(api.GET('/v1/moderation/corrections', { params: { query: { cursor } } })),
    QUERY_OPTIONS,
  );
}

export function useReportQueue(): PagedQuery<ReportGroup> {
  const api = useApi();
  return usePagedQuery(
    [MODERATION_QUERY_KEY, 'reports'],
    (cursor) => getData(api.GET('/v1/moderation/reports', { params: { query: { cursor } } })),
    QUERY_OPTIONS,
  );
}

export function useDecisionLog(filter: LogFilter): PagedQuery<LoggedDecision> {
  const api = useApi();
  return usePagedQuery(
    [MODERATION_QUERY_KEY, 'log', filter],
    (cursor) => getData(api.GET('/v1/moderation/decisions', { params: { query: { filter, cursor } } })),
    QUERY_OPTIONS,
  );
}

/** The number of items in `queue`, or undefined until it is known. */
export function useOpenCount(queue: ModerationQueue): number | undefined {
  const api = useApi();
  const query = useQuery({
    ...QUERY_OPTIONS,
    queryKey: [MODERATION_QUERY_KEY, queue, 'count'],
    queryFn: () => getData(api.GET(`/v1/moderation/${queue}/count`)),
  });
  return query.data?.openCount;
}

export function refetchOpenCounts(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    queryKey: [MODERATION_QUERY_KEY],
    predicate: ({ queryKey }) => queryKey.includes('count'),
  });
}

/** A decision can change any spot or list. Resolves once the moderation lists on screen are up to date. */
export function refetchAfterDecision(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== MODERATION_QUERY_KEY });
  return queryClient.invalidateQueries({ queryKey: [MODERATION_QUERY_KEY] });
}
