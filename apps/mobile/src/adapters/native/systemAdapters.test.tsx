import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButton, signInAsync } from 'expo-apple-authentication';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import * as Location from 'expo-location';
import { Alert, AppState, Linking, Platform } from 'react-native';
import { resolveApiUrl } from './apiUrl';
import { nativeAppleAuthentication } from './nativeAppleAuthentication';
import { createNativeDevice } from './nativeDevice';
import { nativeDialogs } from './nativeDialogs';
import { nativeHaptics } from './nativeHaptics';
import { nativeLocationProvider } from './nativeLocationProvider';
import { createNativeNetwork } from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: () => null,
  signInAsync: jest.fn(),
}));
jest.mock('expo-haptics');
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-location');

const AMSTERDAM = { lat: 52.37, lng: 4.9 };
const AMSTERDAM_LOCATION = { latitude: 52.37, longitude: 4.9 };

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

describe('the API URL', () => {
  test.each([
    [{ configuredUrl: 'https://api.example.com/', metroHostUri: '192.168.1.5:8081' }, 'https://api.example.com'],
    [{ metroHostUri: '192.168.1.5:8081' }, 'http://192.168.1.5:3000'],
    [{ metroHostUri: '[fe80::1]:8081', configuredPort: '4000' }, 'http://[fe80::1]:4000'],
  ])('for %j is %s', (sources, expectedUrl) => {
    expect(resolveApiUrl(sources)).toBe(expectedUrl);
  });

  test('names the missing variable when there is no source', () => {
    expect(() => resolveApiUrl({})).toThrow('EXPO_PUBLIC_API_URL');
  });
});

describe('the location provider', () => {
  beforeEach(() => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: AMSTERDAM_LOCATION });
  });

  test('returns the current position', async () => {
    expect(await nativeLocationProvider.getCurrentPosition()).toEqual({ status: 'located', coordinates: AMSTERDAM });
  });

  test.each([
    [true, 'denied'],
    [false, 'unavailable'],
  ])('reports a refusal with hasServicesEnabled=%s as %s', async (hasServicesEnabled, status) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    Location.hasServicesEnabledAsync.mockResolvedValue(hasServicesEnabled);

    expect(await nativeLocationProvider.getCurrentPosition()).toEqual({ status });
  });

  test('gives up when no position arrives', async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const position = nativeLocationProvider.getCurrentPosition();
    await jest.runAllTimersAsync();

    expect(await position).toEqual({ status: 'unavailable' });
  });

  test.each([
    [[AMSTERDAM_LOCATION], AMSTERDAM],
    [[], null],
  ])('converts the geocoder matches %j to %j', async (matches, expectedCoordinates) => {
    Location.geocodeAsync.mockResolvedValue(matches);

    expect(await nativeLocationProvider.findCoordinates('Dam 1')).toEqual(expectedCoordinates);
  });

  test('asks for the permission before an address search on Android only', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
    Location.geocodeAsync.mockResolvedValue([]);

    await nativeLocationProvider.findCoordinates('Dam 1');

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  });

  test('names the town at a position', async () => {
    Location.reverseGeocodeAsync.mockResolvedValue([{ city: 'Amsterdam', street: 'Dam' }]);

    expect(await nativeLocationProvider.findLocalityName(AMSTERDAM)).toBe('Amsterdam');
  });

  test('names no town when the geocoder fails', async () => {
    Location.reverseGeocodeAsync.mockRejectedValue(new Error('No network'));

    expect(await nativeLocationProvider.findLocalityName(AMSTERDAM)).toBeNull();
  });
});

describe('Apple sign-in', () => {
  test('returns the credential for the given nonce', async () => {
    signInAsync.mockImplementation(async ({ nonce }) => ({ identityToken: `jwt:${nonce}`, authorizationCode: 'code' }));

    expect(await nativeAppleAuthentication.signIn('n1')).toEqual({
      identityToken: 'jwt:n1',
      authorizationCode: 'code',
    });
  });

  test('resolves to null when the user cancels', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await nativeAppleAuthentication.signIn('n1')).toBeNull();
  });

  test('rejects a credential without a token', async () => {
    signInAsync.mockResolvedValue({ identityToken: null, authorizationCode: 'code' });

    await expect(nativeAppleAuthentication.signIn('n1')).rejects.toThrow('identityToken');
  });

  test('shows the white button on a dark screen', () => {
    const { WHITE } = jest.requireActual('expo-apple-authentication').AppleAuthenticationButtonStyle;

    render(<nativeAppleAuthentication.SignInButton colorScheme="dark" height={52} onPress={jest.fn()} />);

    expect(screen.UNSAFE_getByType(AppleAuthenticationButton).props.buttonStyle).toBe(WHITE);
  });
});

describe('the device', () => {
  const device = createNativeDevice('https://api.example.com');

  test('reports each change of the foreground once', () => {
    AppState.currentState = 'active';
    const listener = jest.fn();
    device.subscribeToForeground(listener);
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach(emitAppState);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('reports a link that opens the running app', () => {
    const listener = jest.fn();
    device.subscribeToUrls(listener);
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;

    emitUrl({ url: 'carspotting://spots/1' });

    expect(listener).toHaveBeenCalledWith('carspotting://spots/1');
  });

  test('clears images from memory and from disk', async () => {
    await device.clearImageCache();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});

test.each([
  ['confirmed', true, (buttons) => buttons.find(({ text }) => text === 'Delete').onPress()],
  ['cancelled', false, (buttons) => buttons.find(({ text }) => text === 'Cancel').onPress()],
  ['dismissed', false, (_buttons, options) => options.onDismiss()],
])('a %s dialog resolves to %s', async (_action, expectedResult, answerDialog) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons, options) => answerDialog(buttons, options));

  expect(await nativeDialogs.requestConfirmation({ title: 'Delete?', confirmLabel: 'Delete' })).toBe(expectedResult);
});

test("haptics use the platform's own engine, which may reject an effect", () => {
  const playEffect = Platform.select({ ios: Haptics.notificationAsync, android: Haptics.performAndroidHapticsAsync });
  playEffect.mockRejectedValue(new Error('Not supported'));

  nativeHaptics.playFeedback('success');

  expect(playEffect).toHaveBeenCalledTimes(1);
});

describe('the network', () => {
  test('passes the whole request to fetch, so that its body and abort signal apply', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(null, { status: 204 }));
    const request = new Request('http://127.0.0.1/v1/spots', { method: 'POST', body: '{}' });

    await createNativeNetwork().sendRequest(request);

    expect(fetchSpy.mock.lastCall[0]).toBe(request);
  });

  test('treats an unknown connectivity state as connected', () => {
    const listener = jest.fn();
    createNativeNetwork().subscribeToConnectivity(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    [{ isConnected: null }, { isConnected: false }].forEach(emitState);

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });

  test('polls no third-party server', () => {
    createNativeNetwork();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});
