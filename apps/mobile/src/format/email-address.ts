const ZERO_WIDTH_SPACE = '\u200b';
/** The `@`, and the separators before it. The domain stays on one line. */
const BREAK_POINT_PATTERN = /@|[._+](?=.*@)/g;

/** For display only: a long address then wraps between its words, and not inside one. */
export function formatEmailAddress(email: string): string {
  return email.replace(BREAK_POINT_PATTERN, (character) => character + ZERO_WIDTH_SPACE);
}
