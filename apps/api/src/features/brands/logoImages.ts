import sharp from 'sharp';
import type { LogoSource } from '../../services/brands/logoSources';

const LOGO_SIZE_PX = 144;
/** Logos are rasterised larger first, so that one with wide margins is still sharp once they are trimmed. */
const RASTER_SIZE_PX = 2 * LOGO_SIZE_PX;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

const logoImagesByFilePath = new Map<string, Promise<Buffer>>();

async function renderLogo({ filePath, style }: LogoSource): Promise<Buffer> {
  const raster = await sharp(filePath).resize(RASTER_SIZE_PX, RASTER_SIZE_PX, { fit: 'inside' }).png().toBuffer();
  const logo = sharp(raster)
    .trim({ background: TRANSPARENT })
    .resize(LOGO_SIZE_PX, LOGO_SIZE_PX, { fit: 'contain', background: TRANSPARENT });
  // Multiplying the colour channels by 0 leaves black with the original alpha channel.
  if (style === 'monochrome') logo.linear(0, 0);
  return logo.png().toBuffer();
}

/** Returns the logo as a square PNG on a transparent background. Each logo is rendered once per process. */
export function getLogoImage(source: LogoSource): Promise<Buffer> {
  const image = logoImagesByFilePath.get(source.filePath) ?? renderLogo(source);
  logoImagesByFilePath.set(source.filePath, image);
  return image;
}
