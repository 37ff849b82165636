import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Opens the form from the Garage and enters one photo and the brand Porsche. */
export async function fillSpotForm() {
  await pressButton('Add spot');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Photo 1, cover' });
  await pressButton('Set brand to Porsche');
}

/** Adds a Porsche from the Garage, and ends on its detail screen. */
export async function addPhotoAndBrandSpot() {
  await fillSpotForm();
  await pressButton('Save spot');
  await screen.findByRole('heading', { name: 'Unknown model' });
}
