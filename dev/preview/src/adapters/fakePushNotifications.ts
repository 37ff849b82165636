import type { PushNotifications, PushPermission } from '@carspotting/mobile/src/adapters/pushNotifications';
import { getScenario } from '../scenario';
import { subscribeToSystemEvent } from '../systemEvents';

export function createFakePushNotifications(): PushNotifications {
  let hasPrompted = false;

  async function getPermission(): Promise<PushPermission> {
    const { pushPermission, pushPromptAnswer } = getScenario();
    return pushPermission === 'undetermined' && hasPrompted ? pushPromptAnswer : pushPermission;
  }

  return {
    getPermission,
    requestPermission() {
      hasPrompted = true;
      return getPermission();
    },
    getPushToken: async () => 'ExponentPushToken[browser-preview]',
    subscribeToTokenChanges: () => () => {},
    subscribeToMessages: (listener) => subscribeToSystemEvent('preview:push-message', listener),
    subscribeToTaps: (listener) => subscribeToSystemEvent('preview:push-tap', listener),
    async setBadgeCount() {},
    async dismissAllNotifications() {},
  };
}
