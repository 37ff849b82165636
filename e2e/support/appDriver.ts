import type { Disposable, Locator, Page } from '@playwright/test';
import { createTestJpeg } from '../../apps/api/test/spotFactories';
import type { TestUser } from '../../apps/api/test/userFactories';
import type { PreviewScenario } from '../../dev/preview/src/scenario';
import type { SystemEvents } from '../../dev/preview/src/systemEvents';
import type { ApiFaults } from './apiFaults';

const PHOTO_COLORS = ['#d8121b', '#1565c0', '#ffc61a', '#2e7d32', '#6a1b9a'];
const SESSION_STORAGE_KEY = 'session';
const APP_READY_TIMEOUT_MS = 60_000;

interface OpenOptions {
  /** Without a user, the app starts signed out. */
  user?: Pick<TestUser, 'id' | 'token'>;
  /** The path of a link that starts the app, such as `/spots/{spotId}`. */
  path?: string;
  scenario?: Partial<PreviewScenario>;
}

function createPhotos(photoCount: number): Promise<Buffer[]> {
  return Promise.all(
    Array.from({ length: photoCount }, (_, index) =>
      createTestJpeg({ width: 600, height: 400, background: PHOTO_COLORS[index % PHOTO_COLORS.length] }),
    ),
  );
}

/** Operates the simulated phone around the app. Tests operate the app itself through `page`. */
export function createAppDriver(page: Page, faults: ApiFaults, defaultScenario: Partial<PreviewScenario>) {
  let scenario = defaultScenario;
  let scenarioScript: Disposable | undefined;

  /** Applies `changes` to the open page and to later page loads. */
  async function updateScenario(changes: Partial<PreviewScenario>) {
    scenario = { ...scenario, ...changes };
    const script = `window.previewScenario = ${JSON.stringify(scenario)}`;
    await scenarioScript?.dispose();
    scenarioScript = await page.addInitScript(script);
    await page.evaluate(script);
  }

  async function emitSystemEvent<Name extends keyof SystemEvents>(eventName: Name, detail: SystemEvents[Name]) {
    await page.evaluate((event) => window.dispatchEvent(new CustomEvent(event.eventName, event)), {
      eventName,
      detail,
    });
  }

  async function setConnected(isConnected: boolean) {
    faults.setReachable(isConnected);
    await updateScenario({ isConnected });
    await emitSystemEvent('preview:connectivity', isConnected);
  }

  async function waitUntilReady() {
    await page.locator('html[data-app-ready]').waitFor({ state: 'attached', timeout: APP_READY_TIMEOUT_MS });
  }

  return {
    updateScenario,
    emitSystemEvent,
    holdRoute: faults.holdRoute,
    failRoute: faults.failRoute,
    /** Airplane mode: the API is unreachable, and the connectivity flag is false. The preview still loads. */
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),

    /** Starts a newly installed app. */
    async open({ user, path = '/', scenario: changes = {} }: OpenOptions = {}) {
      const previewUrl = new URL(path, process.env.PREVIEW_URL);
      const savedSession = JSON.stringify({ token: user?.token, userId: user?.id });
      const localStorage = user ? [{ name: SESSION_STORAGE_KEY, value: savedSession }] : [];
      await page.goto('about:blank');
      await page.context().setStorageState({ cookies: [], origins: [{ origin: previewUrl.origin, localStorage }] });
      await updateScenario(changes);
      await page.goto(previewUrl.href);
      await waitUntilReady();
    },

    /** Starts the app again with what it has stored. */
    async restart() {
      await page.goto(process.env.PREVIEW_URL!);
      await waitUntilReady();
    },

    /** Taps `trigger` and answers the picker that it opens, with the given JPEGs or that many generated ones. */
    async pickPhotos(trigger: Locator, photos: number | Buffer[] = 1) {
      const buffers = typeof photos === 'number' ? await createPhotos(photos) : photos;
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
      await fileChooser.setFiles(
        buffers.map((buffer, index) => ({ name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer })),
      );
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
