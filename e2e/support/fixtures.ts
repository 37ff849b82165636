import { test as base, expect } from '@playwright/test';
import { startTestApi, type TestApi } from '../../apps/api/test/startTestApi';
import type { PreviewScenario } from '../../dev/preview/src/scenario';
import { createApiFaults, type ApiFaults } from './apiFaults';
import { createAppDriver, type AppDriver } from './appDriver';

const MAX_BUNDLER_MESSAGE_LENGTH = 1500;
/** A held request, or any request on a busy machine, can take longer than the app's own timeout. */
const REQUEST_TIMEOUT_MS = 120_000;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

interface Fixtures {
  /** The database that `api` clones. */
  templateUrl: string;
  defaultScenario: Partial<PreviewScenario>;
  apiFaults: ApiFaults;
  /** The real API with fake adapters, on a database of its own. It listens on loopback at `api.url`. */
  api: TestApi & { url: string };
  app: AppDriver;
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its destructuring pattern. */
export const test = base.extend<Fixtures>({
  templateUrl: ({}, use) => use(process.env.E2E_TEMPLATE_URL!),
  defaultScenario: [{}, { option: true }],
  apiFaults: ({}, use) => use(createApiFaults()),

  async api({ templateUrl, apiFaults }, use) {
    const api = await startTestApi(templateUrl, {
      configureServer: (server) => server.addHook('onRequest', apiFaults.injectFault),
    });
    await use({ ...api, url: await api.startListening() });
    await api.close();
  },

  async app({ page, api, apiFaults, defaultScenario }, use) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    // Playwright fails the test at once on an error that a listener throws.
    page.on('pageerror', (error) => {
      throw new Error(`Uncaught page error: ${error.stack || error.message}`);
    });
    page.on('response', async (response) => {
      if (response.request().resourceType() !== 'script' || response.status() < 500) return;
      // Chromium discards the body of a failed script, which holds Metro's message.
      const body = await (await fetch(response.url())).text();
      throw new Error(`The preview does not bundle: ${body.slice(0, MAX_BUNDLER_MESSAGE_LENGTH)}`);
    });

    const position = { lat: 52.3731, lng: 4.8926 };
    const scenario = { apiUrl: api.url, position, requestTimeoutMs: REQUEST_TIMEOUT_MS, ...defaultScenario };
    await use(createAppDriver(page, apiFaults, scenario));
  },
});

export { expect };
