import type { Device } from '@carspotting/mobile/src/adapters/device';
import { getScenario } from '../scenario';
import { subscribeToSystemEvent } from '../systemEvents';
import { showSystemNotice } from '../systemNotice';

const initialUrl = location.pathname === '/' ? null : location.href;

function subscribeToForeground(listener: (isInForeground: boolean) => void): () => void {
  const reportVisibility = () => listener(!document.hidden);
  document.addEventListener('visibilitychange', reportVisibility);
  const unsubscribeFromSystemEvent = subscribeToSystemEvent('preview:foreground', listener);
  return () => {
    document.removeEventListener('visibilitychange', reportVisibility);
    unsubscribeFromSystemEvent();
  };
}

export const browserDevice: Device = {
  createUuid: () => crypto.randomUUID(),
  getRegionCode: () => getScenario().regionCode,
  openSettings: async () => showSystemNotice('A phone opens Settings here'),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  subscribeToForeground,
  // A page cannot clear the browser's HTTP cache.
  async clearImageCache() {},
  hideSplashScreen() {
    // Tests wait for this attribute.
    document.documentElement.dataset.appReady = 'true';
  },
  linkPrefixes: [location.origin, 'carspotting://'],
  getInitialUrl: async () => initialUrl,
  subscribeToUrls: (listener) => subscribeToSystemEvent('preview:url', listener),
};
