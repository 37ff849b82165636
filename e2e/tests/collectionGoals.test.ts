import { findBrand } from '@carspotting/domain/catalog/catalog';
import { expect, test } from '../support/fixtures';

test("a brand's page shows its missing models offline", async ({ app, api, page }) => {
  const user = await api.createUser();
  for (const modelName of ['911', 'Cayenne', 'Garden shed special']) await api.createSpot(user, { modelName });
  const modelCount = findBrand('porsche').models.length;
  await app.open({ user });
  await expect(page.getByText(`3 spots · 2 of ${modelCount} models`)).toBeVisible();
  await app.goOffline();

  await page.getByRole('button', { name: /^Porsche, / }).click();
  await page.getByRole('button', { name: /^Show all/ }).click();

  await expect(page.getByLabel(/, not spotted yet$/)).toHaveCount(modelCount - 2);
  await expect(page.getByLabel('Carrera GT, legendary, not spotted yet')).toBeVisible();
});
