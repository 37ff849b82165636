import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { PhotoFiles } from '../photoFiles';
import { createTemporaryPath } from './temporaryFile';

export function createNativePhotoFiles(): PhotoFiles {
  const photoDirectory = new Directory(Paths.document, 'photos');
  photoDirectory.create({ idempotent: true });
  const getFile = (fileName: string) => new File(photoDirectory, fileName);

  return {
    importFile: async (sourceUri, fileName) => new File(sourceUri).move(getFile(fileName), { overwrite: true }),

    async downloadFile(url, headers, fileName) {
      // Android streams into the destination, so an interrupted download would leave a truncated photo there.
      const downloadedFile = await File.downloadFileAsync(url, createTemporaryPath(), { headers });
      await downloadedFile.move(getFile(fileName), { overwrite: true });
    },

    getFileUri: (fileName) => getFile(fileName).uri,
    hasFile: async (fileName) => getFile(fileName).exists,
    listFileNames: async () => photoDirectory.list().map((entry) => entry.name),

    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },

    async uploadFile(fileName, { url, headers, signal, onProgress }) {
      const file = getFile(fileName);
      // iOS does not check that the file exists before it starts the request.
      if (!file.exists) throw new Error(`No photo file with fileName=${fileName}`);

      const { status, body } = await file.upload(url, {
        httpMethod: 'PUT',
        uploadType: UploadType.BINARY_CONTENT,
        headers: { ...headers, 'Content-Type': 'image/jpeg' },
        // An iOS background session waits up to seven days for an unreachable server, which would block the queue.
        // A foreground session, like Android's client, fails after 60 seconds without any transfer.
        sessionType: 'foreground',
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
      });
      return { status, body };
    },
  };
}
