import { findNotificationTarget } from '@carspotting/domain/notifications/notificationTargets';
import type { PushData } from '../adapters/pushNotifications';
import type { AppRoute } from './routes';

/** Returns what a tap on an Activity row or a push message opens. An unknown `type` opens Activity. */
export function getNotificationRoute({ type, refId }: PushData): AppRoute {
  switch (findNotificationTarget(type)) {
    case 'comments':
      return { name: 'Comments', params: { spotId: refId } };
    case 'spot':
      return { name: 'SpotDetail', params: { spotId: refId } };
    case 'corrections':
      return { name: 'SpotCorrections', params: { spotId: refId } };
    case 'ownCorrections':
      return { name: 'Corrections', params: { listName: 'own' } };
    case 'profile':
    case 'followRequests':
      return { name: 'UserProfile', params: { userId: refId } };
    case 'account':
      return { name: 'CommunityRules', params: undefined };
    case 'moderation':
      return { name: 'Moderation', params: { listName: refId === 'corrections' ? 'corrections' : 'reports' } };
    case undefined:
      return { name: 'Tabs', params: { screen: 'Activity' } };
  }
}
