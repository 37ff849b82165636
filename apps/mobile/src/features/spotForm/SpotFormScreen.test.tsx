import { readFileSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeAdapters } from '../../../test/fakes/fakeAdapters';
import type { FakeNetwork } from '../../../test/fakes/fakeNetwork';
import { waitForRequestBody } from '../../../test/queueHelpers';
import { chooseSheetAction, pressButton, typeText } from '../../../test/screenActions';
import { addFirstPhoto, openNewSpotForm } from '../../../test/spotFormSteps';

/** Taken at 51.92° N, 4.5° E on 4 May 2026 at 00:30. */
const GEOTAGGED_JPEG = new Uint8Array(readFileSync(`${__dirname}/../../../test/fakes/geotaggedPhoto.jpg`));

function setPickedFiles({ photoFiles, photoPicker }: FakeAdapters, contents: (Uint8Array | undefined)[]) {
  photoPicker.setNextResult({ status: 'picked', uris: contents.map((bytes) => photoFiles.createTemporaryFile(bytes)) });
}

async function saveAsPorsche(network: FakeNetwork) {
  await pressButton('Set brand to Porsche');
  await pressButton('Save spot');
  return waitForRequestBody(network, 'POST /v1/spots');
}

describe('a new spot', () => {
  test('is offered as a draft with its photos and text after a restart', async () => {
    const { adapters, restartApp } = await openNewSpotForm();
    await addFirstPhoto();
    await pressButton(/^Story/);
    typeText('Caption', 'Outside the bakery');
    await act(async () => adapters.device.setForeground(false));

    await restartApp();
    await pressButton(/^Resume draft/);

    expect(await screen.findByRole('button', { name: 'Story, Outside the bakery' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1, cover' })).toBeOnTheScreen();
    expect(await adapters.photoFiles.listFileNames()).toHaveLength(1);
  });

  test('leaves no draft and no file when it is discarded', async () => {
    const { adapters } = await openNewSpotForm();
    await addFirstPhoto();

    await pressButton('Cancel');
    await chooseSheetAction('Discard draft');

    await screen.findByRole('button', { name: 'Add spot' });
    expect(screen.queryByRole('button', { name: /^Resume draft/ })).not.toBeOnTheScreen();
    await waitFor(async () => expect(await adapters.photoFiles.listFileNames()).toEqual([]));
  });

  test('is sent once when Save is tapped five times', async () => {
    const { network } = await openNewSpotForm();
    await addFirstPhoto();
    await pressButton('Set brand to Porsche');

    const saveButton = screen.getByRole('button', { name: 'Save spot' });
    await act(async () => Array.from({ length: 5 }, () => fireEvent.press(saveButton)));

    expect(await waitForRequestBody(network, 'POST /v1/spots')).toMatchObject({ revision: 1 });
  });

  test('normalises typed variants', async () => {
    const { network } = await openNewSpotForm();
    await addFirstPhoto();
    await pressButton(/^Details/);
    await pressButton(/^Story/);
    typeText('Electric power', '220');
    await pressButton('Enter power in kW');
    typeText('Engine power', '283,5');
    typeText('Plate', '12-abc-3');
    typeText('Tags', '#V8, v8 twin-turbo');

    expect(await saveAsPorsche(network)).toMatchObject({
      powerCombustionKw: 283.5,
      powerElectricKw: 161.81,
      plate: '12ABC3',
      tags: ['v8', 'twin-turbo'],
    });
  });

  test('does not render its photos again while the user types', async () => {
    const { adapters } = await openNewSpotForm();
    await addFirstPhoto();
    await pressButton(/^Story/);
    const getFileUri = jest.spyOn(adapters.photoFiles, 'getFileUri');

    typeText('Caption', 'Outside the bakery');

    expect(screen.getByText('18 / 2,000')).toBeOnTheScreen();
    expect(getFileUri).not.toHaveBeenCalled();
  });

  test('loses its model when the brand changes', async () => {
    await openNewSpotForm();
    await pressButton('Set brand to Porsche');
    await pressButton('Model, Optional');
    await pressButton('356');
    await pressButton('Brand, Porsche');

    await pressButton('Ferrari');

    expect(screen.getByRole('button', { name: 'Model, Optional' })).toBeOnTheScreen();
  });

  test('is published with an edit that was made while it was queued', async () => {
    const { network } = await openNewSpotForm();
    await act(async () => network.setOnline(false));
    await addFirstPhoto();
    await pressButton('Set brand to Porsche');
    await pressButton('Save spot');
    await pressButton('More actions');
    await chooseSheetAction('Edit spot');
    await pressButton('Model, Optional');
    typeText('Search or type a model', 'Mission Z');
    await pressButton(/^Use “Mission Z”/);
    await pressButton('Save changes');
    await screen.findByRole('button', { name: 'More actions' });

    await act(async () => network.setOnline(true));

    expect(await waitForRequestBody(network, 'POST /v1/spots')).toMatchObject({ modelName: 'Mission Z' });
  });

  test('expands a collapsed section that holds an error', async () => {
    await openNewSpotForm();
    await pressButton(/^Details/);
    typeText('Year', '203');
    await pressButton('Details');

    await pressButton('Save spot');

    expect(screen.getByText('Enter a year from 1885 on')).toBeOnTheScreen();
  });

  test('keeps the other photos when a file cannot be opened', async () => {
    const { adapters } = await openNewSpotForm();
    const uris = ['file:///missing.jpg', adapters.photoFiles.createTemporaryFile()];
    adapters.photoPicker.setNextResult({ status: 'picked', uris });

    await addFirstPhoto();

    expect(await screen.findByText(/1 file couldn’t be opened/)).toBeOnTheScreen();
  });

  test('offers Settings and the library when camera access is denied', async () => {
    const { adapters } = await openNewSpotForm();
    adapters.photoPicker.setNextResult({ status: 'denied' });

    await pressButton('Take photo');
    await pressButton('Open Settings');
    await pressButton('Use library');

    expect(adapters.device.openSettings).toHaveBeenCalled();
    expect(await screen.findByRole('button', { name: 'Photo 1, cover' })).toBeOnTheScreen();
  });
});

describe('the location', () => {
  test('and the time come from the photo', async () => {
    const { adapters, network } = await openNewSpotForm();
    adapters.location.findLocalityName.mockResolvedValue('Rotterdam');
    setPickedFiles(adapters, [GEOTAGGED_JPEG]);
    await addFirstPhoto();

    await screen.findByRole('button', { name: 'Location, Rotterdam, from photo' });

    expect(await saveAsPorsche(network)).toMatchObject({
      lng: 4.5,
      locationSource: 'photo',
      spottedAt: '2026-05-04T00:30:00',
    });
  });

  test('is not proposed again after its removal', async () => {
    const { adapters, network } = await openNewSpotForm();
    setPickedFiles(adapters, [GEOTAGGED_JPEG]);
    await addFirstPhoto();
    await pressButton('Remove location');

    setPickedFiles(adapters, [GEOTAGGED_JPEG]);
    await pressButton('Add photos');
    await chooseSheetAction('Choose from library');
    await screen.findByRole('button', { name: 'Photo 2' });

    expect(await saveAsPorsche(network)).toMatchObject({ lat: null, lng: null, locationSource: 'none' });
  });

  test('is withdrawn with the photo that it came from', async () => {
    const { adapters } = await openNewSpotForm();
    setPickedFiles(adapters, [GEOTAGGED_JPEG, undefined]);
    await addFirstPhoto();
    await screen.findByRole('button', { name: 'Remove location' });

    await pressButton('Photo 1, cover');
    await chooseSheetAction('Remove photo');

    expect(await screen.findByRole('button', { name: 'Location, None' })).toBeOnTheScreen();
  });

  test('of the phone is not requested for a library photo', async () => {
    const { adapters } = await openNewSpotForm();

    await addFirstPhoto();

    expect(adapters.location.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('of the phone is proposed after a camera shot', async () => {
    const { network } = await openNewSpotForm();

    await addFirstPhoto('Take photo');

    expect(await saveAsPorsche(network)).toMatchObject({ lat: 52.37, lng: 4.89, locationSource: 'device' });
  });

  test('stays removed when the position arrives late', async () => {
    const { adapters } = await openNewSpotForm();
    let resolvePosition;
    adapters.location.getCurrentPosition.mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
    await addFirstPhoto('Take photo');
    await pressButton('Remove location');

    await act(async () => resolvePosition({ status: 'located', coordinates: { lat: 52.37, lng: 4.89 } }));

    expect(screen.getByRole('button', { name: 'Location, None' })).toBeOnTheScreen();
  });

  test('can be pinned when location access is denied', async () => {
    const { adapters, network } = await openNewSpotForm();
    adapters.location.getCurrentPosition.mockResolvedValue({ status: 'denied' });
    await addFirstPhoto('Take photo');

    await pressButton('Drop a pin');
    fireEvent.press(screen.getByTestId('map'), { lat: 51.478, lng: 0 });
    await pressButton('Use this location');

    expect(await saveAsPorsche(network)).toMatchObject({ lat: 51.478, lng: 0, locationSource: 'manual' });
  });
});
