import { encode } from 'uqr';
import type { Box } from '../photoEdits';
import { CARD_QR_BOX } from './cardGeometry';
import { CARD_COLORS } from './cardMaterials';

const QR_BORDER_MODULE_COUNT = 3;
const QR_CORNER_RADIUS = 10;
/** A fixed mask saves scoring all eight, which matters in a list of cards. */
const QR_MASK_PATTERN = 2;
export const DIAMOND_SIZE = 17;

/** A filled SVG path, drawn at (`x`, `y`) and multiplied by `scale`. */
export interface CardShape {
  path: string;
  color: string;
  x: number;
  y: number;
  scale: number;
}

function buildRoundedSquarePath({ w }: Box, radius: number): string {
  const side = w - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${radius} 0h${side}${arc} ${radius} ${radius}v${side}${arc} ${-radius} ${radius}` +
    `h${-side}${arc} ${-radius} ${-radius}v${-side}${arc} ${radius} ${-radius}z`
  );
}

/** Draws each run of dark modules in `row` as one rectangle. */
function buildQrRowPath(row: boolean[], rowIndex: number): string {
  let path = '';
  let runLength = 0;
  [...row, false].forEach((isDark, columnIndex) => {
    if (!isDark && runLength > 0) path += `M${columnIndex - runLength} ${rowIndex}h${runLength}v1h-${runLength}z`;
    runLength = isDark ? runLength + 1 : 0;
  });
  return path;
}

/** Returns the opaque background and the modules of the QR code of `url`. */
export function buildQrShapes(url: string): CardShape[] {
  const { data, size } = encode(url, { ecc: 'L', border: QR_BORDER_MODULE_COUNT, maskPattern: QR_MASK_PATTERN });
  const { x, y, w } = CARD_QR_BOX;
  return [
    { path: buildRoundedSquarePath(CARD_QR_BOX, QR_CORNER_RADIUS), color: CARD_COLORS.qrLight, x, y, scale: 1 },
    { path: data.map(buildQrRowPath).join(''), color: CARD_COLORS.qrDark, x, y, scale: w / size },
  ];
}

export function buildDiamondShape(diamondCount: number, color: string, x: number, y: number): CardShape {
  const path = Array.from({ length: diamondCount }, (_, index) => `M${index * 10 + 5} 0l4.8 5-4.8 5-4.8-5z`).join('');
  return { path, color, x, y, scale: DIAMOND_SIZE / 10 };
}
