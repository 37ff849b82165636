import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters, useApi } from '../ServicesContext';
import { buildUnreadCountQuery, notificationQueryKeys } from './notificationQueries';

const POLL_INTERVAL_MS = 30_000;

/** Polls the unread count in the foreground, and keeps the app icon's badge and the Activity list in step. Call it once. */
export function useUnreadCount(): number {
  const queryClient = useQueryClient();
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

  return unreadCount ?? 0;
}
