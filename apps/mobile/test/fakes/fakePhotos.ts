import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Network } from '../../src/adapters/network';
import type { PhotoConverter } from '../../src/adapters/photoConverter';
import type { PhotoFiles } from '../../src/adapters/photoFiles';
import type { PhotoPickResult } from '../../src/adapters/photoPicker';

const TEST_JPEG = new Uint8Array(readFileSync(path.join(__dirname, 'photo.jpg')));
export const TEST_PHOTO_SIZE = { width: 96, height: 64 };

/** Files by URI: the temporary ones and the durable directory. */
function createFakeFileSystem() {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    readFile(uri: string) {
      if (!files.has(uri)) throw new Error(`No file at uri=${uri}`);
      return files.get(uri);
    },
    createTemporaryFile(bytes: Uint8Array = TEST_JPEG) {
      const uri = `file:///tmp/${randomUUID()}.jpg`;
      files.set(uri, bytes);
      return uri;
    },
  };
}

type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;

function createFakePhotoFiles({ files, readFile, createTemporaryFile }: FakeFileSystem, network: Network) {
  let directoryUri = 'file:///documents/';
  const getFileUri = (fileName: string) => `${directoryUri}${fileName}`;
  const listUris = (prefix: string) => [...files.keys()].filter((uri) => uri.startsWith(prefix));

  function moveFile(sourceUri: string, targetUri: string) {
    files.set(targetUri, readFile(sourceUri));
    files.delete(sourceUri);
  }

  const photoFiles: PhotoFiles = {
    getFileUri,
    importFile: async (sourceUri, fileName) => moveFile(sourceUri, getFileUri(fileName)),
    hasFile: async (fileName) => files.has(getFileUri(fileName)),
    listFileNames: async () => listUris(directoryUri).map((uri) => uri.slice(directoryUri.length)),
    deleteFile: async (fileName) => void files.delete(getFileUri(fileName)),
    async downloadFile(url, headers, fileName) {
      const response = await network.sendRequest(new Request(url, { headers }));
      if (!response.ok) throw new Error(`The download answered status=${response.status}`);
      files.set(getFileUri(fileName), new Uint8Array(await response.arrayBuffer()));
    },
    async uploadFile(fileName, { url, headers, signal, onProgress }) {
      const body = readFile(getFileUri(fileName));
      const init = { method: 'PUT', headers: { ...headers, 'Content-Type': 'image/jpeg' }, body, signal };
      onProgress?.(0.5);
      const response = await network.sendRequest(new Request(url, init));
      return { status: response.status, body: await response.text() };
    },
  };

  return {
    ...photoFiles,
    createTemporaryFile,
    deleteTemporaryFiles: () => listUris('file:///tmp/').forEach((uri) => files.delete(uri)),
    /** As an iOS update does. */
    moveDirectory(newDirectoryUri: string) {
      for (const uri of listUris(directoryUri)) moveFile(uri, uri.replace(directoryUri, newDirectoryUri));
      directoryUri = newDirectoryUri;
    },
  };
}

/** Picks one JPEG without metadata, unless the test has set the next result. */
function createFakePhotoPicker({ createTemporaryFile }: FakeFileSystem) {
  const nextResults: PhotoPickResult[] = [];
  const pickPhotos = async (): Promise<PhotoPickResult> =>
    nextResults.shift() ?? { status: 'picked', uris: [createTemporaryFile()] };
  return {
    pickFromLibrary: jest.fn(pickPhotos),
    takePhoto: jest.fn(pickPhotos),
    setNextResult: (result: PhotoPickResult) => void nextResults.push(result),
  };
}

export function createFakePhotoAdapters(network: Network) {
  const fileSystem = createFakeFileSystem();
  const photoConverter: PhotoConverter = {
    readBytes: async (uri) => new Uint8Array(fileSystem.readFile(uri)).buffer,
    convertToJpeg: async (uri) => ({
      uri: fileSystem.createTemporaryFile(fileSystem.readFile(uri)),
      ...TEST_PHOTO_SIZE,
    }),
  };
  return {
    photoConverter,
    photoFiles: createFakePhotoFiles(fileSystem, network),
    photoPicker: createFakePhotoPicker(fileSystem),
  };
}
