import { boxSchema, type Box } from '@carspotting/domain/photoEdits';
import { z } from 'zod';
import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { InvalidInputError } from '../../http/errors';
import { noContentSchema, userParamsSchema } from '../../http/schemas';
import { acceptImageBodies, receiveImageBody } from '../../services/photos/imageBody';
import { sendImage } from '../../services/photos/imageTransfer';
import { versionKeySchema } from '../../services/photos/mediaDeletion';
import { buildAvatarUrl } from '../../services/photos/photoUrls';
import { deleteAvatar, readAvatar, saveAvatar } from './avatarStorage';

const fractionSchema = z.coerce.number().optional();
const cropQuerySchema = z.object({ x: fractionSchema, y: fractionSchema, w: fractionSchema, h: fractionSchema });

const saveRouteSchema = {
  description:
    'The body is the bytes of a JPEG, PNG or WebP file. The query is a crop in fractions of the upright photo.',
  querystring: cropQuerySchema,
  response: { 200: z.object({ avatarUrl: z.string().nullable() }) },
};

function parseCropQuery(query: z.infer<typeof cropQuerySchema>): Box | null {
  if (Object.keys(query).length === 0) return null;
  const { data: crop } = boxSchema.safeParse(query);
  if (!crop) throw new InvalidInputError('x, y, w, h: expected all four, as fractions of a box inside the photo');
  return crop;
}

function registerAvatarRoutes(server: ApiServer, dependencies: ApiDependencies): void {
  server.register(async (imageScope: ApiServer) => {
    acceptImageBodies(imageScope);
    imageScope.put(
      '/v1/me/avatar',
      { config: { access: 'session' }, schema: saveRouteSchema },
      async (request, reply) => {
        const { viewerId, publicUrl, query } = request;
        const avatarKey = await receiveImageBody(reply, (readContent) =>
          saveAvatar(dependencies, viewerId, readContent, parseCropQuery(query)),
        );
        return { avatarUrl: buildAvatarUrl(publicUrl, viewerId, avatarKey) };
      },
    );
  });

  server.delete(
    '/v1/me/avatar',
    { config: { access: 'session' }, schema: { response: { 204: noContentSchema } } },
    async ({ viewerId }, reply) => {
      await deleteAvatar(dependencies, viewerId);
      return reply.code(204).send();
    },
  );

  server.get(
    '/v1/avatars/:userId/:avatarKey.jpg',
    { config: { access: 'optional' }, schema: { params: userParamsSchema.extend({ avatarKey: versionKeySchema }) } },
    async ({ viewerId, params }, reply) => sendImage(reply, await readAvatar(dependencies, viewerId, params)),
  );
}

export const avatarsFeature: ApiFeature = { registerRoutes: registerAvatarRoutes };
