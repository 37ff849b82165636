import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { PushData } from '../adapters/pushNotifications';
import { getNotificationRoute } from './notificationRoutes';
import { openRoute } from './openRoute';
import { useAppNavigation } from './useAppNavigation';

/** Returns the stable function that opens the target of an Activity row or a push message. */
export function useNotificationOpener(): (notification: PushData) => void {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    (notification) => {
      // The notification reports a change that the cached target may not have yet.
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(notification.refId) });
      openRoute(navigation, getNotificationRoute(notification));
    },
    [navigation, queryClient],
  );
}
