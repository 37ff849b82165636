import { Image } from 'expo-image';
import { AppState, Linking } from 'react-native';
import { createNativeDevice } from './nativeDevice';

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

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
