import { splitGraphemes } from 'unicode-segmenter/grapheme';

export type CardFont = 'condensed' | 'semiBold' | 'regular';

/** A line is this many times as high as its font size, and its baseline is one font size below its top. */
export const CARD_LINE_HEIGHT = 1.2;

export interface CardTextStyle {
  font: CardFont;
  size: number;
  color: string;
  letterSpacing?: number;
}

/** One line of text in a box whose top left corner is (`x`, `y`). */
export interface CardText extends CardTextStyle {
  text: string;
  x: number;
  y: number;
  width: number;
  align?: 'right';
  /** Follows `text` on its baseline, in the same font. */
  suffix?: { text: string; size: number; color: string };
}

/** Generous estimates of a character's average advance, in font sizes. */
const CHARACTER_WIDTHS: Record<CardFont, number> = { condensed: 0.43, semiBold: 0.7, regular: 0.56 };
const WIDE_CHARACTER_PATTERN = /[^ -\u024f]/;

function estimateWidth(graphemes: string[], { font, size, letterSpacing = 0 }: CardTextStyle): number {
  const widths = graphemes.map((grapheme) => (WIDE_CHARACTER_PATTERN.test(grapheme) ? 1.1 : CHARACTER_WIDTHS[font]));
  return widths.reduce((sum, width) => sum + width * size + letterSpacing, 0);
}

/** Shrinks `line` to its width, down to `minSize`, and then ends it with an ellipsis. The line stays centred. */
export function fitCardText(line: CardText, minSize: number): CardText {
  const graphemes = [...splitGraphemes(line.text)];
  let { size } = line;
  while (size > minSize && estimateWidth(graphemes, { ...line, size }) > line.width) size -= 1;

  let fittingCount = graphemes.length;
  while (estimateWidth(graphemes.slice(0, fittingCount), { ...line, size }) > line.width) fittingCount -= 1;
  const text = fittingCount < graphemes.length ? `${graphemes.slice(0, fittingCount - 1).join('')}…` : line.text;
  return { ...line, text, size, y: line.y + ((line.size - size) * CARD_LINE_HEIGHT) / 2 };
}
