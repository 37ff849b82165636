import type { FastifyReply } from 'fastify';
import { NotFoundError } from '../../http/errors';

/** `private` keeps proxies from storing a photo. The content of a URL never changes. */
const IMAGE_CACHE_CONTROL = 'private, max-age=31536000, immutable';

/** Sends a JPEG, or for null the one 404 of missing and invisible images. */
export function sendImage(reply: FastifyReply, content: Buffer | null): FastifyReply {
  if (!content) throw new NotFoundError('No image at this URL');
  return reply
    .type('image/jpeg')
    .header('cache-control', IMAGE_CACHE_CONTROL)
    .header('x-content-type-options', 'nosniff')
    .send(content);
}
