import { z } from 'zod';

const errorBodySchema = z.looseObject({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;

const GATEWAY_STATUSES = [502, 503, 504];
const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

/** A request that got no response (`unreachable`, `timeout`) or one outside 2xx (`response`). */
export class ApiRequestError extends Error {
  /** The API's error code, such as `invalid_code`. */
  readonly code: string | null;

  constructor(
    readonly kind: 'unreachable' | 'timeout' | 'response',
    readonly status: number | null = null,
    readonly body: ErrorBody | null = null,
  ) {
    super(`API request failed with kind=${kind}, status=${status}, code=${body?.code}`);
    this.code = body?.code ?? null;
  }
}

/** A failure on the phone that the user can act on. `userMessage` says how. */
export class UserFacingError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

function parseErrorBody(bodyText: string): ErrorBody | null {
  try {
    return errorBodySchema.parse(JSON.parse(bodyText));
  } catch {
    return null;
  }
}

/** A gateway status without the API's error body comes from a proxy that cannot reach the API. */
export function createResponseError(status: number, bodyText: string): ApiRequestError {
  const body = parseErrorBody(bodyText);
  return new ApiRequestError(!body && GATEWAY_STATUSES.includes(status) ? 'unreachable' : 'response', status, body);
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiRequestError && error.status === status;
}

export function isNotFoundError(error: unknown): boolean {
  return hasStatus(error, 404);
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiRequestError && error.kind !== 'response';
}

export function isSuspensionError(error: unknown): boolean {
  return error instanceof ApiRequestError && error.code === 'account_suspended';
}

export function isDeletedAccountError(error: unknown): boolean {
  return error instanceof ApiRequestError && error.body?.isAccountDeleted === true;
}

/** Whether the API refused the request with a 4xx status that a later repeat would get too. */
export function isPermanentRefusal(error: unknown): boolean {
  if (!(error instanceof ApiRequestError) || error.status === null || isSuspensionError(error)) return false;
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** Returns the text that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.userMessage;
  if (!(error instanceof ApiRequestError)) return GENERIC_MESSAGE;
  if (error.kind === 'unreachable') return 'No connection. Check your internet and try again.';
  if (error.kind === 'timeout') return 'This is taking too long. Check your internet and try again.';
  if (error.code === 'unauthenticated') return 'Please sign in again to continue.';
  if (error.code === 'not_found') return 'This is no longer available.';
  if (error.code === 'spot_deleted') return 'This spot has been deleted.';
  return error.body?.message ?? GENERIC_MESSAGE;
}
