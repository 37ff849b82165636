import { parsePower } from '@carspotting/domain/power';
import { parseYear, spotFieldSchemas } from '@carspotting/domain/spotFields';
import { parseTags } from '@carspotting/domain/tags';
import { z } from 'zod';
import type { NewSpotBody, Photo, Spot } from '../../api/types';
import { buildPhotoFileName, type DraftPhoto, type SpotDraft, type SpotDraftFields } from '../../storage/spotDraft';

const { modelName, trim, year, colour, plate, powerCombustionKw, powerElectricKw, caption, tags } = spotFieldSchemas;

const enteredFieldsSchema = z.object({
  photos: z.array(z.unknown()).min(1, 'Add at least one photo'),
  brandId: z.string('Choose a brand'),
  modelName,
  trim,
  year,
  colour,
  plate,
  powerCombustionKw,
  powerElectricKw,
  caption,
  tags,
});

/** The first problem of each invalid field, in the user's words. */
export type DraftErrors = Partial<Record<keyof z.infer<typeof enteredFieldsSchema>, string>>;

function parseOptionalNumber(text: string, parseNumber: (text: string) => number): number | null {
  return text.trim() === '' ? null : parseNumber(text);
}

function parseEnteredFields({ fields, photos }: SpotDraft) {
  return enteredFieldsSchema.safeParse({
    ...fields,
    photos,
    year: parseOptionalNumber(fields.year, parseYear),
    powerCombustionKw: parseOptionalNumber(fields.powerCombustionKw, parsePower),
    powerElectricKw: parseOptionalNumber(fields.powerElectricKw, parsePower),
    tags: parseTags(fields.tags),
  });
}

/** Returns an empty object for a draft that can be published. */
export function validateDraft(draft: SpotDraft): DraftErrors {
  const errors: DraftErrors = {};
  for (const { path, message } of parseEnteredFields(draft).error?.issues ?? []) {
    errors[path[0] as keyof DraftErrors] ??= message;
  }
  return errors;
}

/** Builds the body of `POST /v1/spots`, with every field present. Throws when `validateDraft` finds an error. */
export function buildSpotBody(draft: SpotDraft): NewSpotBody {
  const { data: enteredFields, error } = parseEnteredFields(draft);
  if (error) throw error;
  const { location, visibility, lookupFilledFields, likelyEdition } = draft.fields;
  return {
    ...enteredFields,
    id: draft.id,
    photos: draft.photos.map(({ id, crop, focusBox, plateMasks }) => ({ id, crop, focusBox, plateMasks })),
    lat: location?.coordinates.lat ?? null,
    lng: location?.coordinates.lng ?? null,
    locationSource: location?.source ?? 'none',
    // The phone supplies these two values and the user cannot correct them, so an invalid one is left out.
    localityName: spotFieldSchemas.localityName.safeParse(location?.localityName).data ?? null,
    spottedAt: spotFieldSchemas.spottedAt.safeParse(draft.photos[0]?.capturedAt).data ?? draft.savedAt ?? null,
    visibility,
    lookupFilledFields,
    likelyEdition,
  };
}

function convertPhoto(ownerId: string, photo: Photo): DraftPhoto {
  const { id, crop, focusBox, plateMasks } = photo;
  const { width, height } = photo.original ?? photo;
  const fileName = buildPhotoFileName(ownerId, id);
  return { id, fileName, width, height, crop, focusBox, plateMasks, coordinates: null, capturedAt: null };
}

function convertFields(spot: Spot): SpotDraftFields {
  const { lat, lng, locationSource: source, localityName } = spot;
  const hasLocation = lat !== null && lng !== null && source !== 'none';
  return {
    brandId: spot.brandId,
    modelName: spot.modelName ?? '',
    trim: spot.trim ?? '',
    year: spot.year?.toString() ?? '',
    colour: spot.colour ?? '',
    plate: spot.plate ?? '',
    powerCombustionKw: formatPowerText(spot.powerCombustionKw),
    powerElectricKw: formatPowerText(spot.powerElectricKw),
    caption: spot.caption ?? '',
    tags: spot.tags.join(' '),
    location: hasLocation ? { source, coordinates: { lat, lng }, localityName } : null,
    visibility: spot.visibility,
    lookupFilledFields: spot.lookupFilledFields,
    likelyEdition: spot.likelyEdition,
  };
}

/** `parsePower` accepts two decimals at most. */
function formatPowerText(powerKw: number | null): string {
  return powerKw === null ? '' : String(Number(powerKw.toFixed(2)));
}

/** Converts the viewer's own spot for the edit form. Its photo files exist only after `downloadOriginal`. */
export function convertSpotToDraft(spot: Spot): SpotDraft {
  return {
    id: spot.id,
    fields: convertFields(spot),
    photos: spot.photos.map((photo) => convertPhoto(spot.ownerId, photo)),
    updatedAt: Date.now(),
    savedAt: spot.spottedAt,
  };
}
