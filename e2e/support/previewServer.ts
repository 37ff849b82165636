import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';
import { PREVIEW_DIRECTORY, runExpoCli } from '../../dev/expoCli';
import { writePreviewVendorFiles } from '../../dev/previewVendorFiles';

/** Exports the preview and serves it on a free loopback port. */
export async function startPreviewServer() {
  console.log('Exporting the preview…');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'carspotting-preview-'));
  await writePreviewVendorFiles();
  await runExpoCli(['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
    cwd: PREVIEW_DIRECTORY,
    env: { EXPO_PUBLIC_PREVIEW_MAP_STYLE_URL: '', EXPO_NO_BUNDLE_SPLITTING: '1' },
  });

  const server = createServer(sirv(outputDirectory, { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
