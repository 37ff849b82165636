import sharp from 'sharp';

const PHOTO_SIZE = { width: 1200, height: 800 };
const PLATE_FRAME = { left: 175, top: 505, width: 230, height: 80 };

const PLATE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="${PLATE_FRAME.width}" height="${PLATE_FRAME.height}">
  <rect width="100%" height="100%" rx="6" fill="#ffc61a"/>
  <rect width="22" height="100%" fill="#17409e"/>
  <text x="126" y="53" text-anchor="middle" font-family="sans-serif" font-weight="bold" font-size="36">12-ABC-3</text>
</svg>`;

/** What text recognition reports for `addPlate`'s photo, with the 1 misread as an I. */
export const PLATE_LINES = [{ text: 'I2-ABC-3', frame: { left: 205, top: 520, width: 192, height: 50 } }];

/** Scales `photo` to a fixed size and draws the plate 12-ABC-3 on it. */
export function addPlate(photo: Buffer): Promise<Buffer> {
  return sharp(photo)
    .resize(PHOTO_SIZE)
    .composite([{ input: Buffer.from(PLATE_SVG), left: PLATE_FRAME.left, top: PLATE_FRAME.top }])
    .jpeg()
    .toBuffer();
}
