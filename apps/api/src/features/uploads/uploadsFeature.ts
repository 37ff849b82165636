import { z } from 'zod';
import { runTransaction } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { noContentSchema } from '../../http/schemas';
import { acceptImageBodies, receiveImageBody } from '../../services/photos/imageBody';
import { photoParamsSchema } from '../../services/photos/photoFiles';
import { lockWritableSpot } from '../../services/spots/spotClaims';
import { deleteAbandonedUploads } from './uploadCleanup';
import { storeUpload } from './uploadStorage';
import { createUploadUrl, verifyUploadToken } from './uploadUrls';

const uploadUrlRouteSchema = { body: photoParamsSchema, response: { 200: z.object({ uploadUrl: z.string() }) } };

const uploadRouteSchema = {
  description: 'The body is the bytes of a JPEG, PNG or WebP file.',
  params: photoParamsSchema,
  querystring: z.object({ token: z.string() }),
  response: { 204: noContentSchema },
};

function registerUploadRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  server.post('/v1/uploads', { schema: uploadUrlRouteSchema }, async ({ body, viewerId, publicUrl }) => {
    await runTransaction(dependencies.db, (transaction) => lockWritableSpot(transaction, body.spotId, viewerId));
    return { uploadUrl: createUploadUrl(dependencies, publicUrl, { ...body, ownerId: viewerId }) };
  });

  server.register(async (imageScope: ApiServer) => {
    acceptImageBodies(imageScope);
    imageScope.put(
      '/v1/uploads/photos/:spotId/:photoId.jpg',
      {
        config: { access: 'public' },
        schema: uploadRouteSchema,
        // Runs before the body is read, so that only the holder of an upload URL can make the server store a file.
        async onRequest(request) {
          request.viewerId = verifyUploadToken(dependencies, String(request.query.token), request.params);
        },
      },
      async ({ params, viewerId }, reply) => {
        const target = { ...params, ownerId: viewerId };
        await receiveImageBody(reply, (readContent) => storeUpload(dependencies, target, readContent));
        return reply.code(204).send();
      },
    );
  });
}

export const uploadsFeature: ApiFeature = {
  registerRoutes: registerUploadRoutes,
  createTasks: (dependencies) => ({ deleteAbandonedUploads: () => deleteAbandonedUploads(dependencies) }),
  cronItems: [{ task: 'deleteAbandonedUploads', match: '20 * * * *' }],
};
