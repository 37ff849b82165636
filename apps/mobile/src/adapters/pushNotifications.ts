export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The `data` of a push message. */
export interface PushData {
  type: string;
  refId: string;
}

/** Each `subscribe…` method returns its unsubscribe function. */
export interface PushNotifications {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves to the Expo push token. Rejects when the push service is unreachable. */
  getPushToken(): Promise<string>;
  subscribeToTokenChanges(listener: () => void): () => void;
  /** Reports messages that arrive while the app is in the foreground. */
  subscribeToMessages(listener: (data: PushData) => void): () => void;
  /** Reports each tapped notification once, the one that started the app included. */
  subscribeToTaps(listener: (data: PushData) => void): () => void;
  setBadgeCount(badgeCount: number): Promise<void>;
  dismissAllNotifications(): Promise<void>;
}
