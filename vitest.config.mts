import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Every core, but no more workers than PostgreSQL's default 100 connections can serve.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      { test: { name: 'domain', include: ['packages/domain/src/**/*.test.ts'], testTimeout: 60_000, isolate: false } },
      { test: { name: 'dev', include: ['dev/*.test.ts'], testTimeout: 60_000 } },
      {
        test: {
          name: 'api',
          include: ['apps/api/**/*.test.ts'],
          globalSetup: 'apps/api/test/globalSetup.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
          // Each test creates its own server and database, so the test files of one worker can share loaded modules.
          isolate: false,
        },
      },
    ],
  },
});
