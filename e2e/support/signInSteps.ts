import { expect, type Page } from '@playwright/test';
import type { TestApi } from '../../apps/api/test/startTestApi';

export async function signInByCode(page: Page, api: TestApi, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(api.getLatestSignInCode(email));
}
