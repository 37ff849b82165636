import type { FileUploadOptions, FileUploadResponse, PhotoFiles } from '@carspotting/mobile/src/adapters/photoFiles';
import { createStore, del, entries, get, set } from 'idb-keyval';
import { fetchBlob } from './fetchBlob';

/** Fails to load, as the URI of a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

/** Uses `XMLHttpRequest` because `fetch` reports no upload progress. */
function uploadBlob(blob: Blob, { url, headers, signal, onProgress }: FileUploadOptions): Promise<FileUploadResponse> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    new Headers({ ...headers, 'content-type': 'image/jpeg' }).forEach((value, name) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error('The photo upload received no response'));
    request.onabort = () => reject(new Error('The photo upload was aborted'));
    signal?.addEventListener('abort', () => request.abort(), { once: true });
    request.send(blob);
  });
}

/** Keeps the files in IndexedDB. Their object URLs are created in advance because `getFileUri` is synchronous. */
export async function createBrowserPhotoFiles(): Promise<PhotoFiles> {
  const database = createStore('photo-files', 'files');
  const savedFiles = await entries<string, Blob>(database);
  const urisByFileName = new Map(savedFiles.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]));

  async function saveFile(fileName: string, blob: Blob): Promise<void> {
    await set(fileName, blob, database);
    urisByFileName.set(fileName, URL.createObjectURL(blob));
  }

  return {
    importFile: async (sourceUri, fileName) => saveFile(fileName, await fetchBlob(sourceUri)),
    downloadFile: async (url, headers, fileName) => saveFile(fileName, await fetchBlob(url, headers)),
    getFileUri: (fileName) => urisByFileName.get(fileName) ?? MISSING_FILE_URI,
    hasFile: async (fileName) => urisByFileName.has(fileName),
    listFileNames: async () => [...urisByFileName.keys()],

    async deleteFile(fileName) {
      await del(fileName, database);
      urisByFileName.delete(fileName);
    },

    async uploadFile(fileName, options) {
      const blob = await get<Blob>(fileName, database);
      if (!blob) throw new Error(`No photo file with fileName=${fileName}`);
      return uploadBlob(blob, options);
    },
  };
}
