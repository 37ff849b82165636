import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativePushNotifications } from './nativePushNotifications';

jest.mock('expo-notifications', () => {
  const createSubscriber = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    AndroidImportance: { DEFAULT: 5 },
    addNotificationReceivedListener: createSubscriber(),
    addNotificationResponseReceivedListener: createSubscriber(),
    addPushTokenListener: createSubscriber(),
    clearLastNotificationResponse: jest.fn(),
    getExpoPushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const LIKE_DATA = { type: 'like', refId: 'spot-1' };

function buildNotification(data) {
  return { request: { identifier: 'notification-1', content: { data } } };
}

function emitEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('the permission is %s for the system response %j', async (expectedPermission, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNativePushNotifications().getPermission()).toBe(expectedPermission);
});

test('has a channel by the time that it asks for the permission, on Android only', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });

  await createNativePushNotifications().requestPermission();

  expect(channelCount).toBe(Platform.select({ ios: 0, android: 1 }));
});

test('returns the Expo push token', async () => {
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: 'ExponentPushToken[a]' });

  expect(await createNativePushNotifications().getPushToken()).toBe('ExponentPushToken[a]');
});

test('does not report a repeated device token as a change', () => {
  const listener = jest.fn();
  createNativePushNotifications().subscribeToTokenChanges(listener);

  ['a', 'a', 'b', 'b'].forEach((data) => emitEvent(Notifications.addPushTokenListener, { data }));

  expect(listener).toHaveBeenCalledTimes(2);
});

test('reports only messages that have a type and a refId', () => {
  const listener = jest.fn();
  createNativePushNotifications().subscribeToMessages(listener);

  for (const data of [null, { type: 'like' }, LIKE_DATA]) {
    emitEvent(Notifications.addNotificationReceivedListener, buildNotification(data));
  }

  expect(listener.mock.calls).toEqual([[LIKE_DATA]]);
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createNativePushNotifications().subscribeToTaps(listener);

  emitEvent(Notifications.addNotificationResponseReceivedListener, { notification: buildNotification(LIKE_DATA) });

  expect(listener.mock.calls).toEqual([[LIKE_DATA]]);
});

test('reports the tap that started the app once, although it also arrives as an event', () => {
  const launchResponse = { notification: buildNotification(LIKE_DATA) };
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  const listener = jest.fn();

  createNativePushNotifications().subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[LIKE_DATA]]);
  emitEvent(Notifications.addNotificationResponseReceivedListener, launchResponse);

  expect(listener).toHaveBeenCalledTimes(1);
});
