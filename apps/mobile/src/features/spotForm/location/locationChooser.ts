import type { Coordinates } from '@carspotting/domain/coordinates';
import type { LocationProvider } from '../../../adapters/locationProvider';
import type { DraftLocation, DraftPhoto } from '../../../storage/spotDraft';
import type { SpotFormStore } from '../spotFormStore';

/** Sets the form's location. An answer from the GPS or the geocoder never overrides a newer choice. */
export interface LocationChooser {
  chooseLocation(source: DraftLocation['source'], coordinates: Coordinates): void;
  chooseCurrentPosition(): void;
  removeLocation(): void;
  /** Proposes the photos' GPS, else the current position after a camera shot, unless the user has decided. */
  proposeLocation(isCameraShot: boolean): void;
  /** Withdraws a location that came from `removedPhoto` alone. */
  withdrawPhotoLocation(removedPhoto: DraftPhoto): void;
}

export function findPhotoCoordinates(photos: DraftPhoto[]): Coordinates | null {
  return photos.find(({ coordinates }) => coordinates !== null)?.coordinates ?? null;
}

function isSamePosition(first: Coordinates, second: Coordinates | null): boolean {
  return first.lat === second?.lat && first.lng === second.lng;
}

export function createLocationChooser(form: SpotFormStore, provider: LocationProvider): LocationChooser {
  const getDraft = () => form.getValue().draft;
  // A saved spot, or a draft whose photos have GPS, has had its proposal.
  let canPropose = form.mode === 'draft' && findPhotoCoordinates(form.initialDraft.photos) === null;
  let latestRequestId = 0;

  function setLocation(location: DraftLocation | null): void {
    latestRequestId++;
    form.updateState({ positionStatus: 'idle' });
    form.updateFields({ location });
  }

  async function setCoordinates(source: DraftLocation['source'], coordinates: Coordinates): Promise<void> {
    const location = { source, coordinates, localityName: null };
    setLocation(location);
    const localityName = await provider.findLocalityName(coordinates);
    if (getDraft().fields.location === location) form.updateFields({ location: { ...location, localityName } });
  }

  async function requestPosition(): Promise<void> {
    const requestId = ++latestRequestId;
    form.updateState({ positionStatus: 'locating' });
    const result = await provider.getCurrentPosition();
    if (requestId !== latestRequestId) return;
    if (result.status === 'located') await setCoordinates('device', result.coordinates);
    else form.updateState({ positionStatus: result.status });
  }

  function proposeLocation(isCameraShot: boolean): void {
    if (!canPropose || getDraft().fields.location) return;
    const coordinates = findPhotoCoordinates(getDraft().photos);
    if (coordinates) void setCoordinates('photo', coordinates);
    else if (isCameraShot) void requestPosition();
  }

  return {
    proposeLocation,
    chooseLocation(source, coordinates) {
      canPropose = false;
      void setCoordinates(source, coordinates);
    },
    chooseCurrentPosition() {
      canPropose = false;
      void requestPosition();
    },
    removeLocation() {
      canPropose = false;
      setLocation(null);
    },
    withdrawPhotoLocation(removedPhoto) {
      const { fields, photos } = getDraft();
      if (fields.location?.source !== 'photo') return;
      const { coordinates } = fields.location;
      const hasThisPosition = (photo: DraftPhoto) => isSamePosition(coordinates, photo.coordinates);
      if (!hasThisPosition(removedPhoto) || photos.some(hasThisPosition)) return;
      setLocation(null);
      canPropose = true;
      proposeLocation(false);
    },
  };
}
