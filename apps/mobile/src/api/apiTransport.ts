import type { Network } from '../adapters/network';
import { ApiRequestError, createResponseError } from './apiError';

export type RequestOutcome = ApiRequestError['kind'];

/** Sends a JSON request. Resolves to a 2xx response whose body has arrived, or throws `ApiRequestError`. */
export type ApiTransport = (request: Request) => Promise<Response>;

export interface TransportOptions {
  network: Network;
  timeoutMs: number;
  onOutcome: (outcome: RequestOutcome) => void;
}

export interface AccountOptions {
  getToken(): string;
  /** Called for each failed request, before its caller gets `error`. */
  onFailure(error: ApiRequestError, request: { url: string; token: string }): void;
}

/** Rejects on truncated JSON: on Android, Expo's `text()` resolves to the partial body when a transfer is interrupted. */
async function readBodyText(response: Response): Promise<string> {
  const bodyText = await response.text();
  if (response.headers.get('Content-Type')?.startsWith('application/json')) JSON.parse(bodyText);
  return bodyText;
}

async function fetchWholeResponse({ network, timeoutMs }: TransportOptions, request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener('abort', abortRequest);
  try {
    const response = await network.sendRequest(new Request(request, { signal: controller.signal }));
    const bodyText = await readBodyText(response);
    if (!response.ok) throw createResponseError(response.status, bodyText);
    return new Response(bodyText || null, { status: response.status });
  } catch (error) {
    if (error instanceof ApiRequestError || request.signal.aborted) throw error;
    throw new ApiRequestError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}

export function buildAuthHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

export function createApiTransport(options: TransportOptions, account?: AccountOptions): ApiTransport {
  return async (request) => {
    const token = account?.getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    try {
      const response = await fetchWholeResponse(options, request);
      options.onOutcome('response');
      return response;
    } catch (error) {
      if (error instanceof ApiRequestError) {
        if (token) account?.onFailure(error, { url: request.url, token });
        options.onOutcome(error.kind);
      }
      throw error;
    }
  };
}
