import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoConverter } from './nativePhotoConverter';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeTextRecognizer } from './nativeTextRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  __esModule: true,
  default: { recognize: jest.fn() },
  TextRecognitionScript: { LATIN: 'Latin' },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

function createFile(fileName, content = 'original bytes') {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

afterEach(() => {
  jest.useRealTimers();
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
      const pickedFile = createFile('picked.jpg');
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

describe('the converter', () => {
  /** Returns the native objects that have not been released. */
  function mockManipulator(sourceSize, saveAsync = async (size) => ({ uri: 'converted.jpg', ...size })) {
    const liveObjects = new Set();
    function trackObject(properties) {
      const nativeObject = { ...properties, release: () => liveObjects.delete(nativeObject) };
      liveObjects.add(nativeObject);
      return nativeObject;
    }
    let size = sourceSize;
    const context = trackObject({
      resize(targetSize) {
        size = targetSize;
        return context;
      },
      renderAsync: async () => trackObject({ ...size, saveAsync: () => saveAsync(size) }),
    });
    ImageManipulator.manipulate.mockReturnValue(context);
    return liveObjects;
  }

  test.each([
    [4032, 3024, 3072, 2304],
    [3024, 4032, 2304, 3072],
    [800, 600, 800, 600],
    [20000, 2, 3072, 1],
  ])('converts %d × %d to %d × %d', async (sourceWidth, sourceHeight, width, height) => {
    mockManipulator({ width: sourceWidth, height: sourceHeight });

    expect(await nativePhotoConverter.convertToJpeg('a.heic', 3072)).toEqual({ uri: 'converted.jpg', width, height });
  });

  test('releases every bitmap when saving fails', async () => {
    const liveObjects = mockManipulator({ width: 4032, height: 3024 }, () => Promise.reject(new Error('Disk full')));

    await expect(nativePhotoConverter.convertToJpeg('a.heic', 3072)).rejects.toThrow('Disk full');

    expect(liveObjects.size).toBe(0);
  });

  test('reads the bytes of a file unchanged', async () => {
    const file = createFile('bytes.jpg', new Uint8Array([255, 216, 0]));

    expect([...new Uint8Array(await nativePhotoConverter.readBytes(file.uri))]).toEqual([255, 216, 0]);
  });
});

describe('the text recognizer', () => {
  test('returns the lines of all blocks that have a frame', async () => {
    const frame = { left: 1, top: 2, width: 30, height: 8 };
    TextRecognition.recognize.mockResolvedValue({
      blocks: [{ lines: [{ text: 'NL' }] }, { lines: [{ text: '12-ABC-3', frame, elements: [] }] }],
    });

    expect(await nativeTextRecognizer.recognizeLines(createFile('plate.jpg').uri)).toEqual([
      { text: '12-ABC-3', frame },
    ]);
  });

  test('rejects a missing file before it reaches ML Kit', async () => {
    await expect(nativeTextRecognizer.recognizeLines(new File(Paths.cache, 'missing.jpg').uri)).rejects.toThrow(
      'No image file',
    );
  });
});
