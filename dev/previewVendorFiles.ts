import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { buildCountryOutlines } from './countryOutlines';

const VENDOR_DIRECTORY = path.join(import.meta.dirname, 'preview/public/vendor');
const PACKAGE_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'maplibre-gl/dist/maplibre-gl.css',
];

/** Writes the files that the preview loads by URL into its ignored `public/vendor` directory. */
export async function writePreviewVendorFiles(): Promise<void> {
  const require = createRequire(import.meta.url);
  await mkdir(VENDOR_DIRECTORY, { recursive: true });
  for (const packageFile of PACKAGE_FILES) {
    await copyFile(require.resolve(packageFile), path.join(VENDOR_DIRECTORY, path.basename(packageFile)));
  }
  await writeFile(path.join(VENDOR_DIRECTORY, 'countries.json'), JSON.stringify(await buildCountryOutlines()));
}
