import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { PushData, PushNotifications, PushPermission } from '../pushNotifications';

/** Equals `defaultChannel` in app.config.ts. */
const ANDROID_CHANNEL_ID = 'default';

const pushDataSchema = z.object({ type: z.string(), refId: z.string() });

type PushListener = (data: PushData) => void;

function reportPushData(notification: Notifications.Notification, listener: PushListener): void {
  const { data } = pushDataSchema.safeParse(notification.request.content.data);
  if (data) listener(data);
}

/** Android 13 shows the permission prompt only once the app has a channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Activity',
    description: 'Likes, comments, followers and corrections',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<PushPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports the status `denied` before it has asked.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PushPermission> {
  await createAndroidChannel();
  const { status } = await Notifications.requestPermissionsAsync();
  return status === 'granted' ? 'granted' : 'denied';
}

/** The library takes the project id from `extra.eas.projectId` in the app config, and rejects without one. */
async function getPushToken(): Promise<string> {
  await createAndroidChannel();
  return (await Notifications.getExpoPushTokenAsync()).data;
}

function subscribeToTokenChanges(listener: () => void): () => void {
  // Each token request emits this event too, so an unfiltered listener that calls `getPushToken` would loop.
  let lastDeviceToken: unknown;
  const subscription = Notifications.addPushTokenListener(({ data: deviceToken }) => {
    if (deviceToken === lastDeviceToken) return;
    lastDeviceToken = deviceToken;
    listener();
  });
  return () => subscription.remove();
}

function subscribeToMessages(listener: PushListener): () => void {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    reportPushData(notification, listener),
  );
  return () => subscription.remove();
}

export function createNativePushNotifications(): PushNotifications {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: true,
    }),
  });

  // The tap that starts the app can arrive twice: as the last response and as an event.
  const reportedNotificationIds = new Set<string>();

  function subscribeToTaps(listener: PushListener): () => void {
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      if (reportedNotificationIds.has(notification.request.identifier)) return;
      reportedNotificationIds.add(notification.request.identifier);
      reportPushData(notification, listener);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  }

  return {
    getPermission,
    requestPermission,
    getPushToken,
    subscribeToTokenChanges,
    subscribeToMessages,
    subscribeToTaps,
    async setBadgeCount(badgeCount) {
      await Notifications.setBadgeCountAsync(badgeCount);
    },
    dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),
  };
}
