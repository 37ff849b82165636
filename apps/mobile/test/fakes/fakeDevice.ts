import { randomUUID } from 'node:crypto';
import type { PushData, PushPermission } from '../../src/adapters/pushNotifications';
import { createListenerSet } from './listenerSet';

export function createFakeDevice() {
  const foregroundListeners = createListenerSet<boolean>();
  const urlListeners = createListenerSet<string>();
  return {
    createUuid: () => randomUUID(),
    getRegionCode: jest.fn((): string | null => 'GB'),
    openSettings: jest.fn(async () => {}),
    openUrl: jest.fn(async (_url: string) => {}),
    clearImageCache: jest.fn(async () => {}),
    hideSplashScreen: jest.fn(),
    linkPrefixes: ['carspotting://'],
    getInitialUrl: jest.fn(async (): Promise<string | null> => null),
    subscribeToForeground: foregroundListeners.subscribe,
    subscribeToUrls: urlListeners.subscribe,
    setForeground: foregroundListeners.emit,
    receiveUrl: urlListeners.emit,
  };
}

export function createFakePushNotifications() {
  const tokenListeners = createListenerSet<void>();
  const messageListeners = createListenerSet<PushData>();
  const tapListeners = createListenerSet<PushData>();
  let permission: PushPermission = 'undetermined';
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async (): Promise<PushPermission> => (permission = 'granted')),
    getPushToken: jest.fn(async () => 'ExponentPushToken[test]'),
    setBadgeCount: jest.fn(async (_badgeCount: number) => {}),
    dismissAllNotifications: jest.fn(async () => {}),
    subscribeToTokenChanges: tokenListeners.subscribe,
    subscribeToMessages: messageListeners.subscribe,
    subscribeToTaps: tapListeners.subscribe,
    changeToken: tokenListeners.emit,
    receiveMessage: messageListeners.emit,
    tapNotification: tapListeners.emit,
  };
}
