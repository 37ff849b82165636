import type { Page } from '@playwright/test';

/** Presses the mouse button at (`x`, `y`), moves by (`dx`, `dy`) and releases it. */
export async function dragMouse(page: Page, x: number, y: number, dx: number, dy: number) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 10 });
  await page.mouse.up();
}
