import { listPlateLikeLines } from './dutchPlates/plateLikeLines';
import type { RecognizedLine, TextFrame } from './dutchPlates/recognizedLine';
import { FULL_BOX, MAX_PLATE_MASKS, type Box, type Size } from './photoEdits';
import { intersectBoxes } from './thumbnailFrame';

/** Multiples of the text's height. The horizontal margin includes a country band or an unread character. */
const HORIZONTAL_MARGIN = 0.9;
const VERTICAL_MARGIN = 0.4;

/** Returns the part of `frame` and its margins that is inside the photo, in fractions. */
function convertFrameToBox(frame: TextFrame, photoSize: Size, marginX = 0, marginY = 0): Box | null {
  const box = {
    x: (frame.left - marginX) / photoSize.width,
    y: (frame.top - marginY) / photoSize.height,
    w: (frame.width + 2 * marginX) / photoSize.width,
    h: (frame.height + 2 * marginY) / photoSize.height,
  };
  return intersectBoxes(box, FULL_BOX);
}

function containsBox(outer: Box, inner: Box): boolean {
  const isStartInside = outer.x <= inner.x && outer.y <= inner.y;
  return isStartInside && outer.x + outer.w >= inner.x + inner.w && outer.y + outer.h >= inner.y + inner.h;
}

/**
 * Returns `masks` and a new one for each plate-like line that none of them covers. Beyond `MAX_PLATE_MASKS`, the
 * smallest text stays uncovered.
 */
export function addPlateMasks(masks: Box[], lines: readonly RecognizedLine[], photoSize: Size): Box[] {
  const frames = listPlateLikeLines(lines)
    .flatMap(({ frame }) => frame ?? [])
    .sort((first, second) => second.height - first.height);
  const newMasks = frames.flatMap((frame) => {
    const textBox = convertFrameToBox(frame, photoSize);
    if (!textBox || masks.some((mask) => containsBox(mask, textBox))) return [];
    return convertFrameToBox(frame, photoSize, frame.height * HORIZONTAL_MARGIN, frame.height * VERTICAL_MARGIN) ?? [];
  });
  return [...masks, ...newMasks].slice(0, MAX_PLATE_MASKS);
}
