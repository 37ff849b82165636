import {
  calculateCardPhotoBoxes,
  CARD_COLOUR_LOGO_BOX,
  CARD_LOGO_BOX,
  CARD_PHOTO_BOX,
  CARD_RADIUS,
  CARD_SIZE,
} from '@carspotting/domain/cards/cardGeometry';
import { buildCardLayout } from '@carspotting/domain/cards/cardLayout';
import { CARD_COLORS, CARD_MATERIALS } from '@carspotting/domain/cards/cardMaterials';
import { BlendMode, ClipOp, Skia, TileMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { Card } from '../../../services/cards/cardQueries';
import { darkTheme, fixedColors } from '../../../ui/theme';
import { getFoilEffect } from '../foil/foilShader';
import type { CardResources } from './cardResources';
import { createPaint, createRect, drawImage, drawShape, drawText } from './skiaDrawing';

/** 4:5, which social networks show uncropped. */
const IMAGE_SIZE = { width: 1200, height: 1500 };
const PIXELS_PER_CARD_UNIT = 1.82;
const GLOW_RADIUS = 1000;
const RESTING_TILT = [0, 0];
/** In card units. */
const FOOTER_HEIGHT = 28;

function drawBackdrop(canvas: SkCanvas, { rarity }: Card): void {
  const { accentColor } = CARD_MATERIALS[rarity];
  const center = Skia.Point(IMAGE_SIZE.width / 2, IMAGE_SIZE.height / 2);
  const colors = ['A0', '30', '00'].map((alpha) => Skia.Color(`${accentColor}${alpha}`));
  canvas.drawColor(Skia.Color(darkTheme.colors.background));
  canvas.drawPaint(createPaint(Skia.Shader.MakeRadialGradient(center, GLOW_RADIUS, colors, null, TileMode.Clamp)));
}

function drawPhoto(canvas: SkCanvas, card: Card, { thumbnail, photo }: CardResources): void {
  const { clipBox, imageBox } = calculateCardPhotoBoxes(card.photoFrame);
  drawImage(canvas, thumbnail, CARD_PHOTO_BOX);
  canvas.save();
  canvas.clipRect(createRect(clipBox), ClipOp.Intersect, true);
  drawImage(canvas, photo, imageBox);
  canvas.restore();
}

function drawLogo(canvas: SkCanvas, { brandLogo }: Card, logo: SkImage): void {
  if (brandLogo?.style === 'colour') {
    canvas.drawOval(createRect(CARD_LOGO_BOX), createPaint(fixedColors.onPhoto));
    return drawImage(canvas, logo, CARD_COLOUR_LOGO_BOX);
  }
  const tintPaint = Skia.Paint();
  tintPaint.setColorFilter(Skia.ColorFilter.MakeBlend(Skia.Color(CARD_COLORS.text), BlendMode.SrcIn));
  drawImage(canvas, logo, CARD_LOGO_BOX, tintPaint);
}

/** Draws the layers of Card View in the same order, in card units. */
function drawCard(canvas: SkCanvas, card: Card, resources: CardResources): void {
  const { texts, shapes } = buildCardLayout(card);
  const outline = Skia.RRectXY(Skia.XYWHRect(0, 0, CARD_SIZE.width, CARD_SIZE.height), CARD_RADIUS, CARD_RADIUS);
  drawPhoto(canvas, card, resources);
  canvas.drawRRect(outline, createPaint(getFoilEffect(card.rarity).makeShader(RESTING_TILT)));
  if (resources.logo) drawLogo(canvas, card, resources.logo);
  for (const line of texts) drawText(canvas, line, resources.fonts);
  for (const shape of shapes) drawShape(canvas, shape);
}

function drawFooter(canvas: SkCanvas, { fonts }: CardResources): void {
  const box = { x: CARD_RADIUS, width: CARD_SIZE.width - 2 * CARD_RADIUS, color: CARD_COLORS.text };
  const y = CARD_SIZE.height + 18;
  drawText(canvas, { ...box, y, text: 'Car Spotting', font: 'condensed', size: 24 }, fonts);
  drawText(
    canvas,
    { ...box, y: y + 9, text: 'Scan to see the spot', font: 'regular', size: 15, align: 'right' },
    fonts,
  );
}

/** Returns a PNG of `card` on a glow in its tier's colour. */
export function renderCardImage(card: Card, resources: CardResources): Uint8Array {
  const { width, height } = IMAGE_SIZE;
  const surface = Skia.Surface.MakeOffscreen(width, height);
  if (!surface) throw new Error(`Skia created no surface with width=${width}, height=${height}`);
  try {
    const canvas = surface.getCanvas();
    drawBackdrop(canvas, card);
    canvas.translate(width / 2, height / 2);
    canvas.scale(PIXELS_PER_CARD_UNIT, PIXELS_PER_CARD_UNIT);
    canvas.translate(-CARD_SIZE.width / 2, -(CARD_SIZE.height + FOOTER_HEIGHT) / 2);
    drawCard(canvas, card, resources);
    drawFooter(canvas, resources);
    surface.flush();
    return surface.makeImageSnapshot().encodeToBytes();
  } finally {
    surface.dispose();
  }
}
