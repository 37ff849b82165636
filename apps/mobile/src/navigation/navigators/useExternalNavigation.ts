import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useObservable } from '../../services/useObservable';
import { findLinkRoute } from '../linkRoutes';
import { openRoute } from '../openRoute';
import { useAppNavigation } from '../useAppNavigation';
import { useNotificationOpener } from '../useNotificationOpener';

/** Opens links and tapped push messages. The tabs call it, so that each target has them underneath. */
export function useExternalNavigation(): void {
  const navigation = useAppNavigation();
  const openNotification = useNotificationOpener();
  const { linkInbox, adapters } = useServices();
  const pendingUrl = useObservable(linkInbox);

  useEffect(() => {
    const url = linkInbox.takeUrl();
    const route = url === null ? null : findLinkRoute(url, adapters.device.linkPrefixes);
    if (route) openRoute(navigation, route);
  }, [pendingUrl, linkInbox, adapters, navigation]);

  useEffect(() => adapters.pushNotifications.subscribeToTaps(openNotification), [adapters, openNotification]);
}
