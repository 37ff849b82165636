import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createTestJpeg } from '../../apps/api/test/spotFactories';
import { expect, test } from '../support/fixtures';
import { publishSpot } from '../support/spotFormSteps';

const HANDLE_RADIUS = 22;
const EXIF_ROTATED_CLOCKWISE = 6;

interface Point {
  x: number;
  y: number;
}

/** A blue JPEG that is stored on its side. Shown upright, its top right quarter is red. */
function createRotatedPhoto(): Promise<Buffer> {
  const redQuarter = { create: { width: 300, height: 200, channels: 3 as const, background: 'red' } };
  return sharp({ create: { width: 600, height: 400, channels: 3, background: 'blue' } })
    .composite([{ input: redQuarter, left: 0, top: 0 }])
    .withMetadata({ orientation: EXIF_ROTATED_CLOCKWISE })
    .jpeg()
    .toBuffer();
}

async function isAllRed(image: Buffer): Promise<boolean> {
  const [red, , blue] = (await sharp(image).stats()).channels;
  return red.mean > 235 && blue.mean < 20;
}

async function dragTo(page: Page, { x, y }: Point) {
  await page.mouse.move(x, y, { steps: 10 });
  await page.mouse.up();
}

test('the API renders the corner that the editor shows inside the dragged crop', async ({ api, app, page }) => {
  const user = await api.createUser();
  await app.open({ user });
  await page.getByRole('button', { name: 'Add spot' }).click();
  await app.pickPhotos(page.getByRole('button', { name: 'Choose from library' }), [await createRotatedPhoto()]);
  await page.getByRole('button', { name: 'Crop photo 1' }).click();

  const cropArea = page.getByLabel('Crop area');
  // `hover` waits for the modal's animation.
  await cropArea.hover();
  const { x, y, width, height } = (await cropArea.boundingBox())!;
  await page.mouse.move(x + HANDLE_RADIUS, y + height - HANDLE_RADIUS);
  await page.mouse.down();
  await dragTo(page, { x: x + width * 0.65, y: y + height * 0.35 });

  const draggedArea = (await cropArea.boundingBox())!;
  const clip = { x: draggedArea.x + HANDLE_RADIUS + 6, y: draggedArea.y + HANDLE_RADIUS + 6, width: 12, height: 12 };
  expect(await isAllRed(await page.screenshot({ clip }))).toBe(true);
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Set brand to Porsche' }).click();
  const [photo] = (await publishSpot(page)).photos;
  for (const url of [photo.url, photo.thumbnailUrl]) {
    expect(await isAllRed((await api.sendRequest(user, { url })).rawPayload)).toBe(true);
  }
});

test('holding a photo and dragging it to the first cell makes it the cover', async ({ api, app, page }) => {
  const user = await api.createUser();
  await app.open({ user });
  await page.getByRole('button', { name: 'Add spot' }).click();
  const redPhoto = await createTestJpeg({ background: 'red' });
  const bluePhoto = await createTestJpeg({ background: 'blue' });
  await app.pickPhotos(page.getByRole('button', { name: 'Choose from library' }), [bluePhoto, bluePhoto, redPhoto]);

  const lastPhoto = page.getByRole('button', { name: 'Photo 3', exact: true });
  await lastPhoto.hover();
  const restingWidth = (await lastPhoto.boundingBox())!.width;
  const cover = (await page.getByRole('button', { name: 'Photo 1, cover' }).boundingBox())!;
  await page.mouse.down();
  await expect.poll(async () => (await lastPhoto.boundingBox())!.width).toBeGreaterThan(restingWidth);
  await dragTo(page, { x: cover.x + cover.width / 2, y: cover.y + cover.height / 2 });

  await page.getByRole('button', { name: 'Set brand to Porsche' }).click();
  const { thumbnailUrl } = await publishSpot(page);
  expect(await isAllRed((await api.sendRequest(user, { url: thumbnailUrl })).rawPayload)).toBe(true);
});
