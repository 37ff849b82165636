import type { PushData } from '@carspotting/mobile/src/adapters/pushNotifications';

/** The `detail` of each `CustomEvent` with which a test simulates the phone's system on `window`. */
export interface SystemEvents {
  'preview:connectivity': boolean;
  'preview:foreground': boolean;
  'preview:url': string;
  'preview:push-message': PushData;
  'preview:push-tap': PushData;
}

/** Returns the unsubscribe function. */
export function subscribeToSystemEvent<Name extends keyof SystemEvents>(
  eventName: Name,
  listener: (detail: SystemEvents[Name]) => void,
): () => void {
  const handleEvent = (event: Event) => listener((event as CustomEvent<SystemEvents[Name]>).detail);
  window.addEventListener(eventName, handleEvent);
  return () => window.removeEventListener(eventName, handleEvent);
}
