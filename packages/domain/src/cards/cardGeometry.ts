// Every length of a card is in card units. A renderer scales them by its width / CARD_SIZE.width.
import type { Box, Size } from '../photoEdits';

export const CARD_SIZE: Size = { width: 500, height: 700 };
export const CARD_RADIUS = 34;
export const CARD_FRAME_WIDTH = 10;

/** The area inside the frame. */
export const CARD_BODY_BOX: Box = { x: 10, y: 10, w: 480, h: 680 };
export const CARD_BODY_RADIUS = CARD_RADIUS - CARD_FRAME_WIDTH;
/** 3:2 like a thumbnail, which shows the whole car. */
export const CARD_PHOTO_BOX: Box = { x: 10, y: 82, w: 480, h: 320 };
export const CARD_LOGO_BOX: Box = { x: 34, y: 28, w: 38, h: 38 };
/** A colour logo lies on a white disc that fills `CARD_LOGO_BOX`. */
export const CARD_COLOUR_LOGO_BOX: Box = { x: 39, y: 33, w: 28, h: 28 };
export const CARD_QR_BOX: Box = { x: 338, y: 538, w: 128, h: 128 };

/** The part of a photo that a card shows, framed like the photo's thumbnail. */
export interface CardPhotoFrame {
  /** In fractions of the photo. */
  source: Box;
  /** In fractions of `CARD_PHOTO_BOX`. */
  destination: Box;
}

/** Returns where to draw the whole photo (`imageBox`), and the area that stays visible (`clipBox`). */
export function calculateCardPhotoBoxes({ source, destination }: CardPhotoFrame): { clipBox: Box; imageBox: Box } {
  const clipBox = {
    x: CARD_PHOTO_BOX.x + destination.x * CARD_PHOTO_BOX.w,
    y: CARD_PHOTO_BOX.y + destination.y * CARD_PHOTO_BOX.h,
    w: destination.w * CARD_PHOTO_BOX.w,
    h: destination.h * CARD_PHOTO_BOX.h,
  };
  const w = clipBox.w / source.w;
  const h = clipBox.h / source.h;
  return { clipBox, imageBox: { x: clipBox.x - source.x * w, y: clipBox.y - source.y * h, w, h } };
}
