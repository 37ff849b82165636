import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { getDisplayedCard } from '../support/cardSteps';
import { test as base, expect } from '../support/fixtures';
import { createIdleWaiter } from '../support/pageIdle';
import { fillSpotForm } from '../support/spotFormSteps';

const FAILING_IMPACTS = ['serious', 'critical'];
const F40 = { brandId: 'ferrari', modelName: 'F40', year: 1990, caption: 'Outside the bakery', tags: ['v8'] };

/** Resolves to one line for each element with a violation in `FAILING_IMPACTS`. */
async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact!))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

const test = base.extend<{ expectNoViolations: (screenName: string) => Promise<void> }>({
  async expectNoViolations({ page, apiFaults }, use) {
    const waitUntilIdle = createIdleWaiter(page, apiFaults);
    await use(async (screenName) => {
      // Chromium sends no change event when a render reads the new colour scheme first, so no request may be pending.
      await waitUntilIdle();
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitUntilIdle();
        expect.soft(await listViolations(page), `${screenName}, ${colorScheme} theme`).toEqual([]);
      }
    });
  },
});

// Each test runs axe-core up to 12 times.
test.slow();

test('the sign-in screen has no serious accessibility violation', async ({ app, page, expectNoViolations }) => {
  await app.open();

  await expect(page.getByRole('textbox', { name: 'Email address' })).toBeVisible();
  await expectNoViolations('Sign-in');
});

test('the tabs and Settings have no serious accessibility violation', async ({
  api,
  app,
  page,
  expectNoViolations,
}) => {
  const user = await api.createUser();
  const otherUser = await api.createUser();
  const ownSpot = await api.createSpot(user, F40);
  await api.createSpot(otherUser, { brandId: 'porsche', modelName: '911' });
  await api.fetchJson(otherUser, `/v1/spots/${ownSpot.id}/comments`, { method: 'POST', payload: { text: 'Wow' } });
  const contentButtonByTab = {
    Garage: /^Ferrari F40/,
    Discover: /^New spot: Porsche 911/,
    Search: /^Porsche 911/,
    Activity: /commented/,
    Profile: /^Ferrari F40/,
  };
  await app.open({ user });

  for (const [tabName, buttonName] of Object.entries(contentButtonByTab)) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByRole('button', { name: buttonName }).first()).toBeVisible();
    await expectNoViolations(tabName);
  }
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expectNoViolations('Settings');
});

test('the spot screens have no serious accessibility violation', async ({ api, app, page, expectNoViolations }) => {
  const user = await api.createUser();
  const spot = await api.createSpot(user, F40);
  await api.fetchJson(user, `/v1/spots/${spot.id}/card`, { method: 'POST' });
  await app.open({ user, path: `/spots/${spot.id}` });

  await expect(page.getByRole('button', { name: 'View card' })).toBeVisible();
  await expectNoViolations('Spot Detail');

  await page.getByRole('button', { name: 'View card' }).click();
  await expect(getDisplayedCard(page)).toBeVisible();
  await expectNoViolations('Card View');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await fillSpotForm(app, page, { brandName: 'Porsche', photos: 2 });
  await expectNoViolations('Spot form');

  await page.getByRole('button', { name: /^Visible to/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNoViolations('Visibility sheet');
});
