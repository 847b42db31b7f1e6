import type { ErrorCode } from '@food-journal/core';
import { getErrorText } from '../../../api/error-text.ts';
import { hasErrorCode } from '../../../api/request-error.ts';
import { FieldError } from '../../../ui/field-error.tsx';

interface RequestFailureProps {
  error: Error | null;
  /** The codes that a field of the form shows itself, through `getRefusalMessage`. */
  fieldErrorCodes?: ErrorCode[];
}

/** Explains why a form's request failed; renders nothing without an error. */
export function RequestFailure({ error, fieldErrorCodes = [] }: RequestFailureProps) {
  if (error === null || fieldErrorCodes.some((code) => hasErrorCode(error, code))) return null;
  return <FieldError message={getErrorText(error)} />;
}

/** Returns the text of `error` when it has `code`, for the field that the code concerns. */
export function getRefusalMessage(error: Error | null, code: ErrorCode): string | undefined {
  return hasErrorCode(error, code) ? getErrorText(error) : undefined;
}
