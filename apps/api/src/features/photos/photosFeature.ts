import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { sendImage } from '../../services/photos/imageTransfer';
import { createMediaDeletionTasks } from '../../services/photos/mediaDeletion';
import {
  photoParamsSchema,
  readOwnOriginal,
  readVisibleRendition,
  renditionParamsSchema,
} from '../../services/photos/photoFiles';

function registerPhotoRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  server.get(
    '/v1/photos/:spotId/:photoId/:renditionKey/:renditionName.jpg',
    { config: { access: 'optional' }, schema: { params: renditionParamsSchema } },
    async ({ params, viewerId }, reply) => sendImage(reply, await readVisibleRendition(dependencies, params, viewerId)),
  );

  server.get(
    '/v1/photos/:spotId/:photoId/original.jpg',
    { config: { access: 'optional' }, schema: { params: photoParamsSchema } },
    async ({ params, viewerId }, reply) => sendImage(reply, await readOwnOriginal(dependencies, params, viewerId)),
  );
}

export const photosFeature: ApiFeature = { registerRoutes: registerPhotoRoutes, createTasks: createMediaDeletionTasks };
