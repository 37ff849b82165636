import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { ApiServer } from '../../http/apiServer';
import { NotFoundError } from '../../http/errors';

const ASSET_MAX_AGE_SECONDS = 60 * 60;
const require = createRequire(import.meta.url);

/** The module specifier and the content type of each file name. */
const ASSETS = new Map<string, [string, string]>([
  ['page.css', ['./assets/page.css', 'text/css; charset=utf-8']],
  ['icon.svg', ['./assets/icon.svg', 'image/svg+xml']],
  ['blank-card.svg', ['./assets/blank-card.svg', 'image/svg+xml']],
  ['condensed.ttf', ['@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf', 'font/ttf']],
  ['regular.ttf', ['@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf', 'font/ttf']],
  ['semi-bold.ttf', ['@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf', 'font/ttf']],
]);

export function registerAssetRoutes(server: ApiServer): void {
  server.get<{ Params: { fileName: string } }>(
    '/assets/:fileName',
    { config: { access: 'public' }, schema: { hide: true } },
    async ({ params }, reply) => {
      const asset = ASSETS.get(params.fileName);
      if (!asset) throw new NotFoundError(`No asset with fileName=${params.fileName}`);
      const [specifier, contentType] = asset;
      const content = await readFile(require.resolve(specifier));
      return reply.type(contentType).header('cache-control', `public, max-age=${ASSET_MAX_AGE_SECONDS}`).send(content);
    },
  );
}
