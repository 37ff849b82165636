import { useEffect } from 'react';
import { useAdapters, useApi } from '../ServicesContext';
import { useSession } from '../session/sessionHooks';
import { useConnectionStatus } from '../useConnectionStatus';
import { usePushPermission } from './usePushPermission';

/** Keeps the session's push token current while the permission is granted. It never asks for the permission. */
export function usePushRegistration(): void {
  const api = useApi();
  const { device, pushNotifications } = useAdapters();
  const { token: sessionToken } = useSession();
  const isGranted = usePushPermission().permission === 'granted';
  const isOnline = useConnectionStatus() === 'online';

  useEffect(() => {
    if (!isGranted || !isOnline) return;
    let isActive = true;

    async function sendToken(): Promise<void> {
      const token = await pushNotifications.getPushToken();
      // After a sign-out, the token may already belong to the next account.
      if (isActive) await api.PUT('/v1/me/device-token', { body: { token } });
    }

    /** A failure is repeated on the next reconnection or return to the foreground; polling covers the gap. */
    function registerToken(): void {
      sendToken().catch(() => undefined);
    }

    registerToken();
    const unsubscribeFromTokenChanges = pushNotifications.subscribeToTokenChanges(registerToken);
    const unsubscribeFromForeground = device.subscribeToForeground((isInForeground) => {
      if (isInForeground) registerToken();
    });
    return () => {
      isActive = false;
      unsubscribeFromTokenChanges();
      unsubscribeFromForeground();
    };
  }, [isGranted, isOnline, sessionToken, api, device, pushNotifications]);
}
