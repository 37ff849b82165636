import Constants from 'expo-constants';
import type { AppAdapters } from '../appAdapters';
import { resolveApiUrl } from './apiUrl';
import { NativeMapView } from './map/NativeMapView';
import { nativeAppleAuthentication } from './nativeAppleAuthentication';
import { createNativeDevice } from './nativeDevice';
import { nativeDialogs } from './nativeDialogs';
import { nativeHaptics } from './nativeHaptics';
import { nativeLocationProvider } from './nativeLocationProvider';
import { createNativeNetwork } from './nativeNetwork';
import { nativePhotoConverter } from './nativePhotoConverter';
import { createNativePhotoFiles } from './nativePhotoFiles';
import { nativePhotoPicker } from './nativePhotoPicker';
import { createNativePushNotifications } from './nativePushNotifications';
import { nativeSecureStore } from './nativeSecureStore';
import { createNativeSharing } from './nativeSharing';
import { nativeStorePersistence } from './nativeStorePersistence';
import { nativeTextRecognizer } from './nativeTextRecognizer';

/** Call once, before the first render: some adapters set their library's global configuration. */
export function createNativeAdapters(): AppAdapters {
  const apiUrl = resolveApiUrl({
    // Expo inlines a variable only where the source spells out `process.env.NAME`.
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    configuredPort: process.env.EXPO_PUBLIC_API_PORT,
    metroHostUri: Constants.expoConfig?.hostUri,
  });

  return {
    apiUrl,
    appleAuthentication: nativeAppleAuthentication,
    device: createNativeDevice(apiUrl),
    dialogs: nativeDialogs,
    haptics: nativeHaptics,
    location: nativeLocationProvider,
    MapView: NativeMapView,
    network: createNativeNetwork(),
    photoConverter: nativePhotoConverter,
    photoFiles: createNativePhotoFiles(),
    photoPicker: nativePhotoPicker,
    pushNotifications: createNativePushNotifications(),
    secureStore: nativeSecureStore,
    sharing: createNativeSharing(),
    storePersistence: nativeStorePersistence,
    textRecognizer: nativeTextRecognizer,
  };
}
