import type { SecureStore } from '../../adapters/secureStore';
import type { ApiClient } from '../../api/apiClient';
import { hasStatus } from '../../api/apiError';
import { buildAuthHeaders } from '../../api/apiTransport';
import { createSerialExecutor } from '../../storage/serialExecutor';
import { createQueueRunner, type QueueRunner } from '../queueRunner';

const STORAGE_KEY = 'tokensToRevoke';

/** Deletes signed-out sessions on the server, as soon as it can be reached. */
export interface SessionRevoker extends QueueRunner {
  enqueueToken(token: string): Promise<void>;
}

export function createSessionRevoker(secureStore: SecureStore, api: ApiClient, intervalMs: number): SessionRevoker {
  const runSerially = createSerialExecutor();

  async function readTokens(): Promise<string[]> {
    return JSON.parse((await secureStore.getItem(STORAGE_KEY)) ?? '[]') as string[];
  }

  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return runSerially(async () => secureStore.setItem(STORAGE_KEY, JSON.stringify(update(await readTokens()))));
  }

  const runner = createQueueRunner(async () => {
    for (const token of await readTokens()) {
      await api.DELETE('/v1/auth/session', { headers: buildAuthHeaders(token) }).catch((error: unknown) => {
        if (!hasStatus(error, 401)) throw error;
      });
      await updateTokens((tokens) => tokens.filter((otherToken) => otherToken !== token));
    }
    return null;
  }, intervalMs);

  return {
    ...runner,
    async enqueueToken(token) {
      await updateTokens((tokens) => [...tokens, token]);
      void runner.drain();
    },
  };
}
