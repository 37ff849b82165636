import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { PushPermission } from '../../adapters/pushNotifications';
import { useAdapters } from '../ServicesContext';

const QUERY_KEY = ['pushPermission'];

export interface PushPermissionState {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  /** Shows the system's prompt. */
  requestPermission: () => Promise<void>;
}

/** Reads the permission again on each return to the foreground, since it can change in the system settings. */
export function usePushPermission(): PushPermissionState {
  const { pushNotifications } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushNotifications.getPermission(),
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await pushNotifications.requestPermission());
  }

  return { permission, requestPermission };
}
