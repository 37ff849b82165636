import type { Page } from '@playwright/test';
import type { AppDriver } from './appDriver';
import { fillSpotForm } from './spotFormSteps';

/** Saves a Porsche with one photo and no other field, starting from the Garage. The app then opens the spot. */
export async function addPhotoAndBrandSpot(page: Page, app: AppDriver) {
  await fillSpotForm(app, page, { brandName: 'Porsche', photos: 1 });
  await page.getByRole('button', { name: 'Save spot' }).click();
}

export function getUnknownModelTile(page: Page) {
  return page.getByRole('button', { name: 'Porsche Unknown model' });
}

export async function dismissReward(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
}
