import type { ApiSettings } from '../../dependencies';
import type { ApiServer } from '../../http/apiServer';
import { NotFoundError } from '../../http/errors';

const APP_LINK_PATHS = ['/spots/*', '/users/*'];

/** Serves the files with which iOS and Android verify that the app may open this host's links. */
export function registerAppLinkRoutes(server: ApiServer, { ios, android }: ApiSettings['appLinks']): void {
  const routeOptions = { config: { access: 'public' }, schema: { hide: true } } as const;

  server.get('/.well-known/apple-app-site-association', routeOptions, async () => {
    if (!ios) throw new NotFoundError('No iOS app is configured');
    const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
    return { applinks: { details: [{ appIDs: [ios.appId], components }] } };
  });

  // On Android the app's intent filters name the paths.
  server.get('/.well-known/assetlinks.json', routeOptions, async () => {
    if (!android) throw new NotFoundError('No Android app is configured');
    const target = {
      namespace: 'android_app',
      package_name: android.packageName,
      sha256_cert_fingerprints: android.certificateFingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
