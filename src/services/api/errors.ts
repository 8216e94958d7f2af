import type { ErrorCode, ErrorResponse } from '../../domain/api.generated';

/** The server refused a request with its own error shape. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | null;

  constructor(response: ErrorResponse) {
    super(response.message);
    this.code = response.code;
    this.retryAfterSeconds = response.retryAfterSeconds;
  }
}

/** The request timed out, or no working API server answered it. */
export class ConnectionError extends Error {}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
