import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createZipStream } from './zipStream';

test('reads a file only when the consumer has reached the end of the previous one', async () => {
  const fileSize = 4_000_000;
  let consumedByteCount = 0;
  const consumedFileCountsAtRead = [];
  const readContent = async () => {
    // Rounded, because the last chunks of a file are still in the stream's buffer.
    consumedFileCountsAtRead.push(Math.round(consumedByteCount / fileSize));
    return Buffer.alloc(fileSize);
  };
  const files = ['a', 'b', 'c', 'd'].map((path) => ({ path, isCompressible: false, readContent }));

  for await (const chunk of createZipStream(files)) {
    await new Promise(setImmediate);
    consumedByteCount += chunk.length;
  }

  expect(consumedFileCountsAtRead).toEqual([0, 1, 2, 3]);
});

test('fails the stream when a file cannot be read', async () => {
  const readContent = () => Promise.reject(new Error('Read failed'));

  await expect(buffer(createZipStream([{ path: 'a', isCompressible: false, readContent }]))).rejects.toThrow(
    'Read failed',
  );
});
