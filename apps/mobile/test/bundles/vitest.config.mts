import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['apps/mobile/test/bundles/*.test.mts'],
    testTimeout: 120_000,
    // A cold export of both bundles takes minutes on two cores.
    hookTimeout: 900_000,
    fileParallelism: false,
  },
});
