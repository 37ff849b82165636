import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { queryKeys } from '../cache/sharedQueries';
import { useAdapters, useApi } from '../ServicesContext';
import { useViewerId } from '../session/sessionHooks';
import { buildUnreadCountQuery, notificationQueryKeys } from './notificationQueries';

const POLL_INTERVAL_MS = 30_000;

/** Polls the unread count in the foreground, and keeps the icon's badge, Activity and the Garage in step. Call it once. */
export function useUnreadCount(): number {
  const queryClient = useQueryClient();
  const viewerId = useViewerId();
  const { pushNotifications } = useAdapters();
  const { data, dataUpdatedAt } = useQuery({
    ...buildUnreadCountQuery(useApi()),
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });
  const unreadCount = data?.unreadCount;

  useEffect(
    () =>
      pushNotifications.subscribeToMessages(
        () => void queryClient.invalidateQueries({ queryKey: notificationQueryKeys.unreadCount }),
      ),
    [pushNotifications, queryClient],
  );

  // Runs after every response: a push message can have changed the icon's badge while the count stayed the same.
  useEffect(() => {
    if (unreadCount === undefined) return;
    // Some Android launchers have no badges.
    pushNotifications.setBadgeCount(unreadCount).catch(() => undefined);
    if (unreadCount > 0) void queryClient.invalidateQueries({ queryKey: notificationQueryKeys.list });
  }, [unreadCount, dataUpdatedAt, pushNotifications, queryClient]);

  // A like, a correction or a removal changes the viewer's HP and garage, and the Garage tab stays mounted.
  const previousCountRef = useRef(unreadCount);
  useEffect(() => {
    const previousCount = previousCountRef.current;
    previousCountRef.current = unreadCount;
    if (previousCount === undefined || unreadCount === undefined || unreadCount <= previousCount) return;
    for (const queryKey of [queryKeys.me, queryKeys.garage(viewerId)]) {
      void queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    }
  }, [unreadCount, viewerId, queryClient]);

  return unreadCount ?? 0;
}
