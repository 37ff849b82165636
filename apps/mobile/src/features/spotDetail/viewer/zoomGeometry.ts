import type { Size } from '@carspotting/domain/photoEdits';

/** Returns the largest size of `aspectRatio` (width / height) that fits in `bounds`. */
export function calculateContainedSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Limits `offset` along one axis, so that a zoomed photo leaves no gap at an edge and a smaller one stays centred. */
export function clampOffset(offset: number, scaledLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max((scaledLength - viewportLength) / 2, 0);
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Returns the offset that keeps the pixel at `focus` (from the viewport's centre) fixed under `scaleChange`. */
export function calculateZoomedOffset(offset: number, focus: number, scaleChange: number): number {
  'worklet';
  return focus - (focus - offset) * scaleChange;
}
