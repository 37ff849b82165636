import { hashKey, type QueryClient } from '@tanstack/react-query';
import type { Me } from '../../api/types';
import { queryKeys } from '../cache/sharedQueries';

export function isAccountSuspended(queryClient: QueryClient): boolean {
  return queryClient.getQueryData<Me>(queryKeys.me)?.isSuspended ?? false;
}

/** Marks the cached account as suspended at once, and refetches it for the reason. */
export function recordSuspension(queryClient: QueryClient): void {
  if (isAccountSuspended(queryClient)) return;
  queryClient.setQueryData<Me>(queryKeys.me, (me) => me && { ...me, isSuspended: true });
  void queryClient.invalidateQueries({ queryKey: queryKeys.me, exact: true });
}

/** Calls `listener` each time the cached account stops being suspended. Returns the unsubscribe function. */
export function subscribeToReinstatement(queryClient: QueryClient, listener: () => void): () => void {
  const meQueryHash = hashKey(queryKeys.me);
  let wasSuspended = isAccountSuspended(queryClient);
  return queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.queryHash !== meQueryHash) return;
    const isReinstated = wasSuspended && !isAccountSuspended(queryClient);
    wasSuspended = isAccountSuspended(queryClient);
    if (isReinstated) listener();
  });
}
