import { changeFields, createDraftPhoto } from '../../../test/draftFactories';
import { startSignedInServices } from '../../../test/startServices';
import { createEmptyDraft, type DraftPhoto, type SpotDraftFields } from '../../storage/spotDraft';
import { queryKeys } from '../cache/sharedQueries';
import { deleteSpot, editPublishedSpot } from '../spots/ownSpots';
import { buildSpotChanges } from './draftChanges';
import { buildSpotBody, convertSpotToDraft, validateDraft } from './draftConversion';

const PHOTO: DraftPhoto = {
  id: 'photo-1',
  fileName: 'photo-1.jpg',
  width: 96,
  height: 64,
  crop: null,
  focusBox: null,
  plateMasks: [],
  coordinates: null,
  capturedAt: null,
};

function buildDraft(fields: Partial<SpotDraftFields> = {}, photos = [PHOTO]) {
  return changeFields({ ...createEmptyDraft('spot-1'), photos }, { brandId: 'porsche', ...fields });
}

describe('converting a draft', () => {
  test('normalises typed input', () => {
    const draft = buildDraft({
      year: ' 2019 ',
      powerCombustionKw: '283,5',
      tags: '#V8, v8 twin-turbo',
      plate: '12-abc-3',
    });

    expect(buildSpotBody(draft)).toMatchObject({
      year: 2019,
      powerCombustionKw: 283.5,
      tags: ['v8', 'twin-turbo'],
      plate: '12ABC3',
    });
  });

  test('asks for a photo and a brand', () => {
    expect(validateDraft(createEmptyDraft('spot-1'))).toEqual({
      photos: 'Add at least one photo',
      brandId: 'Choose a brand',
    });
  });

  test('names the problem of each invalid field', () => {
    expect(validateDraft(buildDraft({ year: '20x', powerElectricKw: 'fast' }))).toEqual({
      year: 'Enter a year, like 2019',
      powerElectricKw: 'Enter a number, like 283 or 283.5',
    });
  });

  test.each([
    ["the cover's capture time", '2020-05-01T10:00:00', '2020-05-01T10:00:00'],
    ['the time of saving when the cover has no capture time', null, '2026-01-01T12:00:00'],
  ])('takes spottedAt from %s', (_description, capturedAt, expectedSpottedAt) => {
    const draft = { ...buildDraft({}, [{ ...PHOTO, capturedAt }]), savedAt: '2026-01-01T12:00:00' };

    expect(buildSpotBody(draft).spottedAt).toBe(expectedSpottedAt);
  });

  test('sends the whole location when one coordinate changes', () => {
    const location = { source: 'device', coordinates: { lat: 52, lng: 4 }, localityName: 'Delft' } as const;
    const movedLocation = { ...location, coordinates: { lat: 52.01, lng: 4 } };

    const changes = buildSpotChanges(buildDraft({ location }), buildDraft({ location: movedLocation }));

    expect(changes).toEqual({ lat: 52.01, lng: 4, locationSource: 'device', localityName: 'Delft' });
  });
});

describe('changing a published spot', () => {
  async function openPublishedSpot() {
    const phone = await startSignedInServices();
    const fields = { modelName: '911', year: 2019, powerCombustionKw: 283.5, tags: ['v8'], lat: 52, lng: 4 };
    const spot = await phone.api.createSpot(phone.user, fields);
    return { ...phone, original: convertSpotToDraft(spot) };
  }

  test('sends only the changed fields', async () => {
    const { account, network, original } = await openPublishedSpot();

    await editPublishedSpot(account, original, changeFields(original, { colour: 'Red' }));

    expect(network.listRequests('PATCH /v1/spots/').map(({ body }) => body)).toEqual([{ colour: 'Red' }]);
  });

  test('uploads only the added photo', async () => {
    const { account, network, original } = await openPublishedSpot();
    const photos = [await createDraftPhoto(account), ...original.photos];

    const spot = await editPublishedSpot(account, original, { ...original, photos });

    expect(network.listRequests('PUT /v1/uploads/')).toHaveLength(1);
    expect(spot.photos.map(({ id }) => id)).toEqual(photos.map(({ id }) => id));
  });

  test('deleting removes it from the cache', async () => {
    const { account, original } = await openPublishedSpot();
    account.queryClient.setQueryData(queryKeys.spot(original.id), { id: original.id });

    await deleteSpot(account, original.id);

    expect(account.queryClient.getQueryData(queryKeys.spot(original.id))).toBeUndefined();
  });
});
