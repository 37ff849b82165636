import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { MAIN_DEMO_ACCOUNT } from '../../apps/api/dev/demo/demoAccounts';
import { getCyclicItem, getDemoUser, type DemoUser } from '../../apps/api/dev/demo/demoContext';
import type { DemoData } from '../../apps/api/dev/demo/seedDemoData';
import { loadDemoTemplate, type DemoTemplate } from './demoTemplate';
import { test as base, expect } from './fixtures';
import { createIdleWaiter } from './pageIdle';
import { screenshotDirectory, screenshotTextScale } from './screenshotSettings';

const SEED_TIMEOUT_MS = 300_000;

interface Demo extends DemoData {
  /** The account with the largest garage. */
  mainUser: DemoUser;
  getUser(handle: string): DemoUser;
  /** Resolves to landscape JPEGs of one brand for `app.pickPhotos`, newest first and repeated as needed. */
  loadBrandPhotos(brandId: string, photoCount?: number): Promise<Buffer[]>;
}

interface ScreenshotFixtures {
  demo: Demo;
  /** Writes `<name>.dark.png` and `<name>.light.png`. `name` is `<screen>.<state>`. */
  captureScreenshot(name: string): Promise<void>;
}

/** In screenshot tests, `api` starts with the demo data. */
export const test = base.extend<ScreenshotFixtures, { demoTemplate: DemoTemplate }>({
  demoTemplate: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => use(await loadDemoTemplate(process.env.E2E_DEMO_TEMPLATE_NAME!, process.env.E2E_TEMPLATE_URL!)),
    { scope: 'worker', timeout: SEED_TIMEOUT_MS },
  ],
  templateUrl: ({ demoTemplate }, use) => use(demoTemplate.databaseUrl),
  defaultScenario: { textScale: screenshotTextScale },

  async api({ api, demoTemplate }, use) {
    for (const [key, content] of demoTemplate.mediaFiles) api.mediaStore.files.set(key, content);
    await use(api);
  },

  async demo({ api, demoTemplate }, use) {
    const { users, spots } = demoTemplate;
    const getUser = (handle: string) => getDemoUser(demoTemplate, handle);
    async function loadPhoto({ owner, photos }: DemoData['spots'][number]): Promise<Buffer> {
      return (await api.sendRequest(getUser(owner.handle), { url: photos[0].url })).rawPayload;
    }
    await use({
      users,
      spots,
      getUser,
      mainUser: getUser(MAIN_DEMO_ACCOUNT.handle),
      loadBrandPhotos(brandId, photoCount = 1) {
        const brandSpots = spots
          .filter((spot) => spot.brandId === brandId && spot.photos[0].width > spot.photos[0].height)
          .reverse();
        return Promise.all(
          Array.from({ length: photoCount }, (_, index) => loadPhoto(getCyclicItem(brandSpots, index))),
        );
      },
    });
  },

  async captureScreenshot({ page, apiFaults }, use) {
    const waitUntilIdle = createIdleWaiter(page, apiFaults);
    const style = await readFile(path.join(import.meta.dirname, 'systemBars.css'), 'utf8');
    await use(async (name) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitUntilIdle();
        const filePath = path.join(screenshotDirectory, `${name}.${colorScheme}.png`);
        await page.screenshot({ path: filePath, animations: 'disabled', style });
      }
      await page.emulateMedia({ colorScheme: 'dark' });
    });
  },
});

export { expect };
