/** An error that is sent to the client as `{ code, message }`. The app shows `message` unless it knows `code`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    /** Further properties of the response body. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** The one answer for a missing and for an invisible resource. */
export class NotFoundError extends ApiError {
  constructor(message: string) {
    super(404, 'not_found', message);
  }
}

export class InvalidInputError extends ApiError {
  constructor(message: string) {
    super(400, 'invalid_input', message);
  }
}

export class UnauthenticatedError extends ApiError {
  constructor(details?: Record<string, unknown>) {
    super(401, 'unauthenticated', 'Sign in to continue.', details);
  }
}

export class AccountSuspendedError extends ApiError {
  constructor() {
    super(403, 'account_suspended', 'Your account is suspended.');
  }
}

/** `message` names the limit. */
export class LimitExceededError extends ApiError {
  constructor(message: string) {
    super(429, 'limit_exceeded', message);
  }
}
