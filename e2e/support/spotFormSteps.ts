import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './appDriver';

interface NewSpot {
  /** One of the brands that the form offers as a chip. */
  brandName: string;
  photos: number | Buffer[];
}

/** Opens the form from the Garage and enters photos and a brand. */
export async function fillSpotForm(app: AppDriver, page: Page, { brandName, photos }: NewSpot) {
  await page.getByRole('button', { name: 'Add spot' }).click();
  await app.pickPhotos(page.getByRole('button', { name: 'Choose from library' }), photos);
  await expect(page.getByRole('button', { name: 'Photo 1, cover' })).toBeVisible();
  await expect(page.getByLabel('Adding photo')).toHaveCount(0);
  await page.getByRole('button', { name: `Set brand to ${brandName}` }).click();
}

/** Adds a spot from the Garage, and ends on its detail screen. */
export async function saveSpot(app: AppDriver, page: Page, newSpot: NewSpot) {
  await fillSpotForm(app, page, newSpot);
  await page.getByRole('button', { name: 'Save spot' }).click();
  await expect(page.getByRole('heading', { name: 'Unknown model' })).toBeVisible();
}

/** Saves the open form, and resolves to the spot that the API has published. */
export async function publishSpot(page: Page) {
  const [response] = await Promise.all([
    page.waitForResponse((candidate) => candidate.url().endsWith('/v1/spots') && candidate.status() === 201),
    page.getByRole('button', { name: 'Save spot' }).click(),
  ]);
  return response.json();
}
