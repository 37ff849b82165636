import type { Device } from '../adapters/device';
import { createObservable, type Observable } from '../storage/observable';

/** Holds the latest link that opened the app until a screen can show it: across sign-in and onboarding too. */
export interface LinkInbox extends Observable<string | null> {
  /** Returns the unsubscribe function. */
  subscribeToDevice(): () => void;
  /** Returns the waiting link, once. */
  takeUrl(): string | null;
}

export function createLinkInbox(device: Device): LinkInbox {
  const pendingUrl = createObservable<string | null>(null);
  return {
    getValue: pendingUrl.getValue,
    subscribe: pendingUrl.subscribe,
    subscribeToDevice() {
      void device.getInitialUrl().then((initialUrl) => pendingUrl.setValue(pendingUrl.getValue() ?? initialUrl));
      return device.subscribeToUrls(pendingUrl.setValue);
    },
    takeUrl() {
      const url = pendingUrl.getValue();
      pendingUrl.setValue(null);
      return url;
    },
  };
}
