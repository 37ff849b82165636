import { findBrandByName, OTHER_BRAND_ID } from '@carspotting/domain/catalog/catalog';
import type { Box } from '@carspotting/domain/photoEdits';

/** The first cars of a list go to the main account. */
export const MAIN_GARAGE_SIZE = 18;

export interface DemoPhoto {
  content: Buffer;
  focusBox: Box | null;
  crop?: Box;
}

/** A car for one demo spot. */
export interface DemoCar {
  /** Fields of `POST /v1/spots`. */
  fields: {
    brandId: string;
    modelName: string | null;
    trim: string | null;
    year: number | null;
    colour: string | null;
    powerCombustionKw?: number;
    powerElectricKw?: number;
  };
  /** Resolves to the cover photo and, with `hasCloseUps`, at least two more photos of the same car. */
  loadPhotos(options: { backdropName: string; hasCloseUps: boolean }): Promise<DemoPhoto[]>;
}

export function resolveBrandId(brandName: string): string {
  return findBrandByName(brandName)?.id ?? OTHER_BRAND_ID;
}
