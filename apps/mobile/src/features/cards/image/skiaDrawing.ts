import type { CardShape } from '@carspotting/domain/cards/cardShapes';
import type { CardText } from '@carspotting/domain/cards/cardText';
import type { Box } from '@carspotting/domain/photoEdits';
import {
  FilterMode,
  MipmapMode,
  Skia,
  TextAlign,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkRect,
  type SkShader,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { fontFamilies } from '../../../ui/typography';

export function createRect({ x, y, w, h }: Box): SkRect {
  return Skia.XYWHRect(x, y, w, h);
}

/** `fill` is a CSS colour or a shader. */
export function createPaint(fill: string | SkShader): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  if (typeof fill === 'string') paint.setColor(Skia.Color(fill));
  else paint.setShader(fill);
  return paint;
}

export function drawImage(canvas: SkCanvas, image: SkImage, box: Box, paint = Skia.Paint()): void {
  const source = Skia.XYWHRect(0, 0, image.width(), image.height());
  canvas.drawImageRectOptions(image, source, createRect(box), FilterMode.Linear, MipmapMode.Linear, paint);
}

export function drawShape(canvas: SkCanvas, shape: CardShape): void {
  const path = Skia.Path.MakeFromSVGString(shape.path);
  if (!path) throw new Error(`Invalid SVG path=${shape.path}`);
  canvas.save();
  canvas.translate(shape.x, shape.y);
  canvas.scale(shape.scale, shape.scale);
  canvas.drawPath(path, createPaint(shape.color));
  canvas.restore();
}

/** Draws a paragraph, which takes the characters that the card's fonts lack from the system's. */
export function drawText(canvas: SkCanvas, line: CardText, fonts: SkTypefaceFontProvider): void {
  const textAlign = line.align === 'right' ? TextAlign.Right : TextAlign.Left;
  const builder = Skia.ParagraphBuilder.Make({ maxLines: 1, ellipsis: '…', textAlign }, fonts);
  for (const span of line.suffix ? [line, line.suffix] : [line]) {
    builder.pushStyle({
      fontFamilies: [fontFamilies[line.font]],
      fontSize: span.size,
      letterSpacing: line.letterSpacing ?? 0,
      color: Skia.Color(span.color),
    });
    builder.addText(span.text).pop();
  }
  const paragraph = builder.build();
  paragraph.layout(line.width);
  paragraph.paint(canvas, line.x, line.y);
}
