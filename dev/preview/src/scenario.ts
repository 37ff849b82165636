import type { Coordinates } from '@carspotting/domain/coordinates';
import type { AppleCredential } from '@carspotting/mobile/src/adapters/appleAuthentication';
import type { PushPermission } from '@carspotting/mobile/src/adapters/pushNotifications';
import type { RecognizedLine } from '@carspotting/mobile/src/adapters/textRecognizer';

/**
 * The state of the simulated phone. A test sets `window.previewScenario`. `apiUrl`, `textScale` and
 * `requestTimeoutMs` are read once at page load, and the other fields on each use.
 */
export interface PreviewScenario {
  apiUrl: string;
  /** The system's text size; 2 is 200%. */
  textScale: number;
  /** Replaces the app's own timeout. */
  requestTimeoutMs?: number;
  regionCode: string | null;
  /** The system's connectivity flag. It blocks no request. */
  isConnected: boolean;
  photoAccess: 'granted' | 'denied' | 'unavailable';
  /** Offers `pickFromFiles`, as Android does. */
  hasFilePicker: boolean;
  /** `'browser'` uses the browser's geolocation. */
  position: Coordinates | 'browser' | 'denied' | 'unavailable';
  isGeocoderFailing: boolean;
  isMapFailing: boolean;
  /** Makes each save of a TinyBase store reject. */
  isStorageFailing: boolean;
  /** `'stalled'` never answers. */
  textRecognition: 'working' | 'failing' | 'stalled';
  recognizedLines: RecognizedLine[];
  isAppleSignInAvailable: boolean;
  /** Null cancels Apple sign-in. */
  appleCredential: AppleCredential | null;
  pushPermission: PushPermission;
  /** The user's answer to the system's push permission prompt. */
  pushPromptAnswer: 'granted' | 'denied';
}

declare global {
  interface Window {
    previewScenario?: Partial<PreviewScenario>;
  }
}

export function getScenario(): PreviewScenario {
  return {
    apiUrl: `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`,
    textScale: 1,
    regionCode: new Intl.Locale(navigator.language).region ?? null,
    // The API is on loopback, so `navigator.onLine` says nothing about it.
    isConnected: true,
    photoAccess: 'granted',
    hasFilePicker: false,
    position: 'browser',
    isGeocoderFailing: false,
    isMapFailing: false,
    isStorageFailing: false,
    textRecognition: 'working',
    recognizedLines: [],
    isAppleSignInAvailable: false,
    appleCredential: { identityToken: 'preview-identity-token', authorizationCode: 'preview-authorization-code' },
    pushPermission: 'undetermined',
    pushPromptAnswer: 'granted',
    ...window.previewScenario,
  };
}
