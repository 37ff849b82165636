import type { Page } from '@playwright/test';
import type { AppDriver } from './appDriver';

/** Saves a Porsche with one photo and no other field, starting from the Garage. The app then opens the spot. */
export async function addPhotoAndBrandSpot(page: Page, app: AppDriver) {
  await page.getByRole('button', { name: 'Add spot' }).click();
  await app.pickPhotos(page.getByRole('button', { name: 'Choose from library' }));
  await page.getByRole('button', { name: 'Photo 1, cover' }).waitFor();
  await page.getByRole('button', { name: 'Set brand to Porsche' }).click();
  await page.getByRole('button', { name: 'Save spot' }).click();
}

export function getUnknownModelTile(page: Page) {
  return page.getByRole('button', { name: 'Porsche Unknown model' });
}

export async function dismissReward(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
}
