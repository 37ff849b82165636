import type { Box } from '@carspotting/domain/photoEdits';

export interface CarDetector {
  /** Resolves to the box of the main car in the upright encoded `image`, or to null when there is none. */
  detectCar(image: Buffer): Promise<Box | null>;
}
