import type { NewSpotBody, SpotEditBody } from '../../api/types';
import type { SpotDraft } from '../../storage/spotDraft';
import { buildSpotBody } from './draftConversion';

type PhotoBody = NewSpotBody['photos'][number];

function pickChangedProperties<Body extends object>(original: Body, edited: Body): Partial<Body> {
  const changedEntries = Object.entries(edited).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key as keyof Body]),
  );
  return Object.fromEntries(changedEntries) as Partial<Body>;
}

/** The API keeps an omitted edit, so a detected focus box does not become the owner's. */
function omitUnchangedEdits(photo: PhotoBody, originalPhotos: PhotoBody[]): PhotoBody {
  const originalPhoto = originalPhotos.find(({ id }) => id === photo.id);
  return originalPhoto ? { id: photo.id, ...pickChangedProperties(originalPhoto, photo) } : photo;
}

/** Builds the body of `PATCH /v1/spots/{spotId}` from what the user changed since the form opened with `original`. */
export function buildSpotChanges(original: SpotDraft, edited: SpotDraft): SpotEditBody {
  const originalBody = buildSpotBody(original);
  const editedBody = buildSpotBody(edited);
  const changes: SpotEditBody = pickChangedProperties(originalBody, editedBody);
  changes.photos &&= changes.photos.map((photo) => omitUnchangedEdits(photo, originalBody.photos));

  // The API resets the source and the town of coordinates that arrive without them.
  const { lat, lng, locationSource, localityName } = editedBody;
  const hasMoved = 'lat' in changes || 'lng' in changes;
  return hasMoved ? { ...changes, lat, lng, locationSource, localityName } : changes;
}
