import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import type { ApiServer } from '../src/http/apiServer';

/** A request whose connection closed before its body was read never reaches `onSend`. */
const IDLE_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 10;

/** Tracks the requests that are being handled. `server.close()` does not wait for one whose connection has closed. */
export function createRequestTracker() {
  const runningRequests = new Set<FastifyRequest>();
  return {
    registerHooks(server: ApiServer) {
      server.addHook('onRequest', async (request) => void runningRequests.add(request));
      server.addHook('onSend', async (request) => void runningRequests.delete(request));
    },

    async waitUntilIdle() {
      const deadlineMs = performance.now() + IDLE_TIMEOUT_MS;
      while (runningRequests.size > 0 && performance.now() < deadlineMs) await sleep(POLL_INTERVAL_MS);
    },
  };
}
