import { ImageManipulator } from 'expo-image-manipulator';
import { createCacheFile } from '../../../test/nativeFiles';
import { nativePhotoConverter } from './nativePhotoConverter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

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
  const file = createCacheFile('bytes.jpg', new Uint8Array([255, 216, 0]));

  expect([...new Uint8Array(await nativePhotoConverter.readBytes(file.uri))]).toEqual([255, 216, 0]);
});
