import type { ErrorCode } from '@food-journal/core';

/** An expected failure. Its `code` and `message` are sent to the client; `code` selects the HTTP status. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** Missing and forbidden records get this same error, so a response never reveals that a record exists. */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError('not_found', `${resourceName} not found`);
}
