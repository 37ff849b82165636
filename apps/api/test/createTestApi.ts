import { inject, onTestFinished } from 'vitest';
import { startTestApi, type TestApi, type TestApiOptions } from './startTestApi';

/** Starts an API on its own empty database, and closes it when the current Vitest test ends. */
export async function createTestApi(options?: TestApiOptions): Promise<TestApi> {
  const api = await startTestApi(inject('templateUrl'), options);
  onTestFinished(() => api.close());
  return api;
}
