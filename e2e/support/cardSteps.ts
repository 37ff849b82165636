import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

/** The card in Card View. */
export function getDisplayedCard(page: Page): Locator {
  return page.getByRole('img', { name: / card No\. / });
}

/** Resolves to the PNG that the app passes to the share sheet. */
export async function shareDisplayedCard(page: Page): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share card' }).click(),
  ]);
  return readFile(await download.path());
}

/** Drags the card from its centre and keeps holding it. */
export async function holdCardTilted(page: Page): Promise<void> {
  const box = (await getDisplayedCard(page).boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 50, { steps: 6 });
}
