import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';
import type { Device } from '../device';

function subscribeToForeground(listener: (isInForeground: boolean) => void): () => void {
  // iOS leaves the foreground in two steps, `inactive` and `background`; only the first is a change.
  let wasInForeground = AppState.currentState === 'active';
  const subscription = AppState.addEventListener('change', (appState) => {
    const isInForeground = appState === 'active';
    if (isInForeground === wasInForeground) return;
    wasInForeground = isInForeground;
    listener(isInForeground);
  });
  return () => subscription.remove();
}

function subscribeToUrls(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

export function createNativeDevice(apiUrl: string): Device {
  return {
    createUuid: () => randomUUID(),
    getRegionCode: () => getLocales()[0].regionCode,
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    subscribeToForeground,
    async clearImageCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
    hideSplashScreen: () => SplashScreen.hide(),
    linkPrefixes: ['carspotting://', apiUrl],
    getInitialUrl: () => Linking.getInitialURL(),
    subscribeToUrls,
  };
}
