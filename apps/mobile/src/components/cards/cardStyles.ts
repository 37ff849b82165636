import { CARD_SIZE } from '@carspotting/domain/cards/cardGeometry';
import type { Box, Size } from '@carspotting/domain/photoEdits';

export const CARD_ASPECT_RATIO = CARD_SIZE.width / CARD_SIZE.height;

export function calculateCardSize(width: number): Size {
  return { width, height: width / CARD_ASPECT_RATIO };
}

/** Positions a view at `box`, which is in card units. `scale` is the number of points in a card unit. */
export function buildCardBoxStyle({ x, y, w, h }: Box, scale: number) {
  return { position: 'absolute', left: x * scale, top: y * scale, width: w * scale, height: h * scale } as const;
}
