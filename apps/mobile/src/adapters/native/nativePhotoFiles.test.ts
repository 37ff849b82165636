import { File, Paths } from 'expo-file-system';
import { createCacheFile, deleteAppFiles, mockDownload, writeFile } from '../../../test/nativeFiles';
import { createNativePhotoFiles } from './nativePhotoFiles';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

const AUTH_HEADERS = { Authorization: 'Bearer token' };

afterEach(() => {
  deleteAppFiles();
  jest.restoreAllMocks();
});

async function createPhotoFilesWithPhoto() {
  const photoFiles = createNativePhotoFiles();
  await photoFiles.importFile(createCacheFile('converted.jpg', 'photo').uri, 'a.jpg');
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

test('deletes a file, and ignores a second deletion', async () => {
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
