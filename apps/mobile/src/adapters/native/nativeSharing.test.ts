import { act, renderHook } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { deleteAppFiles, mockDownload } from '../../../test/nativeFiles';
import { useIsAnyModalOpen } from '../../ui/openModals';
import { createNativeSharing } from './nativeSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const AUTH_HEADERS = { Authorization: 'Bearer token' };
const link = { message: 'My spot', url: 'https://api.example.com/spots/1' };
const linkText = 'My spot\nhttps://api.example.com/spots/1';

beforeEach(() => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
});

afterEach(() => {
  deleteAppFiles();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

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

test('adds the link to a shared image on iOS only', async () => {
  await createNativeSharing().shareImage(new Uint8Array([137, 80]), 'card.png', link);

  const sharedMessages = Share.share.mock.calls.map(([{ message }]) => message);
  expect(sharedMessages).toEqual(Platform.select({ ios: [linkText], android: [] }));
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
