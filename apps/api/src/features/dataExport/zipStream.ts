import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { ExportFile } from './exportFiles';

const CHUNK_BYTE_COUNT = 64 * 1024;

/** Yields copies, so that a chunk in a stream's buffer does not keep all of `content` in memory. */
function* splitIntoChunks(content: Buffer): Generator<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTE_COUNT) {
    yield Buffer.from(content.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
}

/** Holds one file in memory at a time, however slow the consumer is. A failed read destroys the stream. */
export function createZipStream(files: ExportFile[]): Readable {
  const zipFile = new ZipFile();
  const outputStream = zipFile.outputStream as Readable;
  for (const { path, isCompressible, readContent } of files) {
    zipFile.addReadStreamLazy(path, { compress: isCompressible }, (callback) => {
      readContent().then(
        (content) => callback(null, Readable.from(splitIntoChunks(content), { objectMode: false })),
        (error: Error) => outputStream.destroy(error),
      );
    });
  }
  zipFile.end();
  return outputStream;
}
