import { FULL_BOX, THUMBNAIL_ASPECT_RATIO, type Box, type Size } from './photoEdits';

/** A focus box may exceed the frame by this factor, because thin blurred bars look worse than a clipped margin. */
const MAX_OVERFLOW_FACTOR = 1.04;
/** A frame that grows to hold the focus box is larger than it by this factor. */
const FOCUS_MARGIN_FACTOR = 1.04;

export interface FrameInput {
  /** Pixel size of the upright original. */
  photoSize: Size;
  /** Null is the whole photo. */
  crop: Box | null;
  /** Null, or a box outside `crop`, centres the frame. */
  focusBox: Box | null;
}

export interface ThumbnailFrame {
  /** The area that the thumbnail shows, in fractions of the original. It lies inside the crop. */
  source: Box;
  /** Where `source` is drawn, in fractions of the thumbnail. */
  destination: Box;
  /** Whether `destination` leaves a part of the thumbnail to a blurred fill. */
  hasFill: boolean;
}

/** Returns null when the boxes do not overlap. */
export function intersectBoxes(first: Box, second: Box): Box | null {
  'worklet';
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const w = Math.min(first.x + first.w, second.x + second.w) - x;
  const h = Math.min(first.y + first.h, second.y + second.h) - y;
  return w > 0 && h > 0 ? { x, y, w, h } : null;
}

/** Expresses `box` in fractions of `container`. */
export function convertToRelativeBox(box: Box, container: Box): Box {
  return {
    x: (box.x - container.x) / container.w,
    y: (box.y - container.y) / container.h,
    w: box.w / container.w,
    h: box.h / container.h,
  };
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

/** Returns the `w` × `h` box inside `bounds` whose centre is nearest to the centre of `target`. */
function centerBox(w: number, h: number, target: Box, bounds: Box): Box {
  'worklet';
  return {
    x: clampValue(target.x + (target.w - w) / 2, bounds.x, bounds.x + bounds.w - w),
    y: clampValue(target.y + (target.h - h) / 2, bounds.y, bounds.y + bounds.h - h),
    w,
    h,
  };
}

/** Returns the largest box of `aspectRatio` (width / height in pixels) in the crop, positioned on the focus box. */
export function calculateCoverBox({ photoSize, crop, focusBox }: FrameInput, aspectRatio: number): Box {
  'worklet';
  const bounds = crop ?? FULL_BOX;
  const fractionRatio = (aspectRatio * photoSize.height) / photoSize.width;
  const w = Math.min(bounds.w, bounds.h * fractionRatio);
  const h = Math.min(bounds.h, bounds.w / fractionRatio);
  return centerBox(w, h, (focusBox && intersectBoxes(focusBox, bounds)) ?? bounds, bounds);
}

/** Frames the focus box at 3:2. When it does not fit, the frame shows all of it and the rest is fill. */
export function calculateThumbnailFrame(input: FrameInput): ThumbnailFrame {
  'worklet';
  const bounds = input.crop ?? FULL_BOX;
  const cover = calculateCoverBox(input, THUMBNAIL_ASPECT_RATIO);
  const focus = input.focusBox && intersectBoxes(input.focusBox, bounds);
  const overflowFactor = focus ? Math.max(focus.w / cover.w, focus.h / cover.h) : 0;
  if (!focus || overflowFactor <= MAX_OVERFLOW_FACTOR) return { source: cover, destination: FULL_BOX, hasFill: false };

  const maxScale = Math.max(bounds.w / cover.w, bounds.h / cover.h);
  const scale = Math.min(overflowFactor * FOCUS_MARGIN_FACTOR, maxScale);
  const source = centerBox(Math.min(bounds.w, cover.w * scale), Math.min(bounds.h, cover.h * scale), focus, bounds);
  const w = source.w / (cover.w * scale);
  const h = source.h / (cover.h * scale);
  return { source, destination: { x: (1 - w) / 2, y: (1 - h) / 2, w, h }, hasFill: true };
}
