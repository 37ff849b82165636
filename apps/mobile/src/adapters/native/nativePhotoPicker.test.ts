import { File, Paths } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createCacheFile } from '../../../test/nativeFiles';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('the library picker', () => {
  test('asks for the original files, so that their metadata survives', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    await nativePhotoPicker.pickFromLibrary(4);

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      quality: 1,
      assetRepresentationMode: 'current',
      selectionLimit: 4,
    });
  });

  test('returns at most maxCount photos', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

    expect(await nativePhotoPicker.pickFromLibrary(2)).toEqual({ status: 'picked', uris: ['a', 'b'] });
  });

  test('returns photos after the closing animation on iOS, and at once on Android', async () => {
    jest.useFakeTimers();
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'a' }] });
    const onResult = jest.fn();

    nativePhotoPicker.pickFromLibrary(1).then(onResult);
    await jest.advanceTimersByTimeAsync(300);
    expect(onResult).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));

    await jest.runAllTimersAsync();
    expect(onResult).toHaveBeenCalledTimes(1);
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'others' }, 'unavailable'],
  ])('reports the response %j as %s', async (response, status) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await nativePhotoPicker.pickFromLibrary(1)).toEqual({ status });
  });
});

describe('the camera', () => {
  beforeEach(() => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCamera.mockResolvedValue({ assets: [{ uri: 'shot' }] });
  });

  test('saves the shot to the library', async () => {
    await nativePhotoPicker.takePhoto();

    expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({ saveToPhotos: true }));
  });

  test('reports a phone without a camera as unavailable', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    expect(await nativePhotoPicker.takePhoto()).toEqual({ status: 'unavailable' });
  });

  test('needs the camera permission on iOS only', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    const { status } = await nativePhotoPicker.takePhoto();

    expect(status).toBe(Platform.select({ ios: 'denied', android: 'picked' }));
  });
});

describe('while the library picker is still delivering its photos', () => {
  let finishFirstPick;

  beforeEach(() => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    let resolveResponse;
    launchImageLibrary.mockReturnValue(new Promise((resolve) => (resolveResponse = resolve)));
    const firstPick = nativePhotoPicker.pickFromLibrary(1);
    finishFirstPick = () => {
      resolveResponse({ didCancel: true });
      return firstPick;
    };
  });

  afterEach(() => finishFirstPick());

  test('does not launch the library picker again', () => {
    nativePhotoPicker.pickFromLibrary(1);

    expect(launchImageLibrary).toHaveBeenCalledTimes(1);
  });

  test('reports the camera as unavailable', async () => {
    launchCamera.mockResolvedValue({ assets: [{ uri: 'shot' }] });

    expect(await nativePhotoPicker.takePhoto()).toEqual({ status: 'unavailable' });
  });

  test('launches the camera once the first pick has ended', async () => {
    launchCamera.mockResolvedValue({ assets: [{ uri: 'shot' }] });

    await finishFirstPick();

    expect(await nativePhotoPicker.takePhoto()).toEqual({ status: 'picked', uris: ['shot'] });
  });
});

test('offers the file picker on Android only', () => {
  expect(nativePhotoPicker.pickFromFiles !== undefined).toBe(Platform.OS === 'android');
});

if (Platform.OS === 'android') {
  test('takes the photo without saving it when Android 9 denies the storage permission', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    launchCamera.mockImplementation(async ({ saveToPhotos }) =>
      saveToPhotos ? { errorCode: 'permission' } : { assets: [{ uri: 'shot' }] },
    );

    expect(await nativePhotoPicker.takePhoto()).toEqual({ status: 'picked', uris: ['shot'] });
  });

  describe('the file picker', () => {
    beforeEach(() => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
      jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    });

    test("returns a copy, so that the user's file is never moved", async () => {
      const pickedFile = createCacheFile('picked.jpg');
      jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: [pickedFile] });

      const { uris } = await nativePhotoPicker.pickFromFiles(1);

      expect(uris).not.toContain(pickedFile.uri);
      expect(await new File(uris[0]).text()).toBe('original bytes');
    });

    test('reports a refused media location permission', async () => {
      PermissionsAndroid.request.mockResolvedValue('never_ask_again');

      expect(await nativePhotoPicker.pickFromFiles(1)).toEqual({ status: 'denied' });
    });

    test('reports a cancellation', async () => {
      jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

      expect(await nativePhotoPicker.pickFromFiles(1)).toEqual({ status: 'cancelled' });
    });

    test('reports an unreadable file as unavailable', async () => {
      const missingFile = new File(Paths.cache, 'missing.jpg');
      jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: [missingFile] });

      expect(await nativePhotoPicker.pickFromFiles(1)).toEqual({ status: 'unavailable' });
    });
  });
}
