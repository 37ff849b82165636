import type { ApiDependencies } from '../../dependencies';
import type { ApiFeature, ApiServer } from '../../http/apiServer';
import { idSchema } from '../../http/schemas';
import { findCard } from '../../services/cards/cardDetails';
import { buildSpot, selectSpots } from '../../services/spots/spotDetails';
import { buildListedUser, selectListedUsers } from '../../services/users/listedUsers';
import { sendNotAvailablePage } from '../../services/webPages/notAvailablePage';
import { sendWebPage } from '../../services/webPages/webPage';
import { registerAppLinkRoutes } from './appLinks';
import { registerAssetRoutes } from './pageAssets';
import { buildProfilePage } from './profilePage';
import { buildSpotPage } from './spotPage';

/** A wildcard, so that a link with a trailing slash or a damaged id also gets a page. */
interface LinkRoute {
  Params: { '*': string };
}

function parseLinkId(params: LinkRoute['Params']): string | undefined {
  return idSchema.safeParse(params['*'].split('/')[0]).data;
}

function registerWebPageRoutes(server: ApiServer, { db, clock, settings }: ApiDependencies): void {
  const routeOptions = { config: { access: 'public' }, schema: { hide: true } } as const;

  server.get<LinkRoute>('/spots/*', routeOptions, async (request, reply) => {
    const spotId = parseLinkId(request.params);
    if (!spotId) return sendNotAvailablePage(reply, 'spot', '');

    const row = await selectSpots(db, request.viewerId, 'featured').where('spot.id', '=', spotId).executeTakeFirst();
    if (!row) return sendNotAvailablePage(reply, 'spot', `spots/${spotId}`);

    const card = await findCard(db, request, { spotId, scope: 'featured', now: clock.getCurrentTime() });
    return sendWebPage(reply, buildSpotPage(request.publicUrl, buildSpot(request, row), card));
  });

  server.get<LinkRoute>('/users/*', routeOptions, async ({ params, viewerId, publicUrl }, reply) => {
    const userId = parseLinkId(params);
    if (!userId) return sendNotAvailablePage(reply, 'profile', '');

    const row = await selectListedUsers(db, viewerId).where('user.id', '=', userId).executeTakeFirst();
    if (!row) return sendNotAvailablePage(reply, 'profile', `users/${userId}`);
    return sendWebPage(reply, buildProfilePage(publicUrl, buildListedUser(publicUrl, row)));
  });

  registerAssetRoutes(server);
  registerAppLinkRoutes(server, settings.appLinks);
}

export const webPagesFeature: ApiFeature = { registerRoutes: registerWebPageRoutes };
