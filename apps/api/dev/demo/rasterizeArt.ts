// Rewrites art/rasters from the SVG files, whose blur filters are too slow for the seed.
// Run it after changing one: npx tsx apps/api/dev/demo/rasterizeArt.ts
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ART_DIRECTORY, buildRasterPath, RASTER_SIZE, type RasterPaint } from './artRendering';

const PAINTS_BY_CATEGORY: Record<string, RasterPaint[]> = {
  backdrops: ['black'],
  cars: ['black', 'white'],
  details: ['black', 'white'],
};

async function writeRaster(artName: string, paint: RasterPaint): Promise<void> {
  const svg = await readFile(path.join(ART_DIRECTORY, `${artName}.svg`), 'utf8');
  const attributes = `width="${RASTER_SIZE.width}" height="${RASTER_SIZE.height}" color="${paint}"`;
  const rasterPath = buildRasterPath(artName, paint);
  await mkdir(path.dirname(rasterPath), { recursive: true });
  await sharp(Buffer.from(svg.replace('<svg ', `<svg ${attributes} `)))
    .webp({ quality: 92, smartSubsample: true })
    .toFile(rasterPath);
}

for (const [category, paints] of Object.entries(PAINTS_BY_CATEGORY)) {
  for (const fileName of await readdir(path.join(ART_DIRECTORY, category))) {
    await Promise.all(paints.map((paint) => writeRaster(`${category}/${path.parse(fileName).name}`, paint)));
  }
}
