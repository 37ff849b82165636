import { z } from 'zod';

export const CROP_ASPECTS = ['free', '1:1', '4:5', '16:9'] as const;
export type CropAspect = (typeof CROP_ASPECTS)[number];

export const THUMBNAIL_ASPECT_RATIO = 3 / 2;
export const MAX_PLATE_MASKS = 20;
const ROUNDING_TOLERANCE = 0.001;

const boxShape = {
  x: z.number().min(0).lt(1),
  y: z.number().min(0).lt(1),
  w: z.number().positive().max(1),
  h: z.number().positive().max(1),
};

/** A rectangle in fractions of the upright original's width and height, with the origin at the top left. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface Crop extends Box {
  aspect: CropAspect;
}

export interface Size {
  width: number;
  height: number;
}

export const FULL_BOX: Box = { x: 0, y: 0, w: 1, h: 1 };

function isInsidePhoto({ x, y, w, h }: Box): boolean {
  return x + w <= 1 + ROUNDING_TOLERANCE && y + h <= 1 + ROUNDING_TOLERANCE;
}

const OUTSIDE_PHOTO_MESSAGE = 'x + w and y + h must be at most 1';

export const boxSchema = z.object(boxShape).refine(isInsidePhoto, OUTSIDE_PHOTO_MESSAGE);

export const cropSchema = z
  .object({ ...boxShape, aspect: z.enum(CROP_ASPECTS).default('free') })
  .refine(isInsidePhoto, OUTSIDE_PHOTO_MESSAGE);

/** The owner's edits to one photo. A null `crop` is the whole photo; a null `focusBox` is the detected car. */
export interface PhotoEdits {
  crop: Crop | null;
  focusBox: Box | null;
  plateMasks: Box[];
}
