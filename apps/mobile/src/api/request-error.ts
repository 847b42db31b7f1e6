import type { ErrorCode } from '@food-journal/core';

/** The API's codes, and those of failures that happen on the phone. */
export type FailureCode = ErrorCode | 'network_error' | 'photo_missing' | 'unreadable_record';

export class RequestError extends Error {
  readonly code: FailureCode;
  /** `null` when the API gave no response. */
  readonly statusCode: number | null;

  constructor(code: FailureCode, message: string, options: ErrorOptions & { statusCode?: number } = {}) {
    super(message, options);
    this.code = code;
    this.statusCode = options.statusCode ?? null;
  }
}

export function hasErrorCode(error: unknown, code: FailureCode): boolean {
  return error instanceof RequestError && error.code === code;
}

/** Whether sending the same request again cannot succeed. */
export function isPermanentFailure(error: unknown): error is RequestError {
  if (!(error instanceof RequestError)) return false;
  const { code, statusCode } = error;
  if (statusCode === null) return code !== 'network_error';
  return statusCode < 500 && statusCode !== 401 && statusCode !== 429;
}
