import { queryOptions } from '@tanstack/react-query';
import { getData, type ApiClient } from '../../api/apiClient';
import type { Schemas } from '../../api/types';

export type Notification = Schemas['Notification'];

export const notificationQueryKeys = {
  list: ['notifications'] as const,
  unreadCount: ['unreadCount'] as const,
  pushPreferences: ['pushPreferences'] as const,
};

export function buildUnreadCountQuery(api: ApiClient) {
  return queryOptions({
    queryKey: notificationQueryKeys.unreadCount,
    queryFn: () => getData(api.GET('/v1/notifications/unread-count')),
  });
}
