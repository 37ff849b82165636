import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Metro sends the body of `/status` once its bundler is ready. */
async function isMetroReady(port: number, signal: AbortSignal): Promise<boolean> {
  try {
    const response = await fetch(`http://127.0.0.1:${port}/status`, { signal });
    return (await response.text()) === 'packager-status:running';
  } catch {
    return false;
  }
}

/** Resolves once the Metro server on `port` is ready, or once `signal` has aborted. */
export async function waitForMetro(port: number, signal: AbortSignal): Promise<void> {
  while (!signal.aborted && !(await isMetroReady(port, signal))) await sleep(POLL_INTERVAL_MS);
}
