import type { Coordinates } from '@carspotting/domain/coordinates';
import type { PhotoEdits } from '@carspotting/domain/photoEdits';
import type { LocationSource, SpotVisibility } from '@carspotting/domain/spotFields';

export interface DraftPhoto extends PhotoEdits {
  id: string;
  /** The upright original in `PhotoFiles`, named by `buildPhotoFileName`. */
  fileName: string;
  width: number;
  height: number;
  coordinates: Coordinates | null;
  /** Camera-local time without a zone. */
  capturedAt: string | null;
  /** Absent unless the plate cover setting was on when the photo was added. */
  plateRecognition?: 'succeeded' | 'failed';
}

export interface DraftLocation {
  source: Exclude<LocationSource, 'none'>;
  coordinates: Coordinates;
  localityName: string | null;
}

/** Text fields hold the text as typed, valid or not. */
export interface SpotDraftFields {
  brandId: string | null;
  modelName: string;
  trim: string;
  year: string;
  colour: string;
  plate: string;
  powerCombustionKw: string;
  powerElectricKw: string;
  caption: string;
  tags: string;
  location: DraftLocation | null;
  visibility: SpotVisibility;
  lookupFilledFields: string[];
  likelyEdition: string | null;
}

export interface SpotDraft {
  /** Becomes the id of the spot. */
  id: string;
  fields: SpotDraftFields;
  photos: DraftPhoto[];
  /** Milliseconds since the epoch. */
  updatedAt: number;
  /** Local time of the first Save, set by the upload queue. It is `spottedAt` when the cover has no `capturedAt`. */
  savedAt?: string;
}

export const EMPTY_DRAFT_FIELDS: SpotDraftFields = {
  brandId: null,
  modelName: '',
  trim: '',
  year: '',
  colour: '',
  plate: '',
  powerCombustionKw: '',
  powerElectricKw: '',
  caption: '',
  tags: '',
  location: null,
  visibility: 'public',
  lookupFilledFields: [],
  likelyEdition: null,
};

export function createEmptyDraft(spotId: string): SpotDraft {
  return { id: spotId, fields: EMPTY_DRAFT_FIELDS, photos: [], updatedAt: Date.now() };
}

/** All accounts share one directory, so a name starts with its owner's `userId`. */
export function buildPhotoFileName(userId: string, photoId: string): string {
  return `${userId}_${photoId}.jpg`;
}
