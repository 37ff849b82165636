import { Pressable } from 'react-native';
import type { AppAdapters } from '../../src/adapters/appAdapters';
import { createFakeDevice, createFakePushNotifications } from './fakeDevice';
import { FakeMapView } from './FakeMapView';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePhotoAdapters } from './fakePhotos';
import { createFakeSecureStore, createFakeStorePersistence } from './fakeStorage';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** One phone. Its storage outlives the app, so passing it to a second app simulates a restart. */
export function createFakeAdapters(apiUrl: string) {
  const network = createFakeNetwork();
  return {
    apiUrl,
    network,
    ...createFakePhotoAdapters(network),
    device: createFakeDevice(),
    pushNotifications: createFakePushNotifications(),
    secureStore: createFakeSecureStore(),
    storePersistence: createFakeStorePersistence(),
    MapView: FakeMapView,
    appleAuthentication: {
      isAvailable: jest.fn(async () => false),
      signIn: jest.fn(async () => null),
      SignInButton: ({ onPress }) => <Pressable role="button" aria-label="Sign in with Apple" onPress={onPress} />,
    },
    dialogs: { requestConfirmation: jest.fn(async () => true) },
    haptics: { playFeedback: jest.fn() },
    location: {
      getCurrentPosition: jest.fn(async () => ({ status: 'located' as const, coordinates: { lat: 52.37, lng: 4.89 } })),
      findCoordinates: jest.fn(async () => null),
      findLocalityName: jest.fn(async () => null),
    },
    sharing: {
      shareLink: jest.fn(async () => {}),
      shareImage: jest.fn(async () => {}),
      shareDownload: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    textRecognizer: { recognizeLines: jest.fn(async () => []) },
  } satisfies AppAdapters;
}
