import { act, renderHook } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as Keychain from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { useIsAnyModalOpen } from '../../ui/openModals';
import { createNativePhotoFiles } from './nativePhotoFiles';
import { nativeSecureStore } from './nativeSecureStore';
import { createNativeSharing } from './nativeSharing';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

const AUTH_HEADERS = { Authorization: 'Bearer token' };

function writeFile(file, content) {
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

function deleteAppFiles() {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}

function mockDownload() {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => writeFile(file, 'downloaded'));
}

afterEach(() => {
  deleteAppFiles();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('the photo directory', () => {
  async function createPhotoFilesWithPhoto() {
    const photoFiles = createNativePhotoFiles();
    await photoFiles.importFile(writeFile(new File(Paths.cache, 'converted.jpg'), 'photo').uri, 'a.jpg');
    return photoFiles;
  }

  test('keeps an imported photo when the system empties the cache', async () => {
    const photoFiles = await createPhotoFilesWithPhoto();

    Paths.cache.list().forEach((entry) => entry.delete());

    expect(await new File(photoFiles.getFileUri('a.jpg')).text()).toBe('photo');
  });

  test('lists its files after a restart', async () => {
    await createPhotoFilesWithPhoto();

    expect(await createNativePhotoFiles().listFileNames()).toEqual(['a.jpg']);
  });

  test('deletes a file, also twice', async () => {
    const photoFiles = await createPhotoFilesWithPhoto();

    await photoFiles.deleteFile('a.jpg');
    await photoFiles.deleteFile('a.jpg');

    expect(await photoFiles.hasFile('a.jpg')).toBe(false);
  });

  test('stores a download under its file name', async () => {
    mockDownload();
    const photoFiles = createNativePhotoFiles();

    await photoFiles.downloadFile('https://api.example.com/a', AUTH_HEADERS, 'a.jpg');

    expect(await new File(photoFiles.getFileUri('a.jpg')).text()).toBe('downloaded');
  });

  test('keeps no part of an interrupted download', async () => {
    mockDownload().mockImplementation(async (_url, file) => {
      writeFile(file, 'down');
      throw new Error('Connection reset');
    });
    const photoFiles = createNativePhotoFiles();

    await expect(photoFiles.downloadFile('https://api.example.com/a', {}, 'a.jpg')).rejects.toThrow('Connection reset');

    expect(await photoFiles.listFileNames()).toEqual([]);
  });

  test('uploads with an abortable PUT in a foreground session', async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 204, body: '', headers: {} });
    const photoFiles = await createPhotoFilesWithPhoto();
    const { signal } = new AbortController();

    await photoFiles.uploadFile('a.jpg', { url: 'https://api.example.com/a', headers: AUTH_HEADERS, signal });

    expect(upload.mock.calls[0][1]).toMatchObject({
      httpMethod: 'PUT',
      sessionType: 'foreground',
      headers: { ...AUTH_HEADERS, 'Content-Type': 'image/jpeg' },
      signal,
    });
  });

  test('resolves to the status and body of a refused upload', async () => {
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 415, body: '{}', headers: {} });
    const photoFiles = await createPhotoFilesWithPhoto();

    expect(await photoFiles.uploadFile('a.jpg', { url: 'https://api.example.com/a' })).toEqual({
      status: 415,
      body: '{}',
    });
  });

  test('reports upload progress as a fraction', async () => {
    jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, { onProgress }) => {
      onProgress({ bytesSent: 25, totalBytes: 100 });
      return { status: 204, body: '' };
    });
    const photoFiles = await createPhotoFilesWithPhoto();
    const onProgress = jest.fn();

    await photoFiles.uploadFile('a.jpg', { url: 'https://api.example.com/a', onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('rejects the upload of a missing file', async () => {
    const upload = createNativePhotoFiles().uploadFile('a.jpg', { url: 'https://api.example.com/a' });

    await expect(upload).rejects.toThrow('fileName=a.jpg');
  });
});

describe('the secure store', () => {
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
});

describe('sharing', () => {
  const link = { message: 'My spot', url: 'https://api.example.com/spots/1' };
  const linkText = 'My spot\nhttps://api.example.com/spots/1';

  beforeEach(() => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  });

  afterEach(() => jest.useRealTimers());

  test('passes the URL in the field that the platform reads', async () => {
    await createNativeSharing().shareLink(link);

    expect(Share.share).toHaveBeenCalledWith(Platform.select({ ios: link, android: { message: linkText } }));
  });

  test('counts as an open modal until the sheet closes', async () => {
    let closeSheet;
    Share.share.mockReturnValue(new Promise((resolve) => (closeSheet = resolve)));
    const { result } = renderHook(useIsAnyModalOpen);

    act(() => void createNativeSharing().shareLink(link));
    expect(result.current).toBe(true);

    await act(async () => closeSheet());
    expect(result.current).toBe(false);
  });

  test('stops counting as an open modal after a timeout without a result', () => {
    jest.useFakeTimers();
    Share.share.mockReturnValue(new Promise(() => {}));
    const { result } = renderHook(useIsAnyModalOpen);
    act(() => void createNativeSharing().shareLink(link));

    act(() => jest.runOnlyPendingTimers());

    expect(result.current).toBe(false);
  });

  test('shares an image as a file with the given bytes', async () => {
    await createNativeSharing().shareImage(new Uint8Array([137, 80]), 'card.png', link);

    const sharedUri = Platform.OS === 'ios' ? Share.share.mock.calls[0][0].url : shareAsync.mock.calls[0][0];
    expect([...(await new File(sharedUri).bytes())]).toEqual([137, 80]);
  });

  test('shares a download under its file name', async () => {
    mockDownload();

    await createNativeSharing().shareDownload('https://api.example.com/a', AUTH_HEADERS, 'data.zip', 'application/zip');

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/data\.zip$/), { mimeType: 'application/zip' });
  });

  test('deletes shared files on request', async () => {
    const sharing = createNativeSharing();
    await sharing.shareImage(new Uint8Array([137, 80]), 'card.png', link);

    await sharing.deleteSharedFiles();

    expect(new Directory(Paths.cache).list()).toEqual([]);
  });

  test('deletes shared files at the next start', async () => {
    await createNativeSharing().shareImage(new Uint8Array([137, 80]), 'card.png', link);

    createNativeSharing();

    expect(new Directory(Paths.cache).list()).toEqual([]);
  });
});
