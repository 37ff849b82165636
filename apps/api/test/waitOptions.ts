/** For `vi.waitUntil` and `expect.poll`. The timeout is just below that of a test. */
export const WAIT_OPTIONS = { timeout: 100_000, interval: 50 };
