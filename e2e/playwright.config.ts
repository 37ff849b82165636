import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import which from 'which';
import { loadEnvFile } from '../apps/api/src/database/databaseUrl';
import { screenshotViewport } from './support/screenshotSettings';

loadEnvFile();

// Workers inherit the variable. It keeps the output directories of simultaneous runs apart.
process.env.E2E_RUN_ID ??= String(process.pid);

const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  // No host name resolves, so the pages reach loopback only.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

function findChromium(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return chromiumPath;
}

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  reporter: 'list',
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'tests', testMatch: '*.test.ts' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      testMatch: '*.screenshots.ts',
      use: { viewport: screenshotViewport, deviceScaleFactor: 2 },
    },
  ],
});
