import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getData } from '../../api/apiClient';
import { updateCachedObjects } from '../../services/cache/cacheUpdates';
import { notificationQueryKeys, type Notification } from '../../services/notifications/notificationQueries';
import { useApi } from '../../services/ServicesContext';
import { useConnectionStatus } from '../../services/useConnectionStatus';
import { usePagedQuery, type PagedQuery } from '../../services/usePagedQuery';

export interface Activity {
  notifications: PagedQuery<Notification>;
  /** The notifications that were unread during this visit. */
  highlightedIds: string[];
}

/** Lists the notifications, and marks them as read while the screen has focus. */
export function useActivity(): Activity {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useConnectionStatus() === 'online';
  const notifications = usePagedQuery(
    notificationQueryKeys.list,
    (cursor) => getData(api.GET('/v1/notifications', { params: { query: { cursor } } })),
    { staleTime: 0, enabled: isFocused },
  );
  const { items } = notifications;
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  if (!isFocused && markedIds.length > 0) setMarkedIds([]);

  const { mutate: markRead } = useMutation({
    mutationFn: ({ upToId }: { upToId: string; unreadIds: string[] }) =>
      getData(api.POST('/v1/notifications/read', { body: { upToId } })),
    onMutate: ({ unreadIds }) => setMarkedIds((ids) => [...ids, ...unreadIds]),
    async onSuccess(unreadCount, { unreadIds }) {
      await queryClient.cancelQueries({ queryKey: notificationQueryKeys.unreadCount });
      queryClient.setQueryData(notificationQueryKeys.unreadCount, unreadCount);
      updateCachedObjects(queryClient, (object) =>
        unreadIds.includes(String(object.id)) ? { ...object, isRead: true } : object,
      );
    },
  });

  useEffect(() => {
    const upToId = items?.[0]?.id;
    const unreadIds = listUnreadIds(items);
    if (isFocused && isOnline && upToId && unreadIds.length > 0) markRead({ upToId, unreadIds });
  }, [items, isFocused, isOnline, markRead]);

  return { notifications, highlightedIds: [...markedIds, ...listUnreadIds(items)] };
}

function listUnreadIds(notifications: Notification[] = []): string[] {
  return notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
}
