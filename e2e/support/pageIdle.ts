import { expect, type Page, type Request } from '@playwright/test';
import type { ApiFaults } from './apiFaults';

const IDLE_PERIOD_MS = 300;
/** Ends the wait on a screen that animates without end. */
const MAX_MUTATION_WAIT_MS = 4000;

/** Runs in the page. */
function waitUntilDomIsIdle([idlePeriodMs, maxWaitMs]: number[]): Promise<void> {
  return new Promise((resolve) => {
    const endWait = () => resolve(observer.disconnect());
    let idleTimer = setTimeout(endWait, idlePeriodMs);
    const observer = new MutationObserver(() => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(endWait, idlePeriodMs);
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    setTimeout(endWait, maxWaitMs);
  });
}

/** Runs in the page. */
function hasRenderedContent(): boolean {
  const areImagesLoaded = [...document.images].every((image) => image.complete || image.loading === 'lazy');
  return (
    areImagesLoaded && document.fonts.status === 'loaded' && !document.querySelector('.preview-map[aria-busy=true]')
  );
}

/** Returns a function that waits for requests (held ones aside), images, maps and animations. */
export function createIdleWaiter(page: Page, faults: ApiFaults): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    if (['fetch', 'xhr', 'image'].includes(request.resourceType())) pendingRequests.add(request);
  });
  page.on('response', (response) => pendingRequests.delete(response.request()));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function isLoaded(): Promise<boolean> {
    return pendingRequests.size <= faults.getHeldRequestCount() && (await page.evaluate(hasRenderedContent));
  }

  return async function waitUntilIdle() {
    const waitForDom = () => page.evaluate(waitUntilDomIsIdle, [IDLE_PERIOD_MS, MAX_MUTATION_WAIT_MS]);
    await waitForDom();
    if (await isLoaded()) return;
    await expect.poll(isLoaded, { message: 'Requests, images or a map are still loading' }).toBe(true);
    await waitForDom();
  };
}
