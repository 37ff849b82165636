import { LIMITS } from '@carspotting/domain/limits';
import { errorCodes, type FastifyReply } from 'fastify';
import type { ApiServer } from '../../http/apiServer';
import { handleError } from '../../http/errorHandler';
import { ApiError, NotFoundError } from '../../http/errors';

/** `private` keeps proxies from storing a photo. The content of a URL never changes. */
const IMAGE_CACHE_CONTROL = 'private, max-age=31536000, immutable';

/** Gives the routes of `scope` their body as a Buffer, whatever its content type, up to the upload limit. */
export function acceptImageBodies(scope: ApiServer): void {
  // Fastify refuses an empty or malformed content type before any parser runs.
  scope.addHook('onRequest', async (request) => {
    request.raw.headers['content-type'] = 'application/octet-stream';
  });
  scope.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer', bodyLimit: LIMITS.uploadBytes },
    (_request, body, done) => done(null, body),
  );
  scope.setErrorHandler<Parameters<typeof handleError>[0]>((error, request, reply) => {
    if (error.code !== errorCodes.FST_ERR_CTP_BODY_TOO_LARGE().code) return handleError(error, request, reply);
    const message = `A photo can be at most ${LIMITS.uploadBytes / 1024 / 1024} MB.`;
    return handleError(new ApiError(413, 'image_too_large', message), request, reply);
  });
}

/** Sends a JPEG, or for null the one 404 of missing and invisible images. */
export function sendImage(reply: FastifyReply, content: Buffer | null): FastifyReply {
  if (!content) throw new NotFoundError('No image at this URL');
  return reply
    .type('image/jpeg')
    .header('cache-control', IMAGE_CACHE_CONTROL)
    .header('x-content-type-options', 'nosniff')
    .send(content);
}
