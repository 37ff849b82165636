// Helpers for the in-memory file system with which jest-expo replaces expo-file-system's native module.
import { File, Paths } from 'expo-file-system';

export function writeFile(file: File, content: string | Uint8Array): File {
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

export function createCacheFile(fileName: string, content: string | Uint8Array = 'original bytes'): File {
  return writeFile(new File(Paths.cache, fileName), content);
}

export function deleteAppFiles(): void {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}

/** Makes each download write the text `downloaded` to its destination. */
export function mockDownload() {
  return jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, destination) => writeFile(destination as File, 'downloaded'));
}
