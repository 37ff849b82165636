// Gestures call the worklets on the UI thread. A worklet is not hoisted, so each one follows those that it calls.
import { FULL_BOX, type Box, type Crop, type CropAspect, type Size } from './photoEdits';

const RATIOS_BY_ASPECT = { free: null, '1:1': 1, '4:5': 4 / 5, '16:9': 16 / 9 };
const FULL_BOX_TOLERANCE = 0.001;

/** -1 is the left or top edge, 1 the right or bottom edge, and 0 neither. */
export type EdgeSide = -1 | 0 | 1;

/** The edges that a drag moves. With both sides 0, it moves the whole box. */
export interface BoxHandle {
  horizontal: EdgeSide;
  vertical: EdgeSide;
}

/** All values are fractions of the photo. */
export interface BoxConstraints {
  bounds: Box;
  minW: number;
  minH: number;
  /** The fixed `w / h`, or null for a free shape. */
  ratio: number | null;
}

/** `max` takes precedence when it is below `min`. */
function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function moveBox(box: Box, dx: number, dy: number, bounds: Box): Box {
  'worklet';
  return {
    x: Math.max(bounds.x, Math.min(box.x + dx, bounds.x + bounds.w - box.w)),
    y: Math.max(bounds.y, Math.min(box.y + dy, bounds.y + bounds.h - box.h)),
    w: box.w,
    h: box.h,
  };
}

/** Gives `box` the size `w` × `h`, keeping the edges opposite to `handle`, or its centre on an axis with side 0. */
function setBoxSize(box: Box, w: number, h: number, handle: BoxHandle, bounds: Box): Box {
  'worklet';
  const dx = ((box.w - w) * (1 - handle.horizontal)) / 2;
  const dy = ((box.h - h) * (1 - handle.vertical)) / 2;
  return moveBox({ x: box.x, y: box.y, w, h }, dx, dy, bounds);
}

function getMaxLength(
  side: EdgeSide,
  start: number,
  length: number,
  boundsStart: number,
  boundsLength: number,
): number {
  'worklet';
  if (side === 0) return boundsLength;
  return Math.min(boundsLength, side === 1 ? boundsStart + boundsLength - start : start + length - boundsStart);
}

/** Returns `box` after `handle` has been dragged by `dx` and `dy`. */
export function dragBox(box: Box, handle: BoxHandle, dx: number, dy: number, constraints: BoxConstraints): Box {
  'worklet';
  const { bounds, minW, minH, ratio } = constraints;
  const { horizontal, vertical } = handle;
  if (horizontal === 0 && vertical === 0) return moveBox(box, dx, dy, bounds);

  const maxW = getMaxLength(horizontal, box.x, box.w, bounds.x, bounds.w);
  const maxH = getMaxLength(vertical, box.y, box.h, bounds.y, bounds.h);
  const draggedW = box.w + horizontal * dx;
  const draggedH = box.h + vertical * dy;
  if (ratio === null) {
    return setBoxSize(box, clampValue(draggedW, minW, maxW), clampValue(draggedH, minH, maxH), handle, bounds);
  }

  // A corner follows the mean of its two edges.
  const edgeCount = Math.abs(horizontal) + Math.abs(vertical);
  const targetW = (Math.abs(horizontal) * draggedW + Math.abs(vertical) * draggedH * ratio) / edgeCount;
  const w = clampValue(targetW, Math.max(minW, minH * ratio), Math.min(maxW, maxH * ratio));
  return setBoxSize(box, w, Math.min(w / ratio, maxH), handle, bounds);
}

/** Scales `box` around its centre, keeping its shape. */
export function scaleBox(box: Box, factor: number, { bounds, minW, minH }: BoxConstraints): Box {
  'worklet';
  const minFactor = Math.max(minW / box.w, minH / box.h);
  const scale = clampValue(factor, minFactor, Math.min(bounds.w / box.w, bounds.h / box.h));
  const w = Math.min(box.w * scale, bounds.w);
  const h = Math.min(box.h * scale, bounds.h);
  return setBoxSize(box, w, h, { horizontal: 0, vertical: 0 }, bounds);
}

/** Returns the edge within `radius` of `offset`. The middle third of a short `length` belongs to neither edge. */
export function findEdgeSide(offset: number, length: number, radius: number): EdgeSide {
  'worklet';
  const innerRadius = Math.min(radius, length / 3);
  if (offset < innerRadius) return -1;
  return offset > length - innerRadius ? 1 : 0;
}

/** Returns the `w / h` in fractions of a box that has `aspect` in pixels, or null for `free`. */
export function getBoxRatio(aspect: CropAspect, photoSize: Size): number | null {
  const pixelRatio = RATIOS_BY_ASPECT[aspect];
  return pixelRatio && (pixelRatio * photoSize.height) / photoSize.width;
}

/** Returns the largest box of `aspect` in the photo, as near to the centre of `box` as possible. */
export function applyCropAspect(box: Box, aspect: CropAspect, photoSize: Size): Box {
  const ratio = getBoxRatio(aspect, photoSize);
  if (ratio === null) return box;
  return setBoxSize(box, Math.min(1, ratio), Math.min(1, 1 / ratio), { horizontal: 0, vertical: 0 }, FULL_BOX);
}

/** Returns null for a free crop of the whole photo. */
export function buildCrop({ x, y, w, h }: Box, aspect: CropAspect): Crop | null {
  const isWholePhoto = Math.min(w, h) > 1 - FULL_BOX_TOLERANCE;
  return isWholePhoto && aspect === 'free' ? null : { x, y, w, h, aspect };
}

/** Returns the largest size in the shape of `size` that fits in `area`. */
export function fitSize(size: Size, area: Size): Size {
  const scale = Math.min(area.width / size.width, area.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Returns the layout of a whole photo such that its `box` exactly fills a view of `viewSize`. */
export function calculatePhotoLayout(box: Box, viewSize: Size): Size & { left: number; top: number } {
  'worklet';
  const width = viewSize.width / box.w;
  const height = viewSize.height / box.h;
  return { left: -box.x * width, top: -box.y * height, width, height };
}
