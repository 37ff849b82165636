import * as Keychain from 'expo-secure-store';
import { deleteAppFiles } from '../../../test/nativeFiles';
import { nativeSecureStore } from './nativeSecureStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

afterEach(deleteAppFiles);

test('returns the last stored value', async () => {
  await nativeSecureStore.setItem('session', 'first');
  await nativeSecureStore.setItem('session', 'second');

  expect(await nativeSecureStore.getItem('session')).toBe('second');
});

test('returns null for a deleted item', async () => {
  await nativeSecureStore.setItem('session', 'token');

  await nativeSecureStore.deleteItem('session');

  expect(await nativeSecureStore.getItem('session')).toBeNull();
});

test('discards an item that survived a reinstallation', async () => {
  await nativeSecureStore.setItem('session', 'token');

  deleteAppFiles();

  expect(await nativeSecureStore.getItem('session')).toBeNull();
  expect(await Keychain.getItemAsync('session')).toBeNull();
});
