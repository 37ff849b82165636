import type { ComponentType } from 'react';
import type { AppleAuthentication } from './appleAuthentication';
import type { Device } from './device';
import type { Dialogs } from './dialogs';
import type { Haptics } from './haptics';
import type { LocationProvider } from './locationProvider';
import type { MapViewProps } from './mapView';
import type { Network } from './network';
import type { PhotoConverter } from './photoConverter';
import type { PhotoFiles } from './photoFiles';
import type { PhotoPicker } from './photoPicker';
import type { PushNotifications } from './pushNotifications';
import type { SecureStore } from './secureStore';
import type { Sharing } from './sharing';
import type { StorePersistence } from './storePersistence';
import type { TextRecognizer } from './textRecognizer';

/** Everything that the app needs from its platform. An entry point passes it to `<App>`. */
export interface AppAdapters {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  appleAuthentication: AppleAuthentication;
  device: Device;
  dialogs: Dialogs;
  haptics: Haptics;
  location: LocationProvider;
  MapView: ComponentType<MapViewProps>;
  network: Network;
  photoConverter: PhotoConverter;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  pushNotifications: PushNotifications;
  secureStore: SecureStore;
  sharing: Sharing;
  storePersistence: StorePersistence;
  textRecognizer: TextRecognizer;
}
