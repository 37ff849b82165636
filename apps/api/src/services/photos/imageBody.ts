import { randomUUID } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LIMITS } from '@carspotting/domain/limits';
import type { FastifyReply } from 'fastify';
import type { ApiServer } from '../../http/apiServer';
import { ApiError, InvalidInputError } from '../../http/errors';

/** Loads an uploaded file into memory. */
export type ContentReader = () => Promise<Buffer>;

/** Leaves the request bodies of the routes of `scope` unread, whatever their content type, for `receiveImageBody`. */
export function acceptImageBodies(scope: ApiServer): void {
  // Fastify refuses an empty or malformed content type before any parser runs.
  scope.addHook('onRequest', async (request) => {
    request.raw.headers['content-type'] = 'application/octet-stream';
  });
  scope.addContentTypeParser('application/octet-stream', (_request, _payload, done) => done(null));
}

function assertWithinUploadLimit(reply: FastifyReply, byteCount: number): void {
  if (byteCount <= LIMITS.uploadBytes) return;
  // The rest of the body stays unread.
  reply.header('connection', 'close');
  throw new ApiError(413, 'image_too_large', `A photo can be at most ${LIMITS.uploadBytes / 1024 / 1024} MB.`);
}

/** Resolves to the number of bytes written. */
async function writeRequestBody(reply: FastifyReply, file: FileHandle): Promise<number> {
  const body = reply.request.raw;
  let byteCount = 0;
  try {
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      byteCount += chunk.length;
      assertWithinUploadLimit(reply, byteCount);
      await file.appendFile(chunk);
    }
  } catch (error) {
    throw body.readableAborted ? new InvalidInputError('The connection closed before the end of the body') : error;
  }
  return byteCount;
}

/**
 * Keeps the request body in a temporary file while `processBody` runs, so that an upload takes no memory while it
 * arrives or waits for a decoder. The file is unlinked at once: it can hold a location, and must not survive a crash.
 */
export async function receiveImageBody<Result>(
  reply: FastifyReply,
  processBody: (readContent: ContentReader) => Promise<Result>,
): Promise<Result> {
  assertWithinUploadLimit(reply, Number(reply.request.headers['content-length'] ?? 0));
  const filePath = path.join(tmpdir(), `carspotting-upload-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  try {
    await rm(filePath);
    const byteCount = await writeRequestBody(reply, file);
    return await processBody(async () => (await file.read(Buffer.alloc(byteCount), 0, byteCount, 0)).buffer);
  } finally {
    await file.close();
  }
}
