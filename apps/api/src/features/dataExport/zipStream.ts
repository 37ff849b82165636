import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { ExportFile } from './exportFiles';

/** Reads each file only when the consumer has taken the previous one. A failed read destroys the stream. */
export function createZipStream(files: ExportFile[]): Readable {
  const zipFile = new ZipFile();
  const outputStream = zipFile.outputStream as Readable;
  for (const { path, isCompressible, readContent } of files) {
    zipFile.addReadStreamLazy(path, { compress: isCompressible }, (callback) => {
      readContent().then(
        (content) => callback(null, Readable.from(content, { objectMode: false })),
        (error: Error) => outputStream.destroy(error),
      );
    });
  }
  zipFile.end();
  return outputStream;
}
