import { getErrorText } from '../../../api/error-text.ts';
import { FieldError } from '../../../ui/field-error.tsx';

/** Explains why a form's request failed; renders nothing without an error. */
export function RequestFailure({ error }: { error: Error | null }) {
  return error && <FieldError message={getErrorText(error)} />;
}
