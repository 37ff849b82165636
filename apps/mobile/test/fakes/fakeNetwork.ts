import type { Network } from '../../src/adapters/network';
import { createObservable } from '../../src/storage/observable';
import { registerCleanup } from '../cleanups';

type Interceptor = (request: Request, forwardRequest: () => Promise<Response>) => Promise<Response>;

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
}

/**
 * Passes requests to the real API unless a test says otherwise. A `route` matches the requests whose
 * `"<METHOD> <path>"` contains it. An interception lasts for `times` requests.
 */
export function createFakeNetwork({ isOnline = true } = {}) {
  const connectivityFlag = createObservable(isOnline);
  const interceptions: { route: string; interceptor: Interceptor; remainingCount: number }[] = [];
  const sentRequests: { line: string; authorization: string | null; body: unknown }[] = [];
  // Node passes an abort on to a request's signal through a weak reference, so a collected request is never aborted.
  const interceptedRequests: Request[] = [];
  let isReachable = isOnline;
  // Fails the held and the later requests when the test ends, so that their timeouts do not keep Jest running.
  const testEnd = new AbortController();
  registerCleanup(() => testEnd.abort());

  async function sendRequest(request: Request) {
    if (!isReachable || request.signal.aborted || testEnd.signal.aborted) throw new TypeError('Network request failed');
    const line = `${request.method} ${new URL(request.url).pathname}`;
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const body = isJson ? JSON.parse(await request.clone().text()) : undefined;
    sentRequests.push({ line, authorization: request.headers.get('Authorization'), body });

    const interception = interceptions.find(({ route, remainingCount }) => remainingCount > 0 && line.includes(route));
    if (!interception) return fetch(request);
    interception.remainingCount -= 1;
    interceptedRequests.push(request);
    const response = interception.interceptor(request, () => fetch(request));
    return Promise.race([response, rejectOnAbort(request.signal), rejectOnAbort(testEnd.signal)]);
  }

  /** Returns a function that ends the interception. */
  function interceptRequests(route: string, interceptor: Interceptor, { times = Infinity } = {}) {
    const interception = { route, interceptor, remainingCount: times };
    interceptions.push(interception);
    return () => void (interception.remainingCount = 0);
  }

  /** Delays the next request until `release`. With `isAnswered`, the API handles it and the response is delayed. */
  function holdRequest(route: string, { isAnswered = false } = {}) {
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    const arrival = new Promise<void>((resolve) => {
      const interceptor: Interceptor = async (_request, forwardRequest) => {
        const response = isAnswered ? await forwardRequest() : undefined;
        resolve();
        await released;
        return response ?? forwardRequest();
      };
      interceptRequests(route, interceptor, { times: 1 });
    });
    return { arrival, release };
  }

  const network: Network = {
    sendRequest,
    subscribeToConnectivity(listener) {
      listener(connectivityFlag.getValue());
      return connectivityFlag.subscribe(() => listener(connectivityFlag.getValue()));
    },
  };

  return {
    ...network,
    interceptRequests,
    holdRequest,
    /** The requests that left the phone, in order. */
    listRequests: (route = '') => sentRequests.filter(({ line }) => line.includes(route)),
    /** Airplane mode: changes both the connectivity flag and whether requests arrive. */
    setOnline(newIsOnline: boolean) {
      isReachable = newIsOnline;
      connectivityFlag.setValue(newIsOnline);
    },
    /** Changes whether requests arrive, and leaves the connectivity flag as it is. */
    setReachable(newIsReachable: boolean) {
      isReachable = newIsReachable;
    },
    /** Answers with `status` in place of the API. */
    respondWith(route: string, status: number, { code = 'test_error', message = 'Test error', times = Infinity } = {}) {
      return interceptRequests(route, async () => Response.json({ code, message }, { status }), { times });
    },
    /** Lets the API handle the next request, then fails it on the phone. */
    loseResponse(route: string) {
      const interceptor: Interceptor = async (_request, forwardRequest) => {
        await (await forwardRequest()).text();
        throw new TypeError('Network request failed');
      };
      interceptRequests(route, interceptor, { times: 1 });
    },
  };
}
